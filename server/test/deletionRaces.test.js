import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { findCaller } from '../src/auth/tokens.js';
import { describeCaller } from '../src/people/me.js';
import { startFleet } from './support/fleet.js';

const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

/** Waits until another connection to PostgreSQL is held up by this transaction. */
async function untilBlocking(tx) {
  const blocked = sql`select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  while ((await blocked.execute(tx)).rows.length === 0) await sleep(10);
}

test('a request that was let in just before its company was deleted is asked to sign in', async (t) => {
  const { server, company, owner, sam } = await startFleet(t);
  const caller = await findCaller(server, `Bearer ${sam.token}`);
  await owner.delete(`/companies/${company.id}`, { name: company.name });
  await assert.rejects(describeCaller(server, caller), { status: 401 });
});

test('switching to a company while it is being deleted is refused plainly', async (t) => {
  const { server, company, sam } = await startFleet(t);
  let switching;
  await server.db.transact(async (tx) => {
    await tx.deleteFrom('companies').where('id', '=', company.id).execute();
    switching = sam.try.post('/auth/switch', { member_id: sam.member.id });
    await (ON_POSTGRES ? untilBlocking(tx) : once(server.app.server, 'request'));
  });
  assert.ok([401, 404].includes((await switching).status));
});

test('transactions that take rows in opposite orders, as a deletion can, both commit, once each', async (t) => {
  const { server, sam, kim } = await startFleet(t);
  const committed = [];
  // SQLite runs one transaction at a time. On PostgreSQL each takes its first row before either takes its second.
  const firstRows = new EventEmitter();
  let taken = 0;
  const untilBothHaveOne = () => ((taken += 1) === 1 ? once(firstRows, 'taken') : firstRows.emit('taken'));
  const rename = (people) =>
    server.db.transact(async (tx) => {
      tx.afterCommit(() => committed.push(people[0].phone));
      for (const { member } of people) {
        await tx.updateTable('members').set({ display_name: 'Renamed' }).where('id', '=', member.id).execute();
        if (ON_POSTGRES) await untilBothHaveOne();
      }
    });
  await Promise.all([rename([sam, kim]), rename([kim, sam])]);
  assert.deepEqual(committed.sort(), [sam.phone, kim.phone]);
});
