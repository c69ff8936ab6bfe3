import { sql } from 'kysely';

import { SECOND, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { isEstablished } from '../gateways/strangers.js';
import { UNLIMITED_DISK, readDisk } from './disk.js';

// Transactions count what they insert (see db/open.js). The counts are added to `companies` every few seconds, so a
// submit needs no statement for them, and are read back from there, so every server knows of the others'.

const WARN_FROM = 0.9;
/** On a low disk, no company's day may take more than this share of what is left. */
const SHARE_OF_FREE = 1 / 20;
/** When a company has used its allowance, Critical faults have this many times as much. */
const CRITICAL_ALLOWANCES = 2;

/** Knows how much room each company and the disk have, and refuses what there is none for. */
export async function watchStorage({ db, clock, config, log, jobs }) {
  const limits = config.storage;
  const today = () => toIso(clock.now()).slice(0, 10);
  let disk = UNLIMITED_DISK;
  /** The companies that are anywhere near a limit: `{used, usedToday, quota}` by id. */
  let known = new Map();

  function usageOf(companyId) {
    const { used = 0, usedToday = 0, quota = limits.newCompanyQuota } = known.get(companyId) ?? {};
    const unsaved = db.storedBytes.get(companyId) ?? 0;
    return { used: used + unsaved, usedToday: usedToday + unsaved, quota };
  }

  /** @returns {'disk_low'|'quota_reached'|null} */
  function shortageOf(companyId) {
    const { used, quota } = usageOf(companyId);
    if (used >= quota) return 'quota_reached';
    return disk.state === 'ok' ? null : 'disk_low';
  }

  /** Only what a company stores while it is short of room counts against its day's allowance. */
  function add(tx, id, bytes) {
    const wasShort = disk.state !== 'ok' || known.get(id)?.used >= known.get(id)?.quota;
    const allowance = {
      allowance_day: today(),
      allowance_bytes: sql`case when allowance_day = ${today()} then allowance_bytes else 0 end + ${bytes}`,
    };
    const change = { stored_bytes: sql`stored_bytes + ${bytes}`, ...(wasShort && allowance) };
    return tx.updateTable('companies').set(change).where('id', '=', id).execute();
  }

  async function readKnown() {
    const rows = await db
      .selectFrom('companies')
      .select(['id', 'stored_bytes', 'allowance_day', 'allowance_bytes'])
      .where((eb) => eb('stored_bytes', '>=', Math.floor(limits.newCompanyQuota / 2)).or('allowance_day', '=', today()))
      .execute();
    const companies = new Map();
    for (const { id, stored_bytes: used, allowance_day, allowance_bytes } of rows) {
      const quota = (await isEstablished(db, config, id, clock.now())) ? limits.quota : limits.newCompanyQuota;
      companies.set(id, { used, usedToday: allowance_day === today() ? allowance_bytes : 0, quota });
    }
    return companies;
  }

  async function checkDisk() {
    const before = disk.state;
    disk = await readDisk(db, config);
    if (disk.state === before) return;
    if (disk.state === 'ok') log.info('the disk has room again');
    else log.warn({ freeBytes: disk.free }, `the disk is ${disk.state}: photos and location points wait`);
  }

  /** In the order of their ids, so that two servers can't deadlock. */
  async function save() {
    const counts = [...db.storedBytes].sort();
    if (counts.length === 0) return;
    await db.transact(async (tx) => {
      for (const [id, bytes] of counts) await add(tx, id, bytes);
    });
    for (const [id, bytes] of counts) {
      const since = db.storedBytes.get(id) - bytes;
      if (since > 0) db.storedBytes.set(id, since);
      else db.storedBytes.delete(id);
    }
  }

  async function read() {
    await checkDisk();
    known = await readKnown();
  }
  await read();
  jobs.add('storage', 5 * SECOND, () => save().finally(read));

  return {
    save,
    diskState: () => disk.state,

    /** What a company's admins should be told, or null. */
    warningFor(companyId) {
      const { used, quota } = usageOf(companyId);
      const reason = shortageOf(companyId) ?? (used >= quota * WARN_FROM ? 'quota_near' : null);
      return reason && { reason, used_bytes: used, quota_bytes: quota };
    },

    /** @param {'bulk'|'record'|'critical'} kind of write. Bulk is photos and location points, which wait first. */
    refuseIfNoRoom(companyId, kind) {
      const shortage = shortageOf(companyId);
      if (!shortage) return;
      const allowance = Math.min(limits.dailyAllowance, disk.free * SHARE_OF_FREE);
      const room = { bulk: 0, record: allowance, critical: allowance * CRITICAL_ALLOWANCES }[kind];
      if (usageOf(companyId).usedToday < room) return;
      throw shortage === 'disk_low' ? problems.diskFull() : problems.quotaReached();
    },
  };
}
