import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE, SECOND } from '#domain';

import { registerPhone, startAlerting } from './support/alerting.js';
import { makeFleet, newPhone, startFleet } from './support/fleet.js';
import { silence, startMockGateway } from './support/mockGateway.js';
import { startServer } from './support/server.js';

const CRITICAL = { Brakes: 'critical' };
const routesOf = (admin) => admin.get('/alerts/routes');

async function deliverySteps(admin, defect) {
  const { timeline } = await admin.get(`/defects/${defect.id}`);
  return timeline.filter(({ step }) => step.startsWith('deliver')).map(({ step, detail }) => `${step} ${detail}`);
}

for (const status of [401, 402, 503]) {
  test(`a gateway that answers ${status} shows as failing, on the timeline too, until a text goes`, async (t) => {
    const { server, owner, report, texts, pass, clock } = await startAlerting(t);
    const neighbour = (await makeFleet(server)).owner;
    texts.answer = () => ({ status });
    const [defect] = (await report(CRITICAL)).defects;
    await pass(10 * SECOND);
    const { text_failing, push_failing, text_failure } = await routesOf(owner);
    const failure = { problem: `answered ${status}`, since: clock.iso(), member_name: null };
    assert.deepEqual([text_failing, push_failing, text_failure], [true, false, failure]);
    assert.equal((await routesOf(neighbour)).text_failing, true);
    assert.deepEqual(await deliverySteps(owner, defect), ['delivery_failed text']);

    texts.answer = () => ({});
    await pass(2 * SECOND);
    assert.equal((await routesOf(owner)).text_failing, false);
    assert.deepEqual(await deliverySteps(owner, defect), ['delivery_failed text', 'delivered text']);
  });
}

test('a number or device that is refused warns only its own company, whatever else gets through', async (t) => {
  const { server, owner, join, report, texts, pushes, pass } = await startAlerting(t);
  const [admin, neighbour] = [await join('admin', 'Ada Admin'), (await makeFleet(server)).owner];
  await registerPhone(owner, 'live');
  await registerPhone(admin, 'dead');
  texts.answer = ({ body }) => ({ status: body.includes(admin.phone) ? 400 : 200 });
  pushes.answer = ({ body }) => ({ status: JSON.parse(body).token === 'dead' ? 410 : 200 });
  await report(CRITICAL);
  await pass(10 * SECOND);
  await owner.post('/alerts/test');
  const [ours, theirs] = [await routesOf(owner), await routesOf(neighbour)];
  assert.deepEqual([ours.text_failure.member_name, ours.push_failure.member_name], ['Ada Admin', 'Ada Admin']);
  assert.deepEqual([theirs.text_failing, theirs.push_failing], [false, false]);
  await admin.delete('/me/device');
  assert.equal((await routesOf(owner)).push_failing, false);
});

test('a test alert reports each route’s real result', async (t) => {
  const { owner, texts } = await startAlerting(t, { env: { TEXTS_PER_NUMBER: '1' } });
  const tryRoutes = async () => (await owner.post('/alerts/test')).routes;
  texts.answer = () => ({ status: 402 });
  assert.deepEqual(await tryRoutes(), {
    push: { result: 'no_device', problem: null },
    text: { result: 'failed', problem: 'answered 402' },
  });
  assert.equal((await routesOf(owner)).text_failing, true);

  texts.answer = () => ({});
  await registerPhone(owner, 'phone');
  const sent = { result: 'sent', problem: null };
  assert.deepEqual(await tryRoutes(), { push: sent, text: sent });
  assert.equal((await routesOf(owner)).text_failing, false);
  assert.equal((await tryRoutes()).text.result, 'capped');
});

test('with no gateway, admins are told that nothing reaches a closed phone', async (t) => {
  const { owner } = await startFleet(t);
  assert.deepEqual(await routesOf(owner), {
    ...{ stream: true, text_capped: false, fault_recipients: 1, reaches_closed_phone: false },
    ...{ push: false, push_failing: false, push_failure: null, text: false, text_failing: false, text_failure: null },
  });
  const off = { result: 'off', problem: null };
  assert.deepEqual((await owner.post('/alerts/test')).routes, { push: off, text: off });
});

