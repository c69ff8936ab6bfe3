import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, SECOND } from '#domain';

import { alertsOf, registerPhone, startSteered, streamOf } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { makeFleet } from './support/fleet.js';
import { silence, startMockGateway } from './support/mockGateway.js';
import { startServer } from './support/server.js';
import { serveScratch } from './support/serverProcess.js';

/** Ten rounds kill at each of the ten points once. The whole matrix asks for more. */
const KILLS = Number(process.env.KILLS ?? 10);
const CRITICAL = { faults: { Brakes: 'critical' } };

test('killed between a commit and its first word, the server still streams, pushes, texts and reminds', async (t) => {
  const { server, owner, sam, check, texts, pushes, pass } = await startSteered(t, 1);
  await registerPhone(owner, 'phone');
  const stream = await streamOf(server, owner);
  const body = check(CRITICAL);
  await server.ask({ dieAfterCommit: true });
  await assert.rejects(sam.post('/prestarts', body), { code: 'ECONNRESET' });
  await Promise.all([stream.closed(), server.stop()]);
  assert.deepEqual([stream.alerts(), pushes.requests], [[], []]);

  await server.start();
  assert.equal((await sam.try.post('/prestarts', body)).status, 200);
  await pass(10 * SECOND);
  assert.deepEqual([pushes.requests.length, texts.requests.length], [1, 1]);
  await pass(600 * SECOND);
  const resumed = await streamOf(server, owner, { lastEventId: stream.lastId() });
  assert.deepEqual(
    (await resumed.received(2)).map(({ kind }) => kind),
    ['fault', 'fault_reminder'],
  );
});

test('killed while a gateway has yet to answer, the server sends again, and then no more', async (t) => {
  const { server, env, sam, submit, texts, pass } = await startSteered(t, 1);
  await submit(sam, CRITICAL);
  texts.answer = silence;
  server.ask({ now: (env.NOW += 10 * SECOND), jobs: true });
  await texts.received(1);
  await server.stop();

  texts.answer = () => ({});
  await server.start();
  await pass(15 * SECOND);
  await pass(60 * SECOND);
  assert.deepEqual(texts.bodies(), [texts.bodies()[0], texts.bodies()[0]]);
});

/** Counts the rows that each stored pre-start has in a table. */
async function tally(db, table, narrow = (query) => query) {
  const query = db.selectFrom(table).select(['prestart_id', db.fn.countAll().as('count')]);
  const rows = await narrow(query).groupBy('prestart_id').execute();
  return new Map(rows.map(({ prestart_id, count }) => [prestart_id, count]));
}

test(`${KILLS} times kill -9 under load loses no acknowledged write or alert, and leaves no partial one`, async (t) => {
  const pushes = await startMockGateway();
  t.after(pushes.close);
  const { server, env } = await serveScratch(t, { PUSH_URL: pushes.url });
  const { owner, sam, check, ending } = await makeFleet(server);
  await registerPhone(owner, 'phone');
  const acknowledged = [];
  const streamed = [];

  /** Submits until the server dies; the answer that brings the total to `killAt` has it killed. */
  async function submitUntil(killAt) {
    for (;;) {
      const shift = { started_offline: true, end: ending() };
      const body = check({ faults: { Mirrors: 'minor', Tyres: 'major' }, shift });
      const answer = await sam.try.post('/prestarts', body).catch(() => null);
      if (!answer) return;
      assert.equal(answer.status, 201);
      if (acknowledged.push(body.client_id) === killAt) setTimeout(server.stop, killAt % 7);
    }
  }

  for (let round = 0; round < KILLS; round += 1) {
    if (round > 0) await server.start();
    const onAlert = (alert) => streamed.push(alert.seq);
    const stream = await streamOf(server, owner, { lastEventId: streamed.at(-1) ?? 0, onAlert });
    const killAt = acknowledged.length + 1 + (round % 10);
    await Promise.all(Array.from({ length: 8 }, () => submitUntil(killAt)));
    await Promise.all([server.stop(), stream.closed()]);
  }

  const after = await startServer({ env, onDisk: true, clock: { now: () => Date.now() + HOUR } });
  try {
    const { db } = after;
    const stored = (await db.selectFrom('prestarts').select('id').execute()).map(({ id }) => id);
    assert.deepEqual(
      acknowledged.filter((id) => !stored.includes(id)),
      [],
    );
    const each = (count) => new Map(stored.map((id) => [id, count]));
    const usual = (query) => query.where('kind', 'in', ['fault', 'shift_start', 'shift_end']);
    const answered = await db.selectFrom('checklist_answers').selectAll().execute();
    assert.deepEqual(new Map(answered.map((row) => [row.prestart_id, Object.keys(row.answers).length])), each(4));
    assert.deepEqual(await tally(db, 'defects'), each(2));
    assert.deepEqual(await tally(db, 'shifts'), each(1));
    assert.deepEqual(await tally(db, 'alerts', usual), each(4));

    await after.alerts.settle();
    const alerts = await db.selectFrom('alerts').selectAll().where('member_id', '=', owner.member.id).execute();
    assert.deepEqual(new Set(pushes.bodies().map(({ data }) => data.alert_id)), new Set(alerts.map(({ id }) => id)));
    const rest = await streamOf(after, owner, { lastEventId: streamed.at(-1) });
    const unseen = await rest.received(alerts.length - streamed.length);
    assert.deepEqual(
      [...streamed, ...unseen.map(({ seq }) => seq)],
      alerts.map((_, index) => index + 1),
    );
    t.diagnostic(`${acknowledged.length} acknowledged, ${stored.length} stored, ${alerts.length} alerts`);
  } finally {
    await after.close();
  }
});

test('a disk that takes no more never acknowledges a write, and nothing is lost once it has room', async (t) => {
  const { server } = await serveScratch(t, {}, { sqlite: true });
  const { owner, sam, check } = await makeFleet(server);
  await server.stop('SIGTERM');
  // The kernel fails any write past this file size part-way, as it does on a full disk, and it needs no root.
  await server.start({ execPath: 'sh', execArgv: ['-c', `ulimit -f 2000 && exec "${process.execPath}" "$0" "$@"`] });
  const stream = await streamOf(server, owner);

  const [saved, refused] = [[], []];
  while (refused.length < 5 && saved.length < 1000) {
    const body = check(CRITICAL);
    const answer = await sam.try.post('/prestarts', body);
    if (answer.status !== 201) assertRefused(answer, 503, 'unavailable');
    (answer.status === 201 ? saved : refused).push(body);
  }
  assert.deepEqual([saved.length > 0, refused.length], [true, 5]);
  assert.equal((await owner.get('/alerts')).last_seq, saved.length);
  await server.stop();
  await stream.closed();
  assert.equal(stream.alerts().length, saved.length);

  await server.start();
  for (const body of saved) assert.equal((await sam.try.post('/prestarts', body)).status, 200);
  for (const body of refused) assert.equal((await sam.try.post('/prestarts', body)).status, 201);
  assert.equal((await alertsOf(owner)).at(-1).seq, saved.length + refused.length);
});
