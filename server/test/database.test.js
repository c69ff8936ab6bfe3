import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { openDatabase } from '../src/db/open.js';
import { insertRows, isAnyOf, prepared, queueInsert } from '../src/db/prepared.js';
import { together } from '../src/db/together.js';
import { scratchDatabase } from './support/database.js';

const OPEN = new URL('../src/db/open.js', import.meta.url);

async function scratchOptions(t) {
  const { env, remove } = await scratchDatabase();
  t.after(remove);
  return { databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR };
}

test('migrations run once when several processes start together', async (t) => {
  const options = await scratchOptions(t);
  const script = `import { openDatabase } from '${OPEN}'; await (await openDatabase(${JSON.stringify(options)})).destroy();`;
  await Promise.all(
    [1, 2, 3, 4].map(() => promisify(execFile)(process.execPath, ['--input-type=module', '-e', script])),
  );
  const db = await openDatabase(options);
  const done = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  await db.destroy();
  assert.deepEqual(
    done.map(({ name }) => name),
    readdirSync(new URL('migrations', OPEN)),
  );
});

test('a database from a newer release is refused', async (t) => {
  const options = await scratchOptions(t);
  const db = await openDatabase(options);
  await db.insertInto('migrations').values({ name: '999-future.js' }).execute();
  await db.destroy();
  await assert.rejects(openDatabase(options), /newer release/);
});

test('a transaction that fails leaves nothing, and runs no after-commit hook', async (t) => {
  const db = await openDatabase(await scratchOptions(t));
  const heard = [];
  const write = (phone, then) =>
    db.transact(async (tx) => {
      await tx.insertInto('passcodes').values({ phone }).execute();
      tx.afterCommit(() => heard.push(phone));
      then?.();
    });
  await assert.rejects(
    write('lost', () => assert.fail('stop')),
    /stop/,
  );
  await write('kept');
  const rows = await db.selectFrom('passcodes').select('phone').execute();
  await db.destroy();
  assert.deepEqual([rows, heard], [[{ phone: 'kept' }], ['kept']]);
});

for (const insert of [insertRows, queueInsert]) {
  test(`a failed ${insert.name} fails its transaction with its own error, whatever follows it`, async (t) => {
    const db = await openDatabase(await scratchOptions(t));
    const add = (tx, phone) => insert(tx, 'passcodes', [{ phone }]);
    await db.transact(async (tx) => add(tx, 'taken'));
    await assert.rejects(insertRows(db, 'passcodes', [{ phone: 'taken' }]));
    for (const next of [() => {}, (tx) => add(tx, 'after'), (tx) => tx.selectFrom('passcodes').selectAll().execute()]) {
      const write = db.transact(async (tx) => {
        tx.afterCommit(() => assert.fail('It was not committed.'));
        await add(tx, 'before');
        await add(tx, 'taken');
        await next(tx);
      });
      await assert.rejects(write, { status: 409 });
    }
    await db.transact((tx) => add(tx, 'unharmed'));
    const rows = await db.selectFrom('passcodes').select('phone').orderBy('phone').execute();
    await db.destroy();
    assert.deepEqual(rows, [{ phone: 'taken' }, { phone: 'unharmed' }]);
  });
}

test('a transaction that carries on past a failed statement is either kept or refused, never lost', async (t) => {
  const db = await openDatabase(await scratchOptions(t));
  const write = db.transact(async (tx) => {
    const add = () => tx.insertInto('passcodes').values({ phone: 'one' }).execute();
    await add();
    await assert.rejects(add());
  });
  const [{ status }] = await Promise.allSettled([write]);
  const rows = await db.selectFrom('passcodes').select('phone').execute();
  await db.destroy();
  assert.equal(rows.length, status === 'fulfilled' ? 1 : 0);
});

const byPhones = prepared((db, p) =>
  db
    .selectFrom('passcodes')
    .select('phone')
    .where(isAnyOf(db, 'phone', p.phones))
    .orderBy('phone'),
);

async function openScratch(t) {
  const { env, remove } = await scratchDatabase();
  const db = await openDatabase({ databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR });
  t.after(() => db.destroy().then(remove));
  return db;
}

test('a prepared query refuses a misspelt parameter, rather than sending NULL', async (t) => {
  const db = await openScratch(t);
  await assert.rejects(byPhones(db, { phone: ['a'] }), /No value was given for "phones"/);
});

test('a queued insert is seen by the statements after it', async (t) => {
  const db = await openScratch(t);
  const seen = await db.transact((tx) => {
    queueInsert(tx, 'passcodes', [{ phone: 'a' }, { phone: 'b,"c' }, { phone: 'd' }]);
    return byPhones(tx, { phones: ['a', 'b,"c'] });
  });
  assert.deepEqual(seen, [{ phone: 'a' }, { phone: 'b,"c' }]);
});

test('when one of two steps started together fails, the other leaves nothing behind', async (t) => {
  const db = await openScratch(t);
  const slowly = async (tx) => {
    for (const phone of ['a', 'b', 'c']) await tx.insertInto('passcodes').values({ phone }).execute();
  };
  const failing = db.transact((tx) => together([Promise.reject(new Error('stop')), slowly(tx)]));
  const beside = db.transact((tx) => insertRows(tx, 'passcodes', [{ phone: 'kept' }]));
  await Promise.all([assert.rejects(failing, /stop/), beside]);
  assert.deepEqual(await byPhones(db, { phones: ['a', 'b', 'c', 'kept'] }), [{ phone: 'kept' }]);
});
