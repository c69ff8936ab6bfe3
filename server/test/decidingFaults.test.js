import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SEVERITIES, worstFirst } from '#domain';

import { startAlerting } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { alertKinds } from './support/fleet.js';
import { actionsOf, startReporting, withReporting } from './support/reporting.js';

const latestAlert = async (person) => (await person.get('/alerts')).items.sort((a, b) => b.seq - a.seq)[0];

test("a change of severity grounds or frees the vehicle, tells its people, and keeps the driver's grading", async (t) => {
  const { owner, sam, kim, truck, report, submit, addEvent, faultNow, vehicleNow } = await startReporting(t);
  const root = await report(sam, 'minor');
  await submit(kim);
  const { status, body } = await addEvent(owner, root, 'regrade', { severity: 'critical', note: 'Cannot see behind' });
  assert.deepEqual([status, body.severity, body.reported_severity, body.revision], [201, 'critical', 'minor', 2]);
  assert.equal((await vehicleNow(truck)).condition, 'unfit');
  assert.equal((await submit(sam)).shift_refused, 'vehicle_unfit');
  assert.deepEqual([await alertKinds(sam), await alertKinds(kim)], [['fault_regraded'], ['vehicle_unfit']]);
  assert.match((await latestAlert(sam)).body, /Olive Owner changed "Mirrors damaged" to Critical: Cannot see behind/);
  const [onRecord] = (await owner.get(`/prestarts/${root.prestart_id}`)).defects;
  assert.deepEqual([onRecord.severity, onRecord.current_severity], ['minor', 'critical']);

  assertRefused(await addEvent(owner, body, 'regrade', { severity: 'critical' }), 400, 'invalid', 'severity');
  assertRefused(await addEvent(owner, body, 'regrade', { severity: 'major', note: ' ' }), 400, 'invalid', 'note');
  await addEvent(owner, body, 'regrade', { severity: 'major' });
  assert.equal((await vehicleNow(truck)).condition, 'faulted');
  assert.deepEqual((await alertKinds(kim)).slice(1), ['fault_regraded', 'vehicle_fit']);
  assert.equal((await latestAlert(owner)).kind, 'vehicle_returned');
  assert.deepEqual(actionsOf(await faultNow(root, sam)).slice(1), Array(2).fill('regraded Olive Owner'));
});

test('an event that is sent again counts once, even though it moved the revision', async (t) => {
  const { owner, sam, report, addEvent, faultNow } = await startReporting(t);
  const [root, other] = [await report(sam, 'minor'), await report(sam, 'minor')];
  for (const [kind, more] of [['note'], ['regrade', { severity: 'major' }]]) {
    const same = { client_id: randomUUID(), ...more };
    const answers = await Promise.all([1, 2].map(() => addEvent(owner, root, kind, same)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 201]);
    assertRefused(await addEvent(owner, other, kind, same), 409, 'client_id_taken');
  }
  assert.deepEqual(actionsOf(await faultNow(root)).slice(1), ['noted Olive Owner', 'regraded Olive Owner']);
});

test('a note decides nothing, can follow the repair, and stays in the office', async (t) => {
  const { owner, sam, report, resolve, addEvent, faultNow } = await startReporting(t);
  const root = await report(sam, 'major');
  const { body } = await addEvent(owner, { id: root.id, revision: 7 }, 'note', { note: 'Parts ordered' });
  const { who, note } = body.timeline.at(-1);
  assert.deepEqual([body.status, who, note], ['open', 'Olive Owner', 'Parts ordered']);
  await resolve(root);
  assert.equal((await addEvent(owner, root, 'note')).status, 201);
  assertRefused(await addEvent(owner, root, 'regrade', { severity: 'minor' }), 409, 'already_resolved');
  assert.doesNotMatch(JSON.stringify(await faultNow(root, sam)), /Parts ordered/);
});

test('a deferred fault is quiet until 7 am on its date, and is then raised again once', async (t) => {
  const fleet = withReporting(await startAlerting(t));
  const { clock, owner, sam, kim, truck, texts, pass, report, step, addEvent, faultNow, vehicleNow } = fleet;
  const root = await report(sam, 'major');
  await pass(MINUTE);
  const { body } = await addEvent(owner, root, 'defer', { until: '2027-01-10', note: 'Booked in' });
  assert.deepEqual([body.status, body.deferred_until], ['acknowledged', '2027-01-10']);
  assert.match((await latestAlert(sam)).body, /10 Jan 2027: Booked in/);
  const [known] = (await vehicleNow(truck, kim)).faults;
  assert.deepEqual([known.deferred_until, known.deferral_note], ['2027-01-10', 'Booked in']);

  await report(kim, { severity: 'major', repeat_of: root.id });
  await pass(Date.parse('2027-01-10T07:00:00+11:00') - MINUTE - clock.now());
  assert.deepEqual([await alertKinds(owner), texts.requests.length], [['fault'], 1]);

  for (const wait of [MINUTE, MINUTE]) await pass(wait);
  const due = await faultNow(root);
  assert.deepEqual([due.status, due.deferred_until, due.overdue], ['acknowledged', null, true]);
  assert.deepEqual([await alertKinds(owner), texts.requests.length], [['fault', 'deferral_ended'], 2]);
  await pass(2 * HOUR);
  assert.equal((await latestAlert(owner)).kind, 'fault_reminder');
  assert.equal((await step(owner, due, 'acknowledged')).body.overdue, false);
});

