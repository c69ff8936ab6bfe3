import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '#domain';

import { alertsOf, registerPhone, startAlerting } from './support/alerting.js';

const remindersOf = async (person) => (await alertsOf(person)).filter(({ kind }) => kind === 'fault_reminder');

/** Checks that the next reminders come exactly these waits apart, or with no waits that none comes. */
async function assertReminded({ owner, pass }, waits) {
  let count = (await remindersOf(owner)).length;
  for (const wait of waits) {
    await pass(wait - 1);
    assert.equal((await remindersOf(owner)).length, count);
    await pass(1);
    assert.equal((await remindersOf(owner)).length, (count += 1));
  }
  if (waits.length > 0) return;
  await pass(DAY);
  assert.equal((await remindersOf(owner)).length, count);
}

const CRITICAL_WAITS = [10 * MINUTE, 20 * MINUTE, 90 * MINUTE, ...Array(14).fill(2 * HOUR)];

for (const [severity, waits] of Object.entries({
  critical: CRITICAL_WAITS,
  major: [2 * HOUR, DAY, DAY, DAY],
  minor: [],
})) {
  test(`an unacknowledged ${severity} fault is raised again on time, counting from its arrival`, async (t) => {
    const fleet = await startAlerting(t);
    await fleet.report({ Brakes: severity }, { submitted_at: fleet.clock.iso(-5 * HOUR) });
    await assertReminded(fleet, waits);
  });
}

test('a reminder names the fault, opens it, and is texted like one', async (t) => {
  const { owner, sam, report, texts, pass } = await startAlerting(t);
  const [defect] = (await report({ Brakes: 'critical' })).defects;
  await owner.post('/alerts/read', { all: true });
  await pass(10 * MINUTE);
  await pass(10 * SECOND);
  const [{ title, body, defect_id }] = await remindersOf(owner);
  assert.deepEqual(
    [title, body, defect_id],
    ['Fault: ABC123 (not acknowledged)', 'Critical: Brakes damaged', defect.id],
  );
  assert.deepEqual(texts.bodies(), [
    { to: owner.phone, text: `${title}\n${body}\nSam Lee ${sam.phone}\nReported 10 min ago` },
  ]);
});

for (const status of ['acknowledged', 'resolved']) {
  test(`reminders stop once the fault is ${status}`, async (t) => {
    const fleet = await startAlerting(t);
    const [defect] = (await fleet.report({ Brakes: 'critical' })).defects;
    await fleet.pass(10 * MINUTE);
    await fleet.owner.patch(`/defects/${defect.id}`, { status, resolution_note: 'Bled' });
    await assertReminded(fleet, []);
  });
}

test('reminders missed during downtime come as one, and the rest keep their times', async (t) => {
  const fleet = await startAlerting(t, { onDisk: true });
  await fleet.report({ Brakes: 'critical' });
  await fleet.server.restart(() => fleet.clock.advance(HOUR));
  await fleet.pass();
  assert.equal((await remindersOf(fleet.owner)).length, 1);
  await assertReminded(fleet, [HOUR, 2 * HOUR]);
});

test('Still there alerts, but causes no text and moves no reminder', async (t) => {
  const fleet = await startAlerting(t);
  const { owner, report, texts, pass } = fleet;
  const [defect] = (await report({ Brakes: 'major' })).defects;
  await pass(HOUR);
  await report({ Brakes: { severity: 'major', repeat_of: defect.id } });
  await pass(MINUTE);
  assert.deepEqual([(await alertsOf(owner)).length, texts.requests.length], [2, 1]);
  await assertReminded(fleet, [59 * MINUTE]);
});

test('Worse is texted, and starts the reminders afresh even on an acknowledged fault', async (t) => {
  const fleet = await startAlerting(t);
  const { owner, report, texts, pass } = fleet;
  const [defect] = (await report({ Brakes: 'major' })).defects;
  await owner.patch(`/defects/${defect.id}`, { status: 'acknowledged' });
  await pass(HOUR);
  await report({ Brakes: { severity: 'critical', description: 'No brakes now', repeat_of: defect.id } });
  await pass(10 * SECOND);
  assert.match(texts.bodies().at(-1).text, /^Fault: ABC123\nCritical: No brakes now/);
  await assertReminded(fleet, CRITICAL_WAITS.with(0, 10 * MINUTE - 10 * SECOND));
  assert.equal((await remindersOf(owner))[0].body, 'Critical: No brakes now');
});

test('the timeline says who was told, how and when', async (t) => {
  const { owner, report, pass, clock, resolve } = await startAlerting(t);
  await registerPhone(owner, 'phone');
  const start = clock.now();
  const [defect] = (await report({ Brakes: 'critical' })).defects;
  await pass(10 * SECOND);
  await pass(50 * SECOND);
  const [{ id }] = await alertsOf(owner);
  await owner.post(`/alerts/${id}/receipt`);
  await pass(9 * MINUTE);
  await owner.post(`/alerts/${id}/receipt`);
  clock.advance(SECOND);
  await resolve(defect);

  const { timeline } = await owner.get(`/defects/${defect.id}`);
  assert.deepEqual(
    timeline.map(({ step, at, who, detail }) => [
      (Date.parse(at) - start) / SECOND,
      step === 'delivered' ? detail : step,
      who,
    ]),
    [
      [0, 'reported', 'Sam Lee'],
      ...[
        [0, 'alerted'],
        [0, 'push'],
        [10, 'text'],
        [60, 'app'],
        [600, 'reminded'],
        [600, 'push'],
        [601, 'acknowledged'],
        [601, 'resolved'],
      ].map((entry) => [...entry, 'Olive Owner']),
    ],
  );
});
