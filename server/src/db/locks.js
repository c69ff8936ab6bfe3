import { hash } from 'node:crypto';

// SQLite has one writer at a time and needs none of these. On PostgreSQL they are advisory locks, held until the
// transaction ends. Every transaction takes its locks first and in one order, so they can't deadlock: the company,
// then a driver, then a vehicle.

/** A lock's number, which is safe to write into SQL. Two names that share one would only wait for each other. */
const keyOf = (name) => parseInt(hash('md5', name).slice(0, 13), 16);

const exclusive = (name) => `pg_advisory_xact_lock(${keyOf(name)})`;
const shared = (name) => `pg_advisory_xact_lock_shared(${keyOf(name)})`;

const numberingOf = (companyId) => `alerts of ${companyId}`;

const select = async (tx, expression) => (await tx.runPrepared({ sql: `select ${expression} as value` }))[0].value;

/** Takes a company's lock inside a transaction that spans several. Take them in the order of their ids. */
export async function lockCompany(tx, id) {
  if (tx.isPostgres) await select(tx, exclusive(id));
}

/** Runs `work(tx)` in a transaction while nothing else in the company is written. */
export const inCompany = (db, companyId, work) =>
  db.transact(work, { companyId, locks: `select ${exclusive(companyId)}` });

/** `inCompany` for a request, and the usual way to write. The caller's access is checked again once the lock is held. */
export const asCaller = (db, caller, work) =>
  inCompany(db, caller.company.id, async (tx) => {
    await caller.confirm(tx);
    return work(tx);
  });

/**
 * Runs `read(tx)` and then `write(tx, found)` beside other drivers' work on other vehicles, but never beside
 * `inCompany`. It is for the morning's submits. They may read anything that only `inCompany` changes, and write only
 * this driver's and this vehicle's records. `tx.sharesCompany` tells alerts that they can't be numbered yet.
 */
export function inVehicle(db, { company_id, driver_id, vehicle_id }, { read, write }) {
  const locks = `select ${shared(company_id)}, ${exclusive(`driver ${driver_id}`)}, ${exclusive(`vehicle ${vehicle_id}`)}`;
  return db.transact(write, { companyId: company_id, locks, read, sharesCompany: db.isPostgres });
}

/** Runs `work(tx)` while nobody else can number the company's alerts. Submits carry on beside it. */
export const inAlertNumbering = (db, companyId, work) =>
  db.transact(work, { companyId, locks: `select ${shared(companyId)}, ${exclusive(numberingOf(companyId))}` });

/** The same locks for several companies, without waiting. @returns {Promise<string[]>} those whose locks were free */
export async function tryAlertNumbering(tx, companyIds) {
  const attempts = companyIds.map(
    (id) => `pg_try_advisory_xact_lock_shared(${keyOf(id)}) and pg_try_advisory_xact_lock(${keyOf(numberingOf(id))})`,
  );
  const taken = await select(tx, `array[${attempts}]`);
  return companyIds.filter((_, index) => taken[index]);
}
