import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, localDate } from '#domain';

import { startAlerting } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { alertKinds } from './support/fleet.js';
import { actionsOf, startReporting, withReporting } from './support/reporting.js';

const worse = ({ id }, severity, more) => ({
  severity,
  description: 'Glass gone',
  repeat_of: id,
  worse: true,
  ...more,
});

for (const [how, flag] of [
  ['marked', true],
  ['by its severity alone', undefined],
]) {
  test(`Worse (${how}) that arrives after the repair is a new open fault, unfit and texted`, async (t) => {
    const fleet = withReporting(await startAlerting(t));
    const { clock, sam, kim, truck, texts, pass, report, submit, resolve, faultNow, vehicleNow } = fleet;
    const old = await report(sam, 'minor');
    const seenAt = clock.iso(MINUTE);
    await pass(HOUR);
    await resolve(old);

    const fresh = await report(kim, worse(old, 'critical', { worse: flag }), { submitted_at: seenAt });
    assert.deepEqual([fresh.status, fresh.repeat_of, fresh.follows], ['open', null, old.id]);
    assert.equal((await vehicleNow(truck)).condition, 'unfit');
    assert.equal((await submit(sam)).shift_refused, 'vehicle_unfit');
    await pass(MINUTE);
    assert.match(texts.bodies().at(-1).text, /Critical: Glass gone/);

    const before = await faultNow(old);
    assert.deepEqual([before.severity, before.repeat_count, before.linked.later[0].id], ['minor', 0, fresh.id]);
    assert.equal((await faultNow(fresh)).linked.earlier.id, old.id);
  });
}

test('a decision from a screen that has not shown the Worse report is refused, and says what is new', async (t) => {
  const { owner, sam, kim, truck, report, step, addEvent, faultNow, vehicleNow } = await startReporting(t);
  const stale = await report(sam, 'minor');
  const news = await report(kim, worse(stale, 'critical'));
  for (const answer of [
    await step(owner, stale, 'resolved', 'Tightened'),
    await step(owner, { id: stale.id }, 'resolved', 'Tightened'),
    await step(owner, stale, 'acknowledged'),
    await addEvent(owner, stale, 'regrade', { severity: 'major' }),
    await addEvent(owner, stale, 'defer', { until: '2027-02-01' }),
  ]) {
    assertRefused(answer, 409, 'fault_changed');
    assert.match(answer.error.message, /Critical: Glass gone/);
    assert.deepEqual(
      answer.error.changes.map(({ id, who, note }) => [id, who, note]),
      [[news.id, 'Kim Wu', 'Glass gone']],
    );
  }
  assert.equal((await vehicleNow(truck)).condition, 'unfit');
  assert.equal((await step(owner, await faultNow(stale), 'resolved', 'New glass')).status, 200);
});

test("an admin who opens any of a fault's reports sees the fault that their revision stands for", async (t) => {
  const { sam, kim, report, faultNow } = await startReporting(t);
  const root = await report(sam, 'minor');
  const still = await report(kim, { severity: 'minor', repeat_of: root.id });
  assert.equal(still.revision, root.revision);
  await report(sam, worse(root, 'critical'));
  const { revision, severity, worst_description } = await faultNow(still);
  assert.deepEqual([revision, severity, worst_description], [2, 'critical', 'Glass gone']);
});

test('Worse needs acknowledging again: both are on the timeline, and its driver hears only of the real one', async (t) => {
  const { owner, sam, kim, join, report, step, faultNow } = await startReporting(t);
  const root = await report(sam, 'minor');
  await step(owner, root, 'acknowledged');
  const news = await report(kim, worse(root, 'major'));
  const waiting = await faultNow(news, kim);
  assert.deepEqual([waiting.status, waiting.acknowledged_at, actionsOf(waiting)], ['open', null, ['repeated Kim Wu']]);

  const { body } = await step(await join('admin', 'Ada'), news, 'acknowledged');
  assert.deepEqual(actionsOf(body), [
    'reported Sam Lee',
    'acknowledged Olive Owner',
    'repeated Kim Wu',
    'acknowledged Ada',
  ]);
  const answered = await faultNow(news, kim);
  assert.deepEqual([answered.status, answered.acknowledged_by_name], ['acknowledged', 'Ada']);
  assert.deepEqual([await alertKinds(sam), await alertKinds(kim)], [['fault_acknowledged'], ['fault_acknowledged']]);
  assert.match((await kim.get('/alerts')).items[0].body, /^Ada has seen/);
});

