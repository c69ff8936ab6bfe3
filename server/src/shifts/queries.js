import { sql } from 'kysely';

import { SHIFT_STATUSES, isTowing } from '#domain';

import { isAnyOf, prepared, preparedByShape } from '../db/prepared.js';
import { lister } from '../records/listing.js';
import { presentRecord, selectRecords } from '../records/queries.js';
import { withFacts } from './facts.js';

const SHOWN_CLASHES = 100;

export const selectShifts = (db) => selectRecords(db, 'shifts');

/** @param {object} row from withFacts */
export const presentShift = (row) =>
  presentRecord(row, {
    prestart_id: row.prestart_id,
    status: row.status,
    start_at: row.start_at,
    end_at: row.end_at,
    meter: row.meter,
    start_odometer: row.start_odometer,
    end_odometer: row.end_odometer,
    location_available: row.location_available,
    started_offline: row.started_offline,
    end_reason: row.end_reason,
    ended_by_name: row.ended_by_name,
    given_start_odometer: row.given_start_odometer,
    corrections: row.corrections,
    clashes_with: row.clashes_with.slice(0, SHOWN_CLASHES),
    unfit_vehicle_ids: row.unfit_vehicle_ids,
    trailers: row.trailers,
    facts: row.facts,
  });

export const findShift = async (db, id) =>
  (await withFacts(db, await selectShifts(db).where('shifts.id', '=', id).execute()))[0];

/** Who had what, and when, on each shift that one clashes with. */
export async function describeClashes(db, { clashes_with }) {
  if (clashes_with.length === 0) return [];
  const rows = await selectShifts(db)
    .where('shifts.id', 'in', clashes_with.slice(0, SHOWN_CLASHES))
    .orderBy('start_at')
    .execute();
  return rows.map(({ id, driver_name, registration, start_at, end_at }) => ({
    id,
    driver_name,
    registration,
    start_at,
    end_at,
  }));
}

/** The casts keep the planner on the few shifts under way, and off a driver's or a vehicle's whole history. */
const NARROWINGS = {
  driverId: (p) => sql`cast(driver_id as text) = ${p.driverId}`,
  vehicleId: (p) => sql`(cast(shifts.vehicle_id as text) = ${p.vehicleId} or exists (select 1 from shift_facts
    where shift_id = shifts.id and cast(shift_facts.vehicle_id as text) = ${p.vehicleId}))`,
};

const underWayOfShape = preparedByShape();

/**
 * Shifts with no end yet, oldest first: the active ones, and those waiting behind a clash.
 * @param {{driverId: string}|{vehicleId: string}} [only] a vehicle may be driven or towed
 */
export async function shiftsUnderWay(db, companyId, only = {}) {
  const [narrowing] = Object.keys(only);
  const query = underWayOfShape(narrowing, (builder, p) =>
    selectShifts(builder)
      .where('shifts.company_id', '=', p.companyId)
      .where('end_at', 'is', null)
      .$if(narrowing !== undefined, (shifts) => shifts.where(NARROWINGS[narrowing](p)))
      .orderBy('start_at'),
  );
  const shifts = await withFacts(db, await query(db, { companyId, ...only }));
  const { vehicleId } = only;
  return vehicleId ? shifts.filter((shift) => shift.vehicle_id === vehicleId || isTowing(shift, vehicleId)) : shifts;
}

const shiftsOfPrestarts = prepared((db, p) => {
  const of = (column, table) =>
    sql`select ${sql.ref(column)} from ${sql.table(table)} where ${isAnyOf(db, 'prestart_id', p.ids)}`;
  return selectShifts(db)
    .where('shifts.id', 'in', sql`(${of('id', 'shifts')} union ${of('shift_id', 'shift_facts')})`)
    .orderBy('start_at', 'desc');
});

/** By pre-start id, the first shift that each of some pre-starts started, or joined as a trailer. */
export async function shiftsByPrestart(db, prestartIds) {
  const rows = await withFacts(db, await shiftsOfPrestarts(db, { ids: prestartIds }));
  return new Map(rows.flatMap((row) => [row, ...row.trailers].map((unit) => [unit.prestart_id, presentShift(row)])));
}

/** Domain's shownStatus in SQL. The cast keeps the planner on the few shifts under way, as in NARROWINGS. */
const VIEWS = {
  under_way({ scope, p }) {
    const narrowed = scope.filter((column) => column !== 'company_id');
    const conditions = narrowed.map((column) => sql`cast(${sql.ref(column)} as text) = ${p[column]}`);
    return sql.join([sql`company_id = ${p.company_id} and end_at is null`, ...conditions], sql` and `);
  },
  finished: ({ stored }) => sql`${stored('ended')} and end_at is not null`,
};
const SHOWN_AS = { active: 'under_way', ended: 'finished', auto_closed: 'auto_closed' };

/** The shifts of a status or a view that towed the vehicle in the filter. They are few enough to read whole. */
const towedView =
  (status) =>
  ({ scope, p }) => {
    const ofStatus = {
      under_way: sql`end_at is null`,
      finished: sql`status = 'ended' and end_at is not null`,
    };
    const byDriver = scope.includes('driver_id') ? sql`and cast(driver_id as text) = ${p.driver_id}` : sql``;
    return sql`id in (select shift_id from shift_facts where vehicle_id = ${p.vehicle_id})
      and ${ofStatus[status] ?? sql`status = ${sql.lit(status)}`} ${byDriver}`;
  };

const TOWED_VIEWS = [...SHIFT_STATUSES, ...Object.keys(VIEWS)].map((status) => [`towed_${status}`, towedView(status)]);

const list = lister({
  table: 'shifts',
  date: 'start_at',
  select: selectShifts,
  views: { ...VIEWS, ...Object.fromEntries(TOWED_VIEWS) },
});

function statusesOf(filters) {
  const status = SHOWN_AS[filters.shown_as] ?? filters.status;
  const driven = status ? [status] : SHIFT_STATUSES;
  const towed = filters.vehicle_id ? driven.map((each) => `towed_${each}`) : [];
  return [...driven, ...towed];
}

export const countShifts = (db, caller, filters) => list.count(db, caller, filters, { statuses: statusesOf(filters) });

export async function listShifts(db, caller, filters, size) {
  const page = await list.page(db, caller, filters, { statuses: statusesOf(filters), size });
  return { ...page, items: (await withFacts(db, page.items)).map(presentShift) };
}
