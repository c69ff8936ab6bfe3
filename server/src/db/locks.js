import { hash } from 'node:crypto';

import { together } from './together.js';

// SQLite has one writer at a time and needs no lock. On PostgreSQL each company has an advisory lock, which a
// transaction takes first and holds until it ends.

/** A lock's number, which is safe to write into SQL. Two companies that share one would only wait for each other. */
const keyOf = (companyId) => parseInt(hash('md5', companyId).slice(0, 13), 16);

const lockSql = (companyId) => `select pg_advisory_xact_lock(${keyOf(companyId)})`;

/** Takes a company's lock inside a transaction that spans several. Take them in the order of their ids. */
export async function lockCompany(tx, id) {
  if (tx.isPostgres) await tx.runPrepared({ sql: lockSql(id) });
}

/** Runs `work(tx)` in a transaction while nothing else in the company is written. For `read`, see `transact`. */
export const inCompany = (db, companyId, work, read) =>
  db.transact(work, { companyId, locks: lockSql(companyId), read });

/** `inCompany` for a request, and the usual way to write. The caller's access is checked again once the lock is held. */
export const asCaller = (db, caller, work) =>
  inCompany(db, caller.company.id, async (tx) => {
    await caller.confirm(tx);
    return work(tx);
  });

async function tryLocks(tx, companyIds) {
  if (!tx.isPostgres) return companyIds;
  const attempts = companyIds.map((id) => `pg_try_advisory_xact_lock(${keyOf(id)})`);
  const [{ taken }] = await tx.runPrepared({ sql: `select array[${attempts}] as taken` });
  return companyIds.filter((_, index) => taken[index]);
}

/**
 * `inCompany` for those of several companies whose locks nobody holds or waits for. `work(tx, found, freeIds)` must
 * leave the others alone. It is not run again if it meets a locked row.
 */
export const inFreeCompanies = (db, companyIds, work, read) =>
  db.transact((tx, [freeIds, found]) => work(tx, found, freeIds), {
    read: (tx) => together([tryLocks(tx, companyIds), read(tx)]),
    retryFor: 0,
  });
