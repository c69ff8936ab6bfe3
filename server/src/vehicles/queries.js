import { trailersOn, vehicleCondition } from '#domain';

import { todayBounds } from '../core/zones.js';
import { standingFaults } from '../defects/standing.js';
import { isAdmin } from '../http/access.js';
import { shiftsUnderWay } from '../shifts/queries.js';

const readVehicles = (db, companyId, id) =>
  db
    .selectFrom('vehicles')
    .select(['id', 'company_id', 'registration', 'name', 'type', 'towed', 'meter', 'archived'])
    .select(['last_odometer', 'last_checked_at', 'check_due'])
    .where('company_id', '=', companyId)
    .$if(Boolean(id), (vehicles) => vehicles.where('id', '=', id))
    .orderBy('registration_key')
    .execute();

function addDefect(vehicle, { vehicle_id: _, resolution_note, resolved_at, outcome, ...fault }) {
  const { id, item_key, item_label, severity, description } = fault;
  if (!resolved_at) vehicle.faults.push(fault);
  else vehicle.repairs.push({ id, item_key, item_label, severity, description, resolution_note, resolved_at, outcome });
}

const FREE = Object.freeze({ in_use: false, in_use_by: null, towed_by: null, towing: [] });

/** Only admins are told who is driving. Where two shifts have one vehicle, the active one is named. */
function markInUse(vehicles, shift, admin) {
  const named = ({ vehicle_id, registration }) => ({
    vehicle_id,
    registration: vehicles.get(vehicle_id)?.registration ?? registration,
  });
  const trailers = trailersOn(shift);
  for (const unit of [shift, ...trailers]) {
    const vehicle = vehicles.get(unit.vehicle_id);
    if (!vehicle || (vehicle.in_use && shift.status !== 'active')) continue;
    const coupling = unit === shift ? { towing: trailers.map(named) } : { towed_by: named(shift) };
    Object.assign(vehicle, coupling, { in_use: true, in_use_by: admin ? shift.current_driver_name : null });
  }
}

/** The vehicles that the caller may see, or just one, each with its condition. Five queries for any fleet. */
export async function describeVehicles(db, caller, now, id) {
  const companyId = caller.company.id;
  const admin = isAdmin(caller);
  const today = todayBounds(caller.company.timezone, now);
  const vehicles = new Map();
  for (const row of await readVehicles(db, companyId, id)) {
    if (row.archived && !admin) continue;
    const checked_today = row.last_checked_at !== null && row.last_checked_at >= today.start;
    vehicles.set(row.id, Object.assign(row, { checked_today, ...FREE, faults: [], unlisted_faults: 0, repairs: [] }));
  }
  const { listed, counts } = await standingFaults(db, companyId);
  for (const defect of listed) {
    if (vehicles.has(defect.vehicle_id)) addDefect(vehicles.get(defect.vehicle_id), defect);
  }
  for (const { vehicle_id, faults } of counts) {
    const vehicle = vehicles.get(vehicle_id);
    if (vehicle) vehicle.unlisted_faults = Math.max(0, faults - vehicle.faults.length);
  }
  for (const shift of await shiftsUnderWay(db, companyId)) {
    markInUse(vehicles, shift, admin);
  }
  return [...vehicles.values()].map((vehicle) =>
    Object.assign(vehicle, { condition: vehicleCondition(vehicle.faults.map((fault) => fault.severity)) }),
  );
}
