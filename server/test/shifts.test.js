import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#domain';

import { assertRefused } from './support/client.js';
import { alertKinds, startFleet } from './support/fleet.js';

const startLater = (driver, { prestart }) =>
  driver.try.post('/shifts', { client_id: randomUUID(), prestart_id: prestart.id });

test('of many drivers racing for one vehicle, or one driver for many, exactly one starts', async (t) => {
  const { owner, sam, join, addVehicle, submit } = await startFleet(t);
  const names = ['A', 'B', 'C', 'D', 'E'];
  const drivers = await Promise.all(names.map((name) => join('driver', name)));
  const vehicles = await Promise.all(names.map((name) => addVehicle(name)));
  const refusalsOf = async (submits) => (await Promise.all(submits)).map((each) => each.shift_refused).filter(Boolean);
  assert.deepEqual(await refusalsOf(drivers.map((driver) => submit(driver))), Array(4).fill('vehicle_in_use'));
  assert.deepEqual(
    await refusalsOf(vehicles.map((vehicle) => submit(sam, { vehicle }))),
    Array(4).fill('driver_on_shift'),
  );
  const { active_shifts, prestarts_today } = await owner.get('/dashboard');
  assert.deepEqual([active_shifts, prestarts_today], [2, 10]);
});

test('the database itself refuses a second active shift for a driver or a vehicle', async (t) => {
  const { server, sam, kim, van, truck, submit } = await startFleet(t);
  await submit(sam);
  const { shift } = await submit(kim, { vehicle: van });
  const move = (change) =>
    server.db.transact((tx) => tx.updateTable('shifts').set(change).where('id', '=', shift.id).execute());
  await assert.rejects(move({ driver_id: sam.member.id }), { status: 409, code: 'driver_on_shift' });
  await assert.rejects(move({ vehicle_id: truck.id }), { status: 409, code: 'vehicle_in_use' });
});

test('the refusal is the first that applies: unfit, already on shift, in use', async (t) => {
  const { sam, kim, submit } = await startFleet(t);
  await submit(sam);
  assert.equal((await submit(sam)).shift_refused, 'driver_on_shift');
  await submit(kim, { faults: { Brakes: 'critical' } });
  assert.equal((await submit(sam)).shift_refused, 'vehicle_unfit');
});

test('a refused driver can start later from the same pre-start, once', async (t) => {
  const { clock, sam, kim, submit, endShift } = await startFleet(t);
  const { shift } = await submit(sam);
  clock.advance(MINUTE);
  const saved = await submit(kim);
  const refusal = await startLater(kim, saved);
  assertRefused(refusal, 409, 'vehicle_in_use');
  assert.equal(refusal.error.message, 'Vehicle in use by another driver');
  await endShift(sam, shift);
  const { status, body } = await startLater(kim, saved);
  assert.deepEqual([status, body.status, body.start_odometer], [201, 'active', 1000]);
  await endShift(kim, body);
  assertRefused(await startLater(kim, saved), 409, 'prestart_used');
});

test('a saved pre-start starts nothing after 12 hours, after another shift, or if it was unfit', async (t) => {
  const { clock, sam, kim, van, submit, endShift, resolve } = await startFleet(t);
  const [superseded, old] = [await submit(kim, { shift: null }), await submit(kim, { vehicle: van, shift: null })];
  clock.advance(MINUTE);
  await endShift(sam, (await submit(sam)).shift);
  assertRefused(await startLater(kim, superseded), 409, 'prestart_superseded');
  clock.advance(12 * HOUR);
  assertRefused(await startLater(kim, old), 409, 'prestart_expired');
  const unfit = await submit(kim, { faults: { Brakes: 'critical' } });
  await resolve(unfit.defects[0]);
  assertRefused(await startLater(kim, unfit), 409, 'vehicle_unfit');
});

