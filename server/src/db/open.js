import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { asProblem, isDeadlock } from './errors.js';
import { loadMigrations, migrate } from './migrate.js';

export const databaseFile = (dataDir) => path.join(dataDir, 'prestart.sqlite');

/** Only the driver in use is loaded, which keeps an idle server small. */
async function connect({ databaseUrl, dataDir, log }) {
  if (databaseUrl) return (await import('./postgres.js')).connectPostgres(databaseUrl, log);
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite.js')).connectSqlite(dataDir ? databaseFile(dataDir) : ':memory:');
}

function transactionsOn(runTransaction) {
  /** Deleting a company or an account reaches rows in an order of its own, so PostgreSQL may undo a party to it. */
  return async function transact(work, { locks, sharesCompany = false, retries = 2 } = {}) {
    const hooks = [];
    const extras = { sharesCompany, afterCommit: (hook) => hooks.push(hook) };
    let result;
    try {
      result = await runTransaction((tx) => work(Object.assign(tx, extras)), locks);
    } catch (error) {
      if (isDeadlock(error) && retries > 0) return transact(work, { locks, sharesCompany, retries: retries - 1 });
      throw asProblem(error);
    }
    for (const hook of hooks) await hook();
    return result;
  };
}

/**
 * A migrated database: PostgreSQL with a URL, a SQLite file with a folder, else SQLite in memory. It is a Kysely
 * instance with `isPostgres`, the driver's own `pool` or `sqlite`, and `transact(work)`. `work` gets a transaction
 * with `afterCommit(hook)`, and must query only through it, because SQLite has one connection. It may be run
 * again after a deadlock, so what it does outside the database belongs in that hook, which is awaited. Most writes
 * go through locks.js, which sets the options of `transact`.
 * @param {{databaseUrl?: string, dataDir?: string, log?: object, migrations?: object[]}} options all migrations by default
 */
export async function openDatabase(options = {}) {
  const { db, runTransaction } = await connect(options);
  db.transact = transactionsOn(runTransaction);
  try {
    await migrate(db, options.migrations ?? (await loadMigrations()));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
