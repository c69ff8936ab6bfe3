const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;
const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /[^\P{Nd}0-9]/gu;

/** Text as it is stored: composed, trimmed, LF line ends, and no control characters (PostgreSQL refuses NUL). */
export const tidyText = (text) => text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize('NFC').trim();

export const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ');

/** Unicode keeps each script's digits in a run from 0 to 9, so a digit's place in its run is its value. */
function digitValue(digit) {
  const code = digit.codePointAt(0);
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

/** Digits of any script as 0 to 9, without the invisible direction marks that come with pasted text. */
export const plainDigits = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(OTHER_DIGITS, digitValue);

/** What is left to compare when case, Latin accents, spaces and punctuation don't count: "abc 123" is ABC-123. */
export const searchKey = (text) =>
  plainDigits(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');

/** What two registrations share if they are the same vehicle's. */
export const registrationKey = (registration) => searchKey(registration) || registration;

/** What two checklist items share if importing one would double the other. */
export const itemIdentity = ({ section, label }) => `${typeKey(section)}\n${typeKey(label)}`;

/** Vehicle types match when they differ only in case, spacing and the width of their letters. */
export const typeKey = (type) =>
  tidyLine(type ?? '')
    .normalize('NFKC')
    .toLowerCase();
