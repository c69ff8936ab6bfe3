import { sql } from 'kysely';

import { countOf } from '../db/caps.js';
import { prepared } from '../db/prepared.js';
import { isAdmin } from '../http/access.js';
import { photoPaths } from '../records/attachments.js';
import { isUnfit } from '../records/criticals.js';
import { memberNameAt } from '../records/names.js';
import { presentRecord, selectRecords } from '../records/queries.js';

// Every report is a row. A fault's first report is the root of its repeats, whose `repeat_of` names it. The root caches
// the fault's current state (see facts.js). Each report has its own status and acknowledgement.

const SHOWN_REPORTS = 500;
const FOLLOWED_DUPLICATES = 5;

/** Read these from the root: a repeat's own are never brought up to date. */
export const SHARED_STATE = [
  ...['severity', 'worst_description', 'revision', 'worsened', 'overdue', 'deferred_until', 'deferral_note'],
  ...['resolved_at', 'resolved_by', 'resolution_note', 'outcome', 'repaired_by', 'job_ref', 'duplicate_of'],
];

/** Joins each row of `defects` to its fault's first report, as `root`. */
export const joinRoot = (query) =>
  query.leftJoin('defects as root', (join) => join.on('root.id', '=', sql`coalesce(defects.repeat_of, defects.id)`));

/** Reports with their faults' state, whose columns come last and so replace the report's own. */
export const selectDefects = (db) =>
  joinRoot(selectRecords(db, 'defects')).select([
    memberNameAt('defects.acknowledged_by', 'defects.acknowledged_at').as('acknowledged_by_name'),
    memberNameAt('root.resolved_by', 'root.resolved_at').as('resolved_by_name'),
    ...SHARED_STATE.map((column) => `root.${column}`),
  ]);

/** A report as its driver made it. */
export const presentReport = (row) =>
  presentRecord(row, {
    prestart_id: row.prestart_id,
    shift_id: row.shift_id,
    item_id: row.item_id,
    item_key: row.item_key,
    item_label: row.item_label,
    description: row.description,
    severity: row.reported_severity,
    reported_severity: row.reported_severity,
    current_severity: row.severity,
    revision: row.revision,
    repeat_of: row.repeat_of,
    worse: row.worse,
    follows: row.follows,
    repeat_count: row.repeat_count,
    photo_count: Math.max(row.photo_count, row.photo_ids.length),
    photo_paths: photoPaths(`/defects/${row.id}`, row.photo_ids),
    status: row.status,
    acknowledged_at: row.acknowledged_at,
    acknowledged_by_name: row.acknowledged_by_name ?? null,
    deferred_until: row.deferred_until,
    deferral_note: row.deferral_note,
    resolved_at: row.resolved_at,
    resolved_by: row.resolved_by,
    resolved_by_name: row.resolved_by_name ?? null,
    resolution_note: row.resolution_note,
    outcome: row.outcome,
    repaired_by: row.repaired_by,
    job_ref: row.job_ref,
    duplicate_of: row.duplicate_of,
    created_at: row.created_at,
  });

/** Admins see a fault as it now is, in the words of its latest Worse report. */
export const presentDefect = (caller, row) =>
  isAdmin(caller)
    ? {
        ...presentReport(row),
        severity: row.severity,
        worst_description: row.worst_description,
        worsened: row.worsened,
        overdue: row.overdue,
      }
    : presentReport(row);

const defectById = prepared((db, p) => selectDefects(db).where('defects.id', '=', p.id));

export const findDefect = async (db, id) => (await defectById(db, { id }))[0];

export const findRoot = async (db, defect) => (defect.repeat_of ? findDefect(db, defect.repeat_of) : defect);

/**
 * The fault that a report names: for a duplicate, the one that was kept. It may not have arrived yet, as after a
 * restore, and then only its id is known. Another vehicle's is passed over.
 * @returns {Promise<{root?: object, id: string|null}>}
 */
export async function namedFault(tx, vehicleId, { repeat_of }) {
  const named = repeat_of && (await findDefect(tx, repeat_of));
  if (!named) return { id: repeat_of };
  if (named.vehicle_id !== vehicleId) return { id: null };
  let root = await findRoot(tx, named);
  for (let step = 0; root.duplicate_of && step < FOLLOWED_DUPLICATES; step += 1)
    root = await findDefect(tx, root.duplicate_of);
  return { root, id: root.id };
}

const inOrder = (db) => selectDefects(db).orderBy('defects.created_at').orderBy('defects.position');

/** The reports whose `prestart_id`, `shift_id` or `repeat_of` is this id, oldest first. */
export const defectsOf = async (db, column, id) =>
  (await inOrder(db).where(`defects.${column}`, '=', id).execute()).map(presentReport);

/** The same for an answer: at most the worst and newest few hundred, and how many more there are. */
export async function worstReportsOf(db, column, id) {
  const all = db.selectFrom('defects').where(column, '=', id);
  const worst = all.select('id').orderBy('reported_severity').orderBy('created_at', 'desc').limit(SHOWN_REPORTS);
  const rows = await inOrder(db).where('defects.id', 'in', worst).execute();
  const unlisted = rows.length < SHOWN_REPORTS ? 0 : (await countOf(all)) - rows.length;
  return { reports: rows.map(presentReport), unlisted };
}

/** Each driver's latest report of a fault, or their latest with a `status`. */
export function latestReportsOf(db, rootId, status) {
  const ranked = db
    .selectFrom('defects')
    .select([
      'id',
      sql`row_number() over (partition by driver_id order by created_at desc, repeat_of is null)`.as('rank'),
    ])
    .where((eb) => eb('id', '=', rootId).or('repeat_of', '=', rootId))
    .$if(Boolean(status), (reports) => reports.where('status', '=', status));
  const latest = db.selectFrom(ranked.as('ranked')).select('id').where('rank', '=', 1);
  return inOrder(db).where('defects.id', 'in', latest).execute();
}

/** Whether a fault's vehicle has another unresolved Critical fault. */
export async function hasOtherCritical(db, { id, vehicle_id }) {
  const { any } = await db.selectNoFrom(isUnfit(vehicle_id, id).as('any')).executeTakeFirst();
  return Boolean(any);
}
