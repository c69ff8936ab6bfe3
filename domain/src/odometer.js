import { LIMITS } from './limits.js';
import { plainDigits } from './text.js';

const GROUPED = /^\d{1,3}([, '’٬]\d{3})+$|^\d{1,2}(,\d{2})+,\d{3}$|^\d{1,3}(\.\d{3}){2,}$/;

export const groupDigits = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/**
 * A typed reading as a number: "1,200", "1 200 km" and "١٢٠٠" are all 1200. Anything else is NaN, including
 * "1.200", which is 1200 in some countries and 1.2 in others.
 */
export function readOdometer(typed) {
  const text = plainDigits(typed)
    .trim()
    .replace(/ ?(kms?|mi|miles|h|hrs?)$/i, '');
  if (/^-?\d+$/.test(text)) return Number(text);
  return GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** A doubt about a start reading, or null. It never blocks the check. */
export function odometerWarning(reading, lastReading) {
  if (lastReading == null) return null;
  const last = groupDigits(lastReading);
  if (reading < lastReading) return `This is lower than the last recorded reading, ${last}.`;
  if (reading - lastReading > LIMITS.odometerJump) {
    return `This is ${groupDigits(reading - lastReading)} more than the last recorded reading, ${last}.`;
  }
  return null;
}
