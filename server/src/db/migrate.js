import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);
const LOCK = 7_201_001;

/** @returns {Promise<{name: string, up: (tx: object) => Promise<void>}[]>} the files of migrations/, in name order */
export async function loadMigrations() {
  const names = (await readdir(FOLDER)).sort();
  return Promise.all(names.map(async (name) => ({ name, up: (await import(new URL(name, FOLDER))).up })));
}

async function refuseOrphans(tx, migration) {
  const { rows } = await sql`select "table", parent from pragma_foreign_key_check limit 1`.execute(tx);
  if (rows.length === 0) return;
  const [{ table, parent }] = rows;
  throw new Error(`After ${migration}, a row of ${table} refers to a missing row of ${parent}. Nothing was changed.`);
}

async function runPending(tx, migrations) {
  if (tx.isPostgres) await sql`set local lock_timeout = 0; select pg_advisory_xact_lock(${sql.lit(LOCK)})`.execute(tx);
  await sql`create table if not exists migrations (name text primary key)`.execute(tx);
  const done = (await tx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
  const unknown = done.find((name) => !migrations.some((each) => each.name === name));
  if (unknown) throw new Error(`The database was made by a newer release (it has ${unknown}). Upgrade the server.`);
  const pending = migrations.filter(({ name }) => !done.includes(name));
  for (const { name, up } of pending) {
    await up(tx);
    tx.forgetStatements?.();
    await tx.insertInto('migrations').values({ name }).execute();
  }
  if (!tx.isPostgres && pending.length > 0) await refuseOrphans(tx, pending.at(-1).name);
}

/**
 * Runs the migrations that have not run. Kysely's own migrator takes no lock on SQLite, so this does it in one locked
 * transaction: all or nothing, and once however many processes start together.
 *
 * On SQLite, dropping a table to rebuild it would fire every `on delete cascade` that points at it. So foreign keys are
 * off meanwhile, which can only be set outside a transaction, and are checked before the commit. A migration that
 * deletes rows must delete their children itself.
 */
export async function migrate(db, migrations) {
  db.sqlite?.pragma('foreign_keys = OFF');
  // Building an index over years of records needs more room than a server may have in memory.
  db.sqlite?.pragma('temp_store = FILE');
  try {
    await db.transact((tx) => runPending(tx, migrations));
  } finally {
    db.sqlite?.pragma('foreign_keys = ON');
    db.sqlite?.pragma('temp_store = MEMORY');
  }
}
