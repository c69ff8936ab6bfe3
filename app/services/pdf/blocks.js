import { markup } from './markup';

// Each type of block in utils/recordModel, on paper. `photos` holds a data URI for each photo's path.

/** Users' words in a line of ours, kept from reordering it if they run right to left. */
export const isolated = (text) => markup`<bdi>${text}</bdi>`;

export const tags = (marks) =>
  marks.map(({ label, tone = 'neutral' }) => markup`<span class="tag ${tone}">${label}</span>`);

export const valueGrid = (values) =>
  markup`<dl>${values.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${isolated(value)}</dd></div>`)}</dl>`;

const typed = (text) => Boolean(text) && markup`<p class="typed" dir="auto">${text}</p>`;
const quiet = (text) => Boolean(text) && markup`<p class="quiet">${isolated(text)}</p>`;

const heading = ({ title, subtitle, marks = [] }) =>
  markup`<div class="title"><h2>${isolated(title)} <span class="quiet">${isolated(subtitle)}</span></h2>${tags(marks)}</div>`;

function thumbnails({ photo_paths: paths, photo_count }, photos) {
  const slots = Array.from({ length: photo_count }, (_, index) => {
    const source = photos.get(paths[index]);
    if (source) return markup`<img src="${source}" alt="Photo ${index + 1}">`;
    return markup`<p class="quiet">${paths[index] ? 'Photo could not be loaded' : 'Photo not uploaded yet'}</p>`;
  });
  return slots.length > 0 && markup`<div class="photos">${slots}</div>`;
}

const notice = ({ tone, title, message, links = [] }) => markup`<div class="notice ${tone}">
${title && markup`<h3>${isolated(title)}</h3>`}${typed(message)}${links.map(({ label }) => typed(label))}</div>`;

const step = ({ text, note, ...entry }, photos) =>
  markup`<div class="together">${quiet(text)}${typed(note)}${entry.photos && thumbnails(entry.photos, photos)}</div>`;

const fault = ({ title, details, marks, description, steps, ...entry }, photos) => markup`<div class="card">
<div class="title"><h3>${isolated(title)} <span class="quiet">${isolated(details.join(' · '))}</span></h3>${tags(marks)}</div>
${typed(description)}
${thumbnails(entry.photos, photos)}
${steps.map((each) => step(each, photos))}
</div>`;

const answer = ({ label, mark, reading, details, note, ...entry }, photos) => markup`<tr class="row-${mark.tone}">
<td>${isolated(label)}${quiet(details.join(' · '))}${typed(note)}${thumbnails(entry.photos, photos)}</td>
<td class="reading">${isolated(reading)}</td><td class="answer">${mark.label}</td></tr>`;

const section = ({ name, answers }, photos) => [
  markup`<tr class="section"><th colspan="3">${isolated(name)}</th></tr>`,
  answers.map((entry) => answer(entry, photos)),
];

const line = ({ cells, mark }) =>
  markup`<tr class="row-${mark.tone}">${cells.map((cell) => markup`<td>${isolated(cell)}</td>`)}<td class="answer">${mark.label}</td></tr>`;

const linesTable = ({ columns, lines }) => markup`<table class="lines">
<thead><tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr></thead><tbody>${lines.map(line)}</tbody></table>`;

const BLOCKS = {
  notice,
  summary: (block) =>
    markup`<div class="together">${heading(block)}${valueGrid(block.values)}</div>${block.notices.map(notice)}`,
  faults: (block, photos) => [heading(block), block.faults.map((entry) => fault(entry, photos))],
  // The table's head repeats on every page.
  answers: (block, photos) => markup`${heading(block)}
<table><thead><tr><th colspan="2">${isolated(block.reference)}</th><th class="answer">Answer</th></tr></thead>
<tbody>${block.sections.map((each) => section(each, photos))}</tbody></table>`,
  lines: (block) => [heading(block), block.lines.length > 0 && linesTable(block)],
  statement: (block) => markup`<div class="together">${heading(block)}
${block.sentences.map((sentence) => markup`<p>“${sentence}”</p>`)}${quiet(block.signature)}</div>`,
};

/**
 * A whole page to print, without its styles.
 * @param {object} header markup for the top of the first page
 * @param {{fileName: string, blocks: object[], footnotes: string[]}} model
 * @returns {{title: string, html: string}} `title` is the file's name without `.pdf`
 */
export function report(header, { fileName, blocks, footnotes }, photos) {
  const page = markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${fileName}</title></head><body>
${header}
${blocks.map((block) => BLOCKS[block.type](block, photos))}
<footer>${footnotes.map(quiet)}</footer>
</body></html>`;
  return { title: fileName, html: page.source };
}
