import sms from 'split-sms';

import { HOUR, isDelayed, MINUTE } from '#domain';

import { clipped } from './messages.js';

const MOST_SEGMENTS = { [sms.GSM]: 3, [sms.UNICODE]: 5 };
/** The most characters that those segments hold. */
const LONGEST_TEXT = 459;
const MOST_FAULTS = 12;
/** Descriptions are cut no shorter than this to make room for another fault. */
const SHORTEST_BODY = 80;

/** One of these, as a phone's keyboard types them, would more than double the segments of a whole text. */
const SMART_PUNCTUATION = [
  [/[‘’‚‛′´`]/g, "'"],
  [/[“”„‟″«»]/g, '"'],
  [/[‐‑‒–—―−•]/g, '-'],
  [/…/g, '...'],
  [/[\u200b\u2060\ufeff]/g, ''],
  [/\s+/g, ' '],
];

const plain = (text) => SMART_PUNCTUATION.reduce((line, [smart, simple]) => line.replace(smart, simple), text);

function fits(text) {
  const { characterSet, parts } = sms.split(text, { summary: true });
  return parts.length <= MOST_SEGMENTS[characterSet];
}

function ageLine(reportedAt, now) {
  if (!isDelayed(reportedAt, now)) return null;
  const age = now - Date.parse(reportedAt);
  const minutes = `${Math.floor((age % HOUR) / MINUTE)} min`;
  return `Reported ${age < HOUR ? minutes : `${Math.floor(age / HOUR)} h ${minutes}`} ago`;
}

/** The lines around an alert's body. Neighbours that would have the same ones share them. */
function frameOf({ title, report }, now) {
  const below = report ? [[report.name, report.phone].filter(Boolean).join(' '), ageLine(report.at, now)] : [];
  return { title: plain(title), below: below.filter(Boolean).map(plain) };
}

function layOut(alerts, { count, longestBody, now, link, mayBeMore }) {
  const blocks = [];
  for (const alert of alerts.slice(0, count)) {
    const frame = frameOf(alert, now);
    const key = JSON.stringify(frame);
    if (blocks.at(-1)?.key !== key) blocks.push({ key, ...frame, bodies: [] });
    blocks.at(-1).bodies.push(clipped(plain(alert.body), longestBody));
  }
  const lines = blocks.flatMap(({ title, bodies, below }, index) => [title, ...bodies, ...below, index === 0 && link]);
  const left = alerts.length - count;
  return [...lines, left > 0 && `And ${mayBeMore ? 'at least ' : ''}${left} more in the app`]
    .filter(Boolean)
    .join('\n');
}

/** The largest of `least` to `most` that passes `test`, or `least` if none does. */
function largest(least, most, test) {
  if (least >= most) return least;
  const middle = Math.ceil((least + most) / 2);
  return test(middle) ? largest(middle, most, test) : largest(least, middle - 1, test);
}

/**
 * One text for several alerts, given worst first. Only descriptions are ever cut, and the link opens the worst.
 * @returns {{text: string, carried: object[]}} `carried` are the alerts that it has room for
 */
export function textFor(alerts, { now, publicUrl, mayBeMore }) {
  const [{ root_defect_id: id }] = alerts;
  const link = publicUrl && id && `${publicUrl}/app/defects/${id}`;
  const textOf = (count, longestBody) => layOut(alerts, { count, longestBody, now, link, mayBeMore });
  const count = largest(1, Math.min(alerts.length, MOST_FAULTS), (each) => fits(textOf(each, SHORTEST_BODY)));
  const least = fits(textOf(count, SHORTEST_BODY)) ? SHORTEST_BODY : 'Critical: ...'.length;
  const longestBody = largest(least, LONGEST_TEXT, (each) => fits(textOf(count, each)));
  return { text: textOf(count, longestBody), carried: alerts.slice(0, count) };
}
