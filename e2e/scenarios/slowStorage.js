import assert from 'node:assert/strict';

import { WORDS } from '@prestart/domain';

import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone, ITEMS, pass } from '../support/driving.js';
import { stallStorage } from '../support/mishaps.js';
import { PASSCODE } from '../support/phone.js';

/** Does `act` with the store's writes hanging, and checks that `sign` shows only once they have landed. */
async function showsOnceSaved(phone, act, sign) {
  const stall = await stallStorage(phone);
  await act();
  await stall.reached();
  assert.equal(await phone.count(sign), 0, `${sign} shows before it is saved`);
  await stall.end();
  await phone.see(sign);
}

scenario.everywhere('signing in and out shows only once it is saved', async (world) => {
  const { driver } = await world.api.fleet();
  const phone = await world.phone();
  await phone.fill('Phone number', driver.phone);
  await phone.tap('Send code');
  await phone.see('Code');
  await showsOnceSaved(phone, () => phone.fill('Code', PASSCODE), 'Settings');

  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await showsOnceSaved(phone, () => phone.tap('Sign out'), 'Send code');
});

scenario.everywhere('a Critical fault and its report show only once they are saved', async (world) => {
  const phone = await driverPhone(world, (await world.api.fleet()).driver);
  await phone.goOffline();
  await beginCheck(phone);
  await phone.tap('Brakes: Fail');
  await describeFault(phone, { severity: 'Critical', description: 'No pedal' });
  await showsOnceSaved(phone, () => phone.tap('Save fault'), 'Report now');
  await showsOnceSaved(phone, () => phone.tap('Report now'), WORDS.officeNotTold);
});

scenario('a Pass is drawn without waiting for the disk, but the outcome waits', async (world) => {
  const phone = await driverPhone(world, (await world.api.fleet()).driver);
  await beginCheck(phone);
  const stall = await stallStorage(phone);
  await pass(phone, ...ITEMS);
  await phone.see('100%');
  await stall.end();
  await showsOnceSaved(phone, () => phone.tap('Submit'), /^Starting your shift|^Shift started/);
});

scenario('a shift started from a check made on another phone opens its outcome only once saved', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet, { shift: false });
  const phone = await driverPhone(world, fleet.driver);
  await showsOnceSaved(phone, () => phone.tap('Start shift'), 'Done');
  assert.equal(await phone.count('This check was discarded'), 0);
  await phone.see('Shift started');
});
