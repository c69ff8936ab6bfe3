import { setImmediate as nextTurn } from 'node:timers/promises';

/** None of a group is answered before all have run, so a backlog is worked off in parts. */
const LARGEST_GROUP = 32;

/**
 * SQLite's transactions. A commit stops the server's one thread until the disk has synced, and takes longer than the
 * work before it. So those asked for in one turn of the event loop run in order, each in a savepoint, and share a
 * commit: the busier the server, the less each costs. The connection is held throughout, so nothing else can read what
 * is not yet on the disk.
 * @returns {(work: (tx: object) => Promise<unknown>) => Promise<unknown>} settles only after the commit
 */
export function sharedCommits(db) {
  const [mark, undo, release] = ['savepoint', 'rollback to', 'release'].map((verb) => db.sqlite.prepare(`${verb} one`));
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

  async function commitTogether(group) {
    const answers = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const entry of group) answers.push(await runInSavepoint(tx, entry));
      });
      for (const answer of answers) answer();
    } catch (error) {
      // Refusals too, since one may rest on a row that was never stored.
      for (const { reject } of group) reject(error);
    }
  }

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      await nextTurn();
      const group = waiting.splice(0, LARGEST_GROUP);
      await (group.length > 1 ? commitTogether(group) : commitAlone(group[0]));
    }
    draining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!draining) drain();
    });
}
