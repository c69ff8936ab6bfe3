import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { scenario } from '#scenario';

import { officePhone, openList, reportFault } from '../support/office.js';

const open = (phone, path) => phone.page().goto(`${phone.link.url}/app/${path}`);
const pathOf = (phone) => new URL(phone.page().url()).pathname;

scenario('the browser’s Back, Forward and reload follow the screens', async (world) => {
  const fleet = await world.api.fleet();
  const fault = await reportFault(world, fleet);
  const phone = await officePhone(world, fleet.owner);
  await openList(phone, 'Defects');
  await phone.tap(/^Defect · /);
  await phone.see('Resolve');
  await world.eventually(() => assert.equal(pathOf(phone), `/app/defects/${fault.id}`));

  await phone.page().goBack();
  await phone.see(/^Defect · /);
  await phone.page().goForward();
  await phone.see('Resolve');
  await phone.page().reload();
  await phone.see('Resolve');
  await phone.back();
  await phone.see(/^Active shifts/);
});

scenario('a link to a fault opens it after sign-in, and only that once', async (world) => {
  const fleet = await world.api.fleet();
  const fault = await reportFault(world, fleet);
  const phone = await world.phone();
  await phone.see('Send code');
  await open(phone, `defects/${fault.id}`);
  await phone.signIn(fleet.owner.phone);
  await phone.see('Resolve');

  await phone.back();
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await phone.signIn(fleet.driver.phone);
  await phone.see('Start pre-start');
});

scenario('an address that leads nowhere, or to an admin’s screen, opens Home', async (world) => {
  const { driver } = await world.api.fleet();
  const phone = await world.phone();
  await phone.signIn(driver.phone);
  await phone.see('Start pre-start');
  await phone.untilWritten();
  for (const path of ['nowhere', 'people', `vehicle-form?id=${randomUUID()}`]) {
    await open(phone, path);
    await phone.see('Start pre-start');
  }
});
