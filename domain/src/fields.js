import { boolean, number, string } from 'yup';

import { LIMITS } from './limits.js';
import { asTyped, numbersMeant } from './numbers.js';
import { groupDigits } from './odometer.js';
import { toE164 } from './phone.js';
import { plainDigits, tidyLine, tidyText } from './text.js';

// The rules for each thing that a person types. Every message names its field, so it reads well beside the input
// and in an API error alike.

const ifText = (clean) => (value) => (typeof value === 'string' ? clean(value) : value);

const textField = (clean) => (label, max) =>
  string()
    .typeError(`${label} must be text.`)
    .transform(ifText(clean))
    .max(max, `${label} must be ${groupDigits(max)} characters or fewer.`);

export const lineField = textField(tidyLine);
export const paragraphField = textField(tidyText);

export const requiredLine = (label, max) => lineField(label, max).required(`${label} is required.`);
export const requiredParagraph = (label, max) => paragraphField(label, max).required(`${label} is required.`);

/** Blank means none. */
export const optionalLine = (label, max) =>
  lineField(label, max)
    .transform((value) => (value === '' ? null : value))
    .nullable();

export const flagField = (label) => boolean().typeError(`${label} must be true or false.`);

export const choiceField = (label, choices) =>
  string()
    .typeError(`${label} must be text.`)
    .transform(ifText((text) => text.trim().toLowerCase()))
    .oneOf(choices, `${label} must be one of: ${choices.join(', ')}.`);

const isDate = (text) => /^[12]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text);

/** A calendar date, as YYYY-MM-DD. Blank means none. */
export const dateField = (label) =>
  string()
    .typeError(`${label} must be text.`)
    .transform((value) => value || undefined)
    .test('date', `${label} must be a date, like 2027-01-31.`, (text) => text === undefined || isDate(text));

export const phoneField = () =>
  string()
    .typeError('Phone number must be text.')
    .transform(ifText((text) => toE164(text) ?? text.trim()))
    .required('Phone number is required.')
    .matches(/^\+\d{7,15}$/, {
      message: 'Phone number must start with + and the country code, like +61 412 345 678.',
      excludeEmptyString: true,
    });

export const codeField = () =>
  string()
    .typeError('Code must be 6 digits.')
    .transform(ifText((text) => plainDigits(text).replace(/[\s-]/g, '')))
    .required('Code must be 6 digits.')
    .matches(/^\d{6}$/, 'Code must be 6 digits.');

/** A number that may have a fraction, typed with either decimal mark and perhaps its form's `unit`. Blank means none. */
export function decimalField(label) {
  const range = `${label} must be between -${groupDigits(LIMITS.reading)} and ${groupDigits(LIMITS.reading)}.`;
  return number()
    .nullable()
    .when('unit', ([unit], field) => {
      const meant = (typed) =>
        typeof typed === 'string' ? numbersMeant(typed, typeof unit === 'string' ? unit : null) : [];
      return field
        .transform((_, typed) => {
          if (typeof typed === 'number' || typed === null) return typed;
          if (typeof typed === 'string' && typed.trim() === '') return null;
          return meant(typed).length === 1 ? meant(typed)[0] : NaN;
        })
        .typeError(({ originalValue: typed }) =>
          meant(typed).length > 1
            ? `${label} could be ${meant(typed).map(asTyped).join(' or ')}. Type the one that you mean.`
            : `${label} must be a number, like 1.5.`,
        );
    })
    .min(-LIMITS.reading, range)
    .max(LIMITS.reading, range);
}
