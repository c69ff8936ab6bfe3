import { sql } from 'kysely';

/** SQL for the Critical reports on a vehicle, in the form that the index defects_critical answers. */
export const criticalsOn = (vehicleId) =>
  sql`select 1 from defects where vehicle_id = ${vehicleId} and reported_severity = 'critical'`;

/** The times during which each of some vehicles had an unresolved Critical fault, as domain's UnfitSpans. */
export const unfitSpans = (db, vehicleIds) =>
  db
    .selectFrom('defects')
    .select(['vehicle_id', 'created_at as from', 'resolved_at as until', 'shift_id', 'description'])
    .where('vehicle_id', 'in', vehicleIds)
    .where(sql`reported_severity = 'critical'`)
    .execute();
