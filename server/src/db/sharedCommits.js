import { setImmediate as nextTurn } from 'node:timers/promises';

import { letRequestsIn } from '../core/queues.js';
import { earlyCheckpoints } from './checkpoints.js';

/** None of a group is answered before all have run, so a backlog is worked off in parts. */
const LARGEST_GROUP = 32;
/** A group that has run for this long takes no more, and other companies then go first. */
const SLOW_GROUP_MS = 40;

/**
 * SQLite's transactions. A commit stops the server's one thread until the disk has synced, and takes longer than the
 * work before it. So those asked for in one turn of the event loop run in order, each in a savepoint, and share a
 * commit: the busier the server, the less each costs. The connection is held throughout, so nothing else can read what
 * is not yet on the disk.
 * @returns {(work: (tx: object) => Promise<unknown>, companyId?: string) => Promise<unknown>} settles after the commit
 */
export function sharedCommits(db, log) {
  const [mark, undo, release] = ['savepoint', 'rollback to', 'release'].map((verb) => db.sqlite.prepare(`${verb} one`));
  const checkpointIfDue = earlyCheckpoints(db, log);
  const waiting = [];
  let draining = false;

  /** Gives the function that tells the caller how it went. */
  async function runInSavepoint(tx, { work, resolve, reject }) {
    mark.run();
    try {
      const result = await work(tx);
      release.run();
      return () => resolve(result);
    } catch (error) {
      // On a full disk SQLite has rolled back the whole group.
      if (!db.sqlite.inTransaction) throw error;
      undo.run();
      release.run();
      return () => reject(error);
    }
  }

  /** A savepoint copies every page that it changes, which one transaction alone has no need of. */
  const commitAlone = ({ work, resolve, reject }) => db.transaction().execute(work).then(resolve, reject);

  /** Those that there was no time for go back to waiting. */
  async function commitTogether(group, isSlow) {
    const answers = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const entry of group) {
          answers.push(await runInSavepoint(tx, entry));
          if (isSlow()) waiting.unshift(...group.splice(answers.length));
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      // Refusals too, since one may rest on a row that was never stored.
      for (const { reject } of group) reject(error);
    }
  }

  /** Puts a group's companies behind all others. Gives whether any of those is waiting. */
  async function giveWay(group) {
    await letRequestsIn();
    const served = new Set(group.map(({ companyId }) => companyId));
    waiting.sort((a, b) => served.has(a.companyId) - served.has(b.companyId));
    return waiting.some(({ companyId }) => !served.has(companyId));
  }

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      const [group, started] = [waiting.splice(0, LARGEST_GROUP), performance.now()];
      const isSlow = () => performance.now() - started > SLOW_GROUP_MS;
      await (group.length > 1 ? commitTogether(group, isSlow) : commitAlone(group[0]));
      const othersWereHeldUp = isSlow() && (await giveWay(group));
      if (!othersWereHeldUp && (await checkpointIfDue())) await giveWay(group);
    }
    draining = false;
  }

  return (work, companyId) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, companyId, resolve, reject });
      if (!draining) drain();
    });
}
