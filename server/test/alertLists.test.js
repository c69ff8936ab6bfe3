import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ALERT_KINDS, HOUR, MINUTE, SECOND } from '#domain';

import { KINDS } from '../src/alerts/kinds.js';
import { insertRows } from '../src/db/prepared.js';
import { alertsOf, startAlerting, wordsOf } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { alertKinds } from './support/fleet.js';
import { withReporting } from './support/reporting.js';

const kindsIn = async (person, query) => (await person.get(`/alerts?${query}`)).items.map(({ kind }) => kind);

test('every kind that the server can store has its group, look and priority', () => {
  const stored = Object.keys(KINDS).filter((kind) => !kind.endsWith('_other_side'));
  assert.deepEqual(stored.sort(), Object.keys(ALERT_KINDS).sort());
});

test('a fault that took 9 hours to arrive is at the top with its real time, and each group lists its own', async (t) => {
  const { owner, kim, van, submit, endShift, report, clock } = await startAlerting(t);
  await endShift(kim, (await submit(kim, { vehicle: van })).shift);
  await report({ Brakes: 'critical' }, { submitted_at: clock.iso(-9 * HOUR) });

  const [top] = (await owner.get('/alerts')).items;
  assert.deepEqual([top.group, top.occurred_at, top.created_at], ['faults', clock.iso(-9 * HOUR), clock.iso()]);
  assert.deepEqual(await kindsIn(owner, 'group=faults'), ['fault']);
  const first = await owner.get('/alerts?group=shifts&limit=1');
  assert.deepEqual(
    [first.items.map(({ kind }) => kind), await kindsIn(owner, `group=shifts&cursor=${first.next_cursor}`)],
    [['shift_end'], ['shift_start']],
  );
  assertRefused(await owner.try.get('/alerts?group=other'), 400, 'invalid', 'group');
  assertRefused(await owner.try.get('/alerts?limit=101'), 400, 'invalid', 'limit');
});

test('the bell counts faults and exceptions, and not starts and ends', async (t) => {
  const { owner, sam, kim, van, submit, endShift, pass } = await startAlerting(t);
  await endShift(kim, (await submit(kim, { vehicle: van })).shift);
  await submit(sam, { faults: { Mirrors: 'minor' } });
  await pass(16 * HOUR);
  const { unread_count, bell_count } = await owner.get('/alerts');
  assert.deepEqual([unread_count, bell_count], [5, 2]);
  assert.equal((await owner.get('/alerts?group=shifts')).group_unread_count, 4);
  const left = await owner.post('/alerts/read', { all: true, group: 'shifts' });
  assert.deepEqual([left.unread_count, left.bell_count], [1, 1]);
});

test('marking all as read leaves out, and still texts, a fault that the screen did not yet show', async (t) => {
  const { owner, report, texts, pass } = await startAlerting(t);
  await report({ Mirrors: 'minor' });
  const { last_seq } = await owner.get('/alerts');
  await report({ Brakes: 'critical' });
  assert.equal((await owner.post('/alerts/read', { all: true, through_seq: last_seq })).unread_count, 1);
  await pass(10 * SECOND);
  assert.deepEqual(
    texts.bodies().map(({ text }) => text.split('\n')[1]),
    ['Critical: Brakes damaged'],
  );
});

test('more unread alerts than one batch are all marked as read', async (t) => {
  const { server, owner, report } = await startAlerting(t);
  await report({ Mirrors: 'minor' });
  const stored = await server.db.selectFrom('alerts').selectAll().executeTakeFirst();
  const copies = Array.from({ length: 2500 }, (_, n) => ({ ...stored, id: randomUUID(), seq: n + 2 }));
  await server.db.transact((tx) => insertRows(tx, 'alerts', copies));
  await server.db.updateTable('members').set({ alert_seq: 2501 }).where('id', '=', owner.member.id).execute();
  assert.equal((await owner.get('/alerts')).unread_count, 2501);
  assert.equal((await owner.post('/alerts/read', { all: true })).unread_count, 0);
});

test('an admin who wants only shift exceptions hears of a clash, an unfit vehicle and an auto-close', async (t) => {
  const { owner, sam, kim, submit, report, endShift, pass, clock } = await startAlerting(t);
  assert.deepEqual([owner.member.shift_exceptions_only, owner.member.text_min_severity], [false, 'minor']);
  await owner.patch('/me', { shift_exceptions_only: true, notify_fault: false });
  const { shift } = await submit(kim);
  await report({ Brakes: 'critical' });
  await submit(sam, { shift: { started_offline: true } });
  clock.advance(MINUTE);
  await endShift(kim, shift);
  await pass(16 * HOUR);
  assert.deepEqual(await alertKinds(owner), ['shift_conflict', 'shift_unfit_vehicle', 'auto_close']);
});

test('each admin is texted only the severities that they chose, and still has every alert', async (t) => {
  const { owner, join, report, texts, pass } = await startAlerting(t);
  const admin = await join('admin', 'Ada Admin');
  assert.equal((await owner.patch('/me', { text_min_severity: 'critical' })).text_min_severity, 'critical');
  await admin.patch('/me', { text_min_severity: 'major' });
  assertRefused(await admin.try.patch('/me', { text_min_severity: 'none' }), 400, 'invalid', 'text_min_severity');
  for (const faults of [{ Mirrors: 'minor', Tyres: 'major' }, { Mirrors: 'minor' }, { Brakes: 'critical' }]) {
    await report(faults);
    await pass(10 * SECOND);
  }
  const textedTo = ({ phone }) =>
    texts.bodies().flatMap(({ to, text }) => (to === phone ? text.match(/^\w+(?=: \w+ damaged)/gm) : []));
  assert.deepEqual([textedTo(owner), textedTo(admin)], [['Critical'], ['Major', 'Critical']]);
  assert.equal((await alertsOf(owner)).length, 4);
});

test('a regrade to Critical warns whoever is towing the vehicle, and they hear when it is fit again', async (t) => {
  const { owner, sam, kim, submit, addEvent, resolve, faultNow } = withReporting(await startAlerting(t));
  const trailer = await owner.post('/vehicles', { registration: 'TRL789', towed: true });
  const [fault] = (await submit(sam, { vehicle: trailer, faults: { Tyres: 'minor' }, shift: null })).defects;
  const { shift } = await submit(kim);
  const { prestart } = await submit(kim, { vehicle: trailer, shift: null });
  await kim.post(`/shifts/${shift.id}/trailers`, { client_id: randomUUID(), prestart_id: prestart.id });

  await addEvent(owner, fault, 'regrade', { severity: 'critical', note: 'Bald' });
  assert.deepEqual(await wordsOf(kim), [
    ['vehicle_unfit', 'Vehicle unfit: TRL789', 'Stop when it is safe and contact admin. Critical: Tyres damaged'],
  ]);
  await resolve(await faultNow(fault));
  assert.deepEqual(await alertKinds(kim), ['vehicle_unfit', 'vehicle_fit']);
});
