import { existsSync, renameSync } from 'node:fs';

import Database from 'better-sqlite3';

import { databaseFile } from '../db/open.js';

export function using(file, work) {
  const sqlite = new Database(file, { fileMustExist: true, timeout: 1000 });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Keeps every other connection out until this one closes. Each open one holds a shared lock, and refuses this. */
export const lockOthersOut = (sqlite) => sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit');

export function isInUse(file) {
  try {
    using(file, lockOthersOut);
    return false;
  } catch (error) {
    return error.code?.startsWith('SQLITE_BUSY') ?? false;
  }
}

/** The data folder's database, for a command that must not start an empty one. */
export function existingDatabase(dataDir) {
  const file = databaseFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Set DATA_DIR to the server's data folder.`);
  return file;
}

/** Renames a database to `<name>.<why>-<time>`. @returns {string|null} that name, if there was one */
export function setAside(live, why) {
  const aside = `${live}.${why}-${new Date().toISOString().replaceAll(':', '')}`;
  const hadDatabase = existsSync(live);
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(live + suffix)) renameSync(live + suffix, aside + suffix);
  }
  return hadDatabase ? aside : null;
}
