import { formatReading } from './odometer.js';
import { endsOf, trailersOn, withShiftFacts } from './shiftFacts.js';

/** A vehicle and its trailers, as "ABC123 + TRL1 + TRL2". */
export const combinationName = (units) => units.map((unit) => unit.registration).join(' + ');

/** A shift's vehicle, with the trailers that it has now or had at its end. */
export const shiftCombination = (shift) => combinationName([shift, ...trailersOn(shift)]);

const towing = ({ trailers = [] }) => (trailers.length > 0 ? `, towing ${trailers.join(' and ')}` : '');
const theShift = ({ driver_name, registration }) => `${driver_name}'s shift on ${registration}`;

/** The shifts that an alert is about, besides its own. */
const otherShiftsInWords = ({ others }) => others.map(theShift).join(' and ');

function ended(event) {
  const { driver_name, registration, by_name, reason } = event;
  if (by_name) return `${by_name} ended ${theShift(event)}${towing(event)}: ${reason}`;
  if (reason) return `${theShift(event)} ended: ${reason}`;
  return `${driver_name} ended shift on ${registration}${towing(event)}`;
}

const SHIFT_ALERTS = {
  shift_start: ['Shift started', (e) => `${e.driver_name} started shift on ${e.registration}${towing(e)}`],
  shift_end: ['Shift ended', ended],
  auto_close: ['Shift auto-closed', (e) => `${theShift(e)} was closed after 16 hours${towing(e)}`],
  shift_conflict: ['Shifts clash', (e) => `${theShift(e)} overlaps ${otherShiftsInWords(e)}${sharing(e)}`],
  shift_conflict_cleared: ['Clash cleared', (e) => `${theShift(e)} did not overlap ${otherShiftsInWords(e)} after all`],
  shift_unfit_vehicle: [
    'Unfit vehicle driven',
    (e) => `${e.driver_name} set off with ${e.registration} while it was unfit`,
  ],
  shift_archived_vehicle: [
    'Archived vehicle driven',
    (e) => `${e.driver_name} set off with ${e.registration} after it was archived`,
  ],
};

const sharing = ({ shared_trailers = [] }) =>
  shared_trailers.length > 0 ? `: both have ${shared_trailers.join(' and ')}` : '';

export function shiftAlertWords(event) {
  const [title, body] = SHIFT_ALERTS[event.kind];
  return { title, body: body(event) };
}

/** An end dated at the shift's own, and given afterwards, is only its reading. */
const isOnlyReading = (shift, end) => end.kind === 'driver_end' && end.at === shift.end_at && end.end_odometer != null;

function laterEndInWords(shift, end) {
  if (end.kind === 'admin_end') return `${end.by_name ?? 'The office'} also ended this shift: ${end.reason}`;
  const name = end.by_name ?? shift.driver_name;
  const reading = end.end_odometer != null && formatReading(end.end_odometer, shift.meter);
  if (isOnlyReading(shift, end)) return `${name} gave the end reading later: ${reading}`;
  return `${name} ended this shift on their phone${reading ? `, reading ${reading}` : ''}`;
}

function correctionInWords(shift, correction, index) {
  const earlier = new Set(shift.corrections.slice(0, index));
  const before = withShiftFacts({
    ...shift,
    facts: shift.facts.filter((f) => f.kind !== 'correction' || earlier.has(f)),
  });
  const shown = (reading) => formatReading(reading, shift.meter);
  const changes = ['start', 'end']
    .map((which) => [which, before[`${which}_odometer`], correction[`${which}_odometer`]])
    .filter(([, , to]) => to != null)
    .map(([which, from, to]) => `the ${which} reading${from == null ? '' : ` from ${shown(from)}`} to ${shown(to)}`);
  return `${correction.by_name} corrected ${changes.join(' and ')}: ${correction.reason}`;
}

/**
 * What a record shows beside a shift's times and readings: the ends that did not count, and the corrections.
 * @returns {{id: string, at: string, text: string}[]} oldest first
 */
export function shiftNotes(stored) {
  const shift = withShiftFacts(stored);
  const uncounted = endsOf(shift).slice(shift.status === 'auto_closed' ? 0 : 1);
  return [
    ...uncounted
      .filter((end) => end.kind !== 'auto_close')
      .map((end) => ({
        id: end.id,
        at: (isOnlyReading(shift, end) && end.received_at) || end.at,
        text: laterEndInWords(shift, end),
      })),
    ...shift.corrections.map((fact, index) => ({
      id: fact.id,
      at: fact.at,
      text: correctionInWords(shift, fact, index),
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
