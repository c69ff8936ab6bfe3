import { sql } from 'kysely';

import { vehicleCondition } from '#domain';

import { prepared } from '../db/prepared.js';
import { isAdmin } from '../http/access.js';
import { problems } from '../http/problems.js';
import { todayBounds } from '../people/zones.js';
import { shiftsUnderWay } from '../shifts/queries.js';

const selectVehicles = (db, p) =>
  db
    .selectFrom('vehicles')
    .select(['id', 'company_id', 'registration', 'name', 'type', 'archived', 'last_odometer', 'last_checked_at'])
    .where('company_id', '=', p.companyId);

const wholeFleet = prepared((db, p) => selectVehicles(db, p).orderBy('registration_key'));
const oneVehicle = prepared((db, p) => selectVehicles(db, p).where('id', '=', p.id));

/** Faults not yet fixed, and repairs that no driver has seen. The condition is that of the index defects_standing. */
const standingDefects = prepared((db, p) =>
  db
    .selectFrom('defects')
    .select(['id', 'vehicle_id', 'item_key', 'item_label', 'severity', 'worst_description as description', 'status'])
    .select(['worsened', 'created_at', 'resolution_note', 'resolved_at'])
    .where('company_id', '=', p.companyId)
    .where(sql`repeat_of is null and (resolved_at is null or repair_unseen)`)
    .orderBy('created_at'),
);

function addDefect(vehicle, defect) {
  const {
    id,
    item_key,
    item_label,
    severity,
    description,
    status,
    worsened,
    created_at,
    resolution_note,
    resolved_at,
  } = defect;
  if (resolved_at)
    vehicle.repairs.push({ id, item_key, item_label, severity, description, resolution_note, resolved_at });
  else vehicle.faults.push({ id, item_key, item_label, severity, description, status, worsened, created_at });
}

/** The vehicles that the caller may see, or just one, each with its condition. Three queries for any fleet. */
export async function describeVehicles(db, caller, now, id) {
  const companyId = caller.company.id;
  const admin = isAdmin(caller);
  const today = todayBounds(caller.company.timezone, now);
  const vehicles = new Map();
  for (const row of await (id ? oneVehicle : wholeFleet)(db, { companyId, id })) {
    if (row.archived && !admin) continue;
    const checked_today = row.last_checked_at !== null && row.last_checked_at >= today.start;
    vehicles.set(
      row.id,
      Object.assign(row, { checked_today, in_use: false, in_use_by: null, faults: [], repairs: [] }),
    );
  }
  for (const defect of await standingDefects(db, { companyId })) {
    if (vehicles.has(defect.vehicle_id)) addDefect(vehicles.get(defect.vehicle_id), defect);
  }
  for (const shift of await shiftsUnderWay(db, companyId)) {
    const vehicle = vehicles.get(shift.vehicle_id);
    if (!vehicle || (vehicle.in_use && shift.status !== 'active')) continue;
    Object.assign(vehicle, { in_use: true, in_use_by: admin ? shift.driver_name : null });
  }
  return [...vehicles.values()].map((vehicle) =>
    Object.assign(vehicle, { condition: vehicleCondition(vehicle.faults.map((fault) => fault.severity)) }),
  );
}

/** SQL for the Critical reports on a vehicle, in the form that the index defects_critical answers. */
export const criticalsOn = (vehicleId) =>
  sql`select 1 from defects where vehicle_id = ${vehicleId} and reported_severity = 'critical'`;

/** Readings arrive in any order, and the one that counts is the latest by when it was read. */
function readingChange(p) {
  const ifLatest = (value, column) =>
    sql`case when last_odometer_at > ${p.at} then ${sql.ref(column)} else ${value} end`;
  return { last_odometer: ifLatest(p.odometer, 'last_odometer'), last_odometer_at: ifLatest(p.at, 'last_odometer_at') };
}

const recordReading = prepared((db, p) => db.updateTable('vehicles').set(readingChange(p)).where('id', '=', p.id));

/** A shift's end reading comes after its start reading, whatever the phone's clock said. */
export const recordEndReading = (tx, { vehicle_id, start_at }, odometer, at) =>
  recordReading(tx, { id: vehicle_id, odometer, at: at < start_at ? start_at : at });

const markChecked = prepared((db, p) =>
  db
    .updateTable('vehicles')
    .set(readingChange(p))
    .set('last_checked_at', sql`case when last_checked_at > ${p.at} then last_checked_at else ${p.at} end`)
    .where('id', '=', p.id)
    .where('company_id', '=', p.companyId)
    .returning(['registration', 'name as vehicle_name'])
    .returning(sql`exists (${criticalsOn(p.id)} and resolved_at is null)`.as('unfit'))
    .returning(sql`(select deactivated_at from members where members.id = ${p.driverId})`.as('deactivated_at')),
);

/**
 * Notes a pre-start on its vehicle, archived or not. To spare a submit two round trips, the same statement reads
 * what it needs under the lock: the vehicle's names, whether it is unfit, and whether the driver was deactivated.
 */
export async function recordCheck(tx, caller, { id, odometer, at }) {
  const [facts] = await markChecked(tx, { id, odometer, at, companyId: caller.company.id, driverId: caller.member.id });
  if (!facts) throw problems.notFound('Vehicle');
  return facts;
}
