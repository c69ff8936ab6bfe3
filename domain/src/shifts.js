import { SPANS } from './limits.js';
import { toIso } from './time.js';

export const SHIFT_STATUSES = Object.freeze(['active', 'ended', 'auto_closed']);

/**
 * @typedef {{status: string, start_at: string, end_at: string|null, end_odometer: number|null, flags: string[]}} Shift
 *
 * @typedef {object} Start
 * @property {'start'} type
 * @property {string} at
 * @property {string} now
 * @property {{status: string, submitted_at: string}} prestart
 * @property {boolean} [startedOffline] the phone already let the driver go
 * @property {{at: string, odometer: number}} [end] it was over before it could be sent
 * @property {boolean} [vehicleUnfit]
 * @property {boolean} [driverBusy] the driver has an active shift now
 * @property {boolean} [vehicleBusy] the vehicle has an active shift now
 * @property {boolean} [overlapped] another shift of this driver or vehicle ran between `at` and this one's end
 * @property {boolean} [prestartUsed]
 * @property {boolean} [vehicleDrivenSince] a shift has started on the vehicle since the pre-start
 *
 * @typedef {Start
 *   | {type: 'driver_end', at: string, odometer: number}
 *   | {type: 'admin_end', at: string}
 *   | {type: 'auto_close', now: string}
 *   | {type: 'clash_cleared', now: string}} ShiftEvent
 *
 * @typedef {{refused?: string, change?: Partial<Shift>, alerts: string[]}} Decision `alerts` holds alert kinds
 */

const NO_CHANGE = Object.freeze({ alerts: [] });
const ms = (time) => Date.parse(time);

/** When a shift that nobody ends is closed. */
export const autoCloseTime = (startAt) => toIso(ms(startAt) + SPANS.longestShift);

/** Active, or waiting behind a clash: either way somebody is driving. */
export const isUnderWay = (shift) => shift.end_at == null;

/** The status that people see. A shift that waits behind a clash is stored as ended, but somebody is driving. */
export const shownStatus = (shift) => (isUnderWay(shift) ? 'active' : shift.status);

/** Closed by an admin or the 16-hour rule, and recent enough for its driver to know the end reading. */
export const awaitsReading = (shift, now) =>
  !isUnderWay(shift) && shift.end_odometer == null && now - ms(shift.end_at) < SPANS.lateReading;

const notBeforeStart = (shift, at) => (ms(at) < ms(shift.start_at) ? shift.start_at : at);

function refusalOf(start) {
  if (start.vehicleUnfit) return 'vehicle_unfit';
  if (start.driverBusy) return 'driver_on_shift';
  if (start.vehicleBusy) return 'vehicle_in_use';
  if (start.prestartUsed) return 'prestart_used';
  if (ms(start.at) - ms(start.prestart.submitted_at) > SPANS.prestartLife) return 'prestart_expired';
  if (start.vehicleDrivenSince) return 'prestart_superseded';
  return null;
}

function autoClose(shift, { now }) {
  const limit = autoCloseTime(shift.start_at);
  if (!isUnderWay(shift) || ms(now) < ms(limit)) return NO_CHANGE;
  return { change: { status: 'auto_closed', end_at: limit }, alerts: ['auto_close'] };
}

function adminEnd(shift, { at }) {
  if (!isUnderWay(shift)) return NO_CHANGE;
  const overdue = autoClose(shift, { now: at });
  if (overdue.change) return overdue;
  return { change: { status: 'ended', end_at: notBeforeStart(shift, at) }, alerts: ['shift_end'] };
}

function driverEnd(shift, { at, odometer }) {
  if (shift.end_odometer != null) return NO_CHANGE;
  const reading = { end_odometer: odometer };
  if (isUnderWay(shift)) {
    const { change, alerts } = adminEnd(shift, { at });
    return { change: { ...change, ...reading }, alerts };
  }
  if (ms(at) >= ms(shift.end_at)) return { change: reading, alerts: [] };
  return {
    change: { ...reading, status: 'ended', end_at: notBeforeStart(shift, at) },
    alerts: shift.status === 'auto_closed' ? ['shift_end'] : [],
  };
}

/** A shift that the phone started has happened, so it is recorded whatever stood in its way. */
function recordAfterTheFact(shift, start) {
  const busy = start.driverBusy || start.vehicleBusy;
  let closing = NO_CHANGE;
  if (start.end) closing = driverEnd(shift, start.end);
  else if (busy) closing = autoClose(shift, start);

  const clashes = closing.change ? start.overlapped : busy;
  const flags = [clashes && 'conflict', start.vehicleUnfit && 'unfit_vehicle'].filter(Boolean);
  return {
    change: { ...shift, status: busy ? 'ended' : 'active', ...closing.change, flags },
    alerts: ['shift_start', ...flags.map((flag) => `shift_${flag}`), ...closing.alerts],
  };
}

function begin(_, start) {
  if (start.prestart.status === 'unfit') return { refused: 'vehicle_unfit', alerts: [] };
  const shift = { status: 'active', start_at: start.at, end_at: null, end_odometer: null, flags: [] };
  if (start.startedOffline || start.end) return recordAfterTheFact(shift, start);
  const refused = refusalOf(start);
  return refused ? { refused, alerts: [] } : { change: shift, alerts: ['shift_start'] };
}

function clashCleared(shift, event) {
  if (!isUnderWay(shift) || shift.status === 'active') return NO_CHANGE;
  const overdue = autoClose(shift, event);
  return overdue.change ? overdue : { change: { status: 'active' }, alerts: [] };
}

const DECIDERS = {
  start: begin,
  driver_end: driverEnd,
  admin_end: adminEnd,
  auto_close: autoClose,
  clash_cleared: clashCleared,
};

/**
 * Decides every change to a shift, on the server and on a phone with no signal. The caller gathers the facts and
 * stores the change.
 * @param {Shift|null} shift null for a start
 * @param {ShiftEvent} event
 * @returns {Decision}
 */
export const decideShift = (shift, event) => DECIDERS[event.type](shift, event);
