import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import Database from 'better-sqlite3';

import { countOf } from '../src/db/caps.js';
import { inCompany } from '../src/db/locks.js';
import { databaseFile } from '../src/db/open.js';
import { readTables } from '../src/db/schema.js';
import { markCompanyDeleted } from '../src/people/companies.js';
import { removeDeletedCompanies } from '../src/storage/deletion.js';
import { assertRefused } from './support/client.js';
import { scratchDatabase } from './support/database.js';
import { makeFleet, newPhone, startFleet } from './support/fleet.js';
import { startServer } from './support/server.js';
import { runCli } from './support/serverProcess.js';
import { fillCompany, readCompany } from './support/wholeCompany.js';

async function rowCounts(db) {
  const counts = {};
  for (const { name, references } of await readTables(db)) {
    if (references.length > 0 || name === 'companies') counts[name] = await countOf(db.selectFrom(name));
  }
  return counts;
}

test('a deleted company is gone for its users at once, and its records go in steps that resume', async (t) => {
  const kept = await startFleet(t, { onDisk: true });
  const { server, clock } = kept;
  await fillCompany(kept);
  const countsBefore = await rowCounts(server.db);
  const doomed = await makeFleet(server);
  await fillCompany(doomed);
  const readBefore = await readCompany(kept.owner);
  const invite = await doomed.owner.post('/invites', { phone: newPhone(), role: 'driver' });
  await inCompany(server.db, doomed.company.id, (tx) => markCompanyDeleted(tx, doomed.company.id, clock.iso()));

  let steps = 0;
  await removeDeletedCompanies(server.db, () => (steps += 1) > 12);
  assert.equal(await countOf(server.db.selectFrom('companies')), 2);
  assertRefused(await doomed.sam.try.get('/vehicles'), 401, 'not_signed_in');
  const newcomers = [await server.signIn(doomed.sam.phone), await server.signIn(invite.phone)];
  for (const person of newcomers) {
    const { member, memberships, invites } = await person.get('/me');
    assert.deepEqual([member, memberships, invites], [null, [], []]);
    await person.post('/auth/sign-out');
  }

  await server.restart();
  await server.jobs.runNow();
  assert.deepEqual(await rowCounts(server.db), countsBefore);
  assert.deepEqual(await readCompany(kept.owner), readBefore);
});

test('a deleted account’s number and a deleted company’s words leave SQLite’s files, once a backup lets them', async (t) => {
  const { env, remove } = await scratchDatabase(null);
  const server = await startServer({ env: { ...env, DATABASE_URL: '' } });
  t.after(() => server.close().then(remove));
  const [fleet, other] = [await makeFleet(server, { name: 'Wombat Cartage' }), await makeFleet(server)];
  await fleet.submit(fleet.sam, { faults: { Mirrors: { severity: 'major', description: 'Hit a kangaroo' } } });
  const before = await readCompany(other.owner);
  async function isOnDisk(words) {
    const files = await readdir(env.DATA_DIR);
    const contents = await Promise.all(files.map((file) => readFile(path.join(env.DATA_DIR, file))));
    return contents.some((bytes) => bytes.includes(words));
  }

  const backup = new Database(databaseFile(env.DATA_DIR));
  backup.exec('begin; select * from accounts');
  await fleet.sam.delete('/me');
  await server.jobs.runNow();
  assert.equal(await isOnDisk(fleet.sam.phone), true);
  backup.close();
  await server.jobs.runNow();
  assert.deepEqual([await isOnDisk(fleet.sam.phone), await isOnDisk('kangaroo')], [false, true]);

  await fleet.owner.delete(`/companies/${fleet.company.id}`, { name: 'Wombat Cartage' });
  await server.jobs.runNow();
  assert.deepEqual([await isOnDisk('kangaroo'), await isOnDisk('Wombat')], [false, false]);
  assert.deepEqual(await readCompany(other.owner), before);
});

test('copies of a deleted company’s words leave the pages that it shared, and the rest of them stay whole', async (t) => {
  const { env, remove } = await scratchDatabase(null);
  const server = await startServer({ env: { ...env, DATABASE_URL: '' } });
  t.after(() => server.close().then(remove));
  const [doomed, kept] = [await makeFleet(server), await makeFleet(server)];
  // Rows of many sizes that grow when they are read, which has SQLite move them between pages.
  for (let count = 0; count < 120; count += 1) {
    const [fleet, word] = count % 2 ? [doomed, 'kangaroo '] : [kept, 'platypus '];
    const fault = (step) => ({ severity: 'minor', description: word.repeat(1 + ((count * step) % 11)) });
    await fleet.submit(fleet.sam, { faults: { Mirrors: fault(3), Tyres: fault(5), Brakes: fault(7) }, shift: null });
    if (count % 3 === 0) await fleet.owner.post('/alerts/read', { all: true });
  }
  const rowsKept = () =>
    server.db.selectFrom('alerts').selectAll().where('member_id', '=', kept.owner.member.id).execute();
  const before = [await readCompany(kept.owner), await rowsKept()];

  await doomed.owner.delete(`/companies/${doomed.company.id}`, { name: doomed.company.name });
  await server.jobs.runNow();
  // Before the file is read here, which releases this process's locks on it.
  const moving = await runCli(['move-to-postgres'], { ...env, DATABASE_URL: `postgres://${new URL(server.url).host}` });
  assert.match(moving.stderr, /Stop/);
  assert.equal((await readFile(databaseFile(env.DATA_DIR))).includes('kangaroo'), false);
  assert.equal(server.db.sqlite.pragma('integrity_check', { simple: true }), 'ok');
  assert.deepEqual([await readCompany(kept.owner), await rowsKept()], before);
});
