import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';

import { sql } from 'kysely';

import { SettingError } from '../core/settings.js';
import { databaseFile, openDatabase } from '../db/open.js';
import { readTables } from '../db/schema.js';
import { bytesOf } from '../db/sizes.js';
import { existingDatabase, isInUse, lockOthersOut, setAside, using } from './sqliteFiles.js';

// Both databases describe their own tables, so a new table or column needs nothing here.

const BATCH = { rows: 500, bytes: 8e6 };

const hasPeople = async (db) => Boolean(await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst());

/** Call before serving from PostgreSQL, which would otherwise start empty beside all the records. */
export async function refuseUnmovedData(db, { dataDir }) {
  const file = databaseFile(dataDir);
  if (!existsSync(file) || (await hasPeople(db))) return;
  if (!using(file, (sqlite) => sqlite.prepare('select 1 from accounts limit 1').get())) return;
  throw new SettingError(
    'DATABASE_URL',
    `names an empty database, but ${file} holds records. Move them with "driver-prestart move-to-postgres", or to start afresh, take that file away`,
  );
}

const AS_COMPARED = {
  boolean: Boolean,
  uuid: (id) => id.toLowerCase(),
  bytea: (bytes) => hash('sha1', bytes),
  'timestamp with time zone': Date.parse,
};

/** A count and a checksum of a table's rows, which don't depend on their order or on the kind of database. */
function tallyOf(columns) {
  const tally = { count: 0, sum: 0n };
  const compared = (value, type) => (value !== null && AS_COMPARED[type] ? AS_COMPARED[type](value) : value);
  tally.add = (row) => {
    const text = JSON.stringify(columns.map(({ name, type }) => compared(row[name], type)));
    tally.sum += BigInt(`0x${hash('sha1', text)}`);
    tally.count += 1;
  };
  return tally;
}

async function copyTable(sqlite, tx, { name, columns }, report) {
  const total = sqlite.prepare(`select count(*) from "${name}"`).pluck().get();
  const tally = tallyOf(columns);
  let [batch, bytes] = [[], 0];
  async function send() {
    if (batch.length > 0) await tx.insertInto(name).values(batch).execute();
    [batch, bytes] = [[], 0];
    report(`Copying ${name}`, tally.count, total);
  }
  for (const row of sqlite.prepare(`select * from "${name}"`).iterate()) {
    tally.add(row);
    bytes += bytesOf([row]);
    if (batch.push(row) >= BATCH.rows || bytes >= BATCH.bytes) await send();
  }
  await send();
  return tally;
}

/** JSON is read as text, as SQLite holds it. */
async function checkTable(tx, { name, columns }, expected, report) {
  const read = columns.map(({ name: column, type }) =>
    type === 'json' ? sql`cast(${sql.ref(column)} as text) as ${sql.ref(column)}` : sql.ref(column),
  );
  const size = columns.some(({ type }) => type === 'bytea') ? 20 : BATCH.rows;
  const tally = tallyOf(columns);
  await sql`declare copied cursor for select ${sql.join(read)} from ${sql.table(name)}`.execute(tx);
  for (let count = size; count === size;) {
    const rows = await tx.runPrepared({ sql: `fetch ${size} from copied` });
    rows.forEach(tally.add);
    count = rows.length;
    report(`Checking ${name}`, tally.count, expected.count);
  }
  await sql`close copied`.execute(tx);
  if (tally.count !== expected.count || tally.sum !== expected.sum) {
    throw new Error(`The copy of ${name} differs from the original. Nothing was moved.`);
  }
}

/** New rows are numbered after the copied ones. */
async function continueNumbering(tx, { name, columns }) {
  for (const column of columns.filter(({ type }) => ['bigint', 'integer'].includes(type))) {
    await sql`select setval(pg_get_serial_sequence(${name}, ${column.name}), max(${sql.ref(column.name)}))
      from ${sql.table(name)} where pg_get_serial_sequence(${name}, ${column.name}) is not null`.execute(tx);
  }
}

/** One transaction, so an interrupted move leaves PostgreSQL empty, and can be run again. */
async function copyAll(source, tx, report) {
  await sql`set local idle_in_transaction_session_timeout = 0; set local lock_timeout = 0`.execute(tx);
  const tables = await readTables(tx);
  const names = sql.join(tables.map(({ name }) => sql.table(name)));
  const unknown = (await readTables(source)).find((table) => !tables.some(({ name }) => name === table.name));
  if (unknown) throw new Error(`PostgreSQL has no table ${unknown.name}. Nothing was moved.`);
  await sql`lock table ${names}`.execute(tx);
  if (await hasPeople(tx)) throw new Error('DATABASE_URL names a database that is already in use. Nothing was moved.');
  await sql`truncate ${names}`.execute(tx);
  let count = 0;
  for (const table of tables) {
    const tally = await copyTable(source.sqlite, tx, table, report);
    await checkTable(tx, table, tally, report);
    await continueNumbering(tx, table);
    count += tally.count;
  }
  await sql`analyze ${names}`.execute(tx);
  return count;
}

/**
 * Copies every table of the SQLite database into an unused PostgreSQL one, reads the copy back, and sets the file aside.
 * @param {(stage: string, done: number, total: number) => void} report
 * @returns {Promise<{rows: number, keptAt: string}>}
 */
export async function moveToPostgres({ databaseUrl, dataDir }, report) {
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  const file = existingDatabase(dataDir);
  if (isInUse(file)) throw new Error('The server is running on this data folder. Stop it, then move.');
  const target = await openDatabase({ databaseUrl });
  const source = await openDatabase({ dataDir });
  let rows;
  try {
    lockOthersOut(source.sqlite);
    rows = await target.transact((tx) => copyAll(source, tx, report));
  } finally {
    await Promise.all([source.destroy(), target.destroy()]);
  }
  return { rows, keptAt: setAside(file, 'moved') };
}
