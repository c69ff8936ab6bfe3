import { LIMITS } from './limits.js';
import { plainDigits } from './text.js';

const GROUPED = /^\d{1,3}([, '’٬]\d{3})+$|^\d{1,2}(,\d{2})+,\d{3}$|^\d{1,3}(\.\d{3}){2,}$/;

export const groupDigits = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** For each meter: what it is called, its unit, the ways that unit is typed, and a rise that is worth a second look. */
const METER_KINDS = {
  km: { name: 'Odometer', unit: 'km', typed: /kms?/, jump: LIMITS.odometerJump },
  mi: { name: 'Odometer', unit: 'mi', typed: /mi|miles/, jump: LIMITS.odometerJump },
  hours: { name: 'Hour meter', unit: 'h', typed: /h|hrs?|hours/, jump: 100 },
};

/** A vehicle whose `meter` is null has an odometer whose unit nobody has chosen. */
const NO_UNIT = { name: 'Odometer', typed: /kms?|mi|miles|h|hrs?/, jump: LIMITS.odometerJump };

const kindOf = (meter) => METER_KINDS[meter] ?? NO_UNIT;

export const METERS = Object.freeze([...Object.keys(METER_KINDS), 'none']);

export const hasMeter = (meter) => meter !== 'none';

/** "Odometer" or "Hour meter", and with a first word "End odometer". */
export const meterName = (meter, firstWord) =>
  firstWord ? `${firstWord} ${kindOf(meter).name.toLowerCase()}` : kindOf(meter).name;

export const meterUnit = (meter) => kindOf(meter).unit;

/** A reading, or the difference between two, with its unit if it has one: "154,754 km". */
export const formatReading = (reading, meter) => [groupDigits(reading), meterUnit(meter)].filter(Boolean).join(' ');

const withoutUnit = (typed, meter) =>
  plainDigits(typed)
    .trim()
    .replace(new RegExp(` ?(${kindOf(meter).typed.source})$`, 'i'), '');

const TENTHS = /[.,٫]\d{1,2}$/;

/** Whether a typed reading has an hour meter's tenths, which are dropped. The field must say so. */
export const hasTenths = (typed, meter) => meter === 'hours' && TENTHS.test(withoutUnit(typed, meter));

/**
 * A typed reading as a whole number: "1,200", "1 200 km" and "١٢٠٠" are all 1200, as is "1200.7" on an hour meter.
 * Anything else is NaN, including another meter's unit, and "1.200", which is 1200 in some countries and 1.2 in others.
 */
export function readOdometer(typed, meter) {
  const bare = withoutUnit(typed, meter);
  const text = meter === 'hours' ? bare.replace(TENTHS, '') : bare;
  if (/^-?\d+$/.test(text)) return Number(text);
  return GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** A doubt about a reading, or null. It never blocks the check. */
export function odometerWarning(reading, lastReading, meter) {
  if (lastReading == null || reading == null) return null;
  const last = formatReading(lastReading, meter);
  if (reading < lastReading) return `This is lower than the last recorded reading, ${last}.`;
  if (reading - lastReading > kindOf(meter).jump) {
    return `This is ${formatReading(reading - lastReading, meter)} more than the last recorded reading, ${last}.`;
  }
  return null;
}
