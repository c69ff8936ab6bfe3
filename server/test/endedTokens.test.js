import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';

import { sql } from 'kysely';

import { HOUR, MINUTE } from '#domain';

import { findCaller } from '../src/auth/tokens.js';
import { loadMigrations, migrate } from '../src/db/migrate.js';
import { openDatabase } from '../src/db/open.js';
import { assertRefused, clientOf } from './support/client.js';
import { startFleet } from './support/fleet.js';
import { elsewhere } from './support/otherCompany.js';
import { photoForm } from './support/photos.js';

const setActive = ({ owner }, person, active) => owner.try.patch(`/members/${person.member.id}`, { active });

function assertSignedOut(answer, reason) {
  assertRefused(answer, 401, 'not_signed_in');
  assert.equal(answer.error.reason, reason);
}

test("inviting a leaver's number makes a new person, whom none of the leaver's tokens can be", async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam } = fleet;
  const { prestart } = await fleet.submit(sam);
  const samElsewhere = await elsewhere(fleet.server, sam);
  clock.advance(MINUTE);
  await setActive(fleet, sam, false);

  const invite = await owner.post('/invites', { phone: sam.phone, role: 'admin', display_name: 'Pat New' });
  assertRefused(await samElsewhere.try.post(`/invites/${invite.id}/accept`), 403, 'sign_in_again');
  const pat = await fleet.join('admin', 'Pat New', sam.phone);
  assert.notEqual(pat.member.id, sam.member.id);
  assertRefused(await sam.try.get('/members'), 403, 'deactivated');
  assertRefused(await samElsewhere.try.post('/auth/switch', { member_id: pat.member.id }), 403, 'sign_in_again');
  assertRefused(await samElsewhere.try.delete('/me'), 403, 'sign_in_again');
  assertRefused(await samElsewhere.try.post('/auth/sign-out-others'), 403, 'sign_in_again');

  const record = await owner.get(`/prestarts/${prestart.id}`);
  assert.deepEqual([record.driver_id, record.driver_name], [sam.member.id, 'Sam Lee']);
  const sharing = (await owner.get('/members')).items.filter(({ phone }) => phone === sam.phone);
  assert.deepEqual(
    sharing.map(({ display_name, role, active }) => [display_name, role, active]),
    [
      ['Pat New', 'admin', true],
      ['Sam Lee', 'driver', false],
    ],
  );

  assertRefused(await setActive(fleet, sam, true), 409, 'already_member');
  await setActive(fleet, pat, false);
  assert.equal((await setActive(fleet, sam, true)).status, 200);
  const { memberships } = await samElsewhere.get('/me');
  assert.deepEqual(
    memberships.map(({ member_id }) => member_id).sort(),
    [sam.member.id, samElsewhere.member.id].sort(),
  );
});

const ENDINGS = {
  deactivated: async (fleet) => {
    await setActive(fleet, fleet.sam, false);
    await setActive(fleet, fleet.sam, true);
  },
  signed_out: ({ owner, sam }) => owner.post(`/members/${sam.member.id}/sign-out`),
};

for (const [reason, end] of Object.entries(ENDINGS)) {
  test(`a token that was ${reason} only uploads earlier work, for 48 hours, while its member carries on`, async (t) => {
    const fleet = await startFleet(t);
    const { server, clock, owner, sam } = fleet;
    const [earlier, tooLate] = [fleet.check({ faults: { Brakes: 'critical' } }), fleet.check()];
    await sam.patch('/me', { push_token: 'lost', push_platform: 'ios' });
    clock.advance(MINUTE);
    await end(fleet);
    clock.advance(47 * HOUR);

    const read = await sam.try.get('/vehicles');
    assertSignedOut(read, reason);
    assert.equal(read.error.may_upload, true);
    assertSignedOut(await sam.try.delete('/me'), reason);
    assertSignedOut(await sam.try.post('/prestarts', fleet.check()), reason);
    await sam.post('/writes/missing', { writes: [] });
    const { defects } = await sam.post('/prestarts', earlier);
    await sam.post(`/defects/${defects[0].id}/photos`, photoForm());
    assert.equal((await fleet.vehicleNow(fleet.truck)).condition, 'unfit');

    clock.advance(2 * HOUR);
    assertSignedOut(await sam.try.post('/prestarts', tooLate), reason);
    assert.equal((await owner.get('/prestarts')).items.length, 1);
    const again = await server.signIn(sam.phone);
    assert.deepEqual([again.member.id, again.member.push_token], [sam.member.id, null]);
    await again.post('/prestarts', tooLate);
  });
}

