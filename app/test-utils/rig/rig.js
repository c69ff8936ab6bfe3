import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createBarePhone } from './barePhone';
import { openWire } from './wire';
import { PHOTO } from '../../../e2e/support/api';
import { PASSCODE } from '../../../e2e/support/phone';
import { openWorld } from '../../../e2e/support/world';
import { watchTimers } from '../driver/timers';

const root = resolve(__dirname, '../../..');

/** Time that passes only when a test says so, for the phones' clocks and timers alike. */
function createTime() {
  const timers = new Set();
  const time = {
    ahead: 0,
    now: () => Date.now() + time.ahead,
    setTimeout(action, ms) {
      const timer = { action, due: time.ahead + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    fireDue() {
      for (const timer of [...timers].sort((a, b) => a.due - b.due)) {
        if (timer.due <= time.ahead && timers.delete(timer)) timer.action();
      }
    },
  };
  return time;
}

/** The real server, for a test with no screens. Timers that the test leaves behind end with it. */
export async function withServer(story, options) {
  const world = await openWorld({ root }, options);
  const stopTimers = watchTimers();
  try {
    return await story(world);
  } finally {
    stopTimers();
    await world.close();
  }
}

async function playOnRig(world, story) {
  const wire = openWire(world.serverUrl);
  const time = createTime();
  const photoBytes = readFileSync(join(root, PHOTO));
  const phones = [];

  /** Waits until no phone has anything more to do without time passing. */
  async function quiet() {
    for (let calmTurns = 0; calmTurns < 3; calmTurns += 1) {
      if (wire.inFlight.size > 0) calmTurns = 0;
      await Promise.allSettled([...wire.inFlight]);
      await sleep(1);
    }
  }

  async function signIn(phone, person) {
    await phone.app.session.verifyCode(person.phone, PASSCODE);
    time.fireDue();
    await quiet();
  }

  const rig = {
    ...world,
    wire,
    quiet,
    signIn,
    now: time.now,

    async phone(person, settings) {
      const phone = Object.assign(createBarePhone({ line: wire.connect(), time, photoBytes }), settings);
      phones.push(phone);
      await phone.launch();
      if (person) await signIn(phone, person);
      return phone;
    },

    /** Lets time pass on the server and every phone, in steps after each of which due timers fire. */
    async pass(ms, steps = 1) {
      for (let step = 0; step < steps; step += 1) {
        await quiet();
        await world.advance(ms / steps);
        time.ahead += ms / steps;
        time.fireDue();
      }
      await quiet();
    },

    /** Every item of a list, through all its pages. */
    async all(person, path) {
      const items = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await person.get(cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
        items.push(...page.items);
        cursor = page.next_cursor ?? null;
      }
      return items;
    },
  };

  try {
    return await story(rig);
  } finally {
    for (const phone of phones) phone.kill();
    await quiet();
    wire.close();
  }
}

/** The real server, and any number of bare phones on a network and a clock that the test controls. */
export const withRig = (story, options) => withServer((world) => playOnRig(world, story), options);

/** Declares a test on a rig with one company, whose driver is signed in on `phone`. */
export const rigTest = (name, story, options) =>
  test(name, () =>
    withRig(async (rig) => {
      const fleet = await rig.api.fleet();
      const list = (path) => rig.all(fleet.owner, path);
      await story({ rig, fleet, list, phone: await rig.phone(fleet.driver) });
    }, options),
  );
