import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone, fail } from '../support/driving.js';

scenario('a fault seen in the yard takes at most 6 taps, with no signal, check or shift', async (world) => {
  const { owner, driver } = await world.api.fleet();
  await world.api.vehicle(owner, { registration: 'DEF456' });
  const phone = await driverPhone(world, driver);
  await phone.goOffline();

  phone.taps = 0;
  await phone.tap('Report a fault');
  await phone.tap('DEF456');
  await describeFault(phone, { severity: 'Critical', description: 'Air leak' });
  await phone.tap('Report fault');
  await phone.see(WORDS.vehicleUnfit);
  await phone.see('Nobody may drive DEF456 until this is resolved.');
  assert.ok(phone.taps <= 6, `${phone.taps} taps`);

  await phone.goOnline();
  await phone.see(WORDS.officeHasIt);
  const { items } = await owner.get('/alerts');
  assert.deepEqual(
    items.map(({ title, body }) => [title, body]),
    [['Fault: DEF456', 'Critical: Air leak']],
  );
  assert.deepEqual([(await owner.get('/prestarts')).items, (await owner.get('/shifts')).items], [[], []]);
});

scenario('a known fault is answered from the same sheet, and stays one job', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet, { faults: { Tyres: { severity: 'major', description: 'Worn' } }, shift: false });
  const phone = await driverPhone(world, await world.api.member(fleet.owner, { name: 'Kim Ray' }));
  await phone.tap('Report a fault');
  await phone.tap('ABC123');
  await phone.tap('Worn: Still there');
  await phone.see(WORDS.officeHasIt);

  await phone.tap('Report a fault');
  await phone.tap('ABC123');
  await phone.tap('Worn: Worse');
  await phone.see('How serious is it? This one is at least Major.');
  await describeFault(phone, { severity: 'Major', description: 'Cords showing' });
  await phone.tap('Report fault');
  await phone.see(WORDS.officeHasIt, { times: 2 });

  const { items } = await fleet.owner.get('/defects');
  assert.deepEqual(
    items.map(({ worst_description, repeat_count }) => [worst_description, repeat_count]),
    [['Cords showing', 2]],
  );
});

scenario('a fault left half typed on an earlier shift does not take the place of a new one', async (world) => {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('End shift');
  await phone.tap('Report a fault');
  await describeFault(phone, { severity: 'Minor', description: 'Wiper smears' });
  await phone.tap('Close');
  await world.api.endShift(fleet.driver, shift);
  await world.api.prestart({ ...fleet, vehicle: await world.api.vehicle(fleet.owner, { registration: 'DEF456' }) });

  await phone.relaunch();
  await phone.see('DEF456');
  await phone.see('ABC123: Finish the fault');
  await phone.tap('Report a fault');
  await phone.see('Fault on DEF456');
});

scenario('a driver who discards a check can send its faults', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await fail(phone, 'Tyres', { severity: 'Major', description: 'Deep cut' });
  await phone.back();
  await phone.tap('Discard draft');
  await phone.tap('Send 1 fault');

  await phone.see(WORDS.officeHasIt);
  await phone.see('Start pre-start');
  assert.equal((await owner.get('/vehicles')).items[0].faults[0].item_label, 'Tyres');
});
