import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { HOUR, LIMITS, MINUTE } from '#domain';

import { insertRows } from '../src/db/prepared.js';
import { assertRefused } from './support/client.js';
import { ITEMS, startFleet } from './support/fleet.js';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A check whose items each fail with up to 100 of `count` faults. */
function checkWith({ check, template }, count, fault, options) {
  const body = check({ shift: null, items: template.items, ...options });
  const faults = times(count, () => ({
    client_id: randomUUID(),
    description: 'Scratched',
    severity: 'minor',
    ...fault,
  }));
  for (const answer of body.answers) {
    if (faults.length > 0) Object.assign(answer, { value: 'fail', faults: faults.splice(0, 100) });
  }
  return body;
}

/** Stores more rows like one that is there. */
async function copy(db, table, id, count, change) {
  const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const rows = times(count, (n) => ({ ...row, id: randomUUID(), ...change?.(n) }));
  await db.transact((tx) => insertRows(tx, table, rows));
  return rows;
}

test('a vehicle lists its worst and newest faults, so no number of others refuses or hides a Critical', async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam, kim, truck, submit, vehicleNow } = fleet;
  const report = async (severity) => (await submit(sam, { faults: { Brakes: severity }, shift: null })).defects[0];
  const old = await report('critical');
  clock.advance(MINUTE);
  await sam.post('/prestarts', checkWith(fleet, 150, { severity: 'major' }));
  await report('minor');
  clock.advance(MINUTE);
  const fresh = await report('critical');

  const { faults, unlisted_faults, condition } = await vehicleNow(truck, kim);
  assert.deepEqual([faults.length, unlisted_faults, condition], [100, 53, 'unfit']);
  assert.deepEqual([faults[0].id, faults.at(-1).id], [old.id, fresh.id]);
  assert.ok(faults.every(({ severity }) => severity !== 'minor'));
  assert.equal((await owner.get('/dashboard')).unresolved_defects, 153);

  const tooMany = checkWith(fleet, 500);
  tooMany.answers[0].fault = { client_id: randomUUID(), description: 'One more', severity: 'minor' };
  assertRefused(await sam.try.post('/prestarts', tooMany), 400, 'invalid', 'answers');
});

test('a fleet with very many faults lists a share of each vehicle’s, in shortened words', async (t) => {
  const { server, owner, sam, truck, van, submit } = await startFleet(t);
  const long = { severity: 'minor', description: 'x'.repeat(400) };
  const [minor] = (await submit(sam, { faults: { Mirrors: long }, shift: null })).defects;
  const vehicles = await copy(server.db, 'vehicles', truck.id, 101, (n) => ({ registration_key: `copy${n}` }));
  await copy(server.db, 'defects', minor.id, 101 * 100, (n) => ({ vehicle_id: vehicles[n % 101].id }));
  for (const vehicle of [van, vehicles[0]]) await submit(sam, { vehicle, faults: { Brakes: 'critical' } });

  const { items } = await owner.get('/vehicles');
  const sum = (count) => items.reduce((total, vehicle) => total + count(vehicle), 0);
  const listed = sum(({ faults }) => faults.length);
  assert.ok(listed > 9800 && listed <= 10_000);
  assert.equal(listed + sum(({ unlisted_faults }) => unlisted_faults), 10_103);
  const unfit = items.filter(({ faults }) => faults.some(({ severity }) => severity === 'critical'));
  assert.deepEqual(unfit.map(({ id }) => id).sort(), [van.id, vehicles[0].id].sort());
  assert.equal(items.find(({ id }) => id === truck.id).faults[0].description, `${'x'.repeat(300)}…`);
});

test('a fault or a shift with very many reports gives the worst and the latest, and counts the rest', async (t) => {
  const { server, clock, owner, sam, truck, submit } = await startFleet(t);
  const { shift } = await submit(sam);
  const report = (fields) =>
    sam.post('/defects', { client_id: randomUUID(), shift_id: shift.id, description: 'Soft pedal', ...fields });
  const fault = await report({ severity: 'minor' });
  const worse = await report({ severity: 'critical', repeat_of: fault.id });
  clock.advance(MINUTE);
  const repeat = await report({ severity: 'minor', repeat_of: fault.id });
  await copy(server.db, 'defects', repeat.id, 600);
  await copy(server.db, 'fault_facts', repeat.id, 10_000, (n) => ({ seq: n + 3 }));

  const { repeats, timeline, unlisted_steps, severity } = await owner.get(`/defects/${fault.id}`);
  assert.deepEqual([repeats.length, repeats[0].id, severity], [500, worse.id, 'critical']);
  assert.deepEqual([timeline[0].step, timeline.filter(({ id }) => id).length, unlisted_steps], ['reported', 501, 9502]);
  assert.equal((await sam.get(`/defects/${worse.id}`)).timeline[0].id, worse.id);
  const { defects, unlisted_defects } = await owner.get(`/shifts/${shift.id}`);
  assert.deepEqual([defects.length, defects[0].id, unlisted_defects], [500, worse.id, 103]);
  assertRefused(await owner.try.get(`/vehicles/${truck.id}/history`), 413, 'too_large');
});

