/** A4 and its margins, in points. */
export const PAPER = Object.freeze({ width: 595, height: 842, margin: 42 });

/** For Android and browsers. An iPhone takes its margins from the print call instead. */
export const PAGE_CSS = `
@page {
  size: A4;
  margin: ${PAPER.margin}pt;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt sans-serif; color: #55626a; }
}`;

/** Paper is always light, so these colours are not the theme's. Every status is a word too, for a mono printer. */
export const REPORT_CSS = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #14191c; font: 10pt/1.4 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd { margin: 0; }
h1 { font-size: 20pt; line-height: 1.2; }
h2 { margin: 18pt 0 6pt; font-size: 12.5pt; break-after: avoid; }
h3 { flex: 1; font-size: 10.5pt; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 16pt; padding-bottom: 10pt; border-bottom: 2pt solid #0a5a5e; }
.company { color: #0a5a5e; font-size: 11pt; font-weight: 700; }
.quiet, dt, thead { color: #55626a; font-size: 8.5pt; }
.typed { white-space: pre-wrap; }
.tag { flex: none; padding: 1.5pt 7pt; border: 0.75pt solid #c5ccd1; border-radius: 10pt; font-size: 8.5pt; font-weight: 700; white-space: nowrap; }
header .tag { padding: 4pt 14pt; border-radius: 14pt; font-size: 12pt; }
.good { border-color: #9ccfae; background: #e8f6ed; color: #14602f; }
.warn { border-color: #e3c07a; background: #fdf3dc; color: #744a00; }
.bad { border-color: #e8a5a0; background: #fdeceb; color: #a3170f; }
.plain { background: #f1f3f5; color: #3c474e; }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 14pt; margin: 12pt 0 8pt; }
dd { font-weight: 600; }
.notice { margin-top: 8pt; padding: 6pt 9pt; border: 0.75pt solid #e3c07a; border-radius: 5pt; }
.card { margin-bottom: 7pt; padding: 8pt 10pt; border: 0.75pt solid #c5ccd1; border-radius: 6pt; break-inside: avoid; }
.card > * + * { margin-top: 3pt; }
.title { display: flex; align-items: flex-start; gap: 5pt; }
.photos { display: flex; gap: 2%; padding-top: 3pt; }
.photos > * { width: 23.5%; height: 86pt; border-radius: 4pt; background: #f1f3f5; object-fit: contain; }
.photos p { padding: 32pt 6pt 0; text-align: center; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid #dde2e5; text-align: left; vertical-align: top; }
thead th { font-weight: 400; }
.section { break-after: avoid; }
.section th { background: #f1f3f5; }
.answer { width: 78pt; text-align: right; white-space: nowrap; }
td.answer { font-weight: 700; }
.pass .answer { color: #14602f; }
.fail td { background: #fdeceb; }
.fail .answer { color: #a3170f; }
.na .answer, .unchecked .answer { color: #55626a; }
.closing { break-inside: avoid; }
`;
