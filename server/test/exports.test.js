import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { DAY, HOUR, LIMITS, toIso } from '#domain';

import { insertRows } from '../src/db/prepared.js';
import { LISTS } from '../src/exports/lists.js';
import { makeFleet, startFleet } from './support/fleet.js';

const rowsAt = async (admin, path) => parse(await admin.get(path), { bom: true, columns: true });

function assertHas(row, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, row[name]])), expected);
}

test('shifts and pre-starts are exported in the company’s zone, and what people typed stays text', async (t) => {
  const { owner, join, truck, submit, endShift, clock } = await startFleet(t);
  await owner.patch(`/vehicles/${truck.id}`, { name: '=HYPERLINK("x")', meter: 'km' });
  const driver = await join('driver', '李, "Lee"');
  const trailer = await owner.post('/vehicles', { registration: 'TRL1', towed: true });
  const { shift } = await submit(driver, { odometer: 1000, duration_ms: 1000, faults: { Mirrors: 'major' } });
  const { prestart } = await submit(driver, { vehicle: trailer, shift: null });
  await driver.post(`/shifts/${shift.id}/trailers`, { client_id: randomUUID(), prestart_id: prestart.id });
  clock.advance(8.5 * HOUR);
  await endShift(driver, shift, { end_odometer: 1420 });

  const { body, headers } = await owner.try.get('/shifts.csv');
  assert.equal(body.toString('hex', 0, 3), 'efbbbf');
  assert.equal(headers.get('content-disposition'), 'attachment; filename="shifts_2027-01-06.csv"');
  assertHas((await rowsAt(owner, `/shifts.csv?vehicle_id=${trailer.id}`))[0], {
    ...{ Start: '2027-01-06 04:30', End: '2027-01-06 13:00', Hours: '8.5', 'Time zone': 'Australia/Sydney' },
    ...{ Driver: '李, "Lee"', Vehicle: '\'=HYPERLINK("x")', Trailers: 'TRL1', Distance: '420', Unit: 'km' },
  });
  const [failed, ...others] = await rowsAt(owner, '/prestarts.csv?status=failed');
  assertHas(failed, { Result: 'Failed', 'Faults reported': 'Major: Mirrors: Mirrors damaged', Flags: 'Rushed' });
  assert.deepEqual([others, await rowsAt(owner, '/prestarts.csv?from=2027-01-07')], [[], []]);
});

test('a fault is exported once, with its later reports, its decisions and its outcome', async (t) => {
  const { owner, sam, kim, submit, clock } = await startFleet(t);
  const [{ id }] = (await submit(sam, { shift: null, faults: { Mirrors: 'minor' } })).defects;
  const defer = { client_id: randomUUID(), kind: 'defer', until: '2027-01-20', note: '@parts' };
  await owner.post(`/defects/${id}/events`, defer);
  clock.advance(HOUR);
  await submit(kim, { faults: { Mirrors: { severity: 'major', repeat_of: id, description: 'Hanging off' } } });
  const resolve = { status: 'resolved', base_revision: 2, outcome: 'no_repair_needed', resolution_note: '-folds in' };
  await owner.patch(`/defects/${id}`, resolve);

  const rows = await rowsAt(owner, `/defects.csv?driver_id=${kim.member.id}`);
  assert.equal(rows.length, 1);
  assertHas(rows[0], {
    ...{
      'Reported as': 'Minor',
      Severity: 'Major',
      Reports: '2',
      Outcome: 'No repair needed',
      Resolution: "'-folds in",
    },
    'Later reports': '2027-01-06 05:30 Reported worse, as Major (Kim Wu): Hanging off',
    Decisions:
      '2027-01-06 04:30 Deferred until 20 Jan 2027 (Olive Owner): @parts\n' +
      '2027-01-06 05:30 Resolved: No repair needed (Olive Owner): -folds in',
  });
  assert.deepEqual(await owner.get('/defects/count?status=resolved'), { count: 1, more: false });
  assert.deepEqual(await owner.get('/defects/count?status=unresolved&order=worst'), { count: 0, more: false });
});

