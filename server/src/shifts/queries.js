import { sql } from 'kysely';

import { LIMITS, SHIFT_STATUSES } from '#domain';

import { prepared, preparedByShape } from '../db/prepared.js';
import { lister } from '../http/listing.js';

const selectShifts = (db) =>
  db
    .selectFrom('shifts')
    .innerJoin('members as driver', 'driver.id', 'shifts.driver_id')
    .innerJoin('vehicles', 'vehicles.id', 'shifts.vehicle_id')
    .leftJoin('members as ender', 'ender.id', 'shifts.ended_by')
    .selectAll('shifts')
    .select(['driver.display_name as driver_name', 'driver.deactivated_at', 'ender.display_name as ended_by_name'])
    .select(['registration', 'vehicles.name as vehicle_name']);

export const presentShift = (row) => ({
  id: row.id,
  client_id: row.id,
  company_id: row.company_id,
  driver_id: row.driver_id,
  driver_name: row.driver_name,
  vehicle_id: row.vehicle_id,
  registration: row.registration,
  vehicle_name: row.vehicle_name,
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
  flags: row.flags,
  reported_times: row.reported_times,
  received_at: row.received_at,
});

const shiftById = prepared((db, p) => selectShifts(db).where('shifts.id', '=', p.id));

export const findShift = async (db, id) => (await shiftById(db, { id }))[0];

const underWayOfShape = preparedByShape();

/** Shifts with no end yet, oldest first: the active ones, and those waiting behind a clash. */
export function shiftsUnderWay(db, companyId, { driverId, vehicleId } = {}) {
  const query = underWayOfShape(`${Boolean(driverId)} ${Boolean(vehicleId)}`, (builder, p) =>
    selectShifts(builder)
      .where('shifts.company_id', '=', p.companyId)
      .where('end_at', 'is', null)
      .$if(Boolean(driverId), (shifts) => shifts.where(withoutIndex('driver_id'), '=', p.driverId))
      .$if(Boolean(vehicleId), (shifts) => shifts.where(withoutIndex('vehicle_id'), '=', p.vehicleId))
      .orderBy('start_at'),
  );
  return query(db, { companyId, driverId, vehicleId });
}

/** Keeps the planner on the few shifts under way, and off the index of a driver's or vehicle's whole history. */
const withoutIndex = (column) => sql`cast(${sql.ref(column)} as text)`;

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

const readPage = lister({ table: 'shifts', date: 'start_at', select: selectShifts });

export async function listShifts(db, caller, filters) {
  const page = await readPage(db, caller, filters, { statuses: filters.status ? [filters.status] : SHIFT_STATUSES });
  return { ...page, items: page.items.map(presentShift) };
}
