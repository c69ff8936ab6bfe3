import assert from 'node:assert/strict';

import { MINUTE } from '@prestart/domain';

import { scenario } from '#scenario';

import { cleanCheck, driverPhone } from '../support/driving.js';
import { DEPOT } from '../support/world.js';

scenario.everywhere('check 8: live location', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await driverPhone(world, driver);
  await cleanCheck(phone);
  await phone.see('Shift started');
  await world.eventually(async () => {
    const [{ position }] = (await owner.get('/dashboard')).drivers;
    assert.deepEqual([position.lat, position.lng], [DEPOT.lat, DEPOT.lng]);
    assert.ok(Date.now() - Date.parse(position.recorded_at) < 2 * MINUTE);
  });

  const office = await world.phone();
  await office.signIn(owner.phone);
  await office.see(/^Sam Lee, .+, on the map$/);
  await office.see(/^Seen (just now|1 min ago)$/);
});

scenario.everywhere('check 9: end shift odometer', async (world) => {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet, { odometer: 1000 });
  const stored = async () => {
    const { status, end_odometer } = await fleet.owner.get(`/shifts/${shift.id}`);
    return [status, end_odometer];
  };
  const phone = await world.phone();
  await phone.signIn(fleet.driver.phone);
  await phone.tap('End shift');

  await phone.fill('End odometer', 900);
  await phone.tap('End shift');
  await phone.see('End odometer must be at least the start reading, 1,000.');
  assert.deepEqual(await stored(), ['active', null]);

  await phone.fill('End odometer', 1200);
  await phone.tap('End shift');
  await phone.tap('End shift now');
  await phone.see('Start pre-start');
  await world.eventually(async () => assert.deepEqual(await stored(), ['ended', 1200]));
});

scenario.everywhere('check 10: offline submit', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const countOf = async (list) => (await owner.get(list)).items.length;
  const phone = await driverPhone(world, driver);
  await phone.goOffline();
  await cleanCheck(phone);
  await phone.tap('Done');
  await phone.see(/^\d+ pending$/);

  await phone.relaunch();
  await phone.see(/^\d+ pending$/);
  assert.equal(await countOf('/prestarts'), 0);

  await phone.goOnline();
  await phone.see('All sent');
  assert.equal(await countOf('/prestarts'), 1);
  assert.equal(await countOf('/shifts'), 1);
});
