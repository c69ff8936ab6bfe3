import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, driverPhone, fail, pass } from '../support/driving.js';

const THREE_SECTIONS = [
  { section: 'Outside', label: 'Tyres', hint: 'No cuts or bulges.' },
  { section: 'Outside', label: 'Lights' },
  { section: 'Load', label: 'Straps', allow_na: true },
  { section: 'Load', label: 'Tarp', required: false },
  { section: 'Cab', label: 'Horn' },
];

scenario('a clean check takes at most items + sections + 4 taps from Home to a running shift', async (world) => {
  const { driver, owner } = await world.api.fleet({ items: THREE_SECTIONS });
  const phone = await driverPhone(world, driver);
  await phone.see(WORDS.noShifts);

  phone.taps = 0;
  await beginCheck(phone);
  await pass(phone, 'Tyres', 'Lights');
  await phone.tap('Next section');
  await pass(phone, 'Straps', 'Tarp');
  await phone.tap('Next section');
  await pass(phone, 'Horn');
  await phone.tap('Submit');
  await phone.see('Shift started');
  await phone.tap('Done');
  await phone.see('End shift');

  assert.ok(phone.taps <= THREE_SECTIONS.length + 3 + 4, `${phone.taps} taps`);
  await world.eventually(async () => assert.equal((await owner.get('/dashboard')).active_shifts, 1));
});

scenario('sections say what is left, and a disabled Submit leads to it', async (world) => {
  const { driver, owner } = await world.api.fleet({ items: THREE_SECTIONS });
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await phone.see('No cuts or bulges.');
  assert.equal(await phone.count('Tyres: N/A'), 0);
  assert.equal(await phone.isChecked('Tyres: Pass'), false);

  await pass(phone, 'Tyres');
  await phone.tap('Load, 1 left');
  await phone.tap('Straps: N/A');
  await phone.see('Load, done');
  await phone.tap('Cab, 1 left');
  await fail(phone, 'Horn', { severity: 'Minor', description: 'Sounds weak' });
  await phone.see('75%');
  assert.equal(await phone.isDisabled('Submit'), true);
  assert.equal(await phone.count(WORDS.declaration), 0);

  await phone.tap('1 left. Go to Lights');
  await pass(phone, 'Lights');
  await phone.see('1 fault to report');
  await phone.see('Horn: Sounds weak');
  await phone.see(WORDS.declaration);
  await phone.tap('Submit');
  await phone.see('ABC123 has 1 fault. Drive with care.');
  await phone.see(WORDS.officeHasIt);

  const record = await owner.get(`/prestarts/${(await owner.get('/prestarts')).items[0].id}`);
  assert.deepEqual(
    record.answers.map(({ label, value }) => `${label} ${value}`),
    ['Tyres pass', 'Lights pass', 'Straps na', 'Horn fail'],
  );
  assert.equal(record.declared, true);
  assert.ok(record.duration_ms > 0);
});

scenario('the picker finds a plate however it is typed, and says how each vehicle stands', async (world) => {
  const fleet = await world.api.fleet();
  const { owner, driver } = fleet;
  const add = (registration, name) => world.api.vehicle(owner, { registration, name });
  const other = { ...fleet, driver: await world.api.member(owner, { name: 'Kim Ray' }) };
  const brakes = { Brakes: { severity: 'critical', description: 'No pedal' } };
  await world.api.prestart({ ...other, vehicle: await add('DEF-456', 'Hino') }, { faults: brakes });
  const mirror = { Mirrors: { severity: 'minor', description: 'Chipped' } };
  await world.api.prestart({ ...other, vehicle: await add('GHI-789', 'Isuzu') }, { faults: mirror });
  await world.api.prestart({ ...fleet, vehicle: await add('ZED-1', 'Volvo') }, { shift: false });
  await owner.patch(`/vehicles/${(await add('OLD-1', 'Sold')).id}`, { archived: true });

  const phone = await driverPhone(world, driver);
  await phone.tap('Start pre-start');
  await phone.see('Your last vehicle');
  await phone.see('DEF-456, Unfit, Hino · Truck, Brakes: No pedal');
  await phone.see('GHI-789, In use, Faulted, Isuzu · Truck, 1 known fault');
  assert.equal(await phone.count('OLD-1'), 0);

  await phone.fill('Search vehicles', 'def 456');
  await phone.notSee('ABC123');
  await phone.see('DEF-456');
  await phone.fill('Search vehicles', 'nothing like it');
  await phone.see('No vehicle matches');
});

scenario('a bad reading is refused in place, and a doubtful one warns but can be used or changed', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet, { odometer: 5000, shift: false });
  const phone = await driverPhone(world, fleet.driver);
  await phone.tap('Start pre-start');
  await phone.tap('ABC123');
  await phone.see('Last reading: 5,000');

  for (const [typed, error] of [
    ['12.5', /^Odometer must be a whole number/],
    ['-1', /^Odometer must be between 0 and 9,999,999/],
  ]) {
    await phone.fill('Odometer', typed);
    await phone.tap('Continue');
    await phone.see(error);
    assert.equal(await phone.valueOf('Odometer'), typed);
  }
  await phone.fill('Odometer', '50,100 km');
  await phone.see('This is 45,100 more than the last recorded reading, 5,000.');
  await phone.fill('Odometer', '510');
  await phone.see('This is lower than the last recorded reading, 5,000.');
  await phone.tap('Continue');

  await phone.tap('Odometer 510');
  await phone.fill('Odometer', '5100');
  await phone.tap('Save reading');
  await phone.see('Odometer 5,100');
  await phone.notSee(/lower than/);
});

scenario('a vehicle with no checklist says what an admin must do', async (world) => {
  const owner = await world.api.company();
  await world.api.vehicle(owner);
  const phone = await driverPhone(world, await world.api.member(owner));
  await phone.tap('Start pre-start');
  await phone.tap('ABC123');
  await phone.see('An admin must publish a checklist for the type "Truck", or for any vehicle.');

  await phone.untilIdle();
  await world.api.template(owner);
  await phone.tap('Check again');
  await phone.see('Continue');
});
