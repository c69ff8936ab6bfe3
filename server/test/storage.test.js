import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { test } from 'node:test';

import { DAY } from '#domain';

import { assertRefused } from './support/client.js';
import { makeFleet, startFleet } from './support/fleet.js';
import { photoForm } from './support/photos.js';

const TINY = { STORAGE_PER_NEW_COMPANY_MB: '1', STORAGE_DAILY_ALLOWANCE_MB: '1' };

const assertWaits = (answer) => assertRefused(answer, 507, 'storage_full');

/** A driver on shift with a fault, and ways to store more. A `bigCheck` takes about 300 KB. */
async function working(fleet) {
  const { server, owner, sam, kim, van, submit, check } = fleet;
  const { shift, defects } = await submit(sam, { faults: { Mirrors: 'minor' } });
  const point = () => ({ client_id: randomUUID(), lat: 1, lng: 1, recorded_at: server.clock.iso() });
  function bigCheck(severity) {
    const body = check({ vehicle: van, shift: null });
    const fault = () => ({ client_id: randomUUID(), severity, description: 'x'.repeat(2000) });
    Object.assign(body.answers[0], { value: 'fail', faults: Array.from({ length: 50 }, fault) });
    return kim.try.post('/prestarts', body);
  }
  return {
    ...fleet,
    fault: defects[0],
    bigCheck,
    photo: () => sam.try.post(`/defects/${defects[0].id}/photos`, photoForm()),
    points: () => sam.try.post(`/shifts/${shift.id}/points`, { points: [point()] }),
    warning: async () => (await owner.get('/dashboard')).storage_warning?.reason,
    /** Gives how many were taken before one had to wait. */
    async fill(severity) {
      for (let taken = 0; taken < 20; taken += 1) {
        const answer = await bigCheck(severity);
        await server.jobs.runNow();
        if (answer.status !== 201) return (assertWaits(answer), taken);
      }
      assert.fail('Nothing had to wait.');
    },
  };
}

test('at its quota, a company’s photos and points wait first, then its checks, and last its Criticals', async (t) => {
  const fleet = await working(await startFleet(t, { env: TINY, onDisk: true }));
  const { server, clock, owner, photo, points, warning, bigCheck, fill } = fleet;
  const other = await working(await makeFleet(server));
  assert.equal(await warning(), undefined);
  for (let count = 0; count < 5 && (await warning()) !== 'quota_reached'; count += 1) await bigCheck('minor');
  await server.restart();
  assert.equal(await warning(), 'quota_reached');
  assertWaits(await photo());
  assertWaits(await points());

  assert.ok((await fill('minor')) > 0);
  assert.ok((await fill('critical')) > 0);
  await fleet.resolve(fleet.fault);
  await owner.post('/alerts/read', { all: true });
  assert.deepEqual([(await other.photo()).status, await other.warning()], [201, undefined]);

  clock.advance(DAY);
  await server.jobs.runNow();
  assert.equal((await bigCheck('minor')).status, 201);
  assertWaits(await photo());

  // In use for a week, it is established, and has the full quota.
  clock.advance(7 * DAY);
  await server.jobs.runNow();
  assert.deepEqual([(await photo()).status, await warning()], [201, undefined]);
});

test('past the daily allowance, a fault that its item raises to Critical is stored, and a resent check is answered', async (t) => {
  const fleet = await working(await startFleet(t, { env: TINY }));
  const { owner, kim, van, check, fill } = fleet;
  const path = `/templates/${fleet.template.id}`;
  await owner.put(path, { name: 'Strict', items: [{ section: 'Cab', label: 'Brakes', min_severity: 'critical' }] });
  const template = await owner.post(`${path}/publish`);
  const stored = check({ vehicle: van, shift: null });
  await kim.post('/prestarts', stored);
  await fill('minor');

  assert.equal((await kim.try.post('/prestarts', stored)).status, 200);
  const { prestart } = await fleet.submit(kim, { template, faults: { Brakes: 'minor' }, shift: null });
  assert.equal(prestart.status, 'unfit');
});

test('near a full disk, photos and points wait while checks are stored, and owners and /health say so', async (t) => {
  const env = { STORAGE_DAILY_ALLOWANCE_MB: '1', DATABASE_DISK_MB: '1000000', LOG_LEVEL: 'silent' };
  const fleet = await working(await startFleet(t, { env, onDisk: true }));
  const { server, photo, points, warning } = fleet;
  const filler = await working(await makeFleet(server));
  async function setReserve(bytes) {
    server.config.storage.diskReserve = bytes;
    await server.jobs.runNow();
  }

  await setReserve(Infinity);
  assert.deepEqual([await warning(), (await server.anyone.get('/health')).disk], ['disk_low', 'low']);
  assertWaits(await photo());
  assertWaits(await points());
  await filler.fill('critical');
  await fleet.submit(fleet.kim, { faults: { Brakes: 'critical' }, shift: null });
  await fleet.submit(fleet.kim, { vehicle: fleet.van });
  await filler.owner.delete(`/companies/${filler.company.id}`, { name: filler.company.name });

  await setReserve(0);
  assert.deepEqual([await warning(), (await server.anyone.get('/health')).disk], [undefined, undefined]);
  assert.deepEqual([(await photo()).status, (await points()).body.stored], [201, 1]);
});

test('ordinary checks, photos and points all count against the quota', async (t) => {
  const { server, kim, van, submit, photo, points } = await working(await startFleet(t));
  async function stored() {
    await server.jobs.runNow();
    return (await server.db.selectFrom('companies').select('stored_bytes').executeTakeFirst()).stored_bytes;
  }
  for (const write of [() => submit(kim, { vehicle: van }), photo, points]) {
    const before = await stored();
    await write();
    assert.ok((await stored()) > before + 500);
  }
});

test('a full disk fails /health, and what is stored can still be read', async (t) => {
  const { server, owner } = await startFleet(t, { env: { LOG_LEVEL: 'silent' }, onDisk: true });
  server.config.storage.databaseDisk = 1;
  const statfs = t.mock.method(fs, 'statfsSync', () => ({ bsize: 4096, blocks: 1e6, bavail: 0 }));
  syncBuiltinESMExports();
  await server.jobs.runNow();
  statfs.mock.restore();
  syncBuiltinESMExports();

  const { status, body } = await server.anyone.try.get('/health');
  assert.deepEqual([status, body.ok, body.disk], [507, false, 'full']);
  assert.equal((await owner.get('/dashboard')).storage_warning.reason, 'disk_low');
});
