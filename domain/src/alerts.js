import { MINUTE } from './limits.js';

/** The Android channel that an alert rings on, whether it is pushed or shown by the app. */
export const alertChannel = ({ kind }) =>
  /^shift_(start|end|closed|conflict|conflict_cleared|archived_vehicle)$|^auto_close$/.test(kind) ? 'shifts' : 'faults';

/** Whether it is told so long after the event, as from a phone with no signal, that it must say when that was. */
export const isDelayed = (occurredAt, toldAt) => new Date(toldAt) - new Date(occurredAt) >= 5 * MINUTE;
