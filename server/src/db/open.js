import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND, backoffMs } from '#domain';

import { limitEach } from '../core/queues.js';
import { asProblem, isLockFailure } from './errors.js';
import { loadMigrations, migrate } from './migrate.js';
import { bytesOf } from './sizes.js';

export const databaseFile = (dataDir) => path.join(dataDir, 'prestart.sqlite');

/** The first database in memory, as it was when migrated. Copying it is much quicker than migrating the next. */
let emptyDatabase;

/** Only the driver in use is loaded, which keeps an idle server small. */
async function connect({ databaseUrl, dataDir, log }, contents = ':memory:') {
  if (databaseUrl) return (await import('./postgres.js')).connectPostgres(databaseUrl, log);
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite.js')).connectSqlite(dataDir ? databaseFile(dataDir) : contents, log);
}

/** Of PostgreSQL's ten connections. The rest of a company's transactions wait without one. */
const CONNECTIONS_A_COMPANY = 7;
/** Longer than PostgreSQL lets a frozen server keep its locks, and shorter than a phone waits. */
const RETRY_FOR = 18 * SECOND;
const RETRY_PAUSES = { first: 25, longest: 1.5 * SECOND, jitter: 0.5 };
/** What a transaction counts as storing besides the rows of `insertRows` and `queueInsert`. */
const OTHER_BYTES = 300;

const addTo = (counts, key, amount) => counts.set(key, (counts.get(key) ?? 0) + amount);

/** A transaction that meets a lock soon gives its connection back, so a stalled company can't use up the pool. */
async function retryWhileLocked(attempt, until) {
  for (let failures = 0; ; failures += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!isLockFailure(error) || performance.now() > until) throw asProblem(error);
      await sleep(backoffMs(failures, RETRY_PAUSES));
    }
  }
}

function transactionsOn(db, runTransaction) {
  const inCompanysTurn = limitEach(CONNECTIONS_A_COMPANY);

  /**
   * Runs `work(tx, found)` in a transaction. Most writes go through locks.js, which sets the options.
   *
   * `work` must query only through `tx`, because SQLite has one connection. On PostgreSQL, a transaction that has to
   * wait for a lock is undone, and `work` is then run again. What it does outside the database therefore belongs in
   * `tx.afterCommit(hook)`, whose hooks are awaited in turn.
   * @param {object} [options]
   * @param {string} [options.companyId] whose connections it uses, and whose storage
   * @param {string} [options.locks] SQL that PostgreSQL runs first
   * @param {(tx: object) => Promise<unknown>} [options.read] gives `found`. It must not write, since it shares a round
   *   trip with `begin` and the locks.
   * @param {number} [options.retryFor] how long it may keep meeting locks
   */
  return async function transact(work, { companyId, locks, read = async () => {}, retryFor = RETRY_FOR } = {}) {
    async function attempt() {
      const [hooks, stored] = [[], new Map(companyId && [[companyId, OTHER_BYTES]])];
      const extras = {
        companyId,
        afterCommit: (hook) => hooks.push(hook),
        countStored(rows, owner = companyId) {
          for (const row of rows) if (owner ?? row.company_id) addTo(stored, owner ?? row.company_id, bytesOf([row]));
        },
      };
      const write = (tx, found) => work(Object.assign(tx, extras), found);
      return { result: await runTransaction({ companyId, locks, read, write }), hooks, stored };
    }
    const until = performance.now() + retryFor;
    const run = () => retryWhileLocked(attempt, until);
    const { result, hooks, stored } = await (db.isPostgres && companyId ? inCompanysTurn(companyId, run) : run());
    for (const [owner, bytes] of stored) addTo(db.storedBytes, owner, bytes);
    for (const hook of hooks) await hook();
    return result;
  };
}

/**
 * A migrated database: PostgreSQL with a URL, a SQLite file with a folder, else SQLite in memory. It is a Kysely
 * instance with `isPostgres`, the driver's own `pool` or `sqlite`, `transact(work)`, and in `storedBytes` what
 * each company has stored since storage/usage.js last saved that.
 * @param {{databaseUrl?: string, dataDir?: string, log?: object, migrations?: object[]}} options all migrations by default
 */
export async function openDatabase(options = {}) {
  const isCopied = !options.databaseUrl && !options.dataDir && !options.migrations;
  const { db, runTransaction } = await connect(options, isCopied ? emptyDatabase : undefined);
  Object.assign(db, { transact: transactionsOn(db, runTransaction), storedBytes: new Map() });
  try {
    await migrate(db, options.migrations ?? (await loadMigrations()));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  if (isCopied) emptyDatabase ??= db.sqlite.serialize();
  return db;
}
