import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { databaseFile, openDatabase } from '../src/db/open.js';
import { scratchDatabase } from './support/database.js';

/** SQLite in memory. `write` stores a number in a transaction of its own, then runs `more` in it. Only `takeMs` takes time. */
async function start(t) {
  const db = await openDatabase();
  t.after(() => db.destroy());
  const heard = [];
  let now = performance.now();
  t.mock.method(performance, 'now', () => now);
  const takeMs = (ms) => (now += ms);
  const write = (phone, more, companyId) =>
    db.transact(
      async (tx) => {
        await tx.insertInto('passcodes').values({ phone }).execute();
        tx.afterCommit(() => heard.push(db.sqlite.inTransaction ? 'too early' : phone));
        return more?.(tx);
      },
      { companyId },
    );
  const stored = async () =>
    (await db.selectFrom('passcodes').select('phone').execute()).map((row) => row.phone).sort();
  return { db, heard, write, stored, takeMs };
}

const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ reason }) => (reason ? (reason.code ?? reason.message) : 'saved'));

test('transactions asked for together share a commit, and a backlog takes several', async (t) => {
  const { write, stored, heard } = await start(t);
  const commits = new Set();
  const phones = Array.from({ length: 70 }, (_, index) => String(100 + index));
  await Promise.all(phones.map((phone) => write(phone, (tx) => commits.add(tx))));
  assert.deepEqual([commits.size, await stored(), heard], [3, phones, phones]);
});

test('another company waits for only one of a backlog of slow transactions, which keep their order', async (t) => {
  const { write, heard, takeMs } = await start(t);
  const slow = ['a1', 'a2', 'a3'].map((phone) => write(phone, () => takeMs(100), 'a'));
  await Promise.all([...slow, write('b1', undefined, 'b')]);
  assert.deepEqual(heard, ['a1', 'b1', 'a2', 'a3']);
});

test('many new pages are copied to the database early, and a few are left in the log', async (t) => {
  const { env, remove } = await scratchDatabase(null);
  const db = await openDatabase({ dataDir: env.DATA_DIR });
  t.after(() => db.destroy().then(remove));
  async function sizeAfter(phone) {
    await db.transact((tx) => tx.insertInto('passcodes').values({ phone }).execute());
    await db.transact(async () => {});
    return statSync(databaseFile(env.DATA_DIR)).size;
  }
  assert.ok((await sizeAfter('x'.repeat(1e6))) < 1e6);
  assert.ok((await sizeAfter('x'.repeat(7e6))) > 8e6);
});

test('one that fails leaves nothing, and takes nothing from those beside it', async (t) => {
  const { write, stored, heard } = await start(t);
  const writes = [write('a'), write('b', () => Promise.reject(new Error('stop'))), write('a'), write('c')];
  assert.deepEqual(await outcomesOf(writes), ['saved', 'stop', 'client_id_taken', 'saved']);
  assert.deepEqual(await stored(), ['a', 'c']);
  assert.deepEqual(heard, ['a', 'c']);
});

test('a full disk fails the whole group, even one refused for a row that was then lost', async (t) => {
  const { db, write, stored, heard } = await start(t);
  db.sqlite.pragma(`max_page_count = ${db.sqlite.pragma('page_count', { simple: true }) + 5}`);
  const outcomes = await outcomesOf([write('a'), write('a'), write('x'.repeat(100_000)), write('b')]);
  assert.deepEqual(outcomes, Array(4).fill('SQLITE_FULL'));
  assert.deepEqual([await stored(), heard], [[], []]);

  await write('c');
  assert.deepEqual(await stored(), ['c']);
});

test('when the commit itself fails, nobody is told of a save, and no read saw one', async (t) => {
  const { write, stored, heard } = await start(t);
  let readMeanwhile;
  async function breakTheCommit(tx) {
    readMeanwhile = stored();
    await nextTurn();
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    await tx.insertInto('templates').values({ id: 'orphan', company_id: 'none', retired: false }).execute();
  }
  assert.deepEqual(await outcomesOf([write('a'), write('b', breakTheCommit)]), ['not_found', 'not_found']);
  assert.deepEqual([await readMeanwhile, await stored(), heard], [[], [], []]);
});
