import { setImmediate as nextTurn } from 'node:timers/promises';

import { SECOND } from '#domain';

import { readTables } from '../db/schema.js';
import { removeDeletedCompanies } from './deletion.js';

/** Writing a larger table afresh would hold up other requests. */
const LARGEST_REWRITE = 25_000;

/** Runs `work` with a setting of SQLite's changed, while nothing else has the connection. */
const withPragma = (db, name, value, work) =>
  db.connection().execute(async () => {
    const usual = db.sqlite.pragma(name, { simple: true });
    db.sqlite.pragma(`${name} = ${value}`);
    try {
      return work(db.sqlite);
    } finally {
      db.sqlite.pragma(`${name} = ${usual}`);
    }
  });

/** SQLite zeroes a deleted row, but not the copy that it may have left behind when it moved between pages earlier. */
const rewrite = (db, table) =>
  withPragma(db, 'foreign_keys', 'off', (sqlite) => {
    if (sqlite.prepare(`select 1 from ${table} limit 1 offset ${LARGEST_REWRITE}`).get()) return;
    const statements = `create temp table kept as select * from ${table}; delete from ${table};
      insert into ${table} select * from kept; drop table kept`;
    sqlite.transaction(() => sqlite.exec(statements)).immediate();
  });

export async function rewritePeopleAndCompanies(db) {
  for (const { name, columns } of await readTables(db)) {
    if (name !== 'companies' && !columns.some((column) => column.name === 'phone')) continue;
    await rewrite(db, name);
    await nextTurn();
  }
}

/** The log keeps old copies of pages. It can't be emptied while a backup reads it. Gives whether it was. */
export const emptyLog = (db, { waitMs = 0 } = {}) =>
  withPragma(db, 'busy_timeout', waitMs, (sqlite) => sqlite.pragma('wal_checkpoint(truncate)', { simple: true }) === 0);

/**
 * Finishes deletions in the background: a company's records, and on SQLite what its files still hold of them.
 * @returns {() => void} call it after a company or an account has been deleted
 */
export function startErasure({ db, jobs }) {
  const hasFiles = db.sqlite?.memory === false;
  // The last run may have been killed before it was done.
  const owed = { rewrite: hasFiles, emptyLog: false };

  async function cleanFiles() {
    if (owed.rewrite) {
      Object.assign(owed, { rewrite: false, emptyLog: true });
      await rewritePeopleAndCompanies(db).catch((error) => {
        owed.rewrite = true;
        throw error;
      });
    }
    if (owed.emptyLog) owed.emptyLog = !(await emptyLog(db));
  }

  // Apart, so that an account never waits for a large company.
  const clean = jobs.add('erase from files', 5 * SECOND, cleanFiles);
  const remove = jobs.add('remove deleted companies', 5 * SECOND, async () => {
    if (!(await removeDeletedCompanies(db, jobs.isStopped))) return;
    owed.rewrite = hasFiles;
    await clean();
  });

  return () => {
    owed.rewrite = hasFiles;
    clean();
    remove();
  };
}
