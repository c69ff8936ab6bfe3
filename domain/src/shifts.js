import { SPANS } from './limits.js';
import { toIso } from './time.js';

export const SHIFT_STATUSES = Object.freeze(['active', 'ended', 'auto_closed']);

const ms = (time) => Date.parse(time);

/** When a shift that nobody ends is closed. */
export const autoCloseTime = (startAt) => toIso(ms(startAt) + SPANS.longestShift);

/** Active, or waiting behind a clash: either way somebody is driving. */
export const isUnderWay = (shift) => shift.end_at == null;

/** The status that people see. A shift that waits behind a clash is stored as ended, but somebody is driving. */
export const shownStatus = (shift) => (isUnderWay(shift) ? 'active' : shift.status);

/** When a shift ended or, at the latest, will. */
export const latestEnd = (shift) => shift.end_at ?? autoCloseTime(shift.start_at);

/** Closed by an admin or the 16-hour rule, and recent enough for its driver to know the end reading. */
export const awaitsReading = (shift, now) =>
  !isUnderWay(shift) &&
  shift.start_odometer != null &&
  shift.end_odometer == null &&
  now - ms(shift.end_at) < SPANS.lateReading;

/**
 * Why a pre-start can't put its vehicle on the road at a time, or null: a key of SHIFT_REFUSALS.
 * @param {object} start
 * @param {string} start.at
 * @param {{status: string, submitted_at: string, raised_to_unfit?: boolean}} start.prestart `raised_to_unfit` if only
 *   an item's lowest severity made it unfit, which its phone may not have known
 * @param {boolean} [start.hasHappened] the phone already let the driver go, so it is recorded whatever stood in its way
 * @param {boolean} [start.vehicleUnfit]
 * @param {boolean} [start.vehicleArchived]
 * @param {boolean} [start.vehicleTowed] a shift is asked for on a trailer
 * @param {boolean} [start.driverBusy] the driver is on a shift now
 * @param {boolean} [start.vehicleBusy] the vehicle is on a shift now
 * @param {boolean} [start.prestartUsed]
 * @param {boolean} [start.vehicleDrivenSince] the vehicle has been on a shift since the pre-start
 */
export function startRefusal({ at, prestart, ...start }) {
  if (prestart.status === 'unfit' && !(start.hasHappened && prestart.raised_to_unfit)) return 'vehicle_unfit';
  if (start.hasHappened) return null;
  if (start.vehicleTowed) return 'vehicle_towed';
  if (start.vehicleUnfit) return 'vehicle_unfit';
  if (start.driverBusy) return 'driver_on_shift';
  if (start.vehicleBusy) return 'vehicle_in_use';
  if (start.vehicleArchived) return 'vehicle_archived';
  if (start.prestartUsed) return 'prestart_used';
  if (ms(at) - ms(prestart.submitted_at) > SPANS.prestartLife) return 'prestart_expired';
  if (start.vehicleDrivenSince) return 'prestart_superseded';
  return null;
}
