import { sql } from 'kysely';

import { SHIFT_STATUSES, SPANS, isUnderWay, latestEnd, shiftsClash, toIso, unitsOf } from '#domain';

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

/** A shift is recorded however many others it overlaps, but compared with only this many, the latest to arrive. */
const MOST_COMPARED = 100;

const rowsNear = prepared((db, p) => {
  const runs = [
    ranDuring(sql`driver_id = ${p.driver_id}`, p),
    ranDuring(isAnyOf(db, 'vehicle_id', p.unit_ids), p),
    towedDuring(db, p),
  ];
  const latest = sql`select id from shifts where id in (${sql.join(runs, sql` union `)})
    and (end_at is null or end_at > start_at) order by received_at desc limit ${sql.lit(MOST_COMPARED)}`;
  const named = sql`select id from shifts where ${isAnyOf(db, 'id', p.clashes_with)}`;
  return selectShifts(db).where('shifts.id', 'in', sql`(select id from (${latest}) as latest union ${named})`);
});

/** Of those that already name as many clashes, one is enough to flag a shift, and the others' lists stop growing. */
async function candidatesNear(tx, shift) {
  const { id, driver_id, start_at: from, clashes_with = [] } = shift;
  const hours = { from, earliest: earliestStart(from), until: latestEnd(shift) };
  const unit_ids = unitsOf(shift).map((unit) => unit.vehicle_id);
  const near = await withFacts(tx, await rowsNear(tx, { driver_id, unit_ids, clashes_with, ...hours }));
  const linked = near.filter((other) => other.clashes_with.includes(id) || shiftsClash(shift, other));
  const open = linked.filter((other) => other.clashes_with.length < MOST_COMPARED || other.clashes_with.includes(id));
  return open.some((other) => shiftsClash(shift, other))
    ? open
    : [...open, ...linked.filter((other) => !open.includes(other)).slice(0, 1)];
}

/** The shifts under way with the driver or the vehicle of any of these. The casts keep the planner on those few. */
function competitorsOf(tx, shifts) {
  const sharing = (column) =>
    sql`cast(${sql.ref(`shifts.${column}`)} as text) in (${sql.join(shifts.map((shift) => shift[column]))})`;
  return selectShifts(tx)
    .where('shifts.company_id', '=', shifts[0].company_id)
    .where('end_at', 'is', null)
    .where(sql`(${sharing('driver_id')} or ${sharing('vehicle_id')})`);
}

const isWaiting = (shift) => isUnderWay(shift) && shift.status !== 'active';

/**
 * The stored shifts that deriveShifts needs beside one that is new or has changed.
 * @param {object} [before] that shift as it is stored
 */
export async function shiftsLinkedTo(tx, shift, before) {
  const found = new Map([[shift.id, shift]]);
  const add = (shifts) => shifts.forEach((other) => found.has(other.id) || found.set(other.id, other));
  const read = async (query) => withFacts(tx, await query.execute());

  add(await candidatesNear(tx, shift));
  if (before?.status === 'active' && !isUnderWay(shift)) {
    add(await read(competitorsOf(tx, [shift]).orderBy('shifts.received_at').limit(MOST_COMPARED)));
  }
  const waiting = [...found.values()].filter(isWaiting);
  if (waiting.length > 0) add(await read(competitorsOf(tx, waiting).where('status', '=', 'active')));
  return [...found.values()].slice(1);
}

const towedSince = (p) => sql`select shift_id from shift_facts where vehicle_id = ${p.vehicleId} and at >= ${p.since}`;

/** The shifts that may have had a trailer at or after a time. */
export async function shiftsThatTowed(db, vehicleId, at) {
  const ids = sql`(${towedSince({ vehicleId, since: earliestStart(at) })})`;
  return withFacts(db, await selectShifts(db).where('shifts.id', 'in', ids).execute());
}

/** The ids of the shifts that set off with a vehicle or a trailer at or after a time, `{vehicleId, since}`, latest first. */
export const idsSetOffSince = prepared((db, p) => {
  const driven = sql`select id from shifts where vehicle_id = ${p.vehicleId} and ${ANY_STATUS} and start_at >= ${p.since}`;
  return db
    .selectFrom('shifts')
    .select('id')
    .where('id', 'in', sql`(${driven} union ${towedSince(p)})`)
    .orderBy('start_at', 'desc');
});
