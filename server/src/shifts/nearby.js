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

/** The casts keep the planner on the few shifts under way. */
const underWayWith = (p) => sql`select id from shifts where company_id = ${p.company_id} and end_at is null
  and (cast(driver_id as text) = ${p.driver_id} or cast(vehicle_id as text) = ${p.vehicle_id})`;

/** SQL for the ids of the shifts that attached one of some trailers, between two times. */
const attachedBetween = (db, p) => sql`select shift_id from shift_facts
  where ${isAnyOf(db, 'vehicle_id', p.unit_ids)} and at >= ${p.earliest} and at < ${p.until}`;

const rowsNear = prepared((db, p) => {
  const runs = [
    ranDuring(sql`driver_id = ${p.driver_id}`, p),
    ranDuring(isAnyOf(db, 'vehicle_id', p.unit_ids), p),
    attachedBetween(db, p),
    underWayWith(p),
  ];
  return selectShifts(db).where('shifts.id', 'in', sql`(${sql.join(runs, sql` union `)})`);
});

function candidatesNear(tx, shift) {
  const { company_id, driver_id, vehicle_id, start_at: from } = shift;
  const hours = { from, earliest: earliestStart(from), until: latestEnd(shift) };
  const unit_ids = unitsOf(shift).map((unit) => unit.vehicle_id);
  return rowsNear(tx, { company_id, driver_id, vehicle_id, unit_ids, ...hours });
}

const dependsOn = (shift, other) =>
  shiftsClash(shift, other) || (isUnderWay(shift) && isUnderWay(other) && shiftsCompete(shift, other));

/**
 * The stored shifts that one clashes or competes with, and theirs in turn: all that deriveShifts needs beside it.
 * @param {object[]} versions the one shift, before and after a change
 */
export async function shiftsLinkedTo(tx, versions) {
  const found = new Map();
  const toVisit = [...versions];
  for (const shift of toVisit) {
    const unseen = (await candidatesNear(tx, shift)).filter(({ id }) => id !== versions[0].id && !found.has(id));
    for (const other of await withFacts(tx, unseen)) {
      if (!dependsOn(shift, other)) continue;
      found.set(other.id, other);
      toVisit.push(other);
    }
  }
  return [...found.values()];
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
