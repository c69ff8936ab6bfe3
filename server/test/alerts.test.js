import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#domain';

import { alertsOf, startAlerting, wordsOf } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { alertKinds, makeFleet, startFleet } from './support/fleet.js';

const CRACKED = { Mirrors: { severity: 'major', description: 'Left mirror cracked' } };
const STARTED = ['shift_start', 'Shift started', 'Sam Lee started shift on ABC123'];
const AUTO_CLOSED = ['auto_close', 'Shift auto-closed', "Sam Lee's shift on ABC123 was closed after 16 hours"];

test('a fault, a shift start and a shift end reach every admin in the exact words, and no driver', async (t) => {
  const { server, owner, sam, kim, join, submit, endShift } = await startFleet(t);
  const admin = await join('admin', 'Ada Admin');
  const stranger = (await makeFleet(server)).owner;
  const { shift, defects } = await submit(sam, { faults: CRACKED });
  await endShift(sam, shift);

  for (const person of [owner, admin]) {
    assert.deepEqual(await wordsOf(person), [
      ['fault', 'Fault: ABC123', 'Major: Left mirror cracked'],
      STARTED,
      ['shift_end', 'Shift ended', 'Sam Lee ended shift on ABC123'],
    ]);
  }
  const [fault, start] = await alertsOf(owner);
  assert.deepEqual([fault.defect_id, fault.severity, start.shift_id], [defects[0].id, 'major', shift.id]);
  for (const person of [sam, kim, stranger]) assert.deepEqual(await alertsOf(person), []);
});

test('each admin gets what their own toggles ask for, numbered without holes', async (t) => {
  const { owner, sam, join, submit, pass } = await startAlerting(t);
  const expected = new Map([[owner, ['fault', 'shift_start', 'auto_close']]]);
  for (const [notify_fault, notify_shift, kinds] of [
    [true, false, ['fault']],
    [false, true, ['shift_start', 'auto_close']],
    [false, false, []],
  ]) {
    const admin = await join('admin', 'Ada Admin');
    await admin.patch('/me', { notify_fault, notify_shift });
    expected.set(admin, kinds);
  }
  await submit(sam, { faults: { Mirrors: 'minor' } });
  await pass(16 * HOUR);

  for (const [person, kinds] of expected) {
    assert.deepEqual(
      (await alertsOf(person)).map(({ seq, kind }) => [seq, kind]),
      kinds.map((kind, index) => [index + 1, kind]),
    );
  }
  assert.equal((await owner.get('/alerts/routes')).fault_recipients, 2);
});

test('the same submit five times at once raises each alert once', async (t) => {
  const { owner, sam, check } = await startFleet(t);
  const body = check({ faults: CRACKED });
  await Promise.all(Array.from({ length: 5 }, () => sam.post('/prestarts', body)));
  assert.deepEqual(await alertKinds(owner), ['fault', 'shift_start']);
});

test('an alert that was held up offline keeps both times', async (t) => {
  const { owner, report, clock } = await startAlerting(t);
  await report(CRACKED, { submitted_at: clock.iso(-3 * HOUR) });
  const [alert] = await alertsOf(owner);
  assert.deepEqual([alert.occurred_at, alert.created_at], [clock.iso(-3 * HOUR), clock.iso()]);
});

test('a shift closes at 16 hours and no sooner, once, and its driver is told', async (t) => {
  const { owner, sam, submit, pass } = await startAlerting(t);
  await submit(sam);
  await pass(16 * HOUR - 1);
  assert.deepEqual(await wordsOf(owner), [STARTED]);
  await pass(1);
  await pass(HOUR);
  assert.deepEqual(await wordsOf(owner), [STARTED, AUTO_CLOSED]);
  assert.deepEqual(await wordsOf(sam), [
    ['shift_closed', 'Your shift was closed', 'Your shift on ABC123 was closed after 16 hours'],
  ]);
});

test('a shift that came due during downtime is closed at start-up, dated when it was due', async (t) => {
  const { server, owner, sam, submit, clock } = await startFleet(t, { onDisk: true, periodicJobs: true });
  await submit(sam);
  const due = clock.iso(16 * HOUR);
  await server.restart(() => clock.advance(40 * HOUR));
  await server.jobs.stop();
  assert.deepEqual(await wordsOf(owner), [STARTED, AUTO_CLOSED]);
  assert.equal((await alertsOf(owner))[1].occurred_at, due);
});

