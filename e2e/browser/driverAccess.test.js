import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { axeFindings } from '../support/browser/axe.js';
import { beginCheck, describeFault, driverPhone, fail, pass } from '../support/driving.js';

const GLOVE = 56;

const ITEMS = [
  { section: 'Walk-around', label: 'Tyres and wheel nuts', hint: 'No cuts, bulges or missing nuts.', allow_na: true },
  { section: 'Walk-around', label: 'Mirrors' },
  { section: 'Walk-around', label: 'Lights' },
  { section: 'In the cab', label: 'Brakes' },
];

/** Takes a driver through every screen and sheet, calling `inspect(name)` on each. */
async function tour(world, options, inspect) {
  const fleet = await world.api.fleet({ items: ITEMS });
  const faults = {
    Mirrors: { severity: 'minor', description: 'Left mirror cracked' },
    Lights: { severity: 'major', description: 'Tail lamp out' },
  };
  const { defects, shift } = await world.api.prestart(fleet, { faults });
  await world.api.endShift(fleet.driver, shift);
  const lamp = defects.find(({ severity }) => severity === 'major');
  await fleet.owner.patch(`/defects/${lamp.id}`, { status: 'resolved', resolution_note: 'New globe' });

  const phone = await driverPhone(world, fleet.driver, options);
  const at = async (text, name) => {
    await phone.see(text);
    await inspect(phone, name);
  };
  await at('Resolved by Olive Park', 'Home');
  await phone.tap('Start pre-start');
  await at('Your last vehicle', 'Vehicle picker');
  await phone.tap('ABC123');
  await phone.fill('Odometer', 1000);
  await at('Check the reading', 'Odometer');
  await phone.tap('Continue');
  await at('Known fault', 'Checklist');
  await phone.tap('Tyres and wheel nuts: Fail');
  await describeFault(phone, { severity: 'Major', description: 'Deep cut in the rear left tyre', photos: 1 });
  await at('Save fault', 'Fault sheet');
  await phone.tap('Save fault');
  await phone.tap('Mirrors: Still there');
  await pass(phone, 'Lights');
  await at('75%', 'Checklist with faults');
  await phone.back();
  await at('Discard draft', 'Home with a draft');
  await phone.tap('Resume pre-start');
  await phone.tap('Next section');
  await pass(phone, 'Brakes');
  await at('2 faults to report', 'Declaration');
  await phone.goOffline();
  await phone.tap('Submit');
  await at('Started on this phone', 'Outcome');
  await phone.tap('Done');
  await at('End shift', 'Home on shift');
  await phone.tap(/^\d pending$/);
  await at('Send now', 'Pending items');
  await phone.back();
  await phone.tap('Open shift');
  await at('Start odometer', 'Active shift');
  await phone.tap('End shift');
  await phone.fill('End odometer', 900);
  await phone.tap('End shift');
  await at(/^End odometer must be/, 'End shift');
  await phone.fill('End odometer', 1200);
  await phone.tap('End shift');
  await at('End shift now', 'Confirmation');
  await phone.tap('End shift now');
  await phone.tap('History');
  await at('Today', 'History');
  await phone.tap('Home');
  await beginCheck(phone, { odometer: 1200 });
  await fail(phone, 'Tyres and wheel nuts', { severity: 'Critical', description: 'Flat' });
  await at('Report now', 'Checklist with a Critical');
  await phone.tap('Report now');
  await at(/^Do not drive/, 'Unfit');
}

scenario("axe finds nothing serious on the driver's screens, light or dark", async (world) => {
  const found = [];
  await tour(world, {}, async (phone, name) => {
    found.push(...(await axeFindings(phone)).map((line) => `${name}, ${line}`));
  });
  assert.deepEqual(found, []);
});

/** Runs in the page. Doubles all text, now and as it appears, as a phone's largest setting does. Icons stay. */
function doubleText() {
  const done = new WeakSet();
  const enlarge = () => {
    for (const text of document.querySelectorAll('[dir=auto]:not([aria-hidden=true])')) {
      // The app itself holds the tab bar's labels near their size, as both platforms do.
      if (done.has(text) || text.closest('[role=tablist]:not([aria-label])')) continue;
      done.add(text);
      const { fontSize, lineHeight } = getComputedStyle(text);
      Object.assign(text.style, {
        fontSize: `${2 * parseFloat(fontSize)}px`,
        lineHeight: `${2 * parseFloat(lineHeight)}px`,
      });
    }
  };
  enlarge();
  new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
}

/** Runs in the page. Text that leaves the screen sideways, outside a row that scrolls, and answers under `least` tall. */
function misfits(least) {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'),
    );
  const scrollsSideways = (part) =>
    part && (getComputedStyle(part).overflowX === 'auto' || scrollsSideways(part.parentElement));
  const cutOff = shown('[dir=auto]').filter(
    (text) => text.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsSideways(text),
  );
  const small = shown('[role=radio][aria-label*=": "]').filter((answer) => answer.offsetHeight < least);
  return [...cutOff, ...small].map((part) => part.textContent);
}

scenario('every step works at 320 points wide with text at 200%, and nothing runs off the screen', async (world) => {
  const found = [];
  await tour(world, { viewport: { width: 320, height: 640 } }, async (phone, name) => {
    if (name === 'Home') await phone.page().evaluate(doubleText);
    found.push(...(await phone.page().evaluate(misfits, GLOVE)).map((text) => `${name}: ${text}`));
  });
  assert.deepEqual(found, []);
});

scenario('answers fit a glove, the next item scrolls into view, and so does one that was skipped', async (world) => {
  const items = Array.from({ length: 30 }, (_, index) => `Item ${index + 1}`);
  const phone = await driverPhone(world, (await world.api.fleet({ items })).driver);
  await beginCheck(phone);
  const page = phone.page();
  assert.deepEqual(await page.evaluate(misfits, GLOVE), []);

  const isUnderThumb = (label) =>
    page.waitForFunction((name) => {
      const answer = document.querySelector(`[aria-label="${name}: Pass"]`);
      const { left, bottom } = answer.getBoundingClientRect();
      return answer.contains(document.elementFromPoint(left + 20, bottom - 5));
    }, label);

  for (let item = 2; item < 10; item += 1) {
    await pass(phone, `Item ${item}`);
    await isUnderThumb(`Item ${item + 1}`);
  }
  await pass(phone, 'Item 25');
  await isUnderThumb('Item 26');
  await phone.tap('21 left. Go to Item 1');
  await isUnderThumb('Item 1');
});
