import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '#domain';

import { readConfig } from '../src/config.js';
import { alertsOf, registerPhone, startAlerting } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { makeFleet } from './support/fleet.js';
import { newSubscription, startWithWebPush } from './support/mockPushService.js';

const CRITICAL = { Brakes: 'critical' };

async function subscribe(person) {
  const subscription = newSubscription();
  await person.patch('/me', subscription.device);
  return subscription;
}

test('a fault is pushed signed and encrypted, a Critical as urgent, and its text still goes', async (t) => {
  const { owner, report, service, serverKey, pushes, texts, pass } = await startWithWebPush(t);
  const subscription = await subscribe(owner);
  await report({ Mirrors: 'major' });
  await pass();
  const [defect] = (await report(CRITICAL)).defects;
  await pass();

  assert.deepEqual(
    service.requests.map(({ headers }) => [headers.urgency, headers.ttl]),
    [
      ['normal', '86400'],
      ['high', '86400'],
    ],
  );
  const { id, body, pushed_at } = (await alertsOf(owner)).at(-1);
  assert.deepEqual(JSON.parse(subscription.read(service.requests[1], serverKey)), {
    ...{ id, member_id: owner.member.id, kind: 'fault', severity: 'critical' },
    ...{ defect_id: defect.id, shift_id: null, title: 'Fault: ABC123', body },
  });
  assert.ok(pushed_at);
  assert.ok(!service.requests[1].bytes.includes('ABC123'));
  assert.deepEqual(pushes.requests, []);

  await pass(10 * SECOND);
  assert.equal(texts.bodies().filter(({ text }) => text.includes('Brakes')).length, 1);
});

test('a phone goes by the relay and a browser by its push service, never both', async (t) => {
  const { owner, join, report, service, pushes, pass } = await startWithWebPush(t);
  await subscribe(owner);
  await registerPhone(await join('admin', 'Ada Admin'), 'phone');
  await report(CRITICAL);
  await pass();
  assert.deepEqual([service.requests.length, pushes.bodies().map(({ token }) => token)], [1, ['phone']]);
});

test('a push is retried through an outage and a restart, with the same keys, and warns only its company', async (t) => {
  const { server, owner, report, service, serverKey, pass } = await startWithWebPush(t, { onDisk: true });
  const [subscription, neighbour] = [await subscribe(owner), (await makeFleet(server)).owner];
  await subscribe(neighbour);
  service.answer = () => ({ status: 503 });
  await report(CRITICAL);
  await pass();
  const failing = async (admin) => (await admin.get('/alerts/routes')).push_failing;
  assert.deepEqual([await failing(owner), await failing(neighbour)], [true, false]);

  service.answer = () => ({ status: 201 });
  await server.restart();
  await pass(MINUTE);
  assert.equal(JSON.parse(subscription.read(service.requests[1], serverKey)).title, 'Fault: ABC123');
  assert.deepEqual([service.requests.length, await failing(owner)], [2, false]);
});

for (const status of [404, 410]) {
  test(`a subscription that answers ${status} is forgotten, and admins learn that nothing reaches them`, async (t) => {
    const { owner, report, service, pass } = await startWithWebPush(t, { env: { SMS_URL: '', PUSH_URL: '' } });
    const reaches = async () => (await owner.get('/alerts/routes')).reaches_closed_phone;
    await subscribe(owner);
    assert.equal(await reaches(), true);
    service.answer = () => ({ status });
    await report(CRITICAL);
    await pass(MINUTE);
    assert.deepEqual([service.requests.length, await reaches()], [1, false]);
    assert.equal((await alertsOf(owner))[0].pushed_at, null);
  });
}

test('signing out ends it, also for a push that is waiting to be retried', async (t) => {
  const { owner, report, service, pass } = await startWithWebPush(t);
  await subscribe(owner);
  service.answer = () => ({ status: 503 });
  await report(CRITICAL);
  await pass();
  await owner.post('/auth/sign-out');
  await report({ Lights: 'critical' });
  await pass(MINUTE);
  assert.equal(service.requests.length, 1);
});

test('a redirect is not followed', async (t) => {
  const { owner, service } = await startWithWebPush(t);
  await subscribe(owner);
  service.answer = () => ({ status: 307, headers: { location: `${service.url}/elsewhere` } });
  const { routes } = await owner.post('/alerts/test');
  assert.deepEqual([routes.push, service.requests.length], [{ result: 'failed', problem: 'answered 307' }, 1]);
});

test('a subscription that is malformed, or not HTTPS on a public address, is refused', async (t) => {
  const { owner, service } = await startWithWebPush(t);
  const { endpoint, keys } = newSubscription();
  const offCurve = Buffer.alloc(65, 4).toString('base64url');
  for (const subscription of [
    null,
    { endpoint },
    { endpoint: [endpoint], keys },
    { endpoint, keys: { ...keys, auth: 'c2hvcnQ' } },
    { endpoint, keys: { ...keys, p256dh: offCurve } },
    { endpoint: service.url, keys },
    { endpoint: service.url.replace('http', 'https'), keys },
  ]) {
    const device = { push_platform: 'webpush', push_token: JSON.stringify(subscription) };
    assertRefused(await owner.try.patch('/me', device), 400, 'invalid');
  }
});

test('it is off until the operator gives a contact, which must be mailto: or https:', async (t) => {
  const { server, owner } = await startAlerting(t, { env: { PUSH_URL: '' } });
  await subscribe(owner);
  assert.deepEqual(await owner.get('/me/web-push'), { public_key: null });
  assert.equal((await owner.post('/alerts/test')).routes.push.result, 'off');
  assert.deepEqual(await server.db.selectFrom('web_push_keys').selectAll().execute(), []);

  assert.equal(readConfig({ WEB_PUSH_CONTACT: 'https://example.com/us' }).webPushContact, 'https://example.com/us');
  for (const WEB_PUSH_CONTACT of ['office@example.com', 'http://example.com', 'mailto:', 'mailto: a@example.com']) {
    assert.throws(() => readConfig({ WEB_PUSH_CONTACT }), /WEB_PUSH_CONTACT must be like mailto:/);
  }
});
