import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone } from '../support/driving.js';

const SLOWEST_DOUBLE_TAP_MS = 400;

/**
 * Taps a control, lets whatever follows arrive and come to rest, and taps the same spot again. Timers of over
 * 400 ms are held in between, so that for the app the taps are no further apart, however busy the machine is.
 */
async function doubleTap(phone, name, follows) {
  const page = phone.page();
  const control = page.getByLabel(name, { exact: true });
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.evaluate((limit) => {
    window.realSetTimeout = window.setTimeout;
    window.setTimeout = (action, ms) => window.realSetTimeout.call(window, action, ms > limit ? 60_000 : ms);
  }, SLOWEST_DOUBLE_TAP_MS);
  const spot = [x + width / 2, y + height / 2];
  await page.mouse.click(...spot);
  await follows(spot);
  await page.mouse.click(spot[0] + 10, spot[1] - 10);
  await page.evaluate(() => (window.setTimeout = window.realSetTimeout));
}

const untilUnder = (phone, label, [x, y]) =>
  phone
    .page()
    .waitForFunction(
      ([name, ...spot]) => document.elementsFromPoint(...spot).some((element) => element.ariaLabel === name),
      [label, x, y],
    );

scenario('a double tap on Pass does not pass the item that scrolls under it', async (world) => {
  const items = Array.from({ length: 20 }, (_, index) => `Item ${index + 1}`);
  const phone = await driverPhone(world, (await world.api.fleet({ items })).driver);
  await beginCheck(phone);
  await phone.page().evaluate(() => document.addEventListener('scrollend', () => (window.hasScrolled = true), true));
  await phone.tap('Item 3: Pass');
  await phone.page().waitForFunction(() => window.hasScrolled);
  await doubleTap(phone, 'Item 4: Pass', (spot) => untilUnder(phone, 'Item 5: Pass', spot));
  await phone.tap('Walk-around, 18 left');
  assert.equal(await phone.isChecked('Item 5: Pass'), false);
});

scenario('a double tap on Save fault does not report, nor one on Acknowledge resolve', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await phone.tap('Brakes: Fail');
  await describeFault(phone, { severity: 'Critical', description: 'No pedal' });
  await doubleTap(phone, 'Save fault', (spot) => untilUnder(phone, 'Report now', spot));
  await phone.tap('Lights: Pass');
  await phone.tap('Report now');
  await phone.see(WORDS.officeHasIt);

  const office = await world.phone();
  await office.signIn(owner.phone);
  await office.tap(/^Alerts/);
  await office.tap(/Critical: No pedal/);
  await doubleTap(office, 'Acknowledge', (spot) => untilUnder(office, 'Resolve', spot));
  await office.back();
  assert.equal(await office.count('Resolution note'), 0);
});
