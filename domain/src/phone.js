import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { plainDigits } from './text.js';

/** The number in E.164, however it was typed, or null unless it is a plus (or 00) and 7 to 15 digits. */
export function toE164(typed) {
  const compact = plainDigits(typed)
    .replace(/\(0\)|[\s().\-/\u2010-\u2015\u2212]/g, '')
    .replace(/^00/, '+');
  if (!/^\+\d{7,15}$/.test(compact)) return null;
  const parsed = parsePhoneNumberFromString(compact);
  return parsed?.isPossible() ? parsed.number : compact;
}

/** Whether an E.164 number has a real country code and a length that the country uses. */
export const isDialable = (e164) => parsePhoneNumberFromString(e164)?.isPossible() ?? false;

export const countryOfPhone = (e164) => parsePhoneNumberFromString(e164)?.country ?? null;

export const spacedPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
