import { chmodSync, copyFileSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';

import Database from 'better-sqlite3';

import { databaseFile, openDatabase } from '../db/open.js';

function using(file, work) {
  const sqlite = new Database(file, { fileMustExist: true, timeout: 1000 });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

function isOurDatabase(file, { check } = {}) {
  try {
    return using(file, (sqlite) => {
      sqlite.prepare('select 1 from migrations, prestarts limit 0').all();
      return !check || sqlite.pragma('integrity_check', { simple: true }) === 'ok';
    });
  } catch {
    return false;
  }
}

/** Every open connection holds a shared lock, so an exclusive one is refused while a server runs. */
function isInUse(file) {
  try {
    using(file, (sqlite) => sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit'));
    return false;
  } catch (error) {
    return error.code?.startsWith('SQLITE_BUSY') ?? false;
  }
}

async function flush(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Works in a folder beside `target`, so that the result arrives by one rename: whole, or not at all. */
async function besides(target, work) {
  mkdirSync(path.dirname(target), { recursive: true });
  const folder = mkdtempSync(`${target}.partial-`);
  try {
    return await work(folder, databaseFile(folder));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function liveFileOf({ databaseUrl, dataDir }) {
  if (databaseUrl) throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  return databaseFile(dataDir);
}

function checkReplaceable(file, live) {
  const [existing, source] = [file, live].map((each) => statSync(each, { throwIfNoEntry: false }));
  if (!source) throw new Error(`There is no database at ${live}. Set DATA_DIR to the server's data folder.`);
  if (!existing || existing.size === 0) return;
  if (existing.ino === source.ino && existing.dev === source.dev) throw new Error(`${file} is the live database.`);
  if (!isOurDatabase(file)) throw new Error(`${file} exists and is not an earlier backup. Choose another name.`);
}

/** Copies the database, photos and all, as it was at one moment. A running server is not held up. */
export async function backUp(config, file) {
  const live = liveFileOf(config);
  checkReplaceable(file, live);
  await besides(file, async (_, copy) => {
    using(live, (sqlite) => sqlite.prepare('vacuum into ?').run(copy));
    await flush(copy);
    renameSync(copy, file);
  });
}

function setAside(live) {
  const aside = `${live}.replaced-${new Date().toISOString().replaceAll(':', '')}`;
  const hadDatabase = existsSync(live);
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(live + suffix)) renameSync(live + suffix, aside + suffix);
  }
  return hadDatabase ? aside : null;
}

/**
 * Puts a backup in the database's place, once it has proved whole and been migrated.
 * @returns {Promise<string|null>} where the database that it replaced is kept
 */
export async function restore(config, file) {
  const live = liveFileOf(config);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${file}.`);
  return besides(live, async (dataDir, copy) => {
    copyFileSync(file, copy);
    chmodSync(copy, 0o600);
    if (!isOurDatabase(copy, { check: true })) throw new Error(`${file} is not a backup, or is damaged.`);
    await (await openDatabase({ dataDir })).destroy();
    await flush(copy);
    if (isInUse(live)) throw new Error('The server is running on this data folder. Stop it, then restore.');
    const replaced = setAside(live);
    renameSync(copy, live);
    return replaced;
  });
}
