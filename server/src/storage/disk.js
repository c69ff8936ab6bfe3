import { statfsSync } from 'node:fs';

import { sql } from 'kysely';

import { MEGABYTE } from './settings.js';

const USUAL_RESERVE = 2000 * MEGABYTE;
/** With less than this, the next write is likely to fail. */
const FULL_UNDER = MEGABYTE;

async function measure(db, { dataDir, storage }) {
  if (db.isPostgres) {
    if (!storage.databaseDisk) return null;
    const { rows } = await sql`select pg_database_size(current_database()) as bytes`.execute(db);
    return { size: storage.databaseDisk, free: storage.databaseDisk - rows[0].bytes };
  }
  if (!dataDir) return null;
  const { bsize, blocks, bavail } = statfsSync(dataDir);
  // SQLite's file never shrinks, but what was deleted from it is used again.
  const { rows } =
    await sql`select freelist_count * page_size as bytes from pragma_freelist_count, pragma_page_size`.execute(db);
  return { size: blocks * bsize, free: bavail * bsize + rows[0].bytes };
}

export const UNLIMITED_DISK = Object.freeze({ state: 'ok', free: Infinity });

/** @returns {Promise<{state: 'ok'|'low'|'full', free: number}>} for a disk that can't be seen, `UNLIMITED_DISK` */
export async function readDisk(db, config) {
  const disk = await measure(db, config);
  if (!disk) return UNLIMITED_DISK;
  const free = Math.max(disk.free, 0);
  const reserve = config.storage.diskReserve ?? Math.min(USUAL_RESERVE, disk.size / 10);
  if (free < FULL_UNDER) return { state: 'full', free };
  return { state: free < reserve ? 'low' : 'ok', free };
}