test('Worse at the same or a lower severity is texted and reminded in its new words, and lowers nothing', async (t) => {
  for (const severity of ['major', 'minor']) {
    const { owner, sam, truck, texts, pass, report, step, vehicleNow } = withReporting(await startAlerting(t));
    const root = await report(sam, 'major');
    await pass(MINUTE);
    await step(owner, root, 'acknowledged');
    await report(sam, worse(root, severity));
    await pass(MINUTE);
    assert.match(texts.bodies()[1].text, /Major: Glass gone/);
    const [fault] = (await vehicleNow(truck)).faults;
    assert.deepEqual([fault.severity, fault.description, fault.worsened], ['major', 'Glass gone', true]);
    await pass(2 * HOUR);
    assert.equal((await alertKinds(owner)).at(-1), 'fault_reminder');
  }
});

test('one item carries an answer to each known fault, and a new fault of its own', async (t) => {
  const { clock, owner, sam, kim, truck, check, report, resolve, vehicleNow } = await startReporting(t);
  const [loose, chipped] = [await report(sam, 'minor'), await report(sam, 'minor')];
  clock.advance(MINUTE);
  const body = check({ shift: null });
  const faults = [
    { severity: 'minor', description: loose.description, repeat_of: loose.id },
    worse(chipped, 'major'),
    { severity: 'critical', description: 'Cracked windscreen' },
  ].map((fault) => ({ client_id: randomUUID(), ...fault }));
  Object.assign(body.answers[0], { value: 'fail', faults: [faults[0], faults[0]] });
  assertRefused(await kim.try.post('/prestarts', body), 400, 'invalid', 'answers[0].faults[1].client_id');

  body.answers[0].faults = faults;
  const { prestart, defects } = await kim.post('/prestarts', body);
  assert.deepEqual([prestart.status, prestart.fault_count], ['unfit', 3]);
  assert.deepEqual(
    defects.map((each) => each.repeat_of),
    [loose.id, chipped.id, null],
  );
  assert.equal((await owner.get(`/prestarts/${prestart.id}`)).defects.length, 3);
  await resolve(loose);
  assert.deepEqual(
    (await vehicleNow(truck)).faults.map((fault) => fault.description),
    ['Glass gone', 'Cracked windscreen'],
  );
});

test('a Pass on an item with a known fault is noted on it once, and resolves nothing', async (t) => {
  const { clock, sam, kim, van, check, report, submit, faultNow } = await startReporting(t);
  const earlier = clock.iso();
  const root = await report(sam, 'major');
  await submit(sam, { shift: null, submitted_at: earlier });
  await submit(sam, { shift: null, vehicle: van });
  const body = check({ shift: null });
  await kim.post('/prestarts', body);
  await kim.post('/prestarts', body);

  const fault = await faultNow(root);
  assert.deepEqual(actionsOf(fault), ['reported Sam Lee', 'passed Kim Wu']);
  assert.deepEqual([fault.status, fault.revision, fault.timeline.at(-1).related_id], ['open', 1, body.client_id]);
});

test('a repeat that arrives before the report that it names is a fault of its own, linked once both are in', async (t) => {
  const { sam, kim, truck, report, faultNow, vehicleNow } = await startReporting(t);
  const client_id = randomUUID();
  const early = await report(kim, worse({ id: client_id }, 'critical'));
  assert.deepEqual([early.status, (await faultNow(early)).linked.earlier], ['open', null]);
  await report(sam, { severity: 'minor', client_id });
  assert.equal((await faultNow(early)).linked.earlier.id, client_id);
  assert.equal((await vehicleNow(truck)).condition, 'unfit');
});