test('the reporting driver hears who acknowledged and resolved the fault', async (t) => {
  const { owner, sam, kim, report, resolve } = await startAlerting(t);
  const [defect] = (await report(CRACKED)).defects;
  await owner.patch(`/defects/${defect.id}`, { status: 'acknowledged' });
  await resolve(defect);
  assert.deepEqual(await wordsOf(sam), [
    ['fault_acknowledged', 'Fault acknowledged: ABC123', 'Olive Owner has seen your report: Left mirror cracked'],
    ['fault_resolved', 'Fault resolved: ABC123', 'Olive Owner resolved "Left mirror cracked": Replaced'],
  ]);
  assert.deepEqual(await alertsOf(kim), []);
});

test('whoever is driving hears of a Critical fault, and of an admin ending their shift', async (t) => {
  const { owner, kim, submit, report } = await startAlerting(t);
  const { shift } = await submit(kim);
  await report({ Brakes: 'critical' });
  await owner.post(`/shifts/${shift.id}/end`, { client_id: randomUUID(), reason: 'Off the road' });
  assert.deepEqual(await wordsOf(kim), [
    ['vehicle_unfit', 'Vehicle unfit: ABC123', 'Stop when it is safe and contact admin. Critical: Brakes damaged'],
    ['shift_closed', 'Your shift was closed', 'Olive Owner ended your shift on ABC123: Off the road'],
  ]);
});

test('an offline start that clashes, on an unfit vehicle, warns both sides, and an admin who drove just once', async (t) => {
  const { owner, sam, kim, submit, report } = await startAlerting(t);
  await submit(kim);
  await report({ Brakes: 'critical' });
  await submit(sam, { shift: { started_offline: true } });
  assert.deepEqual((await wordsOf(owner)).slice(3), [
    ['shift_conflict', 'Shifts clash', "Sam Lee's shift on ABC123 overlaps Kim Wu's shift on ABC123"],
    ['shift_unfit_vehicle', 'Unfit vehicle driven', 'Sam Lee set off with ABC123 while it was unfit'],
  ]);
  assert.deepEqual(await alertKinds(sam), ['shift_conflict', 'shift_unfit_vehicle']);

  await submit(owner, { shift: { started_offline: true } });
  assert.deepEqual((await alertKinds(owner)).slice(5), ['shift_start', 'shift_conflict', 'shift_unfit_vehicle']);
});

test('the list pages by arrival, whenever things happened, with no gap', async (t) => {
  const { owner, report, clock } = await startAlerting(t);
  const faults = { Mirrors: 'minor', Tyres: 'minor', Brakes: 'minor', 'Trailer lines': 'minor' };
  for (let n = 0; n < 9; n += 1) await report(faults, { submitted_at: clock.iso(-n * MINUTE) });

  const first = await owner.get('/alerts');
  const second = await owner.get(`/alerts?cursor=${first.next_cursor}`);
  assert.deepEqual([first.items.length, first.unread_count, first.last_seq, second.next_cursor], [30, 36, 36, null]);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ seq }) => seq),
    Array.from({ length: 36 }, (_, n) => 36 - n),
  );
  assertRefused(await owner.try.get('/alerts?cursor=nonsense'), 400, 'invalid', 'cursor');
});

test('alerts are marked read one by one or all at once, and only by their owner', async (t) => {
  const { owner, sam, join, submit, clock } = await startFleet(t);
  const admin = await join('admin', 'Ada Admin');
  await submit(sam, { faults: CRACKED });
  const [{ id }] = await alertsOf(owner);

  assert.equal((await admin.post('/alerts/read', { ids: [id] })).unread_count, 2);
  assertRefused(await admin.try.post(`/alerts/${id}/receipt`), 404, 'not_found');
  assertRefused(await owner.try.post('/alerts/read', {}), 400, 'invalid', 'ids');
  assert.equal((await owner.post('/alerts/read', { ids: [] })).unread_count, 2);
  assert.equal((await owner.post('/alerts/read', { ids: [id.toUpperCase()] })).unread_count, 1);
  clock.advance(MINUTE);
  assert.equal((await owner.post('/alerts/read', { all: true })).unread_count, 0);
  assert.deepEqual(
    (await alertsOf(owner)).map(({ read_at }) => read_at),
    [clock.iso(-MINUTE), clock.iso()],
  );
  assert.equal((await admin.get('/alerts')).unread_count, 2);
});

test('an admin who is made a driver no longer sees the alerts that they had', async (t) => {
  const { owner, sam, join, submit } = await startFleet(t);
  const admin = await join('admin', 'Ada Admin');
  await submit(sam, { faults: CRACKED });
  await owner.patch(`/members/${admin.member.id}`, { role: 'driver' });
  const { items, unread_count } = await admin.get('/alerts');
  assert.deepEqual([items, unread_count], [[], 0]);
});
