// A record is a head and a list of blocks, with every word and time already in them. components/RecordDetail draws each
// type of block on the screen, and services/pdf/blocks.js on paper. Neither reads the record itself.

/**
 * @typedef {{label: string, tone?: string, icon?: string}} Mark a pill
 * @typedef {{photo_paths: string[], photo_count: number}} Photos the count includes those yet to arrive
 * @typedef {{type: 'notice', id: string, tone: string, icon?: string, title?: string, message?: string,
 *   links?: {label: string, shiftId: string}[]}} Notice
 * @typedef {{type: 'summary', id: string, icon: string, title: string, subtitle?: string, marks: Mark[],
 *   values: [string, string][], notices: Notice[]}} Summary
 * @typedef {{id: string, title: string, details: string[], marks: Mark[], description: string, photos: Photos,
 *   steps: {text: string, note?: string, photos?: Photos}[]}} Fault
 * @typedef {{type: 'faults', id: string, icon: string, tone: string, title: string, faults: Fault[]}} Faults
 * @typedef {{id: string, label: string, mark: Mark, reading?: string, details: string[], note?: string,
 *   photos: Photos}} Answer
 * @typedef {{type: 'answers', id: string, title: string, subtitle: string, reference: string,
 *   sections: {name: string, answers: Answer[]}[]}} Answers `reference` says which check a loose page is from
 * @typedef {{type: 'statement', id: string, title: string, sentences: string[], signature: string}} Statement
 * @typedef {{type: 'lines', id: string, title: string, columns: string[], lines: {cells: string[], mark: Mark}[]}} Lines
 *   on paper only, as are a step's photos
 * @typedef {Notice|Summary|Faults|Answers|Statement|Lines} Block
 */

/** Leaves out the entries that a condition made false. */
export const present = (entries) => entries.filter(Boolean);

/** @returns {Notice} */
export const notice = (id, tone, words) => ({ type: 'notice', id, tone, ...words });

/** @returns {Photos} */
export const photosOf = ({ photo_paths = [], photo_count = 0 }) => ({
  photo_paths,
  photo_count: Math.max(photo_count, photo_paths.length),
});

/** The path or kept name of every photo in some blocks. */
export const photosIn = (blocks) =>
  blocks
    .flatMap(({ faults = [], sections = [] }) => [...faults, ...sections.flatMap((section) => section.answers)])
    .flatMap((entry) => [entry, ...(entry.steps ?? [])])
    .flatMap(({ photos }) => photos?.photo_paths ?? []);

export function fileName(kind, registration, date) {
  const safe = registration.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return `${kind}_${safe || 'vehicle'}_${date}`;
}
