import { withShiftFacts } from './shiftFacts.js';
import { isUnderWay, latestEnd } from './shifts.js';

/**
 * A time during which a vehicle had an unresolved Critical fault. `shift_id` is the shift that it was reported on.
 * @typedef {{vehicle_id: string, from: string, until: string|null, shift_id?: string|null}} UnfitSpan
 */

const DERIVED_FLAGS = ['conflict', 'unfit_vehicle'];

/**
 * The vehicle and each trailer of a shift, with the hours that it spent on it. A trailer that a phone attached before
 * it heard of the shift's end has no hours, but it did set off.
 */
export function unitsOf(shift) {
  const until = latestEnd(shift);
  const { vehicle_id, registration, started_offline } = shift;
  return [
    { vehicle_id, registration, started_offline, from: shift.start_at, until },
    ...shift.trailers.map((spell) => ({
      ...spell,
      from: spell.attached_at,
      until: [spell.detached_at ?? until, until].sort()[0],
    })),
  ];
}

const overlap = (a, b) => [a, b].every(({ from }) => from < a.until && from < b.until);

/** Whether two shifts had one driver, vehicle or trailer at the same time. */
export function shiftsClash(a, b) {
  if (a.id === b.id) return false;
  const [ours, theirs] = [unitsOf(a), unitsOf(b)];
  if (!overlap(ours[0], theirs[0])) return false;
  const shared = (unit) => theirs.some((other) => other.vehicle_id === unit.vehicle_id && overlap(unit, other));
  return a.driver_id === b.driver_id || ours.some(shared);
}

/** Whether only one of two shifts can be stored as active. */
export const shiftsCompete = (a, b) => a.driver_id === b.driver_id || a.vehicle_id === b.vehicle_id;

/**
 * A fault dated at the very instant of a start that the server allowed came after it. So did one that was reported on
 * that shift, whatever the phone's clock said, unless it is about a trailer that was picked up later.
 */
function setOffUnfit(shift, unit, span) {
  if (span.vehicle_id !== unit.vehicle_id || (span.until !== null && span.until <= unit.from)) return false;
  if (span.shift_id === shift.id && unit.from === shift.start_at) return false;
  return span.from < unit.from || (span.from === unit.from && unit.started_offline);
}

/** A driver and a vehicle each have one active shift: the one that already is, or else the first to arrive. */
function activeAmong(shifts) {
  const waits = (shift) => Number(shift.status !== 'active');
  const inTurn = shifts
    .filter(isUnderWay)
    .sort((a, b) => waits(a) - waits(b) || Date.parse(a.received_at) - Date.parse(b.received_at));
  const active = [];
  for (const shift of inTurn) if (!active.some((other) => shiftsCompete(shift, other))) active.push(shift);
  return active;
}

function flagsOf(shift, clashes, unfitVehicles) {
  const derived = [clashes.length > 0 && 'conflict', unfitVehicles.length > 0 && 'unfit_vehicle'].filter(Boolean);
  return [...derived, ...shift.flags.filter((flag) => !DERIVED_FLAGS.includes(flag)).sort()];
}

function unfitVehiclesOf(shift, unfitSpans) {
  const unfit = unitsOf(shift).filter((unit) => unfitSpans.some((span) => setOffUnfit(shift, unit, span)));
  return [...new Set(unfit.map((unit) => unit.vehicle_id))].sort();
}

/**
 * A shift from deriveShifts, now that more is known of when its vehicle and trailers were unfit.
 * @param {UnfitSpan[]} unfitSpans
 */
export function withUnfitSpans(shift, unfitSpans) {
  const unfit_vehicle_ids = unfitVehiclesOf(shift, unfitSpans);
  return { ...shift, unfit_vehicle_ids, flags: flagsOf(shift, shift.clashes_with, unfit_vehicle_ids) };
}

/**
 * The state of some shifts, from their starts and facts. Times, readings, trailers and flags depend only on what
 * happened, and not on the order in which it became known. A shift that is under way but can't be active waits as
 * `ended` with no `end_at`.
 * @param {object[]} starts one that is not stored yet has the status `ended`, so that it takes its turn
 * @param {UnfitSpan[]} unfitSpans of their vehicles and trailers
 * @param {object[]} [unchanged] shifts that were derived before: all that `starts` clash or compete with, or did, and
 *   the active ones that those wait for. They are not compared with each other again.
 * @returns {object[]} `starts`, and then `unchanged`
 */
export function deriveShifts(starts, unfitSpans, unchanged = []) {
  const changed = starts.map((start) => withShiftFacts(start));
  const shifts = [...changed, ...unchanged];
  const active = activeAmong(shifts);
  return shifts.map((shift) => {
    const isChanged = changed.includes(shift);
    const kept = isChanged ? [] : shift.clashes_with.filter((id) => !changed.some((other) => other.id === id));
    const found = (isChanged ? shifts : changed).filter((other) => shiftsClash(shift, other));
    const clashes_with = [...kept, ...found.map(({ id }) => id)].sort();
    const unfit_vehicle_ids = isChanged ? unfitVehiclesOf(shift, unfitSpans) : shift.unfit_vehicle_ids;
    const status = isUnderWay(shift) ? (active.includes(shift) ? 'active' : 'ended') : shift.status;
    const flags = flagsOf(shift, clashes_with, unfit_vehicle_ids);
    return Object.assign({}, shift, { status, clashes_with, unfit_vehicle_ids, flags });
  });
}
