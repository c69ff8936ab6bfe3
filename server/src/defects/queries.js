import { DEFECT_STATUSES } from '#domain';

import { prepared, preparedByShape } from '../db/prepared.js';
import { isAdmin } from '../http/access.js';
import { lister } from '../records/listing.js';
import { presentRecord, selectRecords } from '../records/queries.js';

// Every report is a row. A fault's first report is the root of its repeats: their `repeat_of` names it, its `severity`
// is the group's highest, and every row of the group carries the same status.

const selectDefects = (db) =>
  selectRecords(db, 'defects')
    .leftJoin('members as acknowledger', 'acknowledger.id', 'defects.acknowledged_by')
    .leftJoin('members as resolver', 'resolver.id', 'defects.resolved_by')
    .select(['acknowledger.display_name as acknowledged_by_name', 'resolver.display_name as resolved_by_name']);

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
    repeat_of: row.repeat_of,
    repeat_count: row.repeat_count,
    photo_count: Math.max(row.photo_count, row.photo_ids.length),
    photo_paths: row.photo_ids.map((photoId) => `/defects/${row.id}/photos/${photoId}`),
    status: row.status,
    acknowledged_at: row.acknowledged_at,
    acknowledged_by_name: row.acknowledged_by_name ?? null,
    resolved_at: row.resolved_at,
    resolved_by: row.resolved_by,
    resolved_by_name: row.resolved_by_name ?? null,
    resolution_note: row.resolution_note,
    created_at: row.created_at,
  });

/** Admins see a fault at the highest severity of its repeats, with the words that went with it. */
export const presentDefect = (caller, row) =>
  isAdmin(caller)
    ? {
        ...presentReport(row),
        severity: row.severity,
        worst_description: row.worst_description,
        worsened: row.worsened,
      }
    : presentReport(row);

const defectById = prepared((db, p) => selectDefects(db).where('defects.id', '=', p.id));

export const findDefect = async (db, id) => (await defectById(db, { id }))[0];

export const findRoot = async (db, defect) => (defect.repeat_of ? findDefect(db, defect.repeat_of) : defect);

const queryByColumn = preparedByShape();

/** The reports whose `prestart_id`, `shift_id` or `repeat_of` is this id, oldest first. */
export async function defectsOf(db, column, id) {
  const query = queryByColumn(column, (builder, p) =>
    selectDefects(builder).where(`defects.${column}`, '=', p.id).orderBy('defects.created_at').orderBy('position'),
  );
  return (await query(db, { id })).map(presentReport);
}

const readPage = lister({ table: 'defects', date: 'created_at', select: selectDefects });

const STATUS_GROUPS = { any: DEFECT_STATUSES, unresolved: ['open', 'acknowledged'] };

export async function listDefects(db, caller, { status = 'any', ...filters }) {
  const statuses = STATUS_GROUPS[status] ?? [status];
  const page = await readPage(db, caller, filters, { statuses, rootsOnly: isAdmin(caller) });
  return { ...page, items: page.items.map((row) => presentDefect(caller, row)) };
}
