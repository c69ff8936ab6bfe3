import { trailersOn } from './shiftFacts.js';
import { isUnderWay, startRefusal } from './shifts.js';

export const MOST_TRAILERS = 4;

/** "Semi-trailer" and "Dolly" are towed, and "Truck and trailer" is not. */
export const soundsTowed = (type) =>
  /(trailer|dolly)$/i.test(type) && !/[+&/]|\b(and|with|truck|tractor)\b/i.test(type);

/**
 * Why a trailer's pre-start can't join a shift, or null: a key of SHIFT_REFUSALS.
 * @param {object} start as for startRefusal, about the trailer. Its `prestart` has `vehicle_id` and `towed`.
 */
export function attachRefusal(shift, start) {
  const { vehicle_id, towed } = start.prestart;
  if (vehicle_id === shift.vehicle_id) return 'not_a_trailer';
  if (!start.hasHappened) {
    if (!towed) return 'not_a_trailer';
    if (!isUnderWay(shift)) return 'shift_ended';
    if (isTowing(shift, vehicle_id)) return 'trailer_attached';
    if (trailersOn(shift).length >= MOST_TRAILERS) return 'too_many_trailers';
  }
  return startRefusal({ ...start, vehicleTowed: false, driverBusy: false });
}

export const isTowing = (shift, vehicleId) => trailersOn(shift).some((trailer) => trailer.vehicle_id === vehicleId);

/** The trailers to offer again after a shift: those that it ended with or, if all were dropped, the last that it had. */
export function lastTrailersOf(shift) {
  const lastSetOff = shift.trailers.at(-1)?.attached_at;
  const atTheEnd = trailersOn(shift);
  return atTheEnd.length > 0 ? atTheEnd : shift.trailers.filter((trailer) => !(trailer.detached_at <= lastSetOff));
}

/** Each trailer that a shift has had, once. */
export const everyTrailerOf = (shift) => [...new Map(shift.trailers.map((each) => [each.vehicle_id, each])).values()];
