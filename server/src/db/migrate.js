import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);
const LOCK = 7_201_001;

/**
 * Runs the files of migrations/ that have not run, in name order. Kysely's own migrator takes no lock on SQLite, so
 * this does it in one locked transaction: all or nothing, and once however many processes start together.
 */
export async function migrate(db) {
  const names = (await readdir(FOLDER)).sort();
  await db.transact(async (tx) => {
    if (tx.isPostgres) await sql`select pg_advisory_xact_lock(${sql.lit(LOCK)})`.execute(tx);
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    const done = (await tx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
    const unknown = done.find((name) => !names.includes(name));
    if (unknown) throw new Error(`The database was made by a newer release (it has ${unknown}). Upgrade the server.`);
    for (const name of names.filter((each) => !done.includes(each))) {
      const { up } = await import(new URL(name, FOLDER));
      await up(tx);
      await tx.insertInto('migrations').values({ name }).execute();
    }
  });
}