test('counting stops at its limit and exporting does not, and neither reaches another company', async (t) => {
  const { server, owner, sam, truck, submit } = await startFleet(t);
  const { prestart } = await submit(sam);
  const stored = await server.db.selectFrom('prestarts').selectAll().executeTakeFirst();
  const copies = Array.from({ length: LIMITS.countedRecords }, () => ({
    ...stored,
    id: randomUUID(),
    status: 'failed',
  }));
  await server.db.transact((tx) => insertRows(tx, 'prestarts', copies));

  assert.deepEqual(await owner.get('/prestarts/count?status=failed'), { count: 1000, more: false });
  assert.deepEqual(await owner.get('/prestarts/count'), { count: 1000, more: true });
  assert.deepEqual(await owner.get('/shifts/count?shown_as=active'), { count: 1, more: false });
  const exported = (await rowsAt(owner, '/prestarts.csv')).map((row) => row.Record);
  assert.deepEqual(exported.sort(), [prestart, ...copies].map(({ id }) => id).sort());

  const outsider = (await makeFleet(server)).owner;
  assert.equal((await outsider.get(`/prestarts/count?vehicle_id=${truck.id}`)).count, 0);
  assert.deepEqual(await rowsAt(outsider, `/prestarts.csv?vehicle_id=${truck.id}`), []);
});

test('a vehicle’s history holds the checks of its dates, and every fault that it had on them', async (t) => {
  const { owner, sam, truck, van, submit, resolve, clock } = await startFleet(t);
  const check = (options) => submit(sam, { shift: null, ...options });
  const { defects } = await check({ faults: { Mirrors: 'minor', Tyres: 'major' } });
  await resolve(defects[0]);
  clock.advance(DAY);
  const { prestart } = await check({ faults: { Tyres: { severity: 'major', repeat_of: defects[1].id } } });
  await check({ vehicle: van, faults: { Brakes: 'major' } });
  clock.advance(DAY);
  await resolve(defects[1]);
  await check({ faults: { Brakes: 'minor' } });

  const { checks, faults } = await owner.get(`/vehicles/${truck.id}/history?from=2027-01-07&to=2027-01-07`);
  assert.deepEqual(
    checks.map(({ id }) => id),
    [prestart.id],
  );
  assert.deepEqual(
    faults.map(({ id, repeats, timeline }) => [id, repeats.length, timeline.map(({ step }) => step)]),
    [[defects[1].id, 1, ['reported', 'repeated', 'acknowledged', 'resolved']]],
  );
  const whole = await owner.get(`/vehicles/${truck.id}/history`);
  assert.deepEqual([whole.checks.length, whole.faults.length], [3, 3]);
});

test('a history holds the fault of each of its checks, even one that was first dated later', async (t) => {
  const { owner, sam, kim, truck, submit, clock } = await startFleet(t);
  const submitted_at = toIso(clock.now());
  clock.advance(DAY);
  const [{ id }] = (await submit(sam, { shift: null, faults: { Tyres: 'major' } })).defects;
  await submit(kim, { shift: null, submitted_at, faults: { Tyres: { severity: 'major', repeat_of: id } } });

  const { checks, faults } = await owner.get(`/vehicles/${truck.id}/history?to=2027-01-06`);
  assert.deepEqual([checks.length, faults.map((fault) => fault.id)], [1, [id]]);
});

test('an export that fails part-way is a failed download, compressed or not', async (t) => {
  const { owner, sam, submit } = await startFleet(t);
  await submit(sam);
  const { read } = LISTS.prestarts;
  t.mock.method(LISTS.prestarts, 'read', async (db, caller, filters, size) => {
    if (filters.cursor) throw new Error('The database went away');
    return { ...(await read(db, caller, filters, size)), next_cursor: 'more' };
  });
  for (const encoding of ['identity', 'gzip']) {
    const answer = owner.try.get('/prestarts.csv', undefined, { 'accept-encoding': encoding });
    assert.notEqual((await answer.catch(() => ({}))).status, 200, encoding);
  }
});

test('hours are those that passed, when the clocks went back during a shift', async (t) => {
  const { owner, sam, submit, endShift, clock } = await startFleet(t);
  while (clock.now() + 20 * DAY < Date.parse('2027-04-03T12:00:00Z')) {
    clock.advance(20 * DAY);
    await Promise.all([owner.get('/me'), sam.get('/me')]);
  }
  clock.advance(Date.parse('2027-04-03T12:00:00Z') - clock.now());
  const { shift } = await submit(sam);
  clock.advance(8 * HOUR);
  await endShift(sam, shift);
  assertHas((await rowsAt(owner, '/shifts.csv'))[0], {
    Start: '2027-04-03 23:00',
    End: '2027-04-04 06:00',
    Hours: '8',
  });
});
