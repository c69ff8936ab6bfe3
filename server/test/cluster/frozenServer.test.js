import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startSteered } from '../support/alerting.js';
import { clientOf } from '../support/client.js';
import { alertKinds, makeFleet } from '../support/fleet.js';

assert.ok(process.env.TEST_DATABASE_URL, 'These tests need PostgreSQL: run npm run test:postgres.');

const CRITICAL = { faults: { Brakes: 'critical' }, shift: null };

test('a server frozen in one company’s transaction holds up no other, and that one only for a while', async (t) => {
  const { servers, company, owner, sam, check } = await startSteered(t, 2);
  const [running, frozen] = servers;
  const other = await makeFleet(running);
  await frozen.ask({ freezeInCompany: company.id });

  // More than the running server has connections.
  let answered = 0;
  const waiters = Array.from({ length: 25 }, () =>
    sam.try.post('/prestarts', check(CRITICAL)).finally(() => (answered += 1)),
  );
  for (let count = 0; count < 3; count += 1) await other.submit(other.sam, CRITICAL);
  await owner.get('/vehicles');
  assert.deepEqual([await alertKinds(other.owner), answered], [['fault', 'fault', 'fault'], 0]);

  const statuses = (await Promise.all(waiters)).map(({ status }) => status);
  assert.deepEqual([statuses, (await owner.get('/alerts')).last_seq], [Array(25).fill(201), 25]);

  frozen.child.kill('SIGCONT');
  await frozen.line(/database connection lost/);
  await clientOf(frozen, sam.token).post('/prestarts', check(CRITICAL));
});
