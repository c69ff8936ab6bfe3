import { sql } from 'kysely';

// A fault that is Critical, or once was, has `critical_spans`. The index defects_critical holds only those.

const everCritical = (vehicleId) =>
  sql`select 1 from defects where vehicle_id = ${vehicleId} and critical_spans is not null`;

/** SQL for whether a vehicle is unfit, or would be without one of its faults. */
export const isUnfit = (vehicleId, exceptId) =>
  sql`exists (${everCritical(vehicleId)} and resolved_at is null and severity = 'critical'
    ${exceptId ? sql`and id <> ${exceptId}` : sql``})`;

/** SQL that is false only if a vehicle has been fit ever since a time. `unfitSpans` tells for certain. */
export const mayHaveBeenUnfit = (vehicleId, since) =>
  sql`(exists (${everCritical(vehicleId)} and resolved_at is null)
    or exists (${everCritical(vehicleId)} and resolved_at > ${since}))`;

/** The times during which each of some vehicles had an unresolved Critical fault, as domain's UnfitSpans. */
export async function unfitSpans(db, vehicleIds) {
  const faults = await db
    .selectFrom('defects')
    .select(['vehicle_id', 'critical_spans'])
    .where('vehicle_id', 'in', vehicleIds)
    .where('critical_spans', 'is not', null)
    .execute();
  return faults.flatMap(({ vehicle_id, critical_spans }) => critical_spans.map((span) => ({ vehicle_id, ...span })));
}
