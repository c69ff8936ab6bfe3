import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE, toIso } from '#domain';

import { assertRefused } from './support/client.js';
import { newPhone, startFleet } from './support/fleet.js';

// What clients other than our app send in good faith, as their HTTP and JSON libraries write it.

const nulls = (...names) => Object.fromEntries(names.map((name) => [name, null]));

test("null stands for a field left out in a driver's records", async (t) => {
  const { owner, sam, kim, van, submit, endShift } = await startFleet(t);
  const { prestart, defects, shift } = await submit(sam, {
    faults: { Mirrors: { severity: 'minor', ...nulls('photo_count', 'repeat_of', 'created_at') } },
    shift: nulls('location_available', 'started_offline', 'end'),
    ...nulls('declared', 'repairs_seen', 'duration_ms'),
  });
  assert.deepEqual([shift.status, defects[0].created_at], ['active', prestart.submitted_at]);

  const fault = { client_id: randomUUID(), shift_id: shift.id, description: 'Horn', severity: 'minor' };
  assert.equal((await sam.post('/defects', { ...fault, ...nulls('photo_count', 'created_at') })).photo_count, 0);
  const ended = await endShift(owner, shift, { reason: 'Forgot', ...nulls('client_id', 'end_at', 'end_odometer') });
  assert.equal(ended.status, 'ended');

  const saved = (await submit(kim, { vehicle: van, shift: null })).prestart;
  const start = { client_id: randomUUID(), prestart_id: saved.id, ...nulls('start_at', 'started_offline', 'end') };
  assert.equal((await kim.post('/shifts', start)).status, 'active');
});

test("null stands for a field left out in an admin's forms, unless the field is required", async (t) => {
  const { owner, sam } = await startFleet(t);
  const vehicle = await owner.post('/vehicles', { registration: 'N1', ...nulls('name', 'type', 'archived') });
  assert.deepEqual([vehicle.name, vehicle.type, vehicle.archived], ['', '', false]);
  const named = await owner.patch(`/vehicles/${vehicle.id}`, { name: 'Ute', ...nulls('registration', 'type') });
  assert.deepEqual([named.registration, named.name], ['N1', 'Ute']);
  assertRefused(await owner.try.post('/vehicles', nulls('registration')), 400, 'invalid', 'registration');

  const item = { section: 'Cab', label: 'Horn', ...nulls('key', 'required', 'allow_na') };
  const [stored] = (await owner.post('/templates', { name: 'Short', vehicle_type: null, items: [item] })).items;
  assert.deepEqual([stored.required, stored.allow_na], [true, false]);

  await owner.patch('/me', { push_token: 'phone' });
  const me = await owner.patch('/me', { notify_shift: false, ...nulls('display_name', 'notify_fault', 'push_token') });
  assert.deepEqual([me.display_name, me.notify_fault, me.push_token], ['Olive Owner', true, null]);
  const member = await owner.patch(`/members/${sam.member.id}`, { role: 'admin', active: null });
  assert.deepEqual([member.role, member.active], ['admin', true]);
});

test('a POST with no body is taken whatever type its client labels it with', async (t) => {
  const { server, owner } = await startFleet(t);
  for (const type of ['application/x-www-form-urlencoded', 'text/plain', 'application/json']) {
    const invite = await owner.post('/invites', { phone: newPhone(), role: 'driver' });
    const invited = await server.signIn(invite.phone);
    const member = await invited.post(`/invites/${invite.id}/accept`, undefined, { 'content-type': type });
    assert.equal(member.role, 'driver');
  }
});

test('every way that ISO 8601 writes an offset gives the same time', async (t) => {
  const { sam, clock, check, endShift } = await startFleet(t);
  for (const offset of ['+11:00', '+1100', '+11']) {
    const ago = (span) => toIso(clock.now() - span + 11 * HOUR).replace('Z', offset);
    const times = { started_at: ago(65 * MINUTE), submitted_at: ago(HOUR) };
    const { prestart, shift } = await sam.post('/prestarts', { ...check(), ...times });
    assert.deepEqual([prestart.submitted_at, prestart.duration_ms], [clock.iso(-HOUR), 5 * MINUTE], offset);
    const points = [{ client_id: 'a', lat: 1, lng: 1, recorded_at: ago(30 * MINUTE) }];
    await sam.post(`/shifts/${shift.id}/points`, { points });
    assert.equal((await sam.get(`/shifts/${shift.id}/points`)).items[0]?.recorded_at, clock.iso(-30 * MINUTE));
    assert.equal((await endShift(sam, shift, { end_at: ago(MINUTE) })).end_at, clock.iso(-MINUTE));
  }
});

test("a member's push_token is the one registered last, and one too long to store is refused", async (t) => {
  const { server, owner, clock } = await startFleet(t);
  clock.advance(MINUTE);
  await (await server.signIn(owner.phone)).patch('/me', { push_token: 'tablet' });
  clock.advance(MINUTE);
  assert.equal((await owner.patch('/me', { push_token: 'phone' })).push_token, 'phone');

  const wide = Array.from({ length: 1024 }, (_, at) => String.fromCodePoint(0x4e00 + ((at * 7919) % 20_000))).join('');
  assertRefused(await owner.try.patch('/me', { push_token: wide }), 400, 'invalid', 'push_token');
});
