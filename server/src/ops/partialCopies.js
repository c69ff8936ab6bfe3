import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { isInUse, lockOthersOut } from './sqliteFiles.js';

const PARTIAL = /\.partial-\w{6}$/;
/** An empty database that the folder's maker keeps locked. The system frees the lock however that process ends. */
const LOCK = 'prestart.lock';
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const remove = (folder) => rmSync(folder, { recursive: true, force: true, maxRetries: 3 });

/** Removes what killed backups and restores left in a folder. */
export function removePartialCopies(parent) {
  for (const entry of readdirSync(parent, { withFileTypes: true })) {
    if (!entry.isDirectory() || !PARTIAL.test(entry.name)) continue;
    const folder = path.join(parent, entry.name);
    try {
      const isOurs = readdirSync(folder).every((name) => name.startsWith('prestart.'));
      if (isOurs && !isInUse(path.join(folder, LOCK))) remove(folder);
    } catch (error) {
      // It is another user's, or has just been finished with.
      if (!['EACCES', 'EPERM', 'ENOENT'].includes(error.code)) throw error;
    }
  }
}

/** Runs `work(folder)` in a folder beside `target`, so that the result arrives by one rename: whole, or not at all. */
export async function besides(target, work) {
  mkdirSync(path.dirname(target), { recursive: true });
  removePartialCopies(path.dirname(target));
  let folder;
  function cleanUpAndEnd(signal) {
    remove(folder);
    process.kill(process.pid, signal);
  }
  for (const signal of SIGNALS) process.once(signal, cleanUpAndEnd);
  folder = mkdtempSync(`${target}.partial-`);
  const lock = lockOthersOut(new Database(path.join(folder, LOCK)));
  try {
    return await work(folder);
  } finally {
    lock.close();
    remove(folder);
    for (const signal of SIGNALS) process.off(signal, cleanUpAndEnd);
  }
}
