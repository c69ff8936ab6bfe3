import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE, SECOND } from '#domain';

import { assertRefused, clientOf } from './support/client.js';
import { startFleet } from './support/fleet.js';
import { startServer } from './support/server.js';

const PHONE = '+61412345678';

async function startWithRealCodes(t, env) {
  const server = await startServer({ realCodes: true, env });
  t.after(() => server.close());
  const lastCode = () => /\d{6}/.exec(server.printed.at(-1))[0];
  const verify = (code, phone = PHONE) => server.anyone.try.post('/auth/otp/verify', { phone, code });
  return {
    ...server,
    lastCode,
    verify,
    send: (phone = PHONE, headers) => server.anyone.try.post('/auth/otp/send', { phone }, headers),
    guessWrong: () => verify(lastCode() === '000000' ? '000001' : '000000'),
  };
}

test('a code signs a newcomer in once, however the number and code were typed', async (t) => {
  const server = await startWithRealCodes(t);
  await server.send(' +61 (0)412-345-678 ');
  const { body } = await server.verify(server.lastCode().replace(/.../, '$& '), '0061 412 345 678');
  assert.equal(body.member, null);
  const me = await clientOf(server, body.token).get('/me');
  assert.deepEqual([me.phone, me.member, me.company, me.memberships, me.invites], [PHONE, null, null, [], []]);
  assertRefused(await server.verify(server.lastCode()), 400, 'code_expired');
});

test('neither codes nor tokens are stored as they are', async (t) => {
  const server = await startWithRealCodes(t);
  await server.send();
  const [{ code_hash }] = await server.db.selectFrom('passcodes').selectAll().execute();
  assert.match(code_hash, /^[0-9a-f]{64}$/);
  const { body } = await server.verify(server.lastCode());
  assert.ok(!JSON.stringify(await server.db.selectFrom('tokens').selectAll().execute()).includes(body.token));
});

test("the stand-in's code means nothing to a real server", async (t) => {
  const server = await startWithRealCodes(t);
  assertRefused(await server.verify('123456'), 400, 'code_expired');
});

test('a malformed number or code is refused by name', async (t) => {
  const server = await startWithRealCodes(t);
  for (const phone of ['0412345678', '+61', 'call me', '', null]) {
    assertRefused(await server.send(phone), 400, 'invalid', 'phone');
  }
  assertRefused(await server.verify('12345'), 400, 'invalid', 'code');
});

test('a number with a digit missing gets no code and no invite', async (t) => {
  const server = await startWithRealCodes(t);
  await server.send();
  const owner = clientOf(server, (await server.verify(server.lastCode())).body.token);
  await owner.post('/companies', { name: 'Test Haulage', timezone: 'UTC' });
  const phone = '+1 202 555 012';
  for (const { status, body } of [
    await server.send(phone),
    await owner.try.post('/invites', { phone, role: 'driver' }),
  ]) {
    assert.equal(status, 400);
    assert.match(body.error.fields.phone, /^Phone number has too few digits/);
  }
  assert.equal(server.printed.length, 1);
});

test('a code can be sent again after 30 s, and lasts 5 minutes', async (t) => {
  const server = await startWithRealCodes(t);
  const racing = await Promise.all([server.send(), server.send(), server.send()]);
  assert.deepEqual(racing.map(({ status }) => status).sort(), [200, 429, 429]);
  server.clock.advance(29 * SECOND);
  const early = await server.send();
  assertRefused(early, 429, 'too_soon');
  assert.deepEqual([early.error.retry_after_s, early.headers.get('retry-after')], [1, '1']);
  server.clock.advance(SECOND);
  assert.equal((await server.send()).status, 200);
  server.clock.advance(5 * MINUTE);
  assertRefused(await server.verify(server.lastCode()), 400, 'code_expired');
});

test('the fifth wrong code locks the number for 15 minutes, resends or not, but signs nobody out', async (t) => {
  const server = await startWithRealCodes(t);
  await server.send();
  const signedIn = clientOf(server, (await server.verify(server.lastCode())).body.token);
  for (let attempt = 0; attempt < 4; attempt += 1) {
    server.clock.advance(30 * SECOND);
    await server.send();
    assertRefused(await server.guessWrong(), 400, 'wrong_code');
  }
  const fifth = await server.guessWrong();
  assertRefused(fifth, 429, 'locked');
  assert.equal(fifth.error.retry_after_s, 900);
  server.clock.advance(14 * MINUTE);
  assertRefused(await server.verify(server.lastCode()), 429, 'locked');
  assertRefused(await server.send(), 429, 'locked');
  await signedIn.get('/me');

  server.clock.advance(MINUTE);
  await server.send();
  assert.equal((await server.verify(server.lastCode())).status, 200);
});

test('parallel guesses get five tries in all', async (t) => {
  const server = await startWithRealCodes(t);
  await server.send();
  const answers = await Promise.all(Array.from({ length: 40 }, server.guessWrong));
  assert.equal(answers.filter(({ error }) => error.code === 'wrong_code').length, 4);
  assert.equal(answers.filter(({ error }) => error.code === 'locked').length, 36);
});

test("a depot's 200 phones can ask for codes from one address", async (t) => {
  const server = await startWithRealCodes(t);
  for (let phone = 100; phone < 300; phone += 1) assert.equal((await server.send(`+61412345${phone}`)).status, 200);
});

test('a forwarded address counts only when it comes from a trusted proxy', async (t) => {
  for (const [TRUST_PROXY, secondStatus] of [
    ['', 429],
    ['loopback', 200],
  ]) {
    const server = await startWithRealCodes(t, { PASSCODES_PER_ADDRESS: '1', TRUST_PROXY });
    assert.equal((await server.send(PHONE, { 'x-forwarded-for': '192.0.2.1' })).status, 200);
    assert.equal((await server.send('+61412345679', { 'x-forwarded-for': '192.0.2.2' })).status, secondStatus);
  }
});

test('a token lasts 90 days from its last use, and is then swept away', async (t) => {
  const { server, clock, sam, kim } = await startFleet(t);
  clock.advance(89 * DAY);
  await sam.get('/me');
  clock.advance(2 * DAY);
  await sam.get('/me');
  assertRefused(await kim.try.get('/me'), 401, 'not_signed_in');
  await server.jobs.runNow();
  assert.equal((await server.db.selectFrom('tokens').select('id').execute()).length, 1);
});

test('signing out revokes only that token; forgetting the device leaves it valid', async (t) => {
  const { server, sam } = await startFleet(t);
  const second = await server.signIn(sam.phone);
  assert.equal(second.member.id, sam.member.id);
  assert.equal((await sam.patch('/me', { push_token: 'abc', push_platform: 'ios' })).push_token, 'abc');
  await sam.delete('/me/device');
  assert.equal((await sam.get('/me')).member.push_token, null);
  await sam.post('/auth/sign-out');
  assertRefused(await sam.try.get('/me'), 401, 'not_signed_in');
  await second.get('/me');
});

test("a shared phone's push token moves to whoever registers it, and is shown to nobody else", async (t) => {
  const { owner, sam, kim } = await startFleet(t);
  await sam.patch('/me', { push_token: 'shared', push_platform: 'android' });
  await kim.patch('/me', { push_token: 'shared', push_platform: 'android' });
  assert.equal((await sam.get('/me')).member.push_token, null);
  assert.equal((await kim.get('/me')).member.push_token, 'shared');
  assert.ok((await owner.get('/members')).items.every((member) => member.push_token === null));
});