test('the end reading must be at least the start, and no shift ends before it starts', async (t) => {
  const { clock, sam, submit, ending, endShift } = await startFleet(t);
  const { shift } = await submit(sam);
  assertRefused(
    await sam.try.post(`/shifts/${shift.id}/end`, ending({ end_odometer: 900 })),
    400,
    'invalid',
    'end_odometer',
  );
  assertRefused(
    await sam.try.post(`/shifts/${shift.id}/end`, { reason: 'No reading' }),
    400,
    'invalid',
    'end_odometer',
  );
  const ended = await endShift(sam, shift, { end_at: clock.iso(-HOUR) });
  assert.deepEqual([ended.status, ended.end_at, ended.end_odometer], ['ended', shift.start_at, 1200]);
  assert.equal((await sam.get('/me')).shift, null);
});

test("an admin ends a forgotten shift with a reason, and the driver's later end only adds the reading", async (t) => {
  const { clock, owner, sam, submit, endShift } = await startFleet(t);
  const { shift } = await submit(sam);
  clock.advance(10 * HOUR);
  assertRefused(await owner.try.post(`/shifts/${shift.id}/end`, {}), 400, 'invalid', 'reason');
  const closed = await owner.post(`/shifts/${shift.id}/end`, { reason: 'Truck is in the yard' });
  assert.deepEqual(
    [closed.end_at, closed.end_reason, closed.ended_by_name],
    [clock.iso(), 'Truck is in the yard', 'Olive Owner'],
  );
  assert.deepEqual(await owner.post(`/shifts/${shift.id}/end`, {}), closed);
  assert.deepEqual(await alertKinds(sam), ['shift_closed']);
  clock.advance(HOUR);
  const ended = await endShift(sam, shift);
  assert.deepEqual(ended, { ...closed, end_odometer: 1200, facts: [...closed.facts, ended.facts[1]] });
});

test('an admin who drives ends their own shift with a reading', async (t) => {
  const { owner, submit, endShift } = await startFleet(t);
  const ended = await endShift(owner, (await submit(owner)).shift);
  assert.deepEqual([ended.end_odometer, ended.ended_by_name], [1200, null]);
});

test('auto-close fires once, at 16 hours after the start, after downtime too', async (t) => {
  const { server, clock, owner, sam, submit } = await startFleet(t, { onDisk: true });
  const { shift } = await submit(sam);
  const limit = clock.iso(16 * HOUR);
  clock.advance(16 * HOUR - 1);
  await server.jobs.runNow();
  assert.equal((await sam.get(`/shifts/${shift.id}`)).status, 'active');
  await server.restart(() => clock.advance(30 * HOUR));
  await server.jobs.runNow();
  await server.jobs.runNow();
  const closed = await sam.get(`/shifts/${shift.id}`);
  assert.deepEqual([closed.status, closed.end_at], ['auto_closed', limit]);
  assert.deepEqual(await alertKinds(owner), ['shift_start', 'auto_close']);
});

test('an end that arrives after auto-close gives the reading, and the time too if it happened first', async (t) => {
  const { server, clock, sam, kim, van, submit, endShift } = await startFleet(t);
  const [early, late] = [(await submit(sam)).shift, (await submit(kim, { vehicle: van })).shift];
  const [before, limit] = [clock.iso(8 * HOUR), clock.iso(16 * HOUR)];
  clock.advance(20 * HOUR);
  await server.jobs.runNow();
  const outcome = ({ status, end_at, end_odometer }) => [status, end_at, end_odometer];
  assert.deepEqual(outcome(await endShift(sam, early, { end_at: before })), ['ended', before, 1200]);
  assert.deepEqual(outcome(await endShift(kim, late)), ['auto_closed', limit, 1200]);
});

test('a reading given after the close does not wind back one taken since the shift began', async (t) => {
  const { server, clock, owner, sam, kim, submit, endShift } = await startFleet(t);
  const { shift } = await submit(sam);
  const closedAt = clock.iso(16 * HOUR);
  clock.advance(10 * HOUR);
  await submit(kim, { odometer: 1500 });
  clock.advance(10 * HOUR);
  await server.jobs.runNow();
  assert.equal((await endShift(sam, shift, { end_at: closedAt })).end_odometer, 1200);
  const { items } = await owner.get('/vehicles');
  assert.equal(items.find(({ id }) => id === shift.vehicle_id).last_odometer, 1500);
});
