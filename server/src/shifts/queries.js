import { sql } from 'kysely';

import { LIMITS, SHIFT_STATUSES } from '#domain';

import { prepared, preparedByShape } from '../db/prepared.js';
import { lister } from '../records/listing.js';
import { presentRecord, selectRecords } from '../records/queries.js';

const selectShifts = (db) =>
  selectRecords(db, 'shifts')
    .leftJoin('members as ender', 'ender.id', 'shifts.ended_by')
    .select('ender.display_name as ended_by_name');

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
    end_reason: row.end_reason ?? null,
    ended_by_name: row.ended_by_name ?? null,
  });

const shiftById = prepared((db, p) => selectShifts(db).where('shifts.id', '=', p.id));

export const findShift = async (db, id) => (await shiftById(db, { id }))[0];

/** The casts keep the planner on the few shifts under way, and off a driver's or a vehicle's whole history. */
const NARROWINGS = {
  driverId: (p) => sql`cast(driver_id as text) = ${p.driverId}`,
  vehicleId: (p) => sql`cast(vehicle_id as text) = ${p.vehicleId}`,
  waiting: () => sql`status <> 'active'`,
};

const underWayOfShape = preparedByShape();

/**
 * Shifts with no end yet, oldest first: the active ones, and those waiting behind a clash.
 * @param {{driverId: string}|{vehicleId: string}|{waiting: true}} [only]
 */
export function shiftsUnderWay(db, companyId, only = {}) {
  const [narrowing] = Object.keys(only);
  const query = underWayOfShape(narrowing, (builder, p) =>
    selectShifts(builder)
      .where('shifts.company_id', '=', p.companyId)
      .where('end_at', 'is', null)
      .$if(narrowing !== undefined, (shifts) => shifts.where(NARROWINGS[narrowing](p)))
      .orderBy('start_at'),
  );
  return query(db, { companyId, ...only });
}

const PAGE_SLOTS = Array.from({ length: LIMITS.pageSize }, (_, index) => index);

const shiftsOfPrestarts = prepared((db, p) =>
  selectShifts(db)
    .where('prestart_id', 'in', sql`(${sql.join(PAGE_SLOTS.map((slot) => p[slot]))})`)
    .orderBy('start_at', 'desc'),
);

/** The first shift of each of up to a page of pre-starts, by pre-start id. */
export async function shiftsByPrestart(db, prestartIds) {
  const rows = await shiftsOfPrestarts(db, prestartIds);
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
  return { ...page, items: page.items.map(presentShift) };
}