const critical = (place) => ({ client_id: randomUUID(), description: 'No brakes', severity: 'critical', ...place });

test('a signed-out token gets no new work in by leaving out its time, or giving one that cannot be true', async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam, van } = fleet;
  const [before, earlier, longAgo] = [
    clock.iso(),
    fleet.check({ faults: { Brakes: 'critical' } }),
    '2001-01-01T00:00:00Z',
  ];
  const { shift } = await fleet.submit(sam, { vehicle: van });
  await ENDINGS.signed_out(fleet);
  clock.advance(HOUR);
  const inList = ({ fault, ...answer }) => ({ ...answer, faults: fault && [{ ...fault, created_at: clock.iso() }] });
  const attempts = [
    ['/prestarts', { ...earlier, started_at: longAgo, submitted_at: longAgo }],
    ['/prestarts', { ...earlier, answers: earlier.answers.map(inList) }],
    ['/defects', critical({ vehicle_id: van.id, noticed_at: before })],
    [`/shifts/${shift.id}/end`, { end_odometer: shift.start_odometer, noticed_at: before }],
  ];
  for (const [path, body] of attempts) assertSignedOut(await sam.try.post(path, body), 'signed_out');
  assert.deepEqual((await owner.get('/defects')).items, []);
});

for (const [reason, end] of Object.entries(ENDINGS)) {
  test(`a submit that was begun before its token was ${reason} can't be finished with later work`, async (t) => {
    const fleet = await startFleet(t);
    const headers = { authorization: `Bearer ${fleet.sam.token}`, expect: '100-continue' };
    const slow = request(`${fleet.server.url}/prestarts`, { method: 'POST', headers, agent: false });
    await once(slow, 'continue');
    await end(fleet);
    fleet.clock.advance(MINUTE);
    const [response] = await once(slow.end(JSON.stringify(fleet.check())), 'response');
    assert.equal(response.resume().statusCode, 401);
  });
}

test('a driver who was deactivated and brought back, and heard of neither, can report on that shift', async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam, van } = fleet;
  const { shift } = await fleet.submit(sam);
  await ENDINGS.deactivated(fleet);
  clock.advance(HOUR);
  const { id } = await sam.post('/defects', critical({ shift_id: shift.id, created_at: clock.iso() }));
  assert.deepEqual((await owner.get(`/defects/${id}`)).flags, ['after_deactivation']);
  assertSignedOut(await sam.try.post('/defects', critical({ vehicle_id: van.id })), 'deactivated');
});

test("a deleted account's other devices hand in their earlier work for 48 hours, and can do nothing else", async (t) => {
  const fleet = await startFleet(t);
  const { server, clock, owner, sam, van } = fleet;
  const { shift } = await fleet.submit(sam, { vehicle: van });
  const [earlier, tooLate] = [fleet.check({ faults: { Brakes: 'critical' } }), fleet.check()];
  const atHome = await server.signIn(sam.phone);
  clock.advance(MINUTE);
  await atHome.delete('/me');
  clock.advance(47 * HOUR);

  assertSignedOut(await atHome.try.post('/prestarts', earlier), 'account_deleted');
  for (const answer of [await sam.try.get('/vehicles'), await sam.try.post('/auth/sign-out')]) {
    assertSignedOut(answer, 'account_deleted');
    assert.equal(answer.error.may_upload, true);
  }
  assertRefused(await sam.try.post('/prestarts', fleet.check()), 403, 'deactivated');
  await sam.post('/prestarts', earlier);
  await sam.post('/defects', critical({ shift_id: shift.id }));
  assert.deepEqual(
    (await owner.get('/vehicles')).items.map(({ condition }) => condition),
    ['unfit', 'unfit'],
  );

  clock.advance(2 * HOUR);
  assertSignedOut(await sam.try.post('/prestarts', tooLate), 'account_deleted');
});

