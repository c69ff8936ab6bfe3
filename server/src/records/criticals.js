import { sql } from 'kysely';

import { prepared } from '../db/prepared.js';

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

/** The earliest of a vehicle's unresolved Critical faults, and as many resolved ones. Each holds its description. */
const MOST_READ = 1000;

const criticalsSince = prepared((db, p) => {
  const run = (condition) =>
    db
      .selectFrom(
        db
          .selectFrom('defects')
          .select('critical_spans')
          .where(sql`vehicle_id = ${p.vehicle_id} and critical_spans is not null and ${condition}`)
          .orderBy('resolved_at')
          .orderBy('created_at')
          .limit(sql.lit(MOST_READ))
          .as('run'),
      )
      .selectAll();
  return run(sql`resolved_at is null`).unionAll(run(sql`resolved_at > ${p.since}`));
});

/** When each of some vehicles had a Critical fault that was not yet resolved at `since`, as domain's UnfitSpans. */
export async function unfitSpans(db, vehicleIds, since) {
  const spans = [];
  for (const vehicle_id of vehicleIds) {
    const faults = await criticalsSince(db, { vehicle_id, since });
    spans.push(...faults.flatMap((fault) => fault.critical_spans).map((span) => ({ vehicle_id, ...span })));
  }
  return spans;
}
