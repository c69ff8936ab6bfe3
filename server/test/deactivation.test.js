import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#domain';

import { assertRefused } from './support/client.js';
import { alertKinds, newPhone, startFleet } from './support/fleet.js';
import { photoForm } from './support/photos.js';

const deactivate = ({ owner }, person) => owner.patch(`/members/${person.member.id}`, { active: false });

test("deactivation takes effect at once, ends the member's shift and withdraws their invites", async (t) => {
  const fleet = await startFleet(t);
  const { server, clock, owner } = fleet;
  const ada = await fleet.join('admin', 'Ada');
  await ada.post('/invites', { phone: newPhone(), role: 'admin' });
  const { shift } = await fleet.submit(ada);
  clock.advance(HOUR);
  await deactivate(fleet, ada);

  assertRefused(await ada.try.get('/me'), 403, 'deactivated');
  const ended = await owner.get(`/shifts/${shift.id}`);
  assert.deepEqual([ended.status, ended.end_at, ended.ended_by_name], ['ended', clock.iso(), 'Olive Owner']);
  assert.deepEqual((await owner.get('/invites')).items, []);
  const again = await server.signIn(ada.phone);
  assert.equal(again.member, null);
  assertRefused(await again.try.post('/auth/switch', { member_id: ada.member.id }), 404, 'not_found');
});

test('work from before it still uploads, flagged, with no active shift and nothing revealed', async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam } = fleet;
  const body = fleet.check({ faults: { Mirrors: 'major' }, shift: { started_offline: true } });
  const point = { client_id: 'first', lat: 1, lng: 2, recorded_at: clock.iso(MINUTE) };
  const ending = fleet.ending({ end_at: clock.iso(HOUR) });
  clock.advance(2 * HOUR);
  await deactivate(fleet, sam);
  const deactivatedAt = clock.iso();
  clock.advance(47 * HOUR);

  const { prestart, defects, shift } = await sam.post('/prestarts', body);
  for (const record of [prestart, defects[0], shift]) {
    assert.deepEqual(record, { id: record.id, client_id: record.id, flags: ['after_deactivation'] });
  }
  const stored = await owner.get(`/shifts/${shift.id}`);
  assert.deepEqual([stored.status, stored.end_at], ['ended', deactivatedAt]);
  assert.ok((await alertKinds(owner)).includes('fault'));

  await sam.post(`/defects/${defects[0].id}/photos`, photoForm());
  assert.equal((await sam.post(`/shifts/${shift.id}/points`, { points: [point] })).stored, 1);
  await sam.post(`/shifts/${shift.id}/end`, ending);
  const ended = await owner.get(`/shifts/${shift.id}`);
  assert.deepEqual([ended.end_at, ended.end_odometer], [ending.end_at, 1200]);
});

test('a start that the phone had not made is not made for a deactivated driver', async (t) => {
  const fleet = await startFleet(t);
  const body = fleet.check();
  fleet.clock.advance(MINUTE);
  await deactivate(fleet, fleet.sam);
  const { shift, shift_refused } = await fleet.sam.post('/prestarts', body);
  assert.deepEqual([shift, shift_refused], [null, null]);
  const start = { client_id: randomUUID(), prestart_id: body.client_id, start_at: body.submitted_at };
  assertRefused(await fleet.sam.try.post('/shifts', start), 403, 'deactivated');
});

test('work dated after it is refused, and after 48 hours everything is', async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam } = fleet;
  const { shift } = await fleet.submit(sam);
  const early = fleet.check();
  await deactivate(fleet, sam);
  clock.advance(MINUTE);
  const fault = { client_id: randomUUID(), vehicle_id: shift.vehicle_id, description: 'Horn', severity: 'minor' };
  assertRefused(await sam.try.post('/prestarts', fleet.check({ odometer: 5 })), 403, 'deactivated');
  assertRefused(await sam.try.post('/defects', fault), 403, 'deactivated');
  assertRefused(await sam.try.post(`/shifts/${shift.id}/end`, fleet.ending()), 403, 'deactivated');
  assert.equal((await fleet.vehicleNow(fleet.truck)).last_odometer, 1000);

  clock.advance(48 * HOUR);
  assertRefused(await sam.try.post('/prestarts', early), 403, 'deactivated');
  assert.equal((await owner.get('/prestarts')).items.length, 1);
  await sam.post('/auth/sign-out');
});

test("a deactivated admin's upload window does not let them end another's shift", async (t) => {
  const fleet = await startFleet(t);
  const ada = await fleet.join('admin', 'Ada');
  const { shift } = await fleet.submit(fleet.sam);
  await deactivate(fleet, ada);
  assertRefused(await ada.try.post(`/shifts/${shift.id}/end`, { reason: 'Spite' }), 403, 'deactivated');
});

test('a deactivation that races a submit never leaves an active shift', async (t) => {
  const fleet = await startFleet(t);
  for (let round = 0; round < 8; round += 1) {
    const driver = await fleet.join('driver', `Driver ${round}`);
    const racers = [() => driver.try.post('/prestarts', fleet.check()), () => deactivate(fleet, driver)];
    await Promise.all((round % 2 ? racers : racers.reverse()).map((racer) => racer()));
    assert.equal((await fleet.owner.get('/dashboard')).active_shifts, 0);
  }
});
