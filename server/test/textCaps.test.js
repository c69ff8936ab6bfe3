import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '#domain';

import { startAlerting } from './support/alerting.js';
import { assertRefused, clientOf } from './support/client.js';
import { alertKinds, makeFleet, newPhone } from './support/fleet.js';
import { startMockGateway } from './support/mockGateway.js';
import { startServer } from './support/server.js';

async function signInServer(t, env) {
  const texts = await startMockGateway();
  const server = await startServer({ realCodes: true, env: { SMS_URL: texts.url, LOG_LEVEL: 'silent', ...env } });
  t.after(() => server.close().then(texts.close));
  const ask = (phone, from) => server.anyone.try.post('/auth/otp/send', { phone }, from && { 'x-forwarded-for': from });
  const sent = async (...request) => (await ask(...request)).status < 300;
  async function signIn(phone) {
    await ask(phone);
    const [code] = texts.bodies().at(-1).text.match(/\d{6}/);
    return (await server.anyone.post('/auth/otp/verify', { phone, code })).token;
  }
  return { server, texts, ask, sent, signIn };
}

async function reportEach({ report, pass }, severities) {
  for (const severity of severities) {
    await report({ Brakes: severity });
    await pass(10 * SECOND);
  }
}

for (const cap of ['TEXTS_PER_NUMBER', 'TEXTS_PER_COMPANY']) {
  test(`${cap} keeps its last fifth for Critical faults, tells admins once, and resets the next day`, async (t) => {
    const fleet = await startAlerting(t, { env: { [cap]: '5' } });
    const { owner, texts, pass } = fleet;
    const isCapped = async () => (await owner.get('/alerts/routes')).text_capped;
    await reportEach(fleet, Array(4).fill('minor'));
    assert.deepEqual([texts.requests.length, await isCapped()], [4, false]);
    await reportEach(fleet, ['minor', 'critical', 'critical']);
    assert.deepEqual([texts.requests.length, await isCapped()], [5, true]);
    assert.match(texts.bodies()[4].text, /Critical/);
    assert.equal((await alertKinds(owner)).filter((kind) => kind === 'text_cap').length, 1);

    await pass(DAY);
    await pass(10 * SECOND);
    assert.deepEqual([texts.requests.length, await isCapped()], [6, false]);
  });
}

test('a company at its cap takes nothing from another, and a retried text counts once', async (t) => {
  const env = { TEXTS_PER_COMPANY: '1', TEXTS_PER_DAY: '3', TEXTS_MEMBER_RESERVE: '1' };
  const fleet = await startAlerting(t, { env });
  const { server, owner, texts, pass } = fleet;
  texts.answer = () => ({ status: texts.requests.length === 1 ? 503 : 200 });
  await reportEach(fleet, ['minor', 'minor', 'minor']);
  const [second, third] = [await makeFleet(server), await makeFleet(server)];
  for (const other of [second, third]) {
    await other.submit(other.sam, { faults: { Brakes: 'critical' } });
    await pass(10 * SECOND);
  }
  assert.deepEqual(
    texts.bodies().map(({ to }) => to),
    [owner.phone, owner.phone, second.owner.phone],
  );
  assert.equal((await third.owner.get('/alerts/routes')).text_capped, true);
});

test('a passcode is the only run of six digits in its text, and is printed only when there is no gateway', async (t) => {
  const { server, texts, signIn } = await signInServer(t);
  assert.ok(await signIn('+61 412 345 678'));
  const [{ to, text }] = texts.bodies();
  assert.deepEqual([to, text.match(/\d{6,}/g).length, server.printed], ['+61412345678', 1, []]);

  const bare = await signInServer(t, { SMS_URL: '' });
  await bare.ask('+61412345678');
  assert.match(bare.server.printed[0], /^Passcode for the number ending 5678: \d{6}$/);
});

test('a number whose passcodes were used up gets one an hour, and all of them again the next day', async (t) => {
  const { server, ask, sent } = await signInServer(t, { PASSCODES_PER_NUMBER: '2' });
  const phone = newPhone();
  for (let round = 0; round < 2; round += 1) {
    assert.ok(await sent(phone));
    server.clock.advance(MINUTE);
  }
  const refusal = await ask(phone);
  assertRefused(refusal, 429, 'too_soon');
  assert.ok(await sent(newPhone()));
  server.clock.advance((refusal.error.retry_after_s - 1) * SECOND);
  assert.ok(!(await sent(phone)));
  server.clock.advance(SECOND);
  assert.ok(await sent(phone));
  assert.deepEqual([refusal.error.retry_after_s, refusal.error.message.endsWith('in 59 min.')], [59 * 60, true]);

  const outcomes = [];
  for (const wait of [MINUTE, HOUR, MINUTE, DAY, MINUTE, MINUTE]) {
    server.clock.advance(wait);
    outcomes.push(await sent(phone));
  }
  assert.deepEqual(outcomes, [false, true, false, true, true, false]);
});

