import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import Database from 'better-sqlite3';

import { databaseFile, openDatabase } from '../src/db/open.js';
import { makeFleet } from './support/fleet.js';
import { CLI, runCli, serveScratch } from './support/serverProcess.js';
import { fillCompany, readCompany } from './support/wholeCompany.js';

async function servedFleet(t) {
  const { server, env } = await serveScratch(t, {}, { sqlite: true });
  const folder = await mkdtemp(path.join(tmpdir(), 'prestart-backups-'));
  t.after(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'night ly', "o'clock.sqlite");

  async function succeeds(command, target = file) {
    const { code, stdout, stderr } = await runCli([command, target], env);
    assert.equal(code, 0, stderr);
    return stdout;
  }
  async function refuses(command, target, reason, settings = env) {
    const { code, stderr } = await runCli([command, target], settings);
    assert.equal(code, 1);
    assert.match(stderr, reason);
  }
  return { ...(await makeFleet(server)), env, folder, file, succeeds, refuses };
}

test('a backup made while serving brings back every record and photo after the data is lost', async (t) => {
  const fleet = await servedFleet(t);
  const { server, env, owner, file, succeeds } = fleet;
  await fillCompany(fleet);
  const before = await readCompany(owner);
  assert.equal(Object.keys(before).filter((key) => key.includes('/photos/')).length, 2);
  await succeeds('backup');
  assert.deepEqual([await readdir(path.dirname(file)), (await stat(file)).mode & 0o777], [["o'clock.sqlite"], 0o600]);

  await server.stop();
  await rm(env.DATA_DIR, { recursive: true });
  assert.match(await succeeds('restore'), /no later records to compare/);
  await server.start();
  assert.deepEqual(await readCompany(owner), before);
});

test('a backup made under load is whole; restoring it waits for a stop and keeps what it replaces', async (t) => {
  const { server, owner, sam, submit, file, succeeds, refuses } = await servedFleet(t);
  const report = () => submit(sam, { faults: { Mirrors: 'minor' }, shift: null });
  await succeeds('backup');
  await report();
  let [submitted, backedUp] = [1, false];
  const backup = succeeds('backup').finally(() => (backedUp = true));
  for (; !backedUp; submitted += 1) await report();
  await backup;
  await report();

  await refuses('restore', file, /server is running/);
  await server.stop();
  const replaced = new Database(/kept at (.+)/.exec(await succeeds('restore'))[1]);
  assert.equal(replaced.prepare('select count(*) from prestarts').pluck().get(), submitted + 1);
  replaced.close();

  await server.start();
  const { open_defects } = await owner.get('/dashboard');
  assert.ok(open_defects >= 1 && open_defects <= submitted);
  assert.equal((await owner.get('/alerts')).last_seq, open_defects);
});

test('a mistaken backup or restore changes nothing, and a ruined database can still be replaced', async (t) => {
  const { server, env, owner, folder, file, succeeds, refuses } = await servedFleet(t);
  const before = await readCompany(owner);
  await succeeds('backup');
  const [notes, cut, empty] = ['notes.txt', 'cut', 'empty'].map((name) => path.join(folder, name));
  await writeFile(notes, 'Not a database');
  await writeFile(cut, (await readFile(file)).subarray(0, -8192));
  await writeFile(empty, '');

  await refuses('backup', notes, /not an earlier backup/);
  await refuses('backup', databaseFile(env.DATA_DIR), /is the live database/);
  await refuses('backup', file, /no database at/, { DATA_DIR: path.join(folder, 'wrong') });
  await refuses('backup', file, /pg_dump/, { DATABASE_URL: 'postgres:///fleet' });
  await server.stop('SIGTERM');
  for (const damaged of [notes, cut, empty]) await refuses('restore', damaged, /not a backup, or is damaged/);
  await refuses('restore', path.join(folder, 'missing'), /no file at/);
  assert.deepEqual(await readdir(env.DATA_DIR), ['prestart.sqlite']);
  assert.equal(await readFile(notes, 'utf8'), 'Not a database');

  await writeFile(databaseFile(env.DATA_DIR), 'Ruined');
  await succeeds('restore');
  await server.start();
  assert.deepEqual(await readCompany(owner), before);
});

test('a restore names those whose access it brings back', async (t) => {
  const { server, owner, sam, kim, join, succeeds } = await servedFleet(t);
  const [ada, gone] = [await join('admin', 'Ada'), await makeFleet(server, { name: 'Gone Freight' })];
  await succeeds('backup');
  await owner.patch(`/members/${sam.member.id}`, { active: false });
  await owner.post(`/members/${kim.member.id}/sign-out`);
  await owner.patch(`/members/${ada.member.id}`, { role: 'driver' });
  await gone.owner.delete(`/companies/${gone.company.id}`, { name: 'Gone Freight' });
  await server.stop();

  const named = (await succeeds('restore')).split('\n').filter((line) => line.startsWith('  '));
  assert.deepEqual(named.map((line) => line.replace(/ \(.*\)| on .*/g, '').trim()).sort(), [
    'Ada of Test Haulage was demoted to driver',
    'Kim Wu of Test Haulage had a device signed out',
    'Sam Lee of Test Haulage was deactivated',
    'The company Gone Freight was deleted',
  ]);
});

test('a restore over a database that was started afresh calls no company deleted', async (t) => {
  const { server, env, succeeds } = await servedFleet(t);
  await succeeds('backup');
  await server.stop('SIGTERM');
  await rm(databaseFile(env.DATA_DIR));
  await (await openDatabase({ dataDir: env.DATA_DIR })).destroy();

  const printed = await succeeds('restore');
  assert.doesNotMatch(printed, /was deleted/);
  assert.match(printed, /Ask admins to check People/);
});

test('an interrupted backup removes its partial copy; a killed one’s goes at the next, but a running one’s stays', async (t) => {
  const { server, env, file, succeeds } = await servedFleet(t);
  await succeeds('backup');
  await server.stop('SIGTERM');
  const partials = async () => (await readdir(path.dirname(file))).filter((name) => name.includes('.partial-'));

  /** A backup to another name, stopped once it has begun to copy. */
  async function pausedBackup() {
    const before = await partials();
    const child = spawn(process.execPath, [CLI, 'backup', `${file}.2`], { env });
    t.after(() => child.kill('SIGKILL'));
    const exit = once(child, 'exit');
    for (;;) {
      child.kill('SIGSTOP');
      const folder = (await partials()).find((name) => !before.includes(name));
      const files = folder ? await readdir(path.join(path.dirname(file), folder)) : [];
      if (files.includes('prestart.lock-journal')) break;
      child.kill('SIGCONT');
      await sleep(2);
    }
    return function end(signal) {
      child.kill(signal);
      child.kill('SIGCONT');
      return exit;
    };
  }

  const interrupt = await pausedBackup();
  await succeeds('backup');
  assert.equal((await partials()).length, 1);
  assert.deepEqual([(await interrupt('SIGINT'))[1], await partials()], ['SIGINT', []]);

  const kill = await pausedBackup();
  await kill('SIGKILL');
  assert.equal((await partials()).length, 1);
  await succeeds('backup');
  assert.deepEqual(await partials(), []);
});
