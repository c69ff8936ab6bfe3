import { number, object } from 'yup';

import { requiredParagraph } from './fields.js';
import { LIMITS } from './limits.js';
import { formatReading, groupDigits, hasMeter, meterName, meterUnit, readOdometer } from './odometer.js';

// The forms that take a reading of a vehicle's meter, for the app and the server alike.

function readingField(label, meter) {
  const unit = meterUnit(meter) ? ` of ${meter === 'mi' ? 'miles' : meter}` : '';
  const whole = `${label} must be a whole number${unit}, with no decimal point.`;
  const range = `${label} must be between 0 and ${groupDigits(LIMITS.odometer)}.`;
  return number()
    .transform((_, typed) => {
      if (typeof typed !== 'string') return typeof typed === 'number' || typed === null ? typed : NaN;
      return typed.trim() === '' ? undefined : readOdometer(typed, meter);
    })
    .typeError(whole)
    .required(`${label} is required.`)
    .integer(whole)
    .min(0, range)
    .max(LIMITS.odometer, range);
}

/** Asks for nothing where there is no meter. */
export const startReadingSchema = (meter) =>
  object(hasMeter(meter) ? { odometer: readingField(meterName(meter), meter) } : {});

/** Asks for nothing where the shift began with no reading. */
export function endReadingSchema({ start_odometer: start, meter }) {
  if (start == null) return object({});
  const label = meterName(meter, 'End');
  const tooLow = `${label} must be at least the start reading, ${formatReading(start, meter)}.`;
  return object({ end_odometer: readingField(label, meter).min(start, tooLow) });
}

function correctionProblem(shift, { start_odometer, end_odometer }) {
  const [start, end] = [start_odometer ?? shift.start_odometer, end_odometer ?? shift.end_odometer];
  const shown = (reading) => formatReading(reading, shift.meter);
  if (shift.start_odometer == null) return ['start_odometer', 'This vehicle had no meter, so there is no reading.'];
  if ((start_odometer ?? end_odometer) == null) return ['start_odometer', 'Give the right reading.'];
  if (end == null) return null;
  if (shift.end_at == null) return ['end_odometer', 'This shift has not ended, so it has no end reading.'];
  if (!(end < start)) return null;
  return end_odometer == null
    ? ['start_odometer', `Start reading must be at most the end reading, ${shown(end)}.`]
    : ['end_odometer', `End reading must be at least the start reading, ${shown(start)}.`];
}

/** Mends one or both of a shift's readings. `shift` has them as they stand. */
export const correctionSchema = (shift) =>
  object({
    start_odometer: readingField('Start reading', shift.meter).optional(),
    end_odometer: readingField('End reading', shift.meter).optional(),
    reason: requiredParagraph('Reason', LIMITS.note),
  }).test('readings', (values, { createError }) => {
    const [path, message] = correctionProblem(shift, values) ?? [];
    return path ? createError({ path, message }) : true;
  });
