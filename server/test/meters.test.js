import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR } from '#domain';

import { assertRefused } from './support/client.js';
import { startFleet } from './support/fleet.js';

test('a vehicle with no meter is checked, driven and ended with no reading', async (t) => {
  const { owner, sam, submit, endShift } = await startFleet(t);
  const vehicle = await owner.post('/vehicles', { registration: 'CART', meter: 'None' });
  const { shift } = await submit(sam, { vehicle, odometer: undefined });
  const ended = await endShift(sam, shift, { end_odometer: undefined });
  assert.deepEqual(
    [ended.status, ended.meter, ended.start_odometer, ended.end_odometer],
    ['ended', 'none', null, null],
  );
  const correction = { client_id: randomUUID(), start_odometer: 5, reason: 'Guess' };
  assertRefused(await owner.try.post(`/shifts/${shift.id}/corrections`, correction), 400, 'invalid', 'start_odometer');
  assertRefused(await owner.try.post('/vehicles', { registration: 'X', meter: 'feet' }), 400, 'invalid', 'meter');
});

test('a check owes a reading, unless it is unfit or its driver saw no meter', async (t) => {
  const { owner, sam, check, submit, vehicleNow } = await startFleet(t);
  const vehicle = await owner.post('/vehicles', { registration: 'FORK', meter: 'hours' });
  await submit(sam, { vehicle, shift: null });
  const unread = { vehicle, odometer: undefined, shift: null };
  const refusal = await sam.try.post('/prestarts', check(unread));
  assert.deepEqual([refusal.status, refusal.error.fields], [400, { odometer: 'Hour meter is required.' }]);
  await submit(sam, { ...unread, meter: 'none' });
  await submit(sam, { ...unread, faults: { Brakes: 'critical' } });
  assert.equal((await vehicleNow(vehicle)).last_odometer, 1000);
});

test('records keep their unit when the meter changes, and only a reading in the new unit counts', async (t) => {
  const { clock, owner, sam, kim, truck, submit, endShift, vehicleNow } = await startFleet(t);
  const unnamed = (await submit(kim, { shift: null })).prestart;
  const setMeter = (meter) => owner.patch(`/vehicles/${truck.id}`, { meter });
  assert.equal((await setMeter('km')).last_odometer, 1000);
  const { shift } = await submit(sam);
  assert.equal((await setMeter('hours')).last_odometer, null);
  clock.advance(HOUR);
  assert.equal((await endShift(sam, shift)).meter, 'km');
  assert.equal((await submit(kim, { shift: null, meter: 'km' })).prestart.meter, 'km');
  assert.equal((await vehicleNow(truck)).last_odometer, null);
  assert.equal((await owner.get(`/prestarts/${unnamed.id}`)).meter, null);
});
