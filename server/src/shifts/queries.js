import { sql } from 'kysely';

import { SHIFT_STATUSES } from '#domain';

import { isAnyOf, prepared, preparedByShape } from '../db/prepared.js';
import { lister } from '../records/listing.js';
import { presentRecord, selectRecords } from '../records/queries.js';
import { withFacts } from './facts.js';

export const selectShifts = (db) => selectRecords(db, 'shifts');

/** @param {object} row from withFacts */
export const presentShift = (row) =>
  presentRecord(row, {
    prestart_id: row.prestart_id,
    status: row.status,
    start_at: row.start_at,
    end_at: row.end_at,
    start_odometer: row.start_odometer,
    end_odometer: row.end_odometer,
    location_available: row.location_available,
    started_offline: row.started_offline,
    end_reason: row.end_reason,
    ended_by_name: row.ended_by_name,
    given_start_odometer: row.given_start_odometer,
    corrections: row.corrections,
    clashes_with: row.clashes_with,
    unfit_vehicle_ids: row.unfit_vehicle_ids,
    trailers: row.trailers,
    facts: row.facts,
  });

const shiftById = prepared((db, p) => selectShifts(db).where('shifts.id', '=', p.id));

export const findShift = async (db, id) => (await withFacts(db, await shiftById(db, { id })))[0];

/** Who had what, and when, on each shift that one clashes with. */
export async function describeClashes(db, { clashes_with }) {
  if (clashes_with.length === 0) return [];
  const rows = await selectShifts(db).where('shifts.id', 'in', clashes_with).orderBy('start_at').execute();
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
  vehicleId: (p) => sql`cast(vehicle_id as text) = ${p.vehicleId}`,
};

const underWayOfShape = preparedByShape();

/**
 * Shifts with no end yet, oldest first: the active ones, and those waiting behind a clash.
 * @param {{driverId: string}|{vehicleId: string}} [only]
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
  return withFacts(db, await query(db, { companyId, ...only }));
}

const shiftsOfPrestarts = prepared((db, p) =>
  selectShifts(db)
    .where(isAnyOf(db, 'prestart_id', p.ids))
    .orderBy('start_at', 'desc'),
);

/** The first shift of each of some pre-starts, by pre-start id. */
export async function shiftsByPrestart(db, prestartIds) {
  const rows = await withFacts(db, await shiftsOfPrestarts(db, { ids: prestartIds }));
  return new Map(rows.map((row) => [row.prestart_id, presentShift(row)]));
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

const readPage = lister({ table: 'shifts', date: 'start_at', select: selectShifts, views: VIEWS });

export async function listShifts(db, caller, filters) {
  const status = SHOWN_AS[filters.shown_as] ?? filters.status;
  const page = await readPage(db, caller, filters, { statuses: status ? [status] : SHIFT_STATUSES });
  return { ...page, items: (await withFacts(db, page.items)).map(presentShift) };
}
