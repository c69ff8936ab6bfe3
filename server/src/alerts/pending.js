import { SECOND, oneAtATime } from '#domain';

import { inAlertNumbering, tryAlertNumbering } from '../db/locks.js';
import { isAnyOf, prepared, queueInsert } from '../db/prepared.js';

// Numbering makes a company's alerts take turns. So that its submits need not, each stores its events in
// `pending_alerts` and commits, and one transaction then numbers all that have gathered.

const deletePending = prepared((db, p) =>
  db
    .deleteFrom('pending_alerts')
    .where(isAnyOf(db, 'company_id', p.companyIds))
    .returningAll(),
);

/** @returns {Promise<import('./write.js').Cause[]>} oldest first; the caller must write them in this transaction */
export const takePending = async (tx, companyIds) =>
  tx.isPostgres ? (await deletePending(tx, { companyIds })).sort((a, b) => a.id - b.id) : [];

/** @param {(tx: object, causes: import('./write.js').Cause[]) => Promise<void>} write */
export function createPendingAlerts({ db, log, jobs }, write) {
  const due = new Set();

  async function writePending(tx, companyIds) {
    await write(tx, await takePending(tx, companyIds));
    return companyIds;
  }

  function reportFailure(err) {
    log.error({ err }, 'alerts could not be numbered yet');
    return [];
  }

  /** It waits for no lock, so one company can't hold up the others. Gives the companies that it numbered. */
  const numberBatch = oneAtATime(async () => {
    if (due.size === 0) return [];
    const companyIds = [...due];
    due.clear();
    return db.transact(writePending, { read: (tx) => tryAlertNumbering(tx, companyIds) }).catch(reportFailure);
  });

  /** Companies that a batch had to skip. All who wait for one share a pass, and so one connection. */
  const skipped = new Map();

  async function numberAlone(companyId) {
    const waitAndWrite = () => inAlertNumbering(db, companyId, (tx) => writePending(tx, [companyId]));
    const run = skipped.get(companyId) ?? oneAtATime(() => waitAndWrite().catch(reportFailure));
    skipped.set(companyId, run);
    await run();
    skipped.delete(companyId);
  }

  /** It never fails: the events are stored, and the job below tries again. */
  async function number(companyId) {
    due.add(companyId);
    if (!(await numberBatch()).includes(companyId)) await numberAlone(companyId);
  }

  /** Picks up what a server left when it died between a commit and its numbering. */
  async function numberLeftovers() {
    const companies = await db.selectFrom('pending_alerts').select('company_id').distinct().execute();
    await Promise.all(companies.map((company) => number(company.company_id)));
  }
  if (db.isPostgres) jobs.add('pending alerts', SECOND, numberLeftovers);

  return {
    start: () => db.isPostgres && numberLeftovers(),

    /** The cause is answered once its alerts are numbered, so whoever then reads the list finds them. */
    add(tx, cause) {
      queueInsert(tx, 'pending_alerts', [cause]);
      tx.afterCommit(() => number(cause.company_id));
    },
  };
}
