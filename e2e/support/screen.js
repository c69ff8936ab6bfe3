/**
 * What a driver reads off the focused screen, in reading order. Finding things in it is written once, here, so a
 * scenario means the same under Jest and in Chromium.
 * @typedef {object} Thing
 * @property {string} [text] a run of text, with those nested in it
 * @property {string} [label] its accessibility label
 * @property {'control'|'field'} [kind]
 * @property {string[]} [texts] for a control, the texts in it
 * @property {boolean} [disabled]
 * @property {boolean} [checked] checked, selected or on
 * @property {string|number} [value]
 * @property {boolean} [covered] behind a dialog or sheet: it can be read but not used
 */

const ICON_GLYPHS = /\p{Private_Use}/gu;

const tidy = (text) => text?.replace(ICON_GLYPHS, '').replace(/\s+/g, ' ').trim() || undefined;

/** A string must be the whole text; a RegExp may match a part. */
function matches(text, wanted) {
  const seen = tidy(text);
  return seen !== undefined && (typeof wanted === 'string' ? seen === wanted : wanted.test(seen));
}

function firstFound(things, ...tests) {
  return tests.map((test) => things.filter(test)).find((found) => found.length > 0) ?? [];
}

/** Texts that say this, or else things labelled so. */
export const saying = (things, wanted) =>
  firstFound(
    things,
    (thing) => matches(thing.text, wanted),
    (thing) => matches(thing.label, wanted),
  );

/** Things labelled so, or else controls that hold such a text. */
export const named = (things, wanted) =>
  firstFound(
    things,
    (thing) => matches(thing.label, wanted),
    (thing) => thing.texts?.some((text) => matches(text, wanted)),
  );

/** Blank, or showing a placeholder for what it has asked for. */
export const isLoading = (things) => things.length === 0 || things.some(({ label }) => label === 'Loading');

export const textsOf = (things) => things.map((thing) => tidy(thing.text)).filter(Boolean);

/** The screen in words, for a failure's message: [a control], <a field: its value>, (a label), text. */
export function outline(things) {
  const describe = ({ kind, label, text, texts, value, disabled, covered }) => {
    const name = tidy(label) ?? texts?.map(tidy).filter(Boolean).join(' / ') ?? '';
    const state = `${disabled ? ', disabled' : ''}${covered ? ', covered' : ''}`;
    if (kind === 'control') return `[${name}${state}]`;
    if (kind === 'field') return `<${name}: ${value ?? ''}${state}>`;
    return tidy(text) ?? (name && `(${name})`);
  };
  return things.map(describe).filter(Boolean).join(' | ');
}
