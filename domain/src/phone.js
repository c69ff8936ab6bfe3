import { Metadata, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { plainDigits } from './text.js';

/**
 * The number in E.164, however it was typed, or null unless it is a plus (or 00) and 7 to 15 digits.
 * @param {string} [country] also reads this country's national form, and digits that have lost their zero or plus
 */
export function toE164(typed, country) {
  const compact = plainDigits(typed)
    .replace(/\(0\)|[\s().\-/\u2010-\u2015\u2212]/g, '')
    .replace(/^00/, '+');
  if (country && /^\d+$/.test(compact)) return parsePhoneNumberFromString(compact, country)?.number ?? null;
  if (!/^\+\d{7,15}$/.test(compact)) return null;
  const parsed = parsePhoneNumberFromString(compact);
  return parsed?.isPossible() ? parsed.number : compact;
}

export const MOBILE_PROBLEMS = Object.freeze({
  unreadable: 'Phone number must be like +61 412 345 678, with + and the country code.',
  country: 'Phone number has an unknown country code.',
  short: 'Phone number has too few digits for a mobile.',
  long: 'Phone number has too many digits for a mobile.',
  range: 'Phone number is not a mobile, so it could not get a sign-in code. Check its first digits.',
});

function mobileLengths({ country, countryCallingCode }) {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(country ?? countryCallingCode);
  return metadata.numberingPlan.type('MOBILE')?.possibleLengths() ?? metadata.numberingPlan.possibleLengths();
}

/** Why what `toE164` gave can't be a mobile number, as one of MOBILE_PROBLEMS, or null if it can. */
export function mobileProblem(e164) {
  if (!e164) return MOBILE_PROBLEMS.unreadable;
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) return MOBILE_PROBLEMS.country;
  if (parsed.isValid()) return null;
  const [digits, lengths] = [parsed.nationalNumber.length, mobileLengths(parsed)];
  if (digits < Math.min(...lengths)) return MOBILE_PROBLEMS.short;
  return digits > Math.max(...lengths) ? MOBILE_PROBLEMS.long : MOBILE_PROBLEMS.range;
}

export function countryOfPhone(e164) {
  const parsed = parsePhoneNumberFromString(e164);
  return parsed?.country ?? parsed?.getPossibleCountries()[0] ?? null;
}

/** The country whose national form a company's numbers may be typed in: its time zone's, else the typist's own. */
export const homeCountry = (company, ownPhone) => company.country ?? countryOfPhone(ownPhone);

export const spacedPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
