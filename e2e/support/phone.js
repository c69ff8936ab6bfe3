import assert from 'node:assert/strict';

import { eventually } from './eventually.js';
import { isLoading, named, outline, saying, textsOf } from './screen.js';

export const PASSCODE = '123456';

const show = (wanted) => (typeof wanted === 'string' ? `"${wanted}"` : String(wanted));

function assertGone(things, wanted) {
  if (saying(things, wanted).length > 0) throw new Error(`${show(wanted)} is still on the screen.`);
}

/** What is missing from a screen means nothing until it has loaded. */
function loaded(things) {
  if (isLoading(things)) throw new Error('The screen is still loading.');
  return things;
}

/** A phone as a person uses it, over either driver's device. Every step waits for the screen to allow it. */
export function createPhone(device, link) {
  /** Reads the screen until `take` accepts it without throwing. */
  async function onScreen(take, options) {
    const caller = new Error();
    await device.pickUp();
    let things = [];
    try {
      return await eventually(async () => take((things = await device.read())), options);
    } catch (error) {
      // The stack is that of the step, so that it points into the scenario.
      const message = `${error.message}\nOn screen: ${outline(things)}`;
      const frames = caller.stack
        .split('\n')
        .filter((line) => /^ +at (?!.*(support\/phone\.js|node_modules))/.test(line));
      throw Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join('\n') });
    }
  }

  function theOne(things, what, name, index) {
    const found = named(things, name);
    if (found.length <= (index ?? 0)) throw new Error(`No ${what} is named ${show(name)}.`);
    if (found.length > 1 && index === undefined) throw new Error(`${found.length} ${what}s are named ${show(name)}.`);
    return found[index ?? 0];
  }

  function inReach(things, kind, name, { index } = {}) {
    const candidates = things.filter((thing) => thing.kind === kind && !thing.covered);
    return theOne(candidates, kind, name, index);
  }

  function usable(things, kind, name, options) {
    const thing = inReach(things, kind, name, options);
    if (thing.disabled) throw new Error(`${show(name)} is disabled.`);
    return thing;
  }

  const phone = {
    ...device.extras,
    link,
    /** How many taps there have been. Typing is not counted. */
    taps: 0,

    async tap(name, options) {
      await onScreen((things) => device.tap(usable(things, 'control', name, options)), options);
      phone.taps += 1;
    },

    /** Replaces a field's text, or picks a picker's value. */
    fill: (label, text, options) =>
      onScreen((things) => device.fill(usable(things, 'field', label, options), String(text)), options),

    /** Waits for a text or label to show; with `{times}`, exactly that often. */
    see: (wanted, options = {}) =>
      onScreen((things) => {
        const { length } = saying(things, wanted);
        if (length === 0) throw new Error(`${show(wanted)} is not on the screen.`);
        if (length !== (options.times ?? length)) throw new Error(`${show(wanted)} shows ${length} times.`);
      }, options),

    /** Waits for it to be gone from a screen that has loaded. */
    notSee: (wanted, options) => onScreen((things) => assertGone(loaded(things), wanted), options),

    count: (wanted) => onScreen((things) => saying(loaded(things), wanted).length),
    texts: () => onScreen((things) => textsOf(loaded(things))),
    outline: () => onScreen(outline),
    isDisabled: (name, options) => onScreen((things) => inReach(things, 'control', name, options).disabled),
    isChecked: (name, options) => onScreen((things) => inReach(things, 'control', name, options).checked),

    /** A field's text, or a progress bar's number. */
    valueOf: (label, { index } = {}) =>
      onScreen((things) => {
        const valued = things.filter((thing) => thing.value !== undefined);
        return theOne(valued, 'field', label, index).value;
      }),

    async signIn(number) {
      await phone.fill('Phone number', number);
      await phone.tap('Send code');
      await phone.fill('Code', PASSCODE);
      await onScreen((things) => assertGone(things, 'Code'));
    },

    back: () => phone.tap('Back'),

    /** Taps what opens the camera or the library, where a photo is then taken or picked. */
    async pickPhoto(name) {
      await device.pickUp();
      await device.pickPhoto(() => phone.tap(name));
    },

    /** Taps what opens the file picker, where `{name, buffer}` is then picked. */
    async pickFile(name, file) {
      await device.pickUp();
      await device.pickFile(() => phone.tap(name), file);
    },

    async goOffline() {
      link.cut();
      await device.setOnline(false);
    },

    async goOnline() {
      link.restore();
      await device.setOnline(true);
    },

    untilWritten: device.untilWritten,

    /** Waits until the app has its answers, has saved them, and has asked for nothing more meanwhile. */
    untilIdle: () =>
      eventually(async () => {
        const { length } = link.requests;
        assert.ok(link.isIdle(), 'A request is unanswered.');
        await device.untilWritten();
        assert.equal(link.requests.length, length, 'The app is still making requests.');
      }),

    /** Waits for the alert stream to open, on which the app registers the device, and for the reloads that follow. */
    async untilListening() {
      await eventually(() => assert.ok(link.requests.includes('PATCH /me'), 'The device is not registered.'));
      await phone.untilIdle();
    },

    /** Ends the app with no warning, once the writes that it has begun have landed. */
    kill: device.kill,

    async relaunch() {
      await device.kill();
      await device.launch();
    },

    moveTo: device.moveTo,
    /** `[{title, body}]`, oldest first. */
    notifications: device.notifications,

    /** Waits for a notification with this title or body. */
    notified: (wanted) =>
      eventually(async () => {
        const shown = await device.notifications();
        const says = ({ title, body }) => saying([{ text: title }, { text: body }], wanted).length > 0;
        const index = shown.findLastIndex(says);
        if (index < 0) throw new Error(`No notification says ${show(wanted)}. Shown: ${JSON.stringify(shown)}`);
        return { ...shown[index], index };
      }),

    async openNotification(wanted) {
      await device.openNotification((await phone.notified(wanted)).index);
    },

    /** `[{name, html}]`: each file given to the share sheet, or on the web printed or downloaded. */
    sharedFiles: device.sharedFiles,
  };
  return phone;
}
