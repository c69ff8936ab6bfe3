import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '#domain';

import { alertsOf, registerPhone, startAlerting } from './support/alerting.js';
import { silence } from './support/mockGateway.js';

const MINOR = { Mirrors: 'minor' };
const minorText = (sam) => `Fault: ABC123\nMinor: Mirrors damaged\nSam Lee ${sam.phone}`;
const tokensRung = (pushes) => pushes.bodies().map(({ token }) => token);

test('each alert is pushed to each of an admin’s devices', async (t) => {
  const { server, owner, sam, submit, pushes } = await startAlerting(t);
  await registerPhone(owner, 'phone');
  await registerPhone(await server.signIn(owner.phone), 'tablet', 'ios');
  await submit(sam, { faults: MINOR });
  await pushes.received(4);

  const [fault] = await alertsOf(owner);
  const { id: alert_id, defect_id, shift_id } = fault;
  assert.deepEqual(tokensRung(pushes).sort(), ['phone', 'phone', 'tablet', 'tablet']);
  assert.deepEqual(
    pushes.bodies().find(({ token, data }) => token === 'tablet' && data.kind === 'fault'),
    {
      token: 'tablet',
      platform: 'ios',
      title: 'Fault: ABC123',
      body: 'Minor: Mirrors damaged',
      channel: 'faults',
      interruption_level: 'active',
      data: { alert_id, member_id: owner.member.id, kind: 'fault', defect_id, shift_id },
    },
  );
});

test('a fault is texted after 10 s to each admin whose devices have not confirmed it', async (t) => {
  const { owner, sam, join, submit, texts, pass } = await startAlerting(t);
  const [confirms, reads, optsOut] = [await join('admin', 'A'), await join('admin', 'B'), await join('admin', 'C')];
  await optsOut.patch('/me', { notify_fault: false });
  await submit(sam, { faults: MINOR });
  await confirms.post(`/alerts/${(await alertsOf(confirms))[0].id}/receipt`);
  await reads.post('/alerts/read', { all: true });

  await pass(10 * SECOND - 1);
  assert.deepEqual(texts.bodies(), []);
  await pass(1);
  await pass(HOUR);
  assert.deepEqual(texts.bodies(), [{ to: owner.phone, text: minorText(sam) }]);
});

test('one pre-start makes one text, worst fault first, unless the worst was confirmed', async (t) => {
  const { owner, sam, report, texts, pass, clock } = await startAlerting(t);
  await report({ Mirrors: 'minor', Tyres: 'major', Brakes: 'critical' }, { submitted_at: clock.iso(-65 * MINUTE) });
  const lesser = (await alertsOf(owner)).find(({ severity }) => severity === 'minor');
  await owner.post(`/alerts/${lesser.id}/receipt`);
  await pass(10 * SECOND);
  assert.deepEqual(
    texts.bodies().map(({ text }) => text.split('\n')),
    [
      [
        'Fault: ABC123',
        'Critical: Brakes damaged',
        'Major: Tyres damaged',
        'Minor: Mirrors damaged',
        `Sam Lee ${sam.phone}`,
        'Reported 1 h 5 min ago',
      ],
    ],
  );
});

test('the longest descriptions still fit a push', async (t) => {
  const { owner, report, pushes, pass } = await startAlerting(t);
  await registerPhone(owner, 'phone');
  const long = { severity: 'minor', description: '🚚'.repeat(1000) };
  await report({ Mirrors: long, Tyres: long });
  await pass(10 * SECOND);
  assert.equal(pushes.requests.length, 2);
  assert.ok(pushes.requests.every(({ body }) => Buffer.byteLength(body) < 4096));
});

test('a test alert goes to its sender by every route, though the app confirms it', async (t) => {
  const { owner, join, texts, pushes, pass } = await startAlerting(t);
  const admin = await join('admin', 'Ada Admin');
  await registerPhone(owner, 'phone');
  texts.answer = () => ({ status: 503 });
  await owner.post('/alerts/test');
  await owner.post('/alerts/read', { all: true });
  await pass();
  texts.answer = () => ({});
  await pass(2 * SECOND);

  const text = 'Test alert\nThis is the test that you asked for in Settings.';
  assert.deepEqual(texts.bodies(), Array(2).fill({ to: owner.phone, text }));
  assert.deepEqual([tokensRung(pushes), await alertsOf(admin)], [['phone'], []]);
});

