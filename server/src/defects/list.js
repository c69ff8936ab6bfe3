import { sql } from 'kysely';

import { DEFECT_STATUSES, LIMITS, SEVERITIES, severityRank } from '#domain';

import { problems } from '../core/problems.js';
import { dayBounds } from '../core/zones.js';
import { isAdmin } from '../http/access.js';
import { pageOf, readCursor } from '../http/cursor.js';
import { lister } from '../records/listing.js';
import { presentDefect, selectDefects } from './queries.js';

const UNRESOLVED = ['open', 'acknowledged'];
const STATUS_GROUPS = { any: DEFECT_STATUSES, unresolved: UNRESOLVED };

const statusIn = (statuses) => sql`status in (${sql.join(statuses.map(sql.lit))})`;

/**
 * The faults that match by one of their repeats. A repeat is resolved when its fault is. The cast keeps SQLite on the
 * small indexes of repeats, and off those of the vehicle's whole history.
 */
function foundByRepeat({ scope, statuses, p }) {
  const alike = DEFECT_STATUSES.filter((status) =>
    statuses.some((asked) => (asked === 'resolved') === (status === 'resolved')),
  );
  const conditions = [
    scope.includes('driver_id')
      ? sql`driver_id = ${p.driver_id} and ${statusIn(alike)}`
      : sql`company_id = ${p.company_id}`,
    ...(scope.includes('vehicle_id') ? [sql`cast(vehicle_id as text) = ${p.vehicle_id}`] : []),
    sql`repeat_of is not null and created_at >= ${p.since} and created_at < ${p.until}`,
  ];
  return sql`id in (select repeat_of from defects where ${sql.join(conditions, sql` and `)}) and ${statusIn(statuses)}`;
}

const list = { table: 'defects', date: 'created_at', select: selectDefects };
const readReports = lister(list);
const readFaults = lister({ ...list, only: sql`repeat_of is null` });
const readFaultsByAnyReport = lister({ ...list, only: sql`repeat_of is null`, also: foundByRepeat });

function readerFor(caller, { driver_id, from }) {
  if (!isAdmin(caller)) return readReports;
  return driver_id || from ? readFaultsByAnyReport : readFaults;
}

const URGENCY = sql`case defects.severity ${sql.join(
  SEVERITIES.map((severity) => sql`when ${sql.lit(severity)} then ${sql.lit(-severityRank(severity))}`),
  sql` `,
)} end`;

/** This list's cursor is the last row's severity, a dot, and the usual cursor. */
function afterCursor(cursor) {
  const [severity, rest = ''] = cursor.split('.');
  if (!SEVERITIES.includes(severity)) throw problems.invalid({ cursor: 'cursor is not one that this list gave.' });
  const { at, id } = readCursor(rest);
  return sql`(${URGENCY}, defects.created_at, defects.id) > (${sql.lit(-severityRank(severity))}, ${at}, ${id})`;
}

function hasReport({ driver_id, from, to }, zone) {
  const matches = (table) => [
    ...(driver_id ? [sql`${sql.ref(`${table}.driver_id`)} = ${driver_id}`] : []),
    ...(from ? [sql`${sql.ref(`${table}.created_at`)} >= ${dayBounds(zone, from).start}`] : []),
    ...(to ? [sql`${sql.ref(`${table}.created_at`)} < ${dayBounds(zone, to).end}`] : []),
    sql`true`,
  ];
  const [first, repeat] = ['defects', 'repeats'].map((table) => sql.join(matches(table), sql` and `));
  return sql`((${first}) or exists (select 1 from defects as repeats where repeats.repeat_of = defects.id and ${repeat}))`;
}

/** The workshop's list: unresolved faults, the worst first and then the oldest. */
async function readWorstFirst(db, caller, { status, ...filters }) {
  if (!isAdmin(caller)) throw problems.noAccess();
  if (status !== 'unresolved') throw problems.invalid({ order: 'order=worst needs status=unresolved.' });
  const rows = await selectDefects(db)
    .where('defects.company_id', '=', caller.company.id)
    .where(sql`defects.${statusIn(UNRESOLVED)} and defects.repeat_of is null`)
    .where(hasReport(filters, caller.company.timezone))
    .$if(Boolean(filters.vehicle_id), (query) => query.where('defects.vehicle_id', '=', filters.vehicle_id))
    .$if(Boolean(filters.cursor), (query) => query.where(afterCursor(filters.cursor)))
    .orderBy(URGENCY)
    .orderBy('defects.created_at')
    .orderBy('defects.id')
    .limit(LIMITS.pageSize + 1)
    .execute();
  const { items, next_cursor } = pageOf(rows, 'created_at');
  return { items, next_cursor: next_cursor && `${items.at(-1).severity}.${next_cursor}` };
}

const statusesOf = (status = 'any') => STATUS_GROUPS[status] ?? [status];

export const countDefects = (db, caller, filters) =>
  readerFor(caller, filters).count(db, caller, filters, { statuses: statusesOf(filters.status) });

/** Admins get each fault once, found by any of its reports. A driver gets each of their own reports. */
export async function listDefects(db, caller, { order, status, ...filters }, size) {
  const page =
    order === 'worst'
      ? await readWorstFirst(db, caller, { status, ...filters })
      : await readerFor(caller, filters).page(db, caller, filters, { statuses: statusesOf(status), size });
  return { ...page, items: page.items.map((row) => presentDefect(caller, row)) };
}
