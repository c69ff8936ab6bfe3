import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inAlertNumbering, inVehicle } from '../../src/db/locks.js';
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
  while ((await pool.query("select 1 from pg_locks where locktype = 'advisory' and not granted")).rowCount === 0);
}

test('a submit waits for its own vehicle, and for no other', async (t) => {
  const { server, company, owner, sam, kim, truck, van, submit } = await startFleet(t);
  const held = { company_id: company.id, driver_id: owner.member.id, vehicle_id: truck.id };
  let onTruck;
  await inVehicle(server.db, held, {
    async write() {
      assert.ok((await submit(kim, { vehicle: van })).shift);
      onTruck = submit(sam);
      await untilSomeoneWaits(server.db);
    },
  });
  assert.ok((await onTruck).shift);
});

test('a company whose alerts can’t be numbered yet holds up no other', async (t) => {
  const { server, company, owner, sam, submit } = await startFleet(t);
  const other = await makeFleet(server);
  let waiting;
  await inAlertNumbering(server.db, company.id, async () => {
    waiting = submit(sam);
    await untilSomeoneWaits(server.db);
    await other.submit(other.sam);
    assert.deepEqual([await alertKinds(other.owner), await alertKinds(owner)], [['shift_start'], []]);
  });
  await waiting;
  assert.deepEqual(await alertKinds(owner), ['shift_start']);
});

/** A server is killed between the commit of Sam's submit and its numbering. The other runs no job unless asked. */
async function afterACrash(t) {
  const fleet = await startSteered(t, 2);
  const [survivor, killed] = fleet.servers;
  await killed.ask({ dieAfterCommit: true });
  const body = fleet.check({ faults: { Tyres: 'major' } });
  await assert.rejects(clientOf(killed, fleet.sam.token).post('/prestarts', body));
  assert.deepEqual(await alertKinds(fleet.owner), []);
  return { ...fleet, survivor, killed, shift: { id: body.shift.client_id } };
}

test('alerts that a crash left unnumbered come before those of the next write, once', async (t) => {
  const { owner, sam, shift, endShift, survivor } = await afterACrash(t);
  await endShift(sam, shift);
  await survivor.ask({ jobs: true });
  assert.deepEqual(await alertKinds(owner), ['fault', 'shift_start', 'shift_end']);
});

test('a restarted server numbers what it left before it listens', async (t) => {
  const { owner, killed } = await afterACrash(t);
  await killed.stop();
  await killed.start();
  assert.deepEqual(await alertKinds(owner), ['fault', 'shift_start']);
});
