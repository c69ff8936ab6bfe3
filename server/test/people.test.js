import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY, offsetAt } from '#domain';

import { assertRefused, clientOf } from './support/client.js';
import { makeFleet, newPhone, startFleet } from './support/fleet.js';
import { photoForm } from './support/photos.js';

const change = (actor, person, body) => actor.try.patch(`/members/${person.member.id}`, body);

test('creating a company makes its owner, once however often it is sent', async (t) => {
  const { server, sam } = await startFleet(t);
  const newcomer = await server.signIn(newPhone());
  const body = { client_id: randomUUID(), name: '  Rao  & Sons ', timezone: 'asia/calcutta' };
  const answers = await Promise.all([1, 2, 3].map(() => newcomer.try.post('/companies', body)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  const { member, company, memberships } = await newcomer.get('/me');
  assert.deepEqual([member.role, company.name, company.timezone], ['owner', 'Rao & Sons', 'Asia/Kolkata']);
  assert.equal(memberships.length, 1);
  assert.deepEqual(await newcomer.get('/dashboard'), {
    active_shifts: 0,
    open_defects: 0,
    unresolved_defects: 0,
    prestarts_today: 0,
    drivers: [],
    storage_warning: null,
  });
  assertRefused(await sam.try.post('/companies', body), 409, 'client_id_taken');
});

test('zones go by their current names, and come as offsets that are right to the minute', async (t) => {
  const { server, owner } = await startFleet(t);
  const { items } = await owner.get('/timezones');
  assert.ok(['Asia/Kolkata', 'Europe/Kyiv', 'UTC'].every((zone) => items.includes(zone)));
  assert.ok(!items.includes('Asia/Calcutta'));
  for (const timezone of ['Mars/Olympus', '+10:00']) {
    assertRefused(await owner.try.post('/companies', { name: 'X', timezone }), 400, 'invalid', 'timezone');
  }
  const { utc_offsets } = (await makeFleet(server, { timezone: 'Australia/Adelaide' })).company;
  const times = ['2026-10-03T16:29:00Z', '2026-10-03T16:30:00Z', '2028-04-01T16:29:00Z', '2028-04-01T16:30:00Z'];
  assert.deepEqual(
    times.map((time) => offsetAt(utc_offsets, time)),
    [570, 630, 630, 570],
  );
});

test('an invite is seen and accepted only by its number, and a second accept changes nothing', async (t) => {
  const { server, owner, sam } = await startFleet(t);
  const invite = await owner.post('/invites', { phone: '+61 400 111 222', role: 'Driver', display_name: 'Ana' });
  const ana = await server.signIn('+61400111222');
  assert.equal((await ana.get('/me')).invites[0].company_name, 'Test Haulage');
  assertRefused(await sam.try.post(`/invites/${invite.id}/accept`), 404, 'not_found');

  const [first, second] = [
    await ana.try.post(`/invites/${invite.id}/accept`),
    await ana.try.post(`/invites/${invite.id}/accept`),
  ];
  assert.deepEqual([first.status, second.status, second.body.id], [201, 200, first.body.id]);
  const me = await ana.get('/me');
  assert.deepEqual([me.member.display_name, me.member.role, me.invites], ['Ana', 'driver', []]);
  assert.deepEqual(me.contacts, [{ display_name: 'Olive Owner', phone: owner.phone }]);
  assert.deepEqual((await owner.get('/invites')).items, []);
});

test('invites never grant owner, and end when replaced, withdrawn or 7 days old', async (t) => {
  const { server, clock, owner, sam } = await startFleet(t);
  const phone = newPhone();
  const invite = () => owner.post('/invites', { phone, role: 'driver' });
  assertRefused(await owner.try.post('/invites', { phone, role: 'owner' }), 400, 'invalid', 'role');
  assertRefused(await owner.try.post('/invites', { phone: sam.phone, role: 'admin' }), 409, 'already_member', 'phone');

  const invitee = await server.signIn(phone);
  const assertClosed = async ({ id }) =>
    assertRefused(await invitee.try.post(`/invites/${id}/accept`), 409, 'invite_closed');
  const [replaced, withdrawn] = [await invite(), await invite()];
  await assertClosed(replaced);
  await owner.delete(`/invites/${withdrawn.id}`);
  await assertClosed(withdrawn);
  const old = await invite();
  clock.advance(7 * DAY);
  await assertClosed(old);
  assert.deepEqual((await invitee.get('/me')).invites, []);
  assert.deepEqual((await owner.get('/invites')).items, []);
  assert.deepEqual((await owner.get('/invites?include_expired=true')).items, [old]);
});

test("an owner corrects the company's name and zone, and records keep the name that they were made under", async (t) => {
  const { clock, company, owner, sam, submit } = await startFleet(t);
  const { prestart } = await submit(sam);
  clock.advance(DAY);
  const path = `/companies/${company.id}`;
  assertRefused(await owner.try.patch(path, { name: 'X', timezone: 'Mars/Olympus' }), 400, 'invalid', 'timezone');
  assertRefused(await owner.try.patch(path, { name: ' ' }), 400, 'invalid', 'name');
  await owner.patch(path, { name: 'Best Haulage' });
  const changed = await owner.patch(path, { timezone: 'pacific/auckland' });
  assert.deepEqual([changed.name, changed.timezone, changed.country], ['Best Haulage', 'Pacific/Auckland', 'NZ']);
  assert.deepEqual((await sam.get('/me')).company, changed);
  assert.equal((await owner.get(`/prestarts/${prestart.id}`)).company_name, 'Test Haulage');
});

test('a token acts as one member for life, and switching issues another', async (t) => {
  const { server, sam, kim } = await startFleet(t);
  const other = await makeFleet(server, { name: 'Other Freight' });
  const invite = await other.owner.post('/invites', { phone: sam.phone, role: 'admin' });
  const there = await sam.post(`/invites/${invite.id}/accept`);
  assert.equal(there.display_name, 'Sam Lee');
  const me = await sam.get('/me');
  assert.deepEqual([me.member.id, me.memberships.length], [sam.member.id, 2]);

  const { token } = await sam.post('/auth/switch', { member_id: there.id });
  assert.equal((await clientOf(server, token).get('/me')).company.name, 'Other Freight');
  assertRefused(await kim.try.post('/auth/switch', { member_id: there.id }), 404, 'not_found');
});

test('only an owner demotes, deactivates or brings back an admin, or makes an owner', async (t) => {
  const { server, owner, sam, join } = await startFleet(t);
  const [ada, bob] = [await join('admin', 'Ada'), await join('admin', 'Bob')];
  for (const [person, body] of [
    [bob, { role: 'driver' }],
    [bob, { active: false }],
    [owner, { active: false }],
    [sam, { role: 'owner' }],
    [ada, { role: 'owner' }],
  ]) {
    assertRefused(await change(ada, person, body), 403, 'no_access');
  }
  assert.equal((await change(owner, bob, { active: false })).body.active, false);
  assertRefused(await change(ada, bob, { active: true }), 403, 'no_access');
  assertRefused(await ada.try.post('/invites', { phone: bob.phone, role: 'driver' }), 403, 'no_access');
  await change(owner, bob, { active: true });
  await (await server.signIn(bob.phone)).get('/dashboard');
  assert.equal((await change(ada, sam, { role: 'admin' })).body.role, 'admin');
  await sam.get('/dashboard');
});

test('the last owner stays one, even when two owners step down at once', async (t) => {
  const { owner, sam } = await startFleet(t);
  assertRefused(await change(owner, owner, { role: 'admin' }), 409, 'last_owner');
  assertRefused(await change(owner, owner, { active: false }), 409, 'last_owner');
  assertRefused(await owner.try.delete('/me'), 409, 'last_owner');
  await change(owner, sam, { role: 'owner' });
  const answers = await Promise.all([owner, sam].map((person) => change(person, person, { role: 'admin' })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("deleting an account erases its number and tokens, and the company's records keep the name", async (t) => {
  const { server, owner, sam, submit } = await startFleet(t);
  const { prestart } = await submit(sam);
  await sam.delete('/me');
  assertRefused(await sam.try.get('/me'), 401, 'not_signed_in');
  const record = await owner.get(`/prestarts/${prestart.id}`);
  assert.deepEqual([record.driver_name, record.shift.status], ['Sam Lee', 'ended']);
  for (const { name } of (await server.db.introspection.getTables()).filter(({ name }) => name !== 'migrations')) {
    assert.ok(!JSON.stringify(await server.db.selectFrom(name).selectAll().execute()).includes(sam.phone), name);
  }
  assertRefused(await change(owner, sam, { active: true }), 409, 'account_deleted');
  assert.equal((await server.signIn(sam.phone)).member, null);
});

test('deleting a company takes its name, removes all of it and nothing else, and keeps the owner signed in', async (t) => {
  const { server, company, owner, sam, submit } = await startFleet(t);
  const other = await makeFleet(server);
  const kept = await other.submit(other.sam);
  const { defects } = await submit(sam, { faults: { Mirrors: 'major' } });
  await sam.post(`/defects/${defects[0].id}/photos`, photoForm());
  assertRefused(await owner.try.delete(`/companies/${company.id}`, { name: 'Test' }), 400, 'invalid', 'name');

  const { token } = await owner.delete(`/companies/${company.id}`, { name: ' test haulage' });
  assert.equal((await clientOf(server, token).get('/me')).member, null);
  assertRefused(await sam.try.get('/me'), 401, 'not_signed_in');
  await server.jobs.runNow();
  assert.deepEqual(await server.db.selectFrom('attachments').select('id').execute(), []);
  assert.deepEqual(await server.db.selectFrom('prestarts').select('id').execute(), [{ id: kept.prestart.id }]);
});
