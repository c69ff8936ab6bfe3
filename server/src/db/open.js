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
  /**
   * Runs `work(tx, found)` in a transaction. Most writes go through locks.js, which sets the options.
   *
   * `work` must query only through `tx`, because SQLite has one connection. Deleting a company or an account reaches
   * rows in an order of its own, so PostgreSQL may undo a party to it, and `work` is then run again. What it does
   * outside the database therefore belongs in `tx.afterCommit(hook)`, whose hooks are awaited in turn.
   * @param {object} [options]
   * @param {string} [options.locks] SQL that PostgreSQL runs first
   * @param {(tx: object) => Promise<unknown>} [options.read] gives `found`. It must not write, since it shares a round
   *   trip with `begin` and the locks.
   */
  return async function transact(work, options = {}) {
    const { locks, read = async () => {}, sharesCompany = false, retries = 2 } = options;
    const hooks = [];
    const extras = { sharesCompany, afterCommit: (hook) => hooks.push(hook) };
    let result;
    try {
      result = await runTransaction({ locks, read, write: (tx, found) => work(Object.assign(tx, extras), found) });
    } catch (error) {
      if (isDeadlock(error) && retries > 0) return transact(work, { ...options, retries: retries - 1 });
      throw asProblem(error);
    }
    for (const hook of hooks) await hook();
    return result;
  };
}

/**
 * A migrated database: PostgreSQL with a URL, a SQLite file with a folder, else SQLite in memory. It is a Kysely
 * instance with `isPostgres`, the driver's own `pool` or `sqlite`, and `transact(work)`.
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