test('a report on a fault that is full is a new fault that follows it, so a Critical still grounds the truck', async (t) => {
  const { server, owner, sam, truck, vehicleNow } = await startFleet(t);
  const report = (fields) =>
    sam.post('/defects', { client_id: randomUUID(), vehicle_id: truck.id, description: 'Soft pedal', ...fields });
  const { id } = await report({ severity: 'minor' });
  await server.db
    .updateTable('defects')
    .set({ repeat_count: LIMITS.repeatsPerFault - 1 })
    .execute();
  assert.equal((await report({ severity: 'minor', repeat_of: id })).repeat_of, id);

  const next = await report({ severity: 'critical', repeat_of: id });
  assert.deepEqual([next.repeat_of, next.follows, next.status], [null, id, 'open']);
  assert.equal((await vehicleNow(truck)).condition, 'unfit');
  assert.ok((await owner.get('/alerts')).items.some((alert) => alert.defect_id === next.id));

  await owner.patch(`/defects/${id}`, { status: 'resolved', resolution_note: 'Bled' });
  assert.equal((await report({ severity: 'minor', repeat_of: id })).status, 'resolved');
});

test('a shift that overlaps one with very many clashes is still recorded and flagged, and all of them clear', async (t) => {
  const { server, clock, owner, sam, kim, truck, submit, ending, endShift } = await startFleet(t);
  const flagged = async (flag) =>
    (await server.db.selectFrom('shifts').select('flags').execute()).filter(({ flags }) => flags.includes(flag)).length;
  const long = (await submit(sam)).shift;
  clock.advance(3 * HOUR);
  for (let minutes = 1; minutes <= 105; minutes += 1) {
    const end = ending({ end_at: clock.iso((1 - minutes) * MINUTE) });
    await submit(kim, { submitted_at: clock.iso(-minutes * MINUTE), shift: { started_offline: true, end } });
  }
  const { shift } = await submit(kim, { shift: { started_offline: true } });
  assert.deepEqual([shift.clashes_with, await flagged('conflict')], [[long.id], 107]);
  await endShift(sam, long, { end_at: clock.iso(-2 * HOUR) });
  assert.deepEqual([await flagged('conflict'), (await owner.get(`/shifts/${shift.id}`)).status], [0, 'active']);

  const fault = { client_id: randomUUID(), vehicle_id: truck.id, description: 'No brakes', severity: 'critical' };
  await sam.post('/defects', { ...fault, created_at: clock.iso(-2 * HOUR) });
  assert.deepEqual(
    [(await owner.get(`/shifts/${shift.id}`)).flags, await flagged('unfit_vehicle')],
    [['unfit_vehicle'], 100],
  );
  await server.jobs.runNow();
  assert.equal(await flagged('unfit_vehicle'), 106);
});

test('an export gives each record its faults, however many they have between them', async (t) => {
  const { server, clock, owner, sam, submit } = await startFleet(t);
  for (const [description, copies] of [
    ['Dent', 1],
    ['Scratch', 2500],
    ['Chip', 700],
  ]) {
    const { defects } = await submit(sam, { faults: { Mirrors: { severity: 'minor', description } }, shift: null });
    await copy(server.db, 'defects', defects[0].id, copies);
    clock.advance(MINUTE);
  }
  const rows = parse(await owner.get('/prestarts.csv'), { bom: true, columns: true });
  const [chips, scratches, dents] = rows.map((row) => row['Faults reported']);
  assert.deepEqual([chips.match(/Chip/g).length, dents.match(/Dent/g).length], [701, 2]);
  assert.match(scratches, /^Minor: Mirrors: Scratch\n.*\(the rest is in the app\)$/s);
});

test('a shift takes only so many corrections', async (t) => {
  const { owner, sam, submit, endShift } = await startFleet(t);
  const { shift } = await submit(sam);
  const correct = (start_odometer) =>
    owner.try.post(`/shifts/${shift.id}/corrections`, { client_id: randomUUID(), start_odometer, reason: 'Misread' });
  for (let reading = 1; reading <= 20; reading += 1) assert.equal((await correct(reading)).status, 201);
  assertRefused(await correct(21), 409, 'limit_reached');
  assert.equal((await endShift(sam, shift)).status, 'ended');
});

test('a company’s checklists hold only so many items between them', async (t) => {
  const { server, owner, template } = await startFleet(t);
  await copy(server.db, 'template_items', template.items[0].id, 9990);
  const { id } = await owner.post('/templates', { name: 'Last', items: ITEMS });
  assertRefused(await owner.try.post('/templates', { name: 'Too many', items: ITEMS }), 409, 'limit_reached');
  await owner.delete(`/templates/${id}`);
  await owner.post('/templates', { name: 'In its place', items: ITEMS });
});
