import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { prepared } from './prepared.js';

/** 6 MB. */
const MOST_PAGES = 1500;

const pagesInUse = prepared((db) =>
  db.selectFrom(['pragma_page_count', 'pragma_freelist_count']).select(sql`page_count - freelist_count`.as('pages')),
);

/** Work that changes many old rows in steps calls this after each, or they would add up to one long checkpoint. */
export async function checkpoint(db) {
  if (!db.isPostgres) await sql`pragma wal_checkpoint(passive)`.execute(db);
}

/**
 * A checkpoint stops the server while it copies each page of SQLite's log to the database. The log is allowed to grow
 * long because usual commits change the same pages again and again. Pages that are added or freed all differ, so a
 * checkpoint comes early once there are many of those.
 * @returns {() => Promise<boolean>} call it after a commit; gives whether there was a checkpoint
 */
export function earlyCheckpoints(db, log) {
  let pagesAtLast;

  async function checkpointIfDue() {
    const [{ pages }] = await pagesInUse(db);
    if (Math.abs(pages - (pagesAtLast ??= pages)) < MOST_PAGES) return false;
    pagesAtLast = pages;
    // The commit's answers are sent first.
    await nextTurn();
    await checkpoint(db);
    return true;
  }

  // As on a full disk. The log keeps its pages until a later one.
  return () => checkpointIfDue().catch((err) => void log?.warn({ err }, 'checkpoint failed'));
}
