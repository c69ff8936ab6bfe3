import assert from 'node:assert/strict';

import { HOUR } from '@prestart/domain';

import { scenario } from '#scenario';

import { driverPhone, ITEMS, pass } from '../support/driving.js';
import { eventually } from '../support/eventually.js';
import { officePhone, openList } from '../support/office.js';
import { fleetWithTrailers, passTrailer, startTowing, TRAILER_ITEMS } from '../support/trailers.js';

async function towedNow({ owner }) {
  const [driver] = (await owner.get('/dashboard')).drivers;
  return driver?.trailers.map(({ registration }) => registration);
}

scenario("yesterday's truck and two trailers take at most items + sections + 7 taps", async (world) => {
  const fleet = await fleetWithTrailers(world.api);
  await world.api.endShift(fleet.driver, await startTowing(world.api, fleet, fleet.trailers.slice(0, 2)));
  await world.advance(20 * HOUR);
  const phone = await driverPhone(world, fleet.driver);

  phone.taps = 0;
  await phone.tap('Start pre-start');
  await phone.tap(/^Last combination · ABC123 \+ TRL1 \+ TRL2/);
  await phone.fill('Odometer', 1100);
  await phone.tap('Continue');
  await pass(phone, ...ITEMS);
  for (let trailer = 1; trailer <= 2; trailer += 1) {
    await phone.tap('Next section');
    await passTrailer(phone);
  }
  await phone.tap('Submit');
  await phone.see('ABC123 + TRL1 + TRL2 passed. Drive safely.');
  await phone.tap('Done');
  await phone.see('ABC123 + TRL1 + TRL2');
  assert.ok(phone.taps <= ITEMS.length + 2 * TRAILER_ITEMS.length + 3 + 7, `${phone.taps} taps`);

  const office = await officePhone(world, fleet.owner);
  await office.see('Sam Lee started shift on ABC123, towing TRL1 and TRL2');
  await office.see(/^Shift · Sam Lee, ABC123 \+ TRL1 \+ TRL2/);
  await office.tap(/^Vehicle · TRL1/);
  await office.see('Behind');
  await office.back();
  await openList(office, 'Shifts');
  await office.see(/^Shift · ABC123 \+ TRL1 \+ TRL2/, { times: 2 });
});

scenario("a swap with no signal takes at most the new trailer's items + sections + 5 taps", async (world) => {
  const fleet = await fleetWithTrailers(world.api);
  await startTowing(world.api, fleet, fleet.trailers.slice(0, 2));
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('ABC123 + TRL1 + TRL2');
  await phone.goOffline();

  phone.taps = 0;
  await phone.tap('Swap TRL1');
  await phone.tap(/^Trailer · TRL3/);
  await passTrailer(phone);
  await phone.tap('Submit');
  await phone.tap('Done');
  await phone.see('ABC123 + TRL2 + TRL3');
  assert.ok(phone.taps <= TRAILER_ITEMS.length + 1 + 5, `${phone.taps} taps`);

  await phone.tap('Drop TRL2');
  await phone.tap('Drop trailer');
  await phone.see('ABC123 + TRL3');
  await phone.goOnline();
  await eventually(async () => assert.deepEqual(await towedNow(fleet), ['TRL3']));
});

scenario(
  'a trailer check that was left unfinished is not erased unasked, and says when its shift is over',
  async (world) => {
    const fleet = await fleetWithTrailers(world.api);
    await startTowing(world.api, fleet, []);
    const phone = await driverPhone(world, fleet.driver);
    await phone.tap('Add trailer');
    await phone.tap(/^Trailer · TRL1/);
    await pass(phone, 'Coupling');
    await phone.back();
    await phone.tap('Add trailer');
    await phone.see('The check of TRL1 is not finished');
    await phone.tap('Keep it');
    await phone.see('1 of 2 answered');

    await phone.tap('End shift');
    await phone.fill('End odometer', 1100);
    await phone.tap('End shift');
    await phone.tap('End shift now');
    await fleet.owner.patch(`/vehicles/${fleet.trailers[0].id}`, { archived: true });
    await phone.tap('Resume pre-start');
    await phone.see('This check was for a shift that has ended');
    await phone.see('TRL1 was archived');
  },
);

scenario('a vehicle of the type Trailer is towed, and has no meter unless the admin gives it one', async (world) => {
  const fleet = await world.api.fleet();
  const office = await officePhone(world, fleet.owner);
  await office.tap('Manage');
  await office.tap(/^Vehicles/);
  await office.tap('Add vehicle');
  await office.fill('Registration', 'REEFER');
  await office.tap('Trailer');
  assert.ok(await office.isChecked('None'));
  await office.tap('Hours');
  await office.tap('Save vehicle');
  await office.see('REEFER saved');
  const { towed, meter } = (await fleet.owner.get('/vehicles')).items.at(-1);
  assert.deepEqual([towed, meter], [true, 'hours']);
});