test("a member signs out their other devices in every company, and a lost owner's phone can delete nothing", async (t) => {
  const fleet = await startFleet(t);
  const { server, company, owner: lost } = fleet;
  const spare = await server.signIn(lost.phone);
  const lostElsewhere = await elsewhere(fleet.server, lost);
  await spare.post('/auth/sign-out-others');
  assertSignedOut(await lost.try.delete(`/companies/${company.id}`, { name: company.name }), 'signed_out');
  assertSignedOut(await lostElsewhere.try.post('/auth/switch', { member_id: lost.member.id }), 'signed_out');
  await spare.get('/members');
});

test("an admin signs out a driver's devices, and only an owner an admin's", async (t) => {
  const fleet = await startFleet(t);
  const { clock, owner, sam } = fleet;
  const [ada, bob] = [await fleet.join('admin', 'Ada'), await fleet.join('admin', 'Bob')];
  const samElsewhere = await elsewhere(fleet.server, sam);
  const signOut = (actor, person) => actor.try.post(`/members/${person.member.id}/sign-out`);
  clock.advance(MINUTE);
  for (const person of [bob, owner]) assertRefused(await signOut(ada, person), 403, 'no_access');
  await signOut(ada, sam);
  await signOut(owner, bob);
  for (const person of [sam, bob]) assertSignedOut(await person.try.get('/me'), 'signed_out');
  assertRefused(await samElsewhere.try.post('/auth/switch', { member_id: sam.member.id }), 403, 'sign_in_again');
});

test('a deactivation, a deleted account and a deleted company are each told as what they were', async (t) => {
  const fleet = await startFleet(t);
  const { server, clock, company, owner, sam, kim } = fleet;
  const departureOf = async ({ phone }) => (await (await server.signIn(phone)).get('/me')).departure;
  const [ana, kimsOther] = [await fleet.join('driver', 'Ana'), await server.signIn(kim.phone)];
  await setActive(fleet, ana, false);
  assert.deepEqual(await departureOf(ana), { reason: 'deactivated', at: clock.iso(), company_name: 'Test Haulage' });

  const { shift } = await fleet.submit(kim);
  await kim.delete('/me');
  assertSignedOut(await kimsOther.try.get('/me'), 'account_deleted');
  assert.equal((await owner.get(`/shifts/${shift.id}`)).end_reason, 'The driver deleted their account.');

  const { token } = await owner.delete(`/companies/${company.id}`, { name: company.name });
  assertSignedOut(await sam.try.get('/me'), 'company_deleted');
  assert.deepEqual(await departureOf(sam), { reason: 'company_deleted', at: clock.iso() });
  assert.equal((await clientOf(server, token).get('/me')).member, null);
});

test('a token that 1.0.0 had deactivated stays ended when its member is brought back', async (t) => {
  const migrations = await loadMigrations();
  const db = await openDatabase({ migrations: migrations.slice(0, 2) });
  t.after(() => db.destroy());
  const at = '2027-01-01T00:00:00.000Z';
  await sql.raw(`insert into companies values ('c', null, 'Old', 'UTC', '${at}')`).execute(db);
  for (const [id, active] of Object.entries({ stayer: true, leaver: false })) {
    const member = { company_id: 'c', display_name: id, role: 'driver', notify_fault: true, notify_shift: true };
    const rows = {
      accounts: { phone: id },
      members: { ...member, auth_uid: id, active, deactivated_at: active ? null : at },
      tokens: { hash: hash('sha256', id), account_id: id, member_id: id, last_used_at: at },
    };
    for (const [table, row] of Object.entries(rows)) {
      await db
        .insertInto(table)
        .values({ id, created_at: at, ...row })
        .execute();
    }
  }
  await migrate(db, migrations);
  await db.updateTable('members').set({ active: true, deactivated_at: null }).execute();

  const callerFor = (token) => findCaller({ db, clock: { now: () => Date.parse(at) } }, `Bearer ${token}`);
  assert.deepEqual((await callerFor('leaver')).ended, { at, reason: 'deactivated' });
  assert.equal((await callerFor('stayer')).ended, null);
});
