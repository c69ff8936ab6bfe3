import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'kysely';

import { migrate } from '../src/db/migrate.js';
import { openDatabase } from '../src/db/open.js';

const migration = (name, ...statements) => ({
  name,
  async up(tx) {
    for (const statement of statements) await sql.raw(statement).execute(tx);
  },
});

const FIRST = migration(
  '001',
  'create table members (id integer primary key)',
  'create table shifts (driver_id integer not null references members (id) on delete cascade)',
  'insert into members values (1), (2)',
  'insert into shifts values (1), (2)',
);

const rebuildMembers = (keeping) =>
  migration(
    '002',
    'create table new_members (id integer primary key, name text)',
    `insert into new_members (id) select id from members where ${keeping}`,
    'drop table members',
    'alter table new_members rename to members',
  );

async function sqliteWithShifts(t) {
  const db = await openDatabase({ migrations: [FIRST] });
  t.after(() => db.destroy());
  const column = async (table, name) => (await db.selectFrom(table).select(name).execute()).map((row) => row[name]);
  return { db, column };
}

test('rebuilding a SQLite table keeps the rows that refer to it, and they still go with it afterwards', async (t) => {
  const { db, column } = await sqliteWithShifts(t);
  await migrate(db, [FIRST, rebuildMembers('true')]);
  assert.deepEqual(await column('shifts', 'driver_id'), [1, 2]);
  await db.deleteFrom('members').where('id', '=', 1).execute();
  assert.deepEqual(await column('shifts', 'driver_id'), [2]);
});

test('a migration that leaves a row without its parent is undone whole', async (t) => {
  const { db, column } = await sqliteWithShifts(t);
  await assert.rejects(migrate(db, [FIRST, rebuildMembers('id = 1')]), /After 002, a row of shifts .* of members/);
  assert.deepEqual(await column('members', 'id'), [1, 2]);
  assert.deepEqual(await column('migrations', 'name'), ['001']);
  await assert.rejects(db.insertInto('shifts').values({ driver_id: 3 }).execute(), /FOREIGN KEY/);
});
