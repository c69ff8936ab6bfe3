import { LIGHT } from '../../constants/tokens';

// Paper is always light. Every status is a word as well as a colour, for a black and white printer.
const { colors, tones } = LIGHT;

const TONE_CSS = Object.entries(tones)
  .map(([name, { tint, border, text }]) => `.${name} { border-color: ${border}; background: ${tint}; color: ${text}; }`)
  .join('\n');

/** A4 and its margins, in points. */
export const PAPER = Object.freeze({ width: 595, height: 842, margin: 42 });

/** For Android and browsers. An iPhone takes its margins from the print call instead. */
export const PAGE_CSS = `
@page {
  size: A4;
  margin: ${PAPER.margin}pt;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; color: ${colors.soft}; }
}`;

export const REPORT_CSS = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 10pt/1.4 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd { margin: 0; }
h1 { font-size: 20pt; line-height: 1.2; }
h2 { flex: 1; font-size: 12.5pt; }
h2 .quiet, h3 .quiet { margin-left: 4pt; font-weight: 400; }
h3 { flex: 1; font-size: 10.5pt; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 16pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.accent}; }
.company { color: ${colors.accent}; font-size: 11pt; font-weight: 700; }
.quiet, dt, thead { color: ${colors.soft}; font-size: 8.5pt; }
.typed { white-space: pre-wrap; }
.tag { flex: none; padding: 1.5pt 7pt; border: 0.75pt solid; border-radius: 10pt; font-size: 8.5pt; font-weight: 700; white-space: nowrap; }
header .tags { display: flex; flex-wrap: wrap; justify-content: flex-end; align-items: center; gap: 4pt; }
header .tag:first-child { padding: 4pt 14pt; border-radius: 14pt; font-size: 12pt; }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 14pt; margin: 6pt 0 8pt; }
header + dl { margin-top: 12pt; }
dd { font-weight: 600; }
.notice { margin-top: 8pt; padding: 6pt 9pt; border: 0.75pt solid; border-radius: 5pt; break-inside: avoid; }
.card { margin-bottom: 7pt; padding: 8pt 10pt; border: 0.75pt solid ${colors.outline}; border-radius: 6pt; break-inside: avoid; }
.card > * + * { margin-top: 3pt; }
.title { display: flex; flex-wrap: wrap; align-items: center; gap: 5pt; margin: 16pt 0 6pt; break-after: avoid; }
.card .title { margin: 0; }
.photos { display: flex; gap: 2%; padding-top: 3pt; }
.photos > * { width: 116pt; height: 86pt; border-radius: 4pt; background: ${colors.well}; object-fit: contain; }
.photos p { padding: 32pt 6pt 0; text-align: center; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
thead th { font-weight: 400; }
td .typed { color: ${colors.soft}; font-size: 9pt; font-style: italic; }
.section { break-after: avoid; }
.section th { background: ${colors.well}; }
.reading { text-align: right; white-space: nowrap; font-weight: 600; }
.answer { width: 78pt; text-align: right; white-space: nowrap; }
td.answer { font-weight: 700; }
.row-success .answer { color: ${tones.success.text}; }
.row-error td { background: ${tones.error.tint}; }
.row-error .answer { color: ${tones.error.text}; }
.row-warning .answer { color: ${tones.warning.text}; }
.lines { font-size: 9pt; }
.lines td { padding: 1.5pt 6pt; }
.lines td:nth-child(odd) { white-space: nowrap; }
.lines th:last-child { text-align: right; }
.row-neutral .answer { color: ${colors.soft}; }
${TONE_CSS}
.together, footer { break-inside: avoid; }
footer { margin-top: 12pt; break-before: avoid; }
`;
