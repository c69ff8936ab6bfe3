import { searchKey, tidyLine } from '#domain';

import { problems } from '../core/problems.js';

export const refuseRow = (message) => {
  throw problems.invalid({ row: message });
};

/** What a spreadsheet, or saving from one, does to a cell that can't be undone. */
const DAMAGE = [
  [/[\uFFFD\0]/, 'has letters that were lost in saving. Save the file as CSV UTF-8, or as xlsx.'],
  [/^\d([.,]\d+)?E\+\d+$/i, 'was shortened by the spreadsheet. Format its column as text, and type it again.'],
  [/^(#{3,}|#[A-Z/0]+[!?]|#N\/A)$/, 'is a spreadsheet’s error. Type the value itself.'],
];

/** A cell's text, without the marks that keep it as text in a spreadsheet: '0412 and ="0412". */
export function textOf(cell) {
  if (cell instanceof Date)
    refuseRow('A cell was made a date by the spreadsheet. Format it as text, and type it again.');
  const text = String(cell ?? '').trim();
  const damage = DAMAGE.find(([sign]) => sign.test(text));
  if (damage) refuseRow(`"${tidyLine(text).slice(0, 40)}" ${damage[1]}`);
  return tidyLine(text.replace(/^="(.*)"$/, '$1').replace(/^'(?=[\d+=@-])/, ''));
}

/**
 * The value that a cell's word stands for, or undefined if it is blank.
 * @param {[any, string[]][]} choices each value with its words, the usual one first
 */
export function choiceOf(label, text, choices) {
  if (!text || text === '-') return undefined;
  const chosen = choices.find(([, words]) => words.includes(searchKey(text)));
  const usual = choices.map(([, [word]]) => word).join(', ');
  return (chosen ?? refuseRow(`${label} must be one of: ${usual}. It is "${text.slice(0, 40)}".`))[0];
}

const YES_OR_NO = [
  [true, ['yes', 'y', 'true', '1', 'x']],
  [false, ['no', 'n', 'false', '0']],
];

export const flagOf = (label, text) => choiceOf(label, text, YES_OR_NO);
