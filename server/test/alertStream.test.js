import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inCompany } from '../src/db/locks.js';
import { alertsOf, streamOf } from './support/alerting.js';
import { makeFleet, startFleet } from './support/fleet.js';

const MINOR = { faults: { Mirrors: 'minor' }, shift: null };
const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const seqs = (alerts) => alerts.map(({ seq }) => seq);

/** Raises many long alerts in one transaction, far faster than submits could. */
function flood({ server, company, clock }, count) {
  const description = 'x'.repeat(2000);
  const event = { kind: 'fault', occurred_at: clock.iso(), registration: 'ABC123', severity: 'minor', description };
  return inCompany(server.db, company.id, (tx) => server.alerts.raise(tx, company.id, Array(count).fill(event)));
}

test('every device of an admin gets each alert as the list shows it, from now on', async (t) => {
  const { server, owner, sam, submit } = await startFleet(t);
  await submit(sam, MINOR);
  const streams = [await streamOf(server, owner), await streamOf(server, await server.signIn(owner.phone))];
  await submit(sam, { faults: { Brakes: { severity: 'major', description: 'Soft\n\nid: 99\ndata: 🚚' } } });

  for (const stream of streams) {
    assert.deepEqual(await stream.received(2), (await alertsOf(owner)).slice(1));
    assert.deepEqual(stream.events.map(({ event, id }) => [event, id]).slice(1), [
      ['ready', '1'],
      ['alert', '2'],
      ['alert', '3'],
    ]);
  }
  const { headers } = streams[0].response;
  assert.match(headers['content-type'], /^text\/event-stream/);
  assert.equal(headers['x-server-time'], String(server.clock.now()));
});

test('a stream resumes with no gap or repeat after a drop and a restart', async (t) => {
  const { server, owner, sam, submit } = await startFleet(t, { onDisk: true });
  const first = await streamOf(server, owner);
  await submit(sam, MINOR);
  await first.received(1);
  first.close();
  await submit(sam, MINOR);
  const second = await streamOf(server, owner, { lastEventId: first.lastId() });
  await second.received(1);

  await server.restart();
  await second.closed();
  await submit(sam, MINOR);
  const third = await streamOf(server, owner, { lastEventId: second.lastId() });
  await submit(sam, MINOR);
  await third.received(2);
  assert.deepEqual(seqs([first, second, third].flatMap((stream) => stream.alerts())), [1, 2, 3, 4]);
});

test('a client that keeps reconnecting during parallel submits sees every alert once, in order', async (t) => {
  const { server, owner, sam, submit } = await startFleet(t);
  const submitting = Promise.all(numbers(1, 60).map(() => submit(sam, MINOR)));
  const seen = [];
  while (seen.length < 60) {
    const stream = await streamOf(server, owner, { lastEventId: seen.at(-1) ?? 0 });
    seen.push(...seqs(await stream.received(1)).slice(0, 3));
    stream.close();
  }
  await submitting;
  assert.deepEqual(seen, numbers(1, 60));
});

test('an id from the future, or one that is no number, means from now', async (t) => {
  const { server, owner, sam, submit } = await startFleet(t);
  await submit(sam, MINOR);
  const ids = ['500', '9'.repeat(400), 'abc', '-1', ''];
  const streams = await Promise.all(ids.map((lastEventId) => streamOf(server, owner, { lastEventId })));
  await submit(sam, MINOR);
  for (const stream of streams) assert.deepEqual(seqs(await stream.received(1)), [2]);
});

test('a transaction that rolls back tells nobody and leaves no hole', async (t) => {
  const { server, company, owner, sam, submit, clock } = await startFleet(t);
  const stream = await streamOf(server, owner);
  const failing = inCompany(server.db, company.id, async (tx) => {
    await server.alerts.raise(tx, company.id, [{ kind: 'text_cap', occurred_at: clock.iso() }]);
    throw new Error('The cause failed');
  });
  await assert.rejects(failing, /The cause failed/);
  await submit(sam, MINOR);
  const [{ seq, kind }] = await stream.received(1);
  assert.deepEqual([seq, kind], [1, 'fault']);
});

