import assert from 'node:assert/strict';

import { MINUTE } from '@prestart/domain';

import { scenario } from '#scenario';

import { beginCheck, fail, pass } from '../support/driving.js';
import { officePhone, receiptsOf, reportFault } from '../support/office.js';

async function setUpCompany(office, driverNumber) {
  await office.fill('Company name', 'Test Haulage');
  await office.fill('Your name', 'Olive Park');
  await office.tap('Create company');
  await office.tap('Add a vehicle');
  await office.fill('Registration', 'ABC123');
  await office.tap('Save vehicle');
  await office.tap('Choose a checklist');
  await office.tap('Van pre-start');
  await office.tap('Invite a driver');
  await office.fill('Phone number', driverNumber);
  await office.fill('Name', 'Sam Lee');
  await office.tap('Invite');
  await office.see('Sam Lee invited');
}

/** Fails the first item as Major with a photo, and passes the rest. */
async function checkWithFault(phone, [first, ...rest]) {
  await beginCheck(phone);
  await fail(phone, first.label, { severity: 'Major', description: 'Oil under the engine', photos: 1 });
  for (const [index, item] of rest.entries()) {
    if (item.section !== (rest[index - 1] ?? first).section) await phone.tap(/^Next/);
    await pass(phone, item.label);
  }
  await phone.tap('Submit');
}

async function seeTheFault(office) {
  await office.see('Fault: ABC123');
  await office.see('Sam Lee started shift on ABC123');
  await office.see('Active shifts: 1');
  await office.tap(/^Not acknowledged · Oil under the engine/);
  await office.see('Photo 1 of the fault');
  await office.page().waitForFunction(() => [...document.images].some((image) => image.naturalWidth >= 200));
  await office.back();
}

scenario(
  'a new company’s first fault reaches its owner’s browser with no refresh, and outlasts a server restart',
  async (world) => {
    const [ownerNumber, driverNumber] = [world.api.newNumber(), world.api.newNumber()];
    const office = await world.phone();
    await office.signIn(ownerNumber);
    await setUpCompany(office, driverNumber);

    const phone = await world.phone();
    await phone.signIn(driverNumber);
    await phone.tap('Accept invite');
    const [template] = (await (await world.api.signIn(ownerNumber)).get('/templates')).items;
    await checkWithFault(phone, template.items);

    await seeTheFault(office);

    await world.restartServer();
    await Promise.all([office.kill(), phone.kill()]);
    const fresh = await world.phone();
    await fresh.signIn(ownerNumber);
    await seeTheFault(fresh);
    await phone.see('End shift');
  },
  { crashes: true },
);

scenario('a browser left open at an empty desk shows a fault, but does not stop its text', async (world) => {
  const fleet = await world.api.fleet();
  const office = await officePhone(world, fleet.owner);
  await office.page().clock.setSystemTime(Date.now() + 6 * MINUTE);
  const unattended = await reportFault(world, fleet);
  await office.notified('Fault: ABC123');

  await office.tap('Records');
  const attended = await reportFault(world, fleet);
  await world.eventually(async () => assert.equal(await receiptsOf(fleet.owner, attended), 1));
  assert.equal(await receiptsOf(fleet.owner, unattended), 0);
});
