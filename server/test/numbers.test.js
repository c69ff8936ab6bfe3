import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE } from '#domain';

import { assertRefused, clientOf } from './support/client.js';
import { makeFleet, newPhone, startFleet } from './support/fleet.js';
import { elsewhere } from './support/otherCompany.js';
import { startServer } from './support/server.js';

/** A server with real passcodes. `signIn` reads each from what it prints. */
async function realServer(t, env) {
  const server = await startServer({ realCodes: true, env });
  t.after(() => server.close());
  const ask = (phone) => server.anyone.try.post('/auth/otp/send', { phone });
  const lastCode = () => server.printed.at(-1).slice(-6);
  async function signIn(phone) {
    await server.anyone.post('/auth/otp/send', { phone });
    const { token, member } = await server.anyone.post('/auth/otp/verify', { phone, code: lastCode() });
    return Object.assign(clientOf(server, token), { phone, member });
  }
  return Object.assign(server, { ask, lastCode, signIn });
}

test("an invite takes the company's national form, and names why a number can't be a mobile", async (t) => {
  const server = await realServer(t);
  const invite = ({ owner }, phone) => owner.try.post('/invites', { phone, role: 'driver' });
  const sydney = await makeFleet(server);
  for (const typed of ['0412 999 678', '412999678', '61412999678', '+61 (0)412 999 678']) {
    assert.equal((await invite(sydney, typed)).body.phone, '+61412999678', typed);
  }
  const causes = {
    '+61 412 345 67': /too few digits/,
    '+61 412 345 6789': /too many digits/,
    '0412 345 67': /too few digits/,
    '02 9374 4000': /not a mobile/,
    '+999 1234 5678': /unknown country code/,
    'call me': /must be like/,
  };
  for (const [typed, cause] of Object.entries(causes)) {
    assert.match((await invite(sydney, typed)).error.fields.phone, cause, typed);
  }
  const london = await makeFleet(server, { timezone: 'Europe/London' });
  assert.equal((await invite(london, '07400 123456')).body.phone, '+447400123456');
  const nowhere = await makeFleet(server, { timezone: 'UTC' });
  assert.equal((await invite(nowhere, '0412 999 678')).body.phone, '+61412999678');
});

test('a number that is no mobile gets a code only if it already has an account', async (t) => {
  const server = await realServer(t);
  const phone = '+61293744000';
  assertRefused(await server.ask(phone), 400, 'invalid', 'phone');
  await server.db.insertInto('accounts').values({ id: randomUUID(), phone, created_at: server.clock.iso() }).execute();
  assert.ok((await server.signIn(phone)).token);
});

test('a member moves to a new number with its code, in every company, and keeps their history', async (t) => {
  const server = await realServer(t);
  const { owner, sam, kim, submit } = await makeFleet(server);
  const { prestart } = await submit(sam);
  server.clock.advance(MINUTE);
  const samElsewhere = await elsewhere(server, sam);
  const move = (phone, code = server.lastCode()) => sam.try.put('/me/phone', { phone, code });

  await sam.post('/me/phone/code', { phone: kim.phone });
  assertRefused(await move(kim.phone), 409, 'already_member', 'phone');
  const { phone } = await sam.post('/me/phone/code', { phone: '0499 111 222' });
  assertRefused(await move(phone, server.lastCode() === '000000' ? '111111' : '000000'), 400, 'wrong_code');
  assert.deepEqual([(await move(phone)).body, (await move(phone)).body], [{ phone }, { phone }]);

  const me = await samElsewhere.get('/me');
  assert.deepEqual([me.phone, me.member.phone, me.memberships.length], ['+61499111222', '+61499111222', 2]);
  assert.equal((await sam.get('/prestarts')).items[0].id, prestart.id);
  const { number_changes } = (await owner.get('/members')).items.find(({ id }) => id === sam.member.id);
  assert.deepEqual(number_changes, [
    { changed_at: server.clock.iso(), by_name: 'Sam Lee', old_ending: sam.phone.slice(-3), new_ending: '222' },
  ]);
  server.clock.advance(MINUTE);
  assert.equal((await server.signIn(sam.phone)).member, null);
});

test("an admin moves a driver in their own company only, with a trace, and the driver's devices sign in again", async (t) => {
  const { server, clock, owner, sam, kim, join } = await startFleet(t);
  const ada = await join('admin', 'Ada');
  const samElsewhere = await elsewhere(server, sam);
  const move = (actor, person, phone) => actor.try.put(`/members/${person.member.id}/phone`, { phone });
  const phone = newPhone();
  const earlierHolder = await server.signIn(phone);
  clock.advance(MINUTE);
  for (const actor of [ada, owner]) assertRefused(await move(actor, owner, phone), 403, 'no_access');
  assertRefused(await move(ada, sam, kim.phone), 409, 'already_member', 'phone');

  await Promise.all([move(ada, sam, phone), move(ada, sam, phone)]);
  assert.equal((await sam.try.get('/me')).error.reason, 'number_changed');
  assert.equal((await samElsewhere.get('/me')).phone, sam.phone);
  assertRefused(await earlierHolder.try.post('/auth/switch', { member_id: sam.member.id }), 403, 'sign_in_again');
  assert.equal((await server.signIn(phone)).member.id, sam.member.id);
  const { number_changes } = (await owner.get('/members')).items.find(({ id }) => id === sam.member.id);
  assert.deepEqual(
    number_changes.map(({ by_name }) => by_name),
    ['Ada'],
  );
});

test("with sign-up closed, only the operator's numbers make companies, and only invited ones get a code", async (t) => {
  const [founder, invited] = [newPhone(), newPhone()];
  const server = await realServer(t, { SIGN_UP: 'invited', OWNER_NUMBERS: founder });
  const company = { name: 'Test Haulage', timezone: 'UTC' };
  assertRefused(await server.ask(invited), 403, 'sign_up_closed', 'phone');
  assert.deepEqual(server.printed, []);

  const owner = await server.signIn(founder);
  await owner.post('/companies', company);
  const invite = await owner.post('/invites', { phone: invited, role: 'admin' });
  const admin = await server.signIn(invited);
  await admin.post(`/invites/${invite.id}/accept`);
  assert.equal((await admin.get('/me')).may_create_company, false);
  assertRefused(await admin.try.post('/companies', company), 403, 'sign_up_closed');
});
