import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { HOUR, MINUTE, SECOND, toIso } from '#domain';

import { createAlerts } from '../../src/alerts/service.js';
import { readConfig } from '../../src/config.js';
import { inCompany } from '../../src/db/locks.js';
import { openDatabase } from '../../src/db/open.js';
import { createJobs } from '../../src/jobs/jobs.js';
import { registerPhone, startSteered, streamOf } from '../support/alerting.js';
import { assertRefused, clientOf } from '../support/client.js';
import { alertKinds, newPhone } from '../support/fleet.js';

// These servers run jobs only when told to, so an alert that crosses between them unasked came by NOTIFY.

const MINOR = { faults: { Mirrors: 'minor' }, shift: null };
const seqs = (alerts) => alerts.map(({ seq }) => seq);

/** Two servers that started, and so migrated, together. `on(server, person)` is that person calling that server. */
async function startPair(t) {
  assert.ok(process.env.TEST_DATABASE_URL, 'These tests need PostgreSQL: run npm run test:postgres.');
  const fleet = await startSteered(t, 2);
  const [a, b] = fleet.servers;
  return { ...fleet, a, b, on: (server, person) => clientOf(server, person.token) };
}

test('a fault posted to one server reaches a stream on the other, as does a change with no alert', async (t) => {
  const { b, owner, sam, submit } = await startPair(t);
  await owner.patch('/me', { notify_shift: false });
  const stream = await streamOf(b, owner);
  await submit(sam, MINOR);
  assert.equal((await stream.received(1))[0].title, 'Fault: ABC123');
  const nudges = stream.named('changed').length;
  await submit(sam);
  await stream.until(() => stream.named('changed').length > nudges);
});

test('signing out or being demoted on one server closes the stream on the other', async (t) => {
  const { b, owner, join } = await startPair(t);
  const admin = await join('admin', 'Ada Admin');
  const streams = [await streamOf(b, owner), await streamOf(b, admin)];
  await owner.patch(`/members/${admin.member.id}`, { role: 'driver' });
  await streams[1].closed();
  assert.equal(streams[0].isClosed, false);
  await owner.delete('/me/device');
  await streams[0].closed();
});

test('submits racing through both servers reach both streams whole and in order', async (t) => {
  const { servers, on, owner, sam, submit } = await startPair(t);
  const streams = await Promise.all(servers.map((server) => streamOf(server, owner)));
  const all = Array.from({ length: 100 }, (_, index) => index + 1);
  await Promise.all(all.map((n) => submit(on(servers[n % 2], sam), MINOR)));
  for (const stream of streams) assert.deepEqual(seqs(await stream.received(100)), all);
});

test('an alert whose commit is slow, and never announced, is not skipped for a later one', async (t) => {
  const { b, env, company, owner, sam, submit } = await startPair(t);
  const stream = await streamOf(b, owner);
  const db = await openDatabase({ databaseUrl: env.DATABASE_URL });
  t.after(() => db.destroy());
  // A third server that was never started, so it has no way to wake the others.
  const third = createAlerts({ db, clock: Date, config: readConfig({}), jobs: createJobs({}) });

  let later;
  await inCompany(db, company.id, async (tx) => {
    await third.raise(tx, company.id, [{ kind: 'text_cap', occurred_at: toIso(env.NOW) }]);
    later = submit(sam, MINOR);
    const isBlocked = async () => (await db.pool.query('select 1 from pg_locks where not granted')).rowCount > 0;
    while (!(await isBlocked())) await sleep(10);
  });
  await later;
  assert.deepEqual(
    (await stream.received(2)).map(({ kind }) => kind),
    ['text_cap', 'fault'],
  );
});

test('an alert from a server that died just after its commit reaches the other’s stream at its next review', async (t) => {
  const { a, b, owner, sam, submit } = await startPair(t);
  const stream = await streamOf(b, owner);
  await a.ask({ dieAfterCommit: true });
  await assert.rejects(submit(sam, MINOR));
  await b.ask({ jobs: true });
  assert.deepEqual(seqs(await stream.received(1)), [1]);
});

test('auto-close, reminders, pushes and texts fire once', async (t) => {
  const { owner, sam, kim, van, submit, texts, pushes, pass } = await startPair(t);
  await registerPhone(owner, 'phone');
  await submit(kim, { vehicle: van });
  for (let n = 0; n < 10; n += 1) await submit(sam, { faults: { Brakes: 'critical' } });
  await pass(10 * SECOND);
  assert.equal(texts.requests.length, 10);

  await pass(10 * MINUTE);
  await pass(10 * SECOND);
  assert.equal(texts.requests.length, 11);
  assert.equal((await alertKinds(owner)).filter((kind) => kind === 'fault_reminder').length, 10);

  await pass(16 * HOUR);
  await pass();
  assert.equal((await alertKinds(owner)).filter((kind) => kind === 'auto_close').length, 1);
  const pushed = pushes.bodies().map(({ data }) => data.alert_id);
  assert.deepEqual([pushed.length, new Set(pushed).size], [32, 32]);
});

test('guesses spread over both servers get five tries in all, and the lock holds on both', async (t) => {
  const { a, servers, pass } = await startPair(t);
  const phone = newPhone();
  const code = await a.codeFor(phone);
  const verify = (server, guess) => server.anyone.try.post('/auth/otp/verify', { phone, code: guess });
  const wrong = code === '000000' ? '111111' : '000000';
  const answers = await Promise.all(Array.from({ length: 20 }, (_, n) => verify(servers[n % 2], wrong)));
  assert.equal(answers.filter(({ error }) => error.code === 'wrong_code').length, 4);

  for (const server of servers) assertRefused(await verify(server, code), 429, 'locked');
  await pass(15 * MINUTE);
  assert.equal((await verify(servers[1], await a.codeFor(phone))).status, 200);
});

/** A database that the test script started is restarted. One that was handed in only has our connections cut. */
async function restartDatabase({ DATABASE_URL }) {
  if (process.env.TEST_DATABASE_RESTART) return promisify(exec)(process.env.TEST_DATABASE_RESTART);
  const db = await openDatabase({ databaseUrl: DATABASE_URL });
  await db.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'steered-server' and datname = current_database()`);
  return db.destroy();
}

test('both servers recover when the database restarts under load, and their streams miss nothing', async (t) => {
  const { servers, on, env, owner, sam, check, submit } = await startPair(t);
  const streams = await Promise.all(servers.map((server) => streamOf(server, owner)));
  let restarted = false;
  let stored = 0;

  /** Like a phone's queue, it sends the same body until that is acknowledged. */
  async function keepSubmitting(server) {
    while (!restarted) {
      const body = check(MINOR);
      for (let answer; (answer = await on(server, sam).try.post('/prestarts', body)).status >= 300; await sleep(20)) {
        assertRefused(answer, 503, 'unavailable');
      }
      stored += 1;
    }
  }
  const load = Promise.all([...servers, ...servers].map(keepSubmitting));
  await streams[0].received(10);
  await Promise.all([restartDatabase(env).finally(() => (restarted = true)), load]);

  for (const server of servers) {
    await submit(on(server, sam), MINOR);
    stored += 1;
    const all = Array.from({ length: stored }, (_, index) => index + 1);
    for (const stream of streams) assert.deepEqual(seqs(await stream.received(stored)), all);
  }
});

test('the alert of missing checks fires once', async (t) => {
  const { owner, pass } = await startPair(t);
  await owner.patch('/alerts/schedule', { weekdays: [3], time: '05:00' });
  for (const wait of [HOUR, MINUTE]) await pass(wait);
  assert.deepEqual(await alertKinds(owner), ['checks_missing']);
});