test('a relay reaches a closed phone only once someone with fault alerts on has one, and demotion shows', async (t) => {
  const { owner, join } = await startAlerting(t, { env: { SMS_URL: '' } });
  const admin = await join('admin', 'Ada Admin');
  const reach = () => routesOf(owner).then((routes) => [routes.fault_recipients, routes.reaches_closed_phone]);
  await owner.patch('/me', { notify_fault: false });
  await registerPhone(owner, 'phone');
  await registerPhone(admin, 'browser', 'install');
  assert.deepEqual(await reach(), [1, false]);
  await registerPhone(admin, 'tablet');
  assert.deepEqual(await reach(), [1, true]);
  await owner.patch(`/members/${admin.member.id}`, { role: 'driver' });
  assert.deepEqual(await reach(), [0, false]);
});

/** The gateway takes each request and never answers. Its time-out is long enough for a busy machine to send one. */
const SLOW = { SMS_TIMEOUT_MS: '400' };

test('a text that times out is tried three times, and each try counts against the caps', async (t) => {
  const { owner, report, texts, pass } = await startAlerting(t, { env: { ...SLOW, TEXTS_PER_NUMBER: '5' } });
  texts.answer = silence;
  await report({ Mirrors: 'minor' });
  for (const wait of [10 * SECOND, MINUTE, MINUTE, MINUTE, HOUR]) await pass(wait);
  await texts.received(3);
  assert.deepEqual([texts.requests.length, (await routesOf(owner)).text_failing], [3, true]);

  await report({ Tyres: 'minor' });
  for (const wait of [10 * SECOND, MINUTE, MINUTE]) await pass(wait);
  await texts.received(4);
  assert.deepEqual([texts.requests.length, (await routesOf(owner)).text_capped], [4, true]);
});

for (const status of [303, 500, 502]) {
  test(`a gateway that answers ${status} may have sent the text, so its tries stop at the cap`, async (t) => {
    const { report, texts, pass } = await startAlerting(t, { env: { TEXTS_PER_NUMBER: '2' } });
    texts.answer = () => ({ status });
    await report({ Mirrors: 'minor' });
    for (let round = 0; round < 5; round += 1) await pass(MINUTE);
    assert.equal(texts.requests.length, 2);
  });
}

test('hours of such answers leave enough of the day’s texts for when the gateway is back', async (t) => {
  const { owner, report, texts, pass } = await startAlerting(t);
  texts.answer = () => ({ status: 502 });
  await report({ Mirrors: 'minor' });
  for (let round = 0; round < 45; round += 1) await pass(5 * MINUTE);
  texts.answer = () => ({});
  await pass(30 * MINUTE);
  const { text_failing, text_capped } = await routesOf(owner);
  assert.deepEqual([text_failing, text_capped], [false, false]);
});

test('a gateway that cannot be reached uses up none of the caps', async (t) => {
  const { server, report, texts, pass } = await startAlerting(t, { env: { TEXTS_PER_NUMBER: '1' } });
  const stopped = await startMockGateway();
  stopped.close();
  server.config.sms.url = stopped.url;
  await report({ Mirrors: 'minor' });
  for (let round = 0; round < 5; round += 1) await pass(5 * MINUTE);
  server.config.sms.url = texts.url;
  await pass(5 * MINUTE);
  assert.equal(texts.requests.length, 1);
});

test('a passcode works when the gateway took it but answered too late', async (t) => {
  const texts = await startMockGateway();
  const server = await startServer({ realCodes: true, env: { ...SLOW, SMS_URL: texts.url, LOG_LEVEL: 'silent' } });
  t.after(() => server.close().then(texts.close));
  texts.answer = silence;
  const phone = newPhone();
  await server.anyone.post('/auth/otp/send', { phone });
  await texts.received(1);
  const [code] = texts.bodies()[0].text.match(/\d{6}/);
  assert.ok((await server.anyone.post('/auth/otp/verify', { phone, code })).token);
});
