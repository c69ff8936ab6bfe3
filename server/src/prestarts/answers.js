import { v5 } from 'uuid';

import { queueInsert } from '../db/prepared.js';
import { photoPaths } from '../records/attachments.js';
import { ITEM_COLUMNS, presentItem } from '../templates/items.js';

// A pre-start's answers are always read together, so they are one row: a JSON object, keyed by each item's position in
// the checklist's version, which never changes.

/** What an answer may hold besides its `value`. Each is stored only where it differs from this. */
const OPTIONAL = { note: null, reading: null, photo_count: 0, photo_ids: null };
const OPTIONAL_FIELDS = Object.keys(OPTIONAL);

const ID_NAMESPACE = '6f1d3c52-8a47-4c0e-9b35-2e7a5d90c1f4';

function stored(answer) {
  const fields = { value: answer.value };
  for (const name of OPTIONAL_FIELDS)
    if ((answer[name] ?? OPTIONAL[name]) !== OPTIONAL[name]) fields[name] = answer[name];
  return fields;
}

/** @param {object[]} answers each with its checklist `item` */
export function insertAnswers(tx, prestart, answers) {
  const byPosition = Object.fromEntries(answers.map((answer) => [answer.item.position, stored(answer)]));
  queueInsert(tx, 'checklist_answers', [{ prestart_id: prestart.id, answers: byPosition }], {
    companyId: prestart.company_id,
  });
}

async function storedAnswers(db, prestartId) {
  const row = await db
    .selectFrom('checklist_answers')
    .select('answers')
    .where('prestart_id', '=', prestartId)
    .executeTakeFirst();
  return row?.answers ?? {};
}

/** Every item of a pre-start's checklist, in order. One that was answered has its answer's `id`, `value` and the rest. */
export async function itemsWithAnswers(db, { id: prestart_id, template_id, template_version }) {
  const answers = await storedAnswers(db, prestart_id);
  const rows = await db
    .selectFrom('template_items')
    .select(['id as item_id', ...ITEM_COLUMNS])
    .where('template_id', '=', template_id)
    .where('version', '=', template_version)
    .orderBy('position')
    .execute();
  return rows.map((row) => {
    const item = { item_id: row.item_id, ...presentItem(row) };
    const answer = answers[item.position];
    return answer
      ? { id: v5(prestart_id + item.item_id, ID_NAMESPACE), prestart_id, ...item, ...OPTIONAL, ...answer }
      : item;
  });
}

export const findAnswer = async (db, prestart, itemId) =>
  (await itemsWithAnswers(db, prestart)).find((item) => item.item_id === itemId && item.value);

/** Needs the company's lock. */
export async function setAnswerPhotos(tx, { prestart_id, position }, photo_ids) {
  const answers = await storedAnswers(tx, prestart_id);
  answers[position].photo_ids = photo_ids;
  await tx
    .updateTable('checklist_answers')
    .set('answers', JSON.stringify(answers))
    .where('prestart_id', '=', prestart_id)
    .execute();
}

/** `photo_count` is how many photos it will have once all have arrived. */
export function presentAnswer({ photo_ids, photo_count, ...answer }) {
  const photo_paths = photoPaths(`/prestarts/${answer.prestart_id}/answers/${answer.item_id}`, photo_ids);
  return { ...answer, photo_count: Math.max(photo_count, photo_paths.length), photo_paths };
}
