import assert from 'node:assert/strict';

import { HOUR } from '#domain';
import { scenario } from '#scenario';

import { driverPhone, endShift } from '../support/driving.js';
import { officePhone, openList } from '../support/office.js';

const PROMPT = 'Your shift on ABC123 has no end reading';

const endForDriver = (admin, shift) => admin.post(`/shifts/${shift.id}/end`, { reason: 'Left running' });

/** Waits for the server to have the reading, with all else as it was when the shift was closed. */
const seeStored = (world, owner, closed, end_odometer) =>
  world.eventually(async () => {
    const stored = await owner.get(`/shifts/${closed.id}`);
    const facts = [...closed.facts, { ...stored.facts.at(-1), kind: 'driver_end', at: closed.end_at, end_odometer }];
    assert.deepEqual(stored, { defects: [], unlisted_defects: 0, clashes: [], ...closed, end_odometer, facts });
  });

scenario('Home asks for the reading of an auto-closed shift, which keeps its status and end time', async (world) => {
  const { owner, ...fleet } = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  await world.advance(20 * HOUR);
  await world.runJobs();
  const closed = await owner.get(`/shifts/${shift.id}`);
  const alerts = await owner.get('/alerts');
  assert.equal(closed.status, 'auto_closed');

  const phone = await driverPhone(world, fleet.driver);
  await phone.see(/^Closed after 16 hours/);
  await phone.tap('Add end reading');
  await phone.fill('End odometer', 900);
  await phone.tap('Save reading');
  await phone.see('End odometer must be at least the start reading, 1,000.');
  await phone.fill('End odometer', 12000);
  await phone.tap('Save reading');
  await phone.see('11,000 in one shift?');
  await phone.tap('Change it');
  await phone.fill('End odometer', '1,200');
  await phone.tap('Save reading');
  await phone.notSee(PROMPT);

  await seeStored(world, owner, closed, 1200);
  assert.deepEqual(await owner.get('/alerts'), alerts);
  assert.equal((await owner.get('/vehicles')).items[0].last_odometer, 1200);
});

scenario('a reading for a shift that an admin ended is given on its record with no signal', async (world) => {
  const { owner, ...fleet } = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('End shift');
  const closed = await endForDriver(owner, shift);
  await phone.see(PROMPT);

  await phone.goOffline();
  await phone.tap(/^Shift · ABC123/);
  await phone.see('Not given');
  await phone.tap('Add end reading');
  await phone.fill('End odometer', 1250);
  await phone.tap('Save reading');
  await phone.see('1,250');
  await phone.see('Ended by Olive Park');
  await phone.notSee('Add end reading');

  await phone.relaunch();
  await phone.see(/^Shift · ABC123.*Pending/);
  assert.equal(await phone.count(PROMPT), 0);
  await phone.goOnline();
  await seeStored(world, owner, closed, 1250);
});

scenario('an older shift takes its reading on its record, and the vehicle keeps its newer one', async (world) => {
  const { owner, ...fleet } = await world.api.fleet();
  const closed = await endForDriver(owner, (await world.api.prestart(fleet)).shift);
  await world.advance(HOUR);
  const { shift } = await world.api.prestart(fleet, { odometer: 1300 });
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('End shift');
  await phone.tap(/^Shift · ABC123.*Ended/);
  await phone.tap('Add end reading');
  await phone.fill('End odometer', 1200);
  await phone.tap('Save reading');

  await seeStored(world, owner, closed, 1200);
  assert.equal((await owner.get(`/shifts/${shift.id}`)).status, 'active');
  assert.equal((await owner.get('/vehicles')).items[0].last_odometer, 1300);
});

scenario('an unsent reading does not hide that another driver has taken the vehicle since', async (world) => {
  const { owner, ...fleet } = await world.api.fleet();
  await endForDriver(owner, (await world.api.prestart(fleet)).shift);
  await world.advance(HOUR);
  await world.api.prestart({ ...fleet, driver: await world.api.member(owner, { name: 'Kim Wu' }) }, { odometer: 1300 });
  const phone = await driverPhone(world, fleet.driver);
  await phone.goOffline();
  await phone.tap('Add end reading');
  await phone.fill('End odometer', 1200);
  await phone.tap('Save reading');
  await phone.notSee(PROMPT);

  await phone.tap('Start pre-start');
  await phone.tap(/^ABC123, .*In use/);
  await phone.see('Last reading: 1,300');
});

scenario('a reading still counts when an admin ends the shift while the driver is confirming it', async (world) => {
  const { owner, ...fleet } = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  const phone = await driverPhone(world, fleet.driver);
  await phone.tap('End shift');
  await phone.fill('End odometer', 1200);
  await phone.tap('End shift');
  await phone.see('End shift now');
  await phone.untilListening();
  await endForDriver(owner, shift);
  await world.eventually(() => assert.ok(phone.link.requests.includes(`GET /shifts/${shift.id}`)));
  await phone.untilIdle();
  await phone.tap('End shift now');
  await phone.see('This shift had already ended');
  await phone.see('Your end is kept on its record.');
  await world.eventually(async () => assert.equal((await owner.get(`/shifts/${shift.id}`)).end_odometer, 1200));
});

scenario('an end at 18 hours is told that the shift was closed, and is shown on its record', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet);
  await world.advance(18 * HOUR);
  const phone = await driverPhone(world, fleet.driver);
  phone.link.cut();
  await endShift(phone, 1200);
  await phone.see('This shift was closed after 16 hours');
  phone.link.restore();
  await phone.tap(/^Shift · ABC123/);
  await phone.see(/^Sam Lee ended this shift on their phone, reading 1,200/);
});

scenario("an admin is not asked for a driver's reading", async (world) => {
  const { owner, ...fleet } = await world.api.fleet();
  await endForDriver(owner, (await world.api.prestart(fleet)).shift);
  const phone = await officePhone(world, owner);
  await openList(phone, 'Shifts');
  await phone.tap(/^Shift · ABC123/);
  await phone.see('Not given');
  assert.equal(await phone.count('Add end reading'), 0);
});
