import { sql } from 'kysely';

/** SQL for the Critical reports on a vehicle, in the form that the index defects_critical answers. */
export const criticalsOn = (vehicleId) =>
  sql`select 1 from defects where vehicle_id = ${vehicleId} and reported_severity = 'critical'`;