test('a Worse report that is sent again counts once', async (t) => {
  const { sam, truck, report, faultNow } = await startReporting(t);
  const root = await report(sam, 'minor');
  const body = { client_id: randomUUID(), vehicle_id: truck.id, ...worse(root, 'major') };
  const answers = await Promise.all([1, 2, 3].map(() => sam.try.post('/defects', body)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  const { revision, repeat_count } = await faultNow(root);
  assert.deepEqual([revision, repeat_count], [2, 1]);
});

test("a date filter finds a fault by any of its reports' dates, once", async (t) => {
  const { clock, company, owner, sam, kim, van, report } = await startReporting(t);
  const today = () => localDate(company.utc_offsets, clock.now());
  const root = await report(sam, 'minor');
  const days = [today()];
  await report(sam, { severity: 'minor', repeat_of: root.id });
  for (const fault of [null, worse(root, 'critical')]) {
    clock.advance(DAY);
    days.push(today());
    if (fault) await report(kim, fault);
  }
  for (const view of ['', 'status=open', 'status=unresolved&order=worst']) {
    const found = async (day, more = '') =>
      (await owner.get(`/defects?from=${day}&to=${day}&${view}&${more}`)).items.map(({ id }) => id);
    assert.deepEqual([await found(days[0]), await found(days[1]), await found(days[2])], [[root.id], [], [root.id]]);
    assert.deepEqual(await found(days[2], `driver_id=${kim.member.id}`), [root.id]);
    assert.deepEqual(await found(days[2], `driver_id=${sam.member.id}`), []);
    assert.deepEqual(await found(days[2], `vehicle_id=${van.id}`), []);
  }
});

test('any member reports a fault on any vehicle, with no check or shift', async (t) => {
  const { owner, sam, kim, truck, van, submit, vehicleNow } = await startReporting(t);
  await submit(sam);
  const fault = (more) => ({ client_id: randomUUID(), description: 'Flat tyre', severity: 'critical', ...more });
  const defect = await kim.post('/defects', fault({ vehicle_id: truck.id, item_key: 'tyres', item_label: 'Tyres' }));
  assert.deepEqual([defect.shift_id, defect.prestart_id, defect.item_label], [null, null, 'Tyres']);
  assert.deepEqual(await alertKinds(sam), ['vehicle_unfit']);
  await owner.post('/defects', fault({ vehicle_id: van.id, shift_id: randomUUID() }));
  assert.equal((await vehicleNow(van)).condition, 'unfit');
  assert.deepEqual(await alertKinds(owner), ['shift_start', 'fault', 'fault']);

  assertRefused(await kim.try.post('/defects', fault()), 400, 'invalid', 'vehicle_id');
  assertRefused(await kim.try.post('/defects', fault({ vehicle_id: randomUUID() })), 404, 'not_found');
});

test('a driver who has not heard of their deactivation can report on that shift, and on nothing else', async (t) => {
  const { clock, owner, sam, truck, van, submit, endShift, faultNow, vehicleNow } = await startReporting(t);
  const earlier = (await submit(sam, { vehicle: van })).shift;
  await endShift(sam, earlier);
  clock.advance(HOUR);
  const { shift } = await submit(sam);
  await owner.patch(`/members/${sam.member.id}`, { active: false });
  clock.advance(HOUR);
  const fault = (more) => ({ client_id: randomUUID(), description: 'No brakes', severity: 'critical', ...more });

  const defect = await sam.post('/defects', fault({ shift_id: shift.id }));
  assert.deepEqual((await faultNow(defect)).flags, ['after_deactivation']);
  assert.deepEqual([(await vehicleNow(truck)).condition, (await alertKinds(owner)).at(-1)], ['unfit', 'fault']);
  for (const elsewhere of [{ shift_id: earlier.id }, { vehicle_id: van.id }]) {
    assertRefused(await sam.try.post('/defects', fault(elsewhere)), 403, 'deactivated');
  }
});
