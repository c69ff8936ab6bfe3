import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, cleanCheck, describeFault, driverPhone, pass } from '../support/driving.js';
import { fillStorage } from '../support/mishaps.js';

async function onShift(world) {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('End shift');
  return { ...fleet, shift, phone };
}

const asColleague = async (world, fleet) => ({
  ...fleet,
  driver: await world.api.member(fleet.owner, { name: 'Kim Ray' }),
});

scenario('a fault during a shift alerts the office, and the driver sees who has it', async (world) => {
  const { phone, owner } = await onShift(world);
  await phone.tap('Open shift');
  await phone.tap('Report a fault');
  await describeFault(phone, { severity: 'Major', description: 'Air leak behind the cab', photos: 1 });
  await phone.tap('Report fault');
  await phone.see(WORDS.officeHasIt);

  const [alert] = (await owner.get('/alerts')).items;
  assert.deepEqual([alert.title, alert.body], ['Fault: ABC123', 'Major: Air leak behind the cab']);
  await owner.patch(`/defects/${alert.defect_id}`, { status: 'acknowledged' });
  await phone.see('Acknowledged by Olive Park');
});

scenario('ending a shift asks about a half-typed fault, then confirms the reading', async (world) => {
  const { phone, owner, shift } = await onShift(world);
  await phone.tap('End shift');
  await phone.fill('End odometer', 12000);
  await phone.tap('Report a fault');
  await phone.fill('Description', 'Wiper blade split');
  await phone.tap('Close');
  await phone.tap('End shift');
  await phone.tap('Finish the fault');
  await phone.tap('Minor');
  await phone.tap('Report fault');
  await phone.see('Faults this shift');

  await phone.tap('End shift');
  await phone.see(/11,000 on the odometer\. That is a long way/);
  await phone.tap('Not yet');
  await phone.fill('End odometer', '1,200');
  await phone.tap('End shift');
  await phone.tap('End shift now');
  await phone.see('Start pre-start');
  await world.eventually(async () => {
    const { status, end_odometer, defects } = await owner.get(`/shifts/${shift.id}`);
    assert.deepEqual([status, end_odometer, defects[0].description], ['ended', 1200, 'Wiper blade split']);
  });
});

scenario(
  'a driver is warned when their vehicle becomes unfit, and told when an admin ends the shift',
  async (world) => {
    const { phone, shift, ...fleet } = await onShift(world);
    await phone.tap('Open shift');
    const faults = { Tyres: { severity: 'critical', description: 'Wheel nuts missing' } };
    await world.api.prestart(await asColleague(world, fleet), { faults });
    await phone.see('Tyres: Wheel nuts missing');
    await phone.see(/^Stop ABC123 as soon as it is safe/);
    await phone.see('End shift');

    await fleet.owner.post(`/shifts/${shift.id}/end`, { client_id: shift.prestart_id, reason: 'Towed' });
    await phone.see('This shift has ended');
    await phone.tap('Go to Home');
    await phone.see('Start pre-start');
  },
);

scenario('a vehicle in use keeps the check, and the shift starts from it later', async (world) => {
  const fleet = await world.api.fleet();
  const colleague = await asColleague(world, fleet);
  const { shift } = await world.api.prestart(colleague);
  const phone = await driverPhone(world, fleet.driver);
  await cleanCheck(phone);
  await phone.see('Try to start again');
  await phone.see(WORDS.vehicleInUse);
  await phone.tap('Done');
  await phone.see('ABC123 is checked');

  await world.api.endShift(colleague.driver, shift);
  await phone.tap('Start shift');
  await phone.see('Shift started');
  await phone.tap('Done');
  await phone.see('End shift');
  assert.equal((await fleet.driver.get('/prestarts')).items.length, 1);
});

scenario('a driver stopped by an unfit vehicle starts from the same check once it is resolved', async (world) => {
  const fleet = await world.api.fleet();
  const faults = { Brakes: { severity: 'critical', description: 'No pedal' } };
  const { defects } = await world.api.prestart(await asColleague(world, fleet), { faults });
  const phone = await driverPhone(world, fleet.driver);
  await phone.goOffline();
  await beginCheck(phone);
  await pass(phone, 'Lights', 'Tyres', 'Mirrors', 'Brakes');
  await phone.tap('Pass anyway');
  await phone.tap('Submit');
  await phone.see('Waiting for repair');
  await phone.see(/^Vehicles and faults updated/);
  await phone.see('Call Olive Park');
  await phone.tap('Done');
  await phone.tap('See if it is resolved');
  await phone.see('Brakes: No pedal');

  await fleet.owner.patch(`/defects/${defects[0].id}`, { status: 'resolved', resolution_note: 'Bled the brakes' });
  await phone.goOnline();
  await phone.tap('Start shift');
  await phone.see('Shift started');
});

scenario('a shift started with no signal that clashes is kept, and the driver is told', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await driverPhone(world, fleet.driver);
  await phone.goOffline();
  await world.api.prestart(await asColleague(world, fleet));
  await cleanCheck(phone);
  await phone.see('Started on this phone');

  await phone.goOnline();
  await phone.see('Your shift clashes with another');
  assert.deepEqual((await fleet.driver.get('/shifts')).items[0].flags, ['conflict']);
});

scenario('a check made on another phone starts a shift with no signal, and its record opens', async (world) => {
  const fleet = await world.api.fleet();
  const faults = { Mirrors: { severity: 'minor', description: 'Chipped' } };
  await world.api.prestart(fleet, { faults, shift: false });
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('Chipped');
  await phone.see('Start shift');
  await phone.goOffline();
  await phone.tap('Start shift');
  await phone.see('Shift started');
  await phone.see('Chipped');
  await phone.tap('Done');

  await phone.tap(/^Pre-start · ABC123/);
  await phone.see('Not on this phone yet');
  await phone.see('Failed');
  await phone.see('Start odometer');
  assert.equal(await phone.count('Export PDF'), 0);
  await phone.goOnline();
  await phone.tap('Export PDF');
  await world.eventually(async () => assert.match((await phone.sharedFiles())[0].html, /Chipped[^]*Running for/));
});

scenario('a fault that the phone could not store says so', async (world) => {
  const { phone } = await onShift(world);
  await phone.goOffline();
  await fillStorage(phone);
  await phone.tap('Report a fault');
  await describeFault(phone, { severity: 'Minor', description: 'Rattle' });
  await phone.tap('Report fault');
  await phone.see('Your fault is not saved');
});
