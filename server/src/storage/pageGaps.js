import { fdatasyncSync, readSync, writeSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

// SQLite zeroes a deleted row. But when it packed that row's page afresh, it may have left a copy in the page's
// unallocated space, which no SQL reaches short of VACUUM. This zeroes that space in the file, and touches nothing that
// SQLite reads. The layout is in https://sqlite.org/fileformat2.html#b_tree_pages.

const LEAF_TYPES = [0x0a, 0x0d];
const LEAF_HEADER_BYTES = 8;
/** An overflow page starts with a page's number, which from here on (687 GB) could be taken for a leaf's type. */
const MOST_PAGES = 0x0a000000;
/** This page holds nothing, and Windows won't let it be read. */
const LOCK_BYTES_AT = 2 ** 30;
const PAGES_A_STEP = 512;
const REST_MS = 5;

const unallocatedIn = (page) =>
  page.subarray(LEAF_HEADER_BYTES + 2 * page.readUInt16BE(3), page.readUInt16BE(5) || page.length);

function zeroGaps(file, from, pageSize) {
  const page = Buffer.alloc(pageSize);
  for (let position = from * pageSize; position < (from + PAGES_A_STEP) * pageSize; position += pageSize) {
    if (position === LOCK_BYTES_AT || readSync(file, page, { position }) < pageSize) continue;
    if (!LEAF_TYPES.includes(page[0])) continue;
    const gap = unallocatedIn(page);
    if (gap.some(Boolean)) writeSync(file, gap.fill(0), { position: position + gap.byteOffset });
  }
  fdatasyncSync(file);
}

/** Only a checkpoint writes to the file, and none can while the log is all copied and this holds the write lock. */
function whileNothingWrites(sqlite, work) {
  const version = () => sqlite.pragma('data_version', { simple: true });
  const before = version();
  const [{ busy, log, checkpointed }] = sqlite.pragma('wal_checkpoint(passive)');
  if (busy || checkpointed < log) return false;
  return sqlite
    .transaction(() => {
      if (version() !== before) return false;
      work();
      return true;
    })
    .immediate();
}

/** Goes through the whole file in short steps, and waits for any backup. */
export async function zeroPageGaps(db, isStopped) {
  const { sqlite } = db;
  const pageSize = sqlite.pragma('page_size', { simple: true });
  let [next, count] = [0, 1];

  async function step() {
    count = sqlite.pragma('page_count', { simple: true });
    if (count >= MOST_PAGES) return void (next = count);
    if (!whileNothingWrites(sqlite, () => zeroGaps(db.fileDescriptor(), next, pageSize))) return;
    next += PAGES_A_STEP;
    // Its cached pages still have their gaps, and would be written back.
    sqlite.pragma('shrink_memory');
  }

  while (next < count && !isStopped()) {
    await db.connection().execute(step);
    await sleep(REST_MS);
  }
}
