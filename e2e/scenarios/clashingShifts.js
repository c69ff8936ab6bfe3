import { randomUUID } from 'node:crypto';

import { scenario } from '#scenario';

import { driverPhone } from '../support/driving.js';
import { officePhone, seeRows } from '../support/office.js';

/** Sam has finished one shift. His next, begun with no signal, clashes with Kim's. */
async function clash(world) {
  const fleet = await world.api.fleet();
  const { driver } = fleet;
  await world.api.endShift(driver, (await world.api.prestart(fleet)).shift);
  await world.api.prestart({ ...fleet, driver: await world.api.member(fleet.owner, { name: 'Kim Ray' }) });
  const { prestart } = await world.api.prestart(fleet, { shift: false });
  await driver.post('/shifts', { client_id: randomUUID(), prestart_id: prestart.id, started_offline: true });
  return fleet;
}

async function seeOnlyTheFinishedOneUnderEnded(phone) {
  await phone.tap('Ended');
  await phone.see(/^Shift · .*Ended$/);
  await seeRows(phone, 'Shift', 1);
}

scenario('for an admin, a clashing shift is counted, labelled and filtered as active', async (world) => {
  const phone = await officePhone(world, (await clash(world)).owner);
  await phone.tap('Active shifts: 2');
  await phone.see(/Sam Lee.*Active.*Shifts clash$/);
  await seeRows(phone, 'Shift', 2);
  await seeOnlyTheFinishedOneUnderEnded(phone);
});

scenario("in a driver's history, a clashing shift is under Active and not under Ended", async (world) => {
  const phone = await driverPhone(world, (await clash(world)).driver);
  await phone.tap('History');
  await seeRows(phone, 'Shift', 2);
  await phone.tap('Active');
  await seeRows(phone, 'Shift', 1);
  await phone.see(/^Shift · .*Active.*Shifts clash$/);
  await seeOnlyTheFinishedOneUnderEnded(phone);
});
