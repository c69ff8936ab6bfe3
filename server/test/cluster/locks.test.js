import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inCompany } from '../../src/db/locks.js';
import { startSteered } from '../support/alerting.js';
import { clientOf } from '../support/client.js';
import { alertKinds, makeFleet, startFleet } from '../support/fleet.js';
import { RACES } from '../support/races.js';

assert.ok(process.env.TEST_DATABASE_URL, 'These tests need PostgreSQL: run npm run test:postgres.');

for (const [name, race] of Object.entries(RACES)) {
  test(`on two servers, ${name}`, async (t) => {
    const fleet = await startSteered(t, 2);
    await race(fleet, fleet.servers);
  });
}

async function untilSomeoneWaits({ pool }) {
  while ((await pool.query('select 1 from pg_locks where not granted')).rowCount === 0);
}

test('a company whose lock is held holds up no other, and its own submits then go through', async (t) => {
  const { server, company, owner, sam, kim, van, submit } = await startFleet(t);
  const other = await makeFleet(server);
  let waiting;
  await inCompany(server.db, company.id, async () => {
    waiting = Promise.all([submit(sam), submit(kim, { vehicle: van })]);
    await other.submit(other.sam);
    await untilSomeoneWaits(server.db);
    await other.submit(other.kim, { vehicle: other.van, faults: { Brakes: 'critical' } });
    assert.deepEqual([await alertKinds(other.owner), await alertKinds(owner)], [['shift_start', 'fault'], []]);
  });
  await waiting;
  assert.deepEqual(await alertKinds(owner), ['shift_start', 'shift_start']);
});

test('a locked row holds up only the company whose submit needs it', async (t) => {
  const { server, truck, sam, submit } = await startFleet(t);
  const other = await makeFleet(server);
  let waiting;
  await server.db.transact(async (tx) => {
    await tx.selectFrom('vehicles').select('id').where('id', '=', truck.id).forUpdate().execute();
    waiting = submit(sam);
    assert.ok((await other.submit(other.sam)).shift);
    await untilSomeoneWaits(server.db);
    assert.ok((await other.submit(other.kim, { vehicle: other.van })).shift);
  });
  assert.ok((await waiting).shift);
});

test('a server that dies just after a submit’s commit has stored its alerts, once', async (t) => {
  const { servers, owner, sam, check } = await startSteered(t, 2);
  const [survivor, killed] = servers;
  await killed.ask({ dieAfterCommit: true });
  const body = check({ faults: { Tyres: 'major' } });
  await assert.rejects(clientOf(killed, sam.token).post('/prestarts', body));
  assert.equal((await clientOf(survivor, sam.token).try.post('/prestarts', body)).status, 200);
  assert.deepEqual(await alertKinds(owner), ['fault', 'shift_start']);
});