test('a change with no alert nudges the admins of that company only, and all get heartbeats', async (t) => {
  const { server, owner, sam, submit } = await startFleet(t);
  const stranger = (await makeFleet(server)).owner;
  await owner.patch('/me', { notify_shift: false });
  const streams = await Promise.all([owner, sam, stranger].map((person) => streamOf(server, person)));
  await submit(sam);
  await server.jobs.runNow();

  await Promise.all(streams.map((stream) => stream.until(() => stream.events.at(-1).event === 'comment')));
  assert.deepEqual(
    streams.map((stream) => stream.named('changed')),
    [[{ event: 'changed', id: undefined, data: {} }], [], []],
  );
});

const ENDINGS = {
  'sign-out': ({ admin }) => admin.post('/auth/sign-out'),
  'sign-out with work pending': ({ admin }) => admin.delete('/me/device'),
  demotion: ({ owner, admin }) => owner.patch(`/members/${admin.member.id}`, { role: 'driver' }),
  deactivation: ({ owner, admin }) => owner.patch(`/members/${admin.member.id}`, { active: false }),
  'account deletion': ({ admin }) => admin.delete('/me'),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} closes that stream and no other`, async (t) => {
    const { server, owner, sam, join, submit } = await startFleet(t);
    const admin = await join('admin', 'Ada Admin');
    const [ended, other] = [await streamOf(server, admin), await streamOf(server, owner)];
    await end({ owner, admin });
    await submit(sam, MINOR);
    await Promise.all([ended.closed(), other.received(1)]);
    assert.deepEqual(ended.alerts(), []);
  });
}

test('a stream whose token went without a word is closed by the next review', async (t) => {
  const { server, owner } = await startFleet(t);
  const stream = await streamOf(server, owner);
  await server.db.deleteFrom('tokens').execute();
  await server.jobs.runNow();
  await stream.closed();
  assert.equal((await streamOf(server, owner)).response.statusCode, 401);
});

test('resuming as a driver skips the alerts that were meant for an admin', async (t) => {
  const { server, owner, sam, join, submit } = await startFleet(t);
  const admin = await join('admin', 'Ada Admin');
  await submit(sam, MINOR);
  await owner.patch(`/members/${admin.member.id}`, { role: 'driver' });
  await submit(admin);
  await submit(sam, { faults: { Brakes: 'critical' } });
  const stream = await streamOf(server, admin, { lastEventId: 0 });
  assert.equal((await stream.received(1))[0].kind, 'vehicle_unfit');
});

/** A client that has stopped reading, with far more owed to it than the kernel's buffers hold. */
async function stalledStream(t) {
  const fleet = await startFleet(t);
  let socket;
  fleet.server.app.server.once('request', (request) => (socket = request.socket));
  const stream = await streamOf(fleet.server, fleet.owner);
  stream.response.pause();
  for (let round = 0; round < 10; round += 1) await flood(fleet, 600);
  return { ...fleet, stream, socket };
}

test('nothing piles up for a client that stops reading, and it misses nothing when it reads again', async (t) => {
  const { stream, socket } = await stalledStream(t);
  assert.ok(socket.writableLength < 100_000, `${socket.writableLength} bytes are queued`);
  stream.response.resume();
  assert.deepEqual(seqs(await stream.received(6000)), numbers(1, 6000));
});

test('a client that never reads again is dropped', async (t) => {
  const { server, socket } = await stalledStream(t);
  for (let beat = 0; beat < 1000 && !socket.destroyed; beat += 1) {
    await server.jobs.runNow();
    await new Promise(setImmediate);
  }
  assert.ok(socket.destroyed);
});
