import { plainDigits } from './text.js';

const withMarks = (group, point) =>
  new RegExp(`^([+-]?(?:\\d*|[1-9]\\d{0,2}(?:[${group} '’٬]\\d{3})+))(?:[${point}٫](\\d*))?$`);

/** The two ways of writing 1234.5: 1,234.5 and 1.234,5. */
const CONVENTIONS = [withMarks(',', '.'), withMarks('.', ',')];

function withoutUnit(text, unit) {
  const ending = plainDigits(unit ?? '').toLowerCase();
  return ending && text.toLowerCase().endsWith(ending) ? text.slice(0, -ending.length).trim() : text;
}

/**
 * Every number that typed text could mean, lowest first: one for "1,5", "1.5" and "1.5 mm", two for "1,500", which
 * must be asked about, and none for what is not a number.
 */
export function numbersMeant(typed, unit) {
  const text = withoutUnit(plainDigits(typed).trim(), unit).replace(/^[−–]/, '-');
  if (!/\d/.test(text)) return [];
  const numbers = CONVENTIONS.map((convention) => convention.exec(text))
    .filter(Boolean)
    .map(([, whole, fraction = '']) => Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}0`) || 0);
  return [...new Set(numbers)].sort((a, b) => a - b);
}

/** A number as text that can only be read back as itself: 1.125 is "1.1250", since "1.125" could be 1125. */
export const asTyped = (number) => (numbersMeant(String(number)).length > 1 ? `${number}0` : String(number));
