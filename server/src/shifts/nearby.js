import { sql } from 'kysely';

import { SHIFT_STATUSES, SPANS, isUnderWay, latestEnd, shiftsClash, shiftsCompete, toIso, unitsOf } from '#domain';

import { isAnyOf, prepared } from '../db/prepared.js';
import { withFacts } from './facts.js';
import { selectShifts } from './queries.js';

// No shift is longer than 16 hours, so those near a time are a short run of an index.

export const ANY_STATUS = sql`status in (${sql.join(SHIFT_STATUSES.map((status) => sql.lit(status)))})`;

/** The earliest start of a shift that can still be running at a time. */
export const earliestStart = (at) => toIso(Date.parse(at) - SPANS.longestShift);

/** SQL for the ids of a driver's or a vehicle's shifts that ran at some time from `p.from` to `p.until`. */
export const ranDuring = (whose, p) => sql`select id from shifts where ${whose}
  and ${ANY_STATUS} and start_at > ${p.earliest} and start_at < ${p.until} and (end_at is null or end_at > ${p.from})`;

/** SQL for the ids of the shifts that had one of some trailers, and ran at some time from `p.from` to `p.until`. */
const towedDuring = (db, p) => sql`select shift_id from shift_facts join shifts on shifts.id = shift_id
  where ${isAnyOf(db, 'shift_facts.vehicle_id', p.unit_ids)} and at >= ${p.earliest} and at < ${p.until}
  and (end_at is null or end_at > ${p.from})`;

/** The casts keep the planner on the few shifts under way. */
const underWayWith = (p) => sql`select id from shifts where company_id = ${p.company_id} and end_at is null
  and (cast(driver_id as text) = ${p.driver_id} or cast(vehicle_id as text) = ${p.vehicle_id})`;

const rowsNear = prepared((db, p) => {
  const runs = [
    ranDuring(sql`driver_id = ${p.driver_id}`, p),
    ranDuring(isAnyOf(db, 'vehicle_id', p.unit_ids), p),
    towedDuring(db, p),
    underWayWith(p),
  ];
  return selectShifts(db)
    .where('shifts.id', 'in', sql`(${sql.join(runs, sql` union `)})`)
    .where(sql`(end_at is null or end_at > start_at)`);
});

function candidatesNear(tx, versions) {
  const [{ company_id, driver_id, vehicle_id, start_at: from }] = versions;
  const hours = { from, earliest: earliestStart(from), until: versions.map(latestEnd).sort().at(-1) };
  const unit_ids = versions.flatMap(unitsOf).map((unit) => unit.vehicle_id);
  return rowsNear(tx, { company_id, driver_id, vehicle_id, unit_ids, ...hours });
}

const dependsOn = (shift, other) =>
  shiftsClash(shift, other) || (isUnderWay(shift) && isUnderWay(other) && shiftsCompete(shift, other));

/** The active shifts that have the driver or the vehicle of any of these that is waiting. */
function waitedFor(tx, shifts) {
  const waiting = shifts.filter((shift) => isUnderWay(shift) && shift.status !== 'active');
  if (waiting.length === 0) return [];
  const sharing = (column) =>
    sql`select id from shifts where status = 'active' and ${isAnyOf(
      tx,
      column,
      waiting.map((shift) => shift[column]),
    )}`;
  return selectShifts(tx)
    .where('shifts.id', 'in', sql`(${sharing('driver_id')} union ${sharing('vehicle_id')})`)
    .execute();
}

/**
 * The stored shifts that deriveShifts needs beside one that has changed.
 * @param {object[]} versions the one shift, before and after the change
 */
export async function shiftsLinkedTo(tx, versions) {
  const besides = (known, rows) =>
    withFacts(
      tx,
      rows.filter((row) => !known.some(({ id }) => id === row.id)),
    );
  const near = await besides(versions, await candidatesNear(tx, versions));
  const linked = near.filter((other) => versions.some((shift) => dependsOn(shift, other)));
  return [...linked, ...(await besides([...versions, ...linked], await waitedFor(tx, linked)))];
}

const towedSince = (p) => sql`select shift_id from shift_facts where vehicle_id = ${p.vehicleId} and at >= ${p.since}`;

/** The shifts that may have had a trailer at or after a time. */
export async function shiftsThatTowed(db, vehicleId, at) {
  const ids = sql`(${towedSince({ vehicleId, since: earliestStart(at) })})`;
  return withFacts(db, await selectShifts(db).where('shifts.id', 'in', ids).execute());
}

const rowsSetOffSince = prepared((db, p) => {
  const driven = sql`select id from shifts where vehicle_id = ${p.vehicleId} and ${ANY_STATUS} and start_at >= ${p.since}`;
  return selectShifts(db).where('shifts.id', 'in', sql`(${driven} union ${towedSince(p)})`);
});

/** The shifts that set off with a vehicle or a trailer at or after a time. */
export const shiftsSetOffSince = async (db, vehicleId, since) =>
  withFacts(db, await rowsSetOffSince(db, { vehicleId, since }));
