import { prepared } from './prepared.js';

/** It selects no column, so it is not waited for. The next statement runs, and reads, only once the lock is held. */
const lockRow = prepared((db, p) => db.selectFrom('companies').where('id', '=', p.id).forNoKeyUpdate());

/**
 * Makes a company's writes take turns until the transaction ends, as SQLite's already do. With one lock, taken first,
 * they can't deadlock, and each member's alerts are numbered in commit order.
 */
export async function lockCompany(tx, id) {
  if (tx.isPostgres) await lockRow(tx, { id });
}

/** Runs `work(tx)` in a transaction that holds the company's lock. */
export const inCompany = (db, companyId, work) =>
  db.transact(async (tx) => {
    await lockCompany(tx, companyId);
    return work(tx);
  });
