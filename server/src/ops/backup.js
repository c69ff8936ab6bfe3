import { once } from 'node:events';
import { chmodSync, renameSync, statSync } from 'node:fs';
import { copyFile, open } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import { databaseFile, openDatabase } from '../db/open.js';
import { restoredAccessIn } from './restoredAccess.js';
import { besides } from './partialCopies.js';
import { existingDatabase, isInUse, setAside, using } from './sqliteFiles.js';

async function runInThread(file, sql, ...values) {
  const thread = new Worker(new URL('./sqliteThread.js', import.meta.url), { workerData: { file, sql, values } });
  const [{ answer, failure }] = await once(thread, 'message');
  if (failure) throw new Error(failure);
  return answer;
}

function isOurDatabase(file) {
  try {
    return Boolean(using(file, (sqlite) => sqlite.prepare('select 1 from migrations, prestarts limit 0').all()));
  } catch {
    return false;
  }
}

const isWhole = async (file) => (await runInThread(file, 'pragma integrity_check').catch(() => null)) === 'ok';

async function flush(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

function dataDirOf({ databaseUrl, dataDir }) {
  if (databaseUrl) throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  return dataDir;
}

function checkReplaceable(file, live) {
  const [existing, source] = [file, live].map((each) => statSync(each, { throwIfNoEntry: false }));
  if (!existing || existing.size === 0) return;
  if (existing.ino === source.ino && existing.dev === source.dev) throw new Error(`${file} is the live database.`);
  if (!isOurDatabase(file)) throw new Error(`${file} exists and is not an earlier backup. Choose another name.`);
}

/** Copies the database, photos and all, as it was at one moment. A running server is not held up. */
export async function backUp(config, file) {
  const live = existingDatabase(dataDirOf(config));
  checkReplaceable(file, live);
  await besides(file, async (folder) => {
    const copy = databaseFile(folder);
    await runInThread(live, 'vacuum into ?', copy);
    await flush(copy);
    renameSync(copy, file);
  });
}

/**
 * Puts a backup in the database's place, once it has proved whole and been migrated.
 * @returns {Promise<{replaced: string|null, restoredAccess: string[]|null}>} where the database that it replaced is kept,
 *   and what restoredAccessIn makes of that
 */
export async function restore(config, file) {
  const live = databaseFile(dataDirOf(config));
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${file}.`);
  return besides(live, async (dataDir) => {
    const copy = databaseFile(dataDir);
    await copyFile(file, copy);
    chmodSync(copy, 0o600);
    if (!isOurDatabase(copy) || !(await isWhole(copy))) throw new Error(`${file} is not a backup, or is damaged.`);
    await (await openDatabase({ dataDir })).destroy();
    await flush(copy);
    if (isInUse(live)) throw new Error('The server is running on this data folder. Stop it, then restore.');
    const restoredAccess = restoredAccessIn(copy, live);
    const replaced = setAside(live, 'replaced');
    renameSync(copy, live);
    return { replaced, restoredAccess };
  });
}
