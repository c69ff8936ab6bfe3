import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { HOUR, WORDS } from '#domain';
import { scenario } from '#scenario';

import { describeFault, driverPhone, fail, ITEMS, pass } from '../support/driving.js';
import { beginWithTrailers, fleetWithTrailers, passTrailer, startTowing } from '../support/trailers.js';

const conditionsOf = async (owner) =>
  Object.fromEntries((await owner.get('/vehicles')).items.map((each) => [each.registration, each.condition]));

scenario('a trailer that is found unfit is swapped, and the truck is not checked again', async (world) => {
  const { owner, driver } = await fleetWithTrailers(world.api);
  const phone = await driverPhone(world, driver);
  await beginWithTrailers(phone, 'TRL1');
  await pass(phone, ...ITEMS);
  await phone.tap('Next section');
  await fail(phone, 'Air lines', { severity: 'Critical', description: 'Split hose' });
  await phone.see('Do not tow TRL1.');
  await phone.tap('Swap trailer', { index: 1 });
  await phone.tap(/^TRL2/);
  await phone.see('Do not tow TRL1');
  await world.eventually(async () => assert.equal((await conditionsOf(owner)).TRL1, 'unfit'));

  await passTrailer(phone);
  await phone.see(WORDS.declaration, { times: 1 });
  await phone.tap('Submit');
  await phone.see('Leave TRL1 behind: unfit. ABC123 + TRL2 passed. Drive safely.');
  const [shift] = (await owner.get('/shifts')).items;
  assert.deepEqual([shift.registration, ...shift.trailers.map(({ registration }) => registration)], ['ABC123', 'TRL2']);
});

scenario(
  'a trailer of the last combination that is now unfit is named through the run, and on its outcome',
  async (world) => {
    const fleet = await fleetWithTrailers(world.api);
    await world.api.endShift(fleet.driver, await startTowing(world.api, fleet, fleet.trailers.slice(0, 1)));
    await world.advance(HOUR);
    const fault = { vehicle_id: fleet.trailers[0].id, description: 'No brakes', severity: 'critical' };
    await fleet.owner.post('/defects', { client_id: randomUUID(), ...fault });
    const phone = await driverPhone(world, fleet.driver);
    await phone.tap('Start pre-start');
    await phone.tap(/^Last combination/);
    await phone.fill('Odometer', 1100);
    await phone.tap('Continue');
    await phone.see('Do not tow TRL1');
    await pass(phone, ...ITEMS);
    await phone.tap('Submit');
    await phone.see('Leave TRL1 behind: unfit. ABC123 passed. Drive safely.');
  },
);

scenario("an unfit truck's driver is told what becomes of the trailers' answers", async (world) => {
  const phone = await driverPhone(world, (await fleetWithTrailers(world.api)).driver);
  await beginWithTrailers(phone, 'TRL1');
  await fail(phone, 'Brakes', { severity: 'Critical', description: 'No pedal' });
  await phone.see('Report now also sends the trailers’ faults, but not their passes.');
});

scenario('on the road the sheet asks which unit, and only that one is unfit', async (world) => {
  const fleet = await fleetWithTrailers(world.api);
  await startTowing(world.api, fleet, fleet.trailers.slice(0, 2));
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('ABC123 + TRL1 + TRL2');
  await phone.tap('Report a fault');
  await describeFault(phone, { severity: 'Critical', description: 'Brakes locked' });
  await phone.tap('Report fault');
  await phone.see(/^Say which vehicle/);
  await phone.tap('Fault on: TRL2');
  await phone.see('Not safe. Nobody may tow it.');
  await phone.tap('Report fault');

  await phone.see(WORDS.officeHasIt);
  await phone.see('Nobody may tow TRL2 until this is resolved.');
  assert.deepEqual(await conditionsOf(fleet.owner), { ABC123: 'fit', TRL1: 'fit', TRL2: 'unfit', TRL3: 'fit' });
});
