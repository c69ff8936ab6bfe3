import { sql } from 'kysely';

import { vehicleCondition } from '#domain';

import { todayBounds } from '../core/zones.js';
import { prepared } from '../db/prepared.js';
import { isAdmin } from '../http/access.js';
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
    .select(['revision', 'worsened', 'overdue', 'deferred_until', 'deferral_note', 'created_at'])
    .select(['resolution_note', 'resolved_at', 'outcome'])
    .where('company_id', '=', p.companyId)
    .where(sql`repeat_of is null and (resolved_at is null or repair_unseen)`)
    .orderBy('created_at'),
);

function addDefect(vehicle, { vehicle_id: _, resolution_note, resolved_at, outcome, ...fault }) {
  const { id, item_key, item_label, severity, description } = fault;
  if (!resolved_at) vehicle.faults.push(fault);
  else vehicle.repairs.push({ id, item_key, item_label, severity, description, resolution_note, resolved_at, outcome });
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
