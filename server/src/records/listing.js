import { sql } from 'kysely';

import { LIMITS } from '#domain';

import { dayBounds } from '../core/zones.js';
import { preparedByShape } from '../db/prepared.js';
import { isAdmin } from '../http/access.js';
import { pageOf, readCursor } from '../http/cursor.js';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const EARLIEST = '1970-01-01T00:00:00.000Z';
const LATEST = '9999-01-01T00:00:00.000Z';

/** The last date and the cursor become one bound, so that a deep page starts where it is rather than scanning to it. */
function boundsOf({ from, to, cursor }, zone) {
  const since = from ? dayBounds(zone, from).start : EARLIEST;
  const until = to ? dayBounds(zone, to).end : LATEST;
  const byDate = { at: until, id: FIRST_ID };
  const byCursor = cursor && readCursor(cursor);
  return { since, until, ...(byCursor && byCursor.at < byDate.at ? byCursor : byDate) };
}

/**
 * Counts pre-starts, shifts or defects, and reads pages of them, newest first.
 * Each status is read from its own run of one index and
 * the runs are merged, so three indexes serve all eight filter combinations and no page scans a company's history.
 * @param {{table: string, date: string, select: Function, views?: Record<string, Function>}} list `select(db)` gives
 *   the columns and joins of a row. A view can be asked for as if it were a status, and gives its run's condition.
 *   `only` is a condition on every row, and `also` gives that of one more run, which has no lower date.
 */
export function lister({ table, date, select, views = {}, only = sql`true`, also }) {
  const queryOfShape = preparedByShape();
  const [id, at] = [sql.ref('id'), sql.ref(date)];

  /** The ids of the newest `size` rows that match, and of one more. */
  function newestIds({ scope, statuses, size }, p) {
    const rows = sql.lit(size + 1);
    // The cast keeps the planner on the index of the first column, which for a driver also holds the vehicle.
    const conditions = scope.map((column, index) =>
      index === 0 ? sql`${sql.ref(column)} = ${p[column]}` : sql`cast(${sql.ref(column)} as text) = ${p[column]}`,
    );
    const inScope = sql.join(conditions, sql` and `);
    const run = (condition) => sql`select * from (
      select ${id}, ${at} from ${sql.table(table)}
      where ${condition} and (${at}, ${id}) < (${p.at}, ${p.id})
      order by ${at} desc, ${id} desc limit ${rows}) as run`;
    const stored = (status) => sql`${inScope} and status = ${sql.lit(status)} and ${only}`;
    const runs = statuses.map((status) =>
      run(sql`${views[status]?.({ stored, scope, p }) ?? stored(status)} and ${at} >= ${p.since}`),
    );
    if (also) runs.push(run(also({ scope, statuses, p })));
    return sql`(
      select ${id} from (${sql.join(runs, also ? sql` union ` : sql` union all `)}) as runs order by ${at} desc, ${id} desc limit ${rows})`;
  }

  /** Runs `build(db, ids, p)` on the newest ids that match. */
  function runOn(name, build, db, caller, filters, { statuses, size }) {
    const driverId = filters.driver_id ?? (isAdmin(caller) ? undefined : caller.member.id);
    const values = { company_id: caller.company.id, driver_id: driverId, vehicle_id: filters.vehicle_id };
    const narrowed = ['driver_id', 'vehicle_id'].filter((column) => values[column]);
    const scope = narrowed.length > 0 ? narrowed : ['company_id'];
    const query = queryOfShape(`${name} ${size} ${scope} ${statuses}`, (builder, p) =>
      build(builder, newestIds({ scope, statuses, size }, p), p),
    );
    return query(db, { ...values, ...boundsOf(filters, caller.company.timezone) });
  }

  const selectPage = (db, ids) =>
    select(db).where(`${table}.id`, 'in', ids).orderBy(`${table}.${date}`, 'desc').orderBy(`${table}.id`, 'desc');

  const selectCount = (db, ids, p) =>
    db
      .selectFrom(table)
      .select(db.fn.countAll().as('count'))
      .where('id', 'in', ids)
      .where(sql`cast(company_id as text) = ${p.company_id}`);

  /** For admins. It stops at LIMITS.countedRecords, so that a long history takes no longer. */
  async function count(db, caller, filters, { statuses }) {
    const size = LIMITS.countedRecords;
    const [found] = await runOn('count', selectCount, db, caller, filters, { statuses, size });
    return { count: Math.min(found.count, size), more: found.count > size };
  }

  async function page(db, caller, filters, { statuses, size = LIMITS.pageSize }) {
    const rows = await runOn('page', selectPage, db, caller, filters, { statuses, size });
    // A driver or a vehicle has one company, so a filter that names another's finds rows that all go here.
    const isReadable = (row) =>
      row.company_id === caller.company.id && (isAdmin(caller) || row.driver_id === caller.member.id);
    return pageOf(rows.filter(isReadable), date, size);
  }

  return { page, count };
}