test('a deferral ends when its fault gets worse, and a Critical or a past date is refused', async (t) => {
  const { clock, server, owner, sam, report, addEvent, faultNow } = await startReporting(t);
  const root = await report(sam, 'minor');
  for (const until of ['2027-01-06', '2029-01-01', '10/1/27', undefined]) {
    assertRefused(await addEvent(owner, root, 'defer', { until }), 400, 'invalid', 'until');
  }
  await addEvent(owner, root, 'defer', { until: '2027-01-10' });
  await report(sam, { severity: 'critical', repeat_of: root.id });
  const fault = await faultNow(root);
  assert.deepEqual([fault.deferred_until, fault.worsened], [null, true]);
  assertRefused(await addEvent(owner, fault, 'defer', { until: '2027-01-10' }), 409, 'critical_not_deferrable');
  clock.advance(7 * DAY);
  await server.jobs.runNow();
  assert.ok(!(await alertKinds(owner)).includes('deferral_ended'));
});

test('a resolution says which it was, to the reporter, the next driver and their record', async (t) => {
  const { owner, sam, kim, truck, report, submit, step, vehicleNow } = await startReporting(t);
  const [fixed, fine] = [await report(sam, 'critical'), await report(sam, 'minor')];
  const { body } = await step(owner, fixed, 'resolved', 'New glass', { repaired_by: "Bo's Garage", job_ref: 'J-41' });
  assert.deepEqual([body.outcome, body.repaired_by, body.job_ref], ['repaired', "Bo's Garage", 'J-41']);
  const returned = await latestAlert(owner);
  assert.deepEqual([returned.kind, returned.title], ['vehicle_returned', 'Back in service: ABC123']);

  assertRefused(await step(owner, fine, 'resolved', 'Dirt', { outcome: 'ignored' }), 400, 'invalid', 'outcome');
  await step(owner, fine, 'resolved', 'Only dirt', { outcome: 'no_repair_needed' });
  assert.match((await latestAlert(sam)).body, /no repair needed.*Only dirt/);
  const outcomes = (list) => list.map(({ outcome }) => outcome).sort();
  assert.deepEqual(outcomes((await vehicleNow(truck, kim)).repairs), ['no_repair_needed', 'repaired']);
  const { prestart } = await submit(kim, { repairs_seen: [fixed.id, fine.id] });
  assert.deepEqual(outcomes((await kim.get(`/prestarts/${prestart.id}`)).repairs_seen), [
    'no_repair_needed',
    'repaired',
  ]);
});

test('a duplicate hands its severity and its later reports to the fault that it repeats', async (t) => {
  const { owner, sam, kim, truck, van, report, step, resolve, faultNow, vehicleNow } = await startReporting(t);
  const kept = await report(sam, 'minor');
  const copy = await report(kim, { severity: 'critical', description: 'Glass gone' });
  const others = [await report(sam, 'minor', { vehicle: van }), await resolve(await report(sam, 'minor')), copy, {}];
  const asDuplicateOf = ({ id }) => step(owner, copy, 'resolved', 'Same', { outcome: 'duplicate', duplicate_of: id });
  for (const other of others) assertRefused(await asDuplicateOf(other), 400, 'invalid', 'duplicate_of');

  const { body } = await asDuplicateOf(kept);
  assert.deepEqual([body.outcome, body.duplicate_of, body.returns_to_service], ['duplicate', kept.id, false]);
  const { condition, faults, repairs } = await vehicleNow(truck);
  assert.deepEqual(
    [condition, faults.map(({ id, severity, description }) => [id, severity, description])],
    ['unfit', [[kept.id, 'critical', 'Glass gone']]],
  );
  assert.ok(repairs.every(({ id }) => id !== copy.id));
  assert.ok(!(await alertKinds(owner)).includes('vehicle_returned'));
  assertRefused(await step(owner, kept, 'resolved', 'Tightened'), 409, 'fault_changed');

  assert.equal((await report(kim, { severity: 'critical', repeat_of: copy.id })).repeat_of, kept.id);
  assert.ok(actionsOf(await faultNow(kept)).includes('merged Olive Owner'));
});

test("the workshop's list pages through unresolved faults, worst first and then oldest", async (t) => {
  const { owner, sam, report, step, resolve } = await startReporting(t);
  const faults = [];
  for (let n = 0; n < 34; n += 1) faults.push(await report(sam, SEVERITIES[n % 3]));
  await resolve(faults.pop());
  await step(owner, faults[0], 'acknowledged');

  const list = '/defects?status=unresolved&order=worst';
  const first = await owner.get(list);
  const second = await owner.get(`${list}&cursor=${first.next_cursor}`);
  assert.deepEqual(
    [[...first.items, ...second.items].map(({ id }) => id), second.next_cursor],
    [faults.sort(worstFirst).map(({ id }) => id), null],
  );
  const { open_defects, unresolved_defects } = await owner.get('/dashboard');
  assert.deepEqual([open_defects, unresolved_defects], [32, 33]);
  assertRefused(await owner.try.get(`${list}&cursor=x`), 400, 'invalid', 'cursor');
  assertRefused(await owner.try.get('/defects?order=worst'), 400, 'invalid', 'order');
  assertRefused(await sam.try.get(list), 403, 'no_access');
});
