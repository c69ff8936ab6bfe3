import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { Kysely } from 'kysely';

import { asProblem, isDeadlock } from './errors.js';
import { loadMigrations, migrate } from './migrate.js';
import { sharedCommits } from './sharedCommits.js';

export const databaseFile = (dataDir) => path.join(dataDir, 'prestart.sqlite');

/** Only the driver in use is loaded, which keeps an idle server small. */
async function connect({ databaseUrl, dataDir, log }) {
  if (databaseUrl) return (await import('./postgres.js')).connectPostgres(databaseUrl, log);
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite.js')).connectSqlite(dataDir ? databaseFile(dataDir) : ':memory:');
}

function transactionsOn(db) {
  const run = db.isPostgres ? (work) => db.transaction().execute(work) : sharedCommits(db);

  /** Deleting a company or an account reaches rows in an order of its own, so PostgreSQL may undo a party to it. */
  return async function transact(work, retries = 2) {
    const hooks = [];
    const extras = { isPostgres: db.isPostgres, afterCommit: (hook) => hooks.push(hook) };
    let result;
    try {
      result = await run((tx) => work(Object.assign(tx, extras)));
    } catch (error) {
      if (isDeadlock(error) && retries > 0) return transact(work, retries - 1);
      throw asProblem(error);
    }
    for (const hook of hooks) hook();
    return result;
  };
}

/**
 * A migrated database: PostgreSQL with a URL, a SQLite file with a folder, else SQLite in memory. It is a Kysely
 * instance with `isPostgres`, the driver's own `pool` or `sqlite`, and `transact(work)`. `work` gets a transaction
 * with `afterCommit(hook)`, and must query only through it, because SQLite has one connection. It may be run
 * again after a deadlock, so what it does outside the database belongs in that hook.
 * @param {{databaseUrl?: string, dataDir?: string, log?: object, migrations?: object[]}} options all migrations by default
 */
export async function openDatabase(options = {}) {
  const { dialect, pool, sqlite } = await connect(options);
  const db = Object.assign(new Kysely({ dialect }), { isPostgres: Boolean(pool), pool, sqlite });
  db.transact = transactionsOn(db);
  try {
    await migrate(db, options.migrations ?? (await loadMigrations()));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