test('a gateway that is down is retried with growing waits, across a restart, until it takes the text', async (t) => {
  const { server, report, texts, pass } = await startAlerting(t, { onDisk: true });
  texts.answer = () => (texts.requests.length % 2 ? 'drop' : { status: 500 });
  await report(MINOR);
  await pass(10 * SECOND);
  for (const wait of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    const tries = texts.requests.length;
    await pass(wait * 700);
    assert.equal(texts.requests.length, tries);
    await pass(wait * 300);
    assert.equal(texts.requests.length, tries + 1);
  }

  await server.restart();
  texts.answer = () => ({});
  await pass(5 * MINUTE);
  await pass(HOUR);
  assert.equal(texts.requests.length, 12);
});

test('Retry-After is honoured', async (t) => {
  const { owner, report, pushes, pass } = await startAlerting(t);
  await registerPhone(owner, 'phone');
  pushes.answer = () => ({ status: 429, headers: { 'retry-after': '600' } });
  await report(MINOR);
  await pass(600 * SECOND - 1);
  assert.equal(pushes.requests.length, 1);
  await pass(1);
  assert.equal(pushes.requests.length, 2);
});

test('a refusal inside a 200 gets five tries and an outage a day, and the alert stays in the list', async (t) => {
  const { owner, report, texts, pushes, pass } = await startAlerting(t, { env: { SMS_SUCCESS: 'queued' } });
  await registerPhone(owner, 'phone');
  texts.answer = () => ({ body: 'no credit' });
  pushes.answer = () => ({ status: 503 });
  const [defect] = (await report(MINOR)).defects;
  for (let round = 0; round < 10; round += 1) await pass(3 * HOUR);
  await pass(DAY);

  assert.deepEqual([texts.requests.length, pushes.requests.length, (await alertsOf(owner)).length], [5, 9, 1]);
  const { timeline } = await owner.get(`/defects/${defect.id}`);
  assert.ok(!timeline.some(({ step }) => step === 'delivered'));
});

test('a gateway that hangs holds up neither submits nor other deliveries', async (t) => {
  const { owner, report, pushes } = await startAlerting(t, { env: { PUSH_TIMEOUT_MS: '15000' } });
  await registerPhone(owner, 'phone');
  const waiting = [];
  pushes.answer = () => new Promise((answer) => waiting.push(answer));
  for (const count of [1, 2, 3]) {
    await report(MINOR);
    await pushes.received(count);
  }
  assert.equal(waiting.length, 3);
  for (const answer of waiting) answer({});
});

test('a gateway that is too slow is tried again', async (t) => {
  const { server, sam, report, texts, pass } = await startAlerting(t, { env: { SMS_TIMEOUT_MS: '2000' } });
  texts.answer = silence;
  await report(MINOR);
  await pass(10 * SECOND);
  // Only the first try is to run out of time, however busy this machine is.
  server.config.sms.timeoutMs = MINUTE;
  texts.answer = () => ({});
  await pass(2 * SECOND);
  await pass(HOUR);
  assert.deepEqual(
    texts.bodies().map(({ text }) => text),
    [minorText(sam), minorText(sam)],
  );
});

test('a backlog larger than one batch is all sent, once', async (t) => {
  const { owner, report, pushes, pass } = await startAlerting(t);
  await registerPhone(owner, 'phone');
  await Promise.all(Array.from({ length: 25 }, () => report({ Mirrors: 'minor', Tyres: 'minor', Brakes: 'minor' })));
  await pushes.received(75);
  await pass(HOUR);
  assert.equal(new Set(pushes.bodies().map(({ data }) => data.alert_id)).size, pushes.requests.length);
});

test('retries stop for a device that signed out, and for an admin who is one no longer', async (t) => {
  const { owner, join, report, texts, pushes, pass } = await startAlerting(t);
  const admins = {};
  for (const name of ['signedOut', 'pending', 'demoted', 'deactivated', 'deleted']) {
    admins[name] = await join('admin', name);
    await registerPhone(admins[name], name);
  }
  await registerPhone(owner, 'owner');
  pushes.answer = () => ({ status: 503 });
  await report(MINOR);
  await pass();
  pushes.requests.length = 0;

  await admins.signedOut.post('/auth/sign-out');
  await admins.pending.delete('/me/device');
  await owner.patch(`/members/${admins.demoted.member.id}`, { role: 'driver' });
  await owner.patch(`/members/${admins.deactivated.member.id}`, { active: false });
  await admins.deleted.delete('/me');
  await pass(10 * SECOND);
  assert.deepEqual(tokensRung(pushes), ['owner']);
  assert.deepEqual(
    new Set(texts.bodies().map(({ to }) => to)),
    new Set([owner.phone, admins.signedOut.phone, admins.pending.phone]),
  );
});
