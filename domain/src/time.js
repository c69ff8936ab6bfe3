import { MINUTE, SPANS } from './limits.js';

export const toIso = (time) => new Date(time).toISOString();

/**
 * The time to record for something that a phone reported. One that can't be true gives way to when it arrived.
 * @returns {{at: string, doubted: boolean}}
 */
export function believableTime(reported, receivedAt) {
  const lead = Date.parse(reported) - Date.parse(receivedAt);
  const doubted = !(lead <= SPANS.clockAhead && lead >= -SPANS.clockBehind);
  return { at: doubted ? receivedAt : toIso(reported), doubted };
}

/**
 * Minutes east of UTC at a time. The server sends a zone as a table, because Hermes rejects some valid zone names.
 * @param {{from: string, minutes: number}[]} offsets oldest first; the first also covers all earlier times
 * @param {string|number} time
 */
export function offsetAt(offsets, time) {
  const iso = toIso(time);
  return (offsets.findLast((offset) => offset.from <= iso) ?? offsets[0]).minutes;
}

/** Epoch milliseconds whose UTC reading is what the zone's wall clocks show. */
export const wallClock = (offsets, time) => new Date(time).getTime() + offsetAt(offsets, time) * MINUTE;

/** The zone's calendar date, as YYYY-MM-DD. */
export const localDate = (offsets, time) => toIso(wallClock(offsets, time)).slice(0, 10);

/** The weekday of a YYYY-MM-DD date, from 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** A YYYY-MM-DD date in words: 6 Jan 2027. */
export function calendarDay(date) {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}
