import { judgeReading, kindOf, rangeWords, readingWords } from './items.js';
import { SPANS } from './limits.js';
import { typeKey } from './text.js';

/**
 * @typedef {object} Item an `id`, and the fields of templateItemSchema
 * @typedef {{item_id: string, value: 'pass'|'fail'|'na', reading?: number, photo_count?: number, faults?: object[]}} Answer
 */

export const ANSWER_VALUES = Object.freeze(['pass', 'fail', 'na']);
export const PRESTART_STATUSES = Object.freeze(['draft', 'passed', 'failed', 'unfit']);

/** An answer's faults. `fault` is the same as a list of one. */
export function faultsOf(answer) {
  const faults = answer?.faults ?? [];
  return answer?.fault ? [answer.fault, ...faults] : faults;
}

/** A Fail counts only once a fault is saved on it. */
export const isAnswered = (answer) => answer != null && (answer.value !== 'fail' || faultsOf(answer).length > 0);

/** @param {Answer[]} answers */
export function prestartStatus(answers) {
  if (answers.some((answer) => faultsOf(answer).some((fault) => fault.severity === 'critical'))) return 'unfit';
  return answers.some((answer) => answer.value === 'fail') ? 'failed' : 'passed';
}

/**
 * @param {Item[]} items
 * @param {Record<string, Answer>} answersByItem
 * @returns {{answered: number, total: number, percent: number, complete: boolean}} over required items. Gate on
 *   `complete`: 199 of 200 rounds to 100%.
 */
export function checklistProgress(items, answersByItem) {
  const required = items.filter((item) => item.required);
  const total = required.length;
  const answered = required.filter((item) => isAnswered(answersByItem[item.id])).length;
  const percent = total === 0 ? 100 : Math.round((answered * 100) / total);
  return { answered, total, percent, complete: answered === total };
}

/** Items under their section names, each section where its first item stands. */
export function sectionsOf(items) {
  const sections = new Map();
  for (const item of items) {
    if (!sections.has(item.section)) sections.set(item.section, { name: item.section, items: [] });
    sections.get(item.section).items.push(item);
  }
  return [...sections.values()];
}

/**
 * Which of `reading` and `photo` an item asks for and its answer lacks. N/A owes neither, and a photo of one of its
 * faults counts. A check that owes any is stored all the same, and flagged `incomplete`.
 */
export function owedBy(item, answer) {
  if (!answer || answer.value === 'na') return [];
  const hasPhoto = [answer, ...faultsOf(answer)].some((part) => part.photo_count > 0);
  return [
    kindOf(item)?.takesReading && answer.reading == null && 'reading',
    item.photo_required && !hasPhoto && 'photo',
  ].filter(Boolean);
}

function readingProblem({ value, reading }, item) {
  if (reading == null) return null;
  if (!kindOf(item).takesReading) return ['reading', `"${item.label}" takes no reading.`];
  if (value === 'fail' || judgeReading(item, reading) === 'pass') return null;
  return ['reading', `"${item.label}" must be ${rangeWords(item)}, so ${readingWords(item, reading)} is a Fail.`];
}

function answerProblem(answer, item, seen) {
  if (!item) return ['item_id', 'This item is not on that version of the checklist.'];
  if (seen.has(item.id)) return ['item_id', `"${item.label}" is answered twice.`];
  if (answer.value === 'na' && !item.allow_na) return ['value', `N/A is not allowed for "${item.label}".`];
  const hasFault = faultsOf(answer).length > 0;
  if (answer.value === 'fail' && !hasFault) {
    return ['fault', `A Fail on "${item.label}" needs a fault with a description and severity.`];
  }
  if (answer.value !== 'fail' && hasFault) return ['fault', `"${item.label}" has a fault but is not failed.`];
  return readingProblem(answer, item);
}

/**
 * What is wrong with a set of answers to one version of a checklist. Only an unfit pre-start may leave required
 * items out, so that a Critical fault can be reported at once.
 * @returns {Record<string, string>} messages by field path; empty when all is well
 */
export function answerProblems(items, answers) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const seen = new Set();
  const problems = {};
  answers.forEach((answer, index) => {
    const problem = answerProblem(answer, itemsById.get(answer.item_id), seen);
    if (problem) problems[`answers[${index}].${problem[0]}`] = problem[1];
    seen.add(answer.item_id);
  });
  const missing = items.find((item) => item.required && !seen.has(item.id));
  if (missing && prestartStatus(answers) !== 'unfit') problems.answers = `"${missing.label}" needs an answer.`;
  return problems;
}

export const isRushed = (durationMs, answerCount) => durationMs < answerCount * SPANS.rushedPerItem;

/** The flags that a check earns by how it was done. Each of its answers has its `item`. */
export const checkFlags = ({ duration_ms, answers }) => [
  ...(isRushed(duration_ms, answers.length) ? ['rushed'] : []),
  ...(answers.some((answer) => owedBy(answer.item, answer).length > 0) ? ['incomplete'] : []),
];

/** The latest published checklist for a vehicle's type, else the latest for any vehicle, else null. */
export function templateFor(templates, vehicleType) {
  const newestFirst = templates
    .filter((template) => template.published)
    .sort((a, b) => Date.parse(b.published_at) - Date.parse(a.published_at));
  const forType = (key) => newestFirst.find((template) => typeKey(template.vehicle_type) === key);
  return forType(typeKey(vehicleType)) ?? forType('') ?? null;
}