test('the hourly passcode still counts against the wider caps', async (t) => {
  const { server, sent } = await signInServer(t, { PASSCODES_PER_NUMBER: '1', PASSCODES_PER_ADDRESS: '2' });
  const [phone, outcomes] = [newPhone(), []];
  for (let round = 0; round < 3; round += 1) {
    outcomes.push(await sent(phone));
    server.clock.advance(HOUR);
  }
  assert.deepEqual(outcomes, [true, true, false]);
});

test('a burst of requests for one number costs it only the code that was sent', async (t) => {
  const { server, texts, sent } = await signInServer(t, { PASSCODES_PER_NUMBER: '2' });
  const phone = newPhone();
  const ask = () => server.app.inject({ method: 'POST', url: '/auth/otp/send', payload: { phone } });
  await Promise.all(Array.from({ length: 8 }, ask));
  assert.equal(texts.requests.length, 1);
  server.clock.advance(MINUTE);
  assert.ok(await sent(phone));
});

test('one address cannot use up all of a number’s passcodes', async (t) => {
  const { server, sent } = await signInServer(t, { PASSCODES_PER_NUMBER: '5', TRUST_PROXY: 'loopback' });
  const phone = newPhone();
  const outcomes = [];
  for (const host of [1, 1, 1, 1, 1, 2, 3]) {
    outcomes.push(await sent(phone, `203.0.113.${host}`));
    server.clock.advance(MINUTE);
  }
  assert.deepEqual(outcomes, [true, true, true, true, false, true, false]);
});

test('a gateway outage is reported at once and does not use up a number’s passcodes', async (t) => {
  const { texts, ask, sent } = await signInServer(t, { PASSCODES_PER_NUMBER: '1' });
  const phone = newPhone();
  texts.answer = () => ({ status: 500 });
  for (let round = 0; round < 2; round += 1) assertRefused(await ask(phone), 502, 'text_failed');
  texts.answer = () => ({});
  assert.ok(await sent(phone));
});

test('parallel requests cannot overshoot the cap on an address, nor forge another address', async (t) => {
  const { texts, sent } = await signInServer(t, { PASSCODES_PER_ADDRESS: '3' });
  await Promise.all(Array.from({ length: 12 }, (_, n) => sent(newPhone(), `203.0.113.${n}`)));
  assert.equal(texts.requests.length, 3);
});

test('behind a trusted proxy each client has its own allowance, and an IPv6 network has one', async (t) => {
  const { sent } = await signInServer(t, { PASSCODES_PER_ADDRESS: '1', TRUST_PROXY: 'loopback' });
  const expected = {
    '203.0.113.1': true,
    '203.0.113.2': true,
    '198.51.100.9, 203.0.113.1': false,
    '::ffff:203.0.113.2': false,
    '2001:db8:0:1::1': true,
    '2001:db8:0:1::2': false,
    '2001:db8:0:2::1': true,
  };
  for (const [from, outcome] of Object.entries(expected)) assert.equal(await sent(newPhone(), from), outcome, from);
});

for (const env of [{ TEXTS_PER_DAY: '3', TEXTS_MEMBER_RESERVE: '1' }, { PASSCODES_TO_NEWCOMERS: '2' }]) {
  test(`strangers who use up ${Object.keys(env)[0]} cannot lock a member out`, async (t) => {
    const { server, sent, signIn } = await signInServer(t, env);
    const phone = newPhone();
    const authorization = `Bearer ${await signIn(phone)}`;
    await server.anyone.post('/companies', { name: 'Test Haulage', timezone: 'UTC' }, { authorization });
    server.clock.advance(MINUTE);
    assert.deepEqual([await sent(newPhone()), await sent(newPhone()), await sent(phone)], [true, false, true]);
  });
}

test('only the allowed countries are texted', async (t) => {
  const { texts, ask, sent } = await signInServer(t, { SMS_COUNTRIES: 'AU,NZ' });
  for (const phone of ['+447400123456', '+88212345678']) assertRefused(await ask(phone), 400, 'invalid', 'phone');
  assert.ok(await sent('+64211234567'));
  assert.equal(texts.requests.length, 1);
});

test('the default caps let a depot of 200 sign in from one address, twice over', async (t) => {
  const { server, texts, ask, signIn } = await signInServer(t);
  const owner = clientOf(server, await signIn(newPhone()));
  await owner.post('/companies', { name: 'Test Haulage', timezone: 'UTC' });
  const phones = Array.from({ length: 200 }, newPhone);
  for (const phone of phones) await owner.post('/invites', { phone, role: 'driver' });
  for (let round = 0; round < 2; round += 1) {
    for (const phone of phones) await ask(phone);
    server.clock.advance(MINUTE);
  }
  assert.equal(texts.requests.length, 401);
});
