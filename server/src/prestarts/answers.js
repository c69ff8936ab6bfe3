import { photoPaths } from '../records/attachments.js';

export const findAnswer = (db, prestart_id, item_id) =>
  db
    .selectFrom('answers')
    .selectAll()
    .where((where) => where.and({ prestart_id, item_id }))
    .executeTakeFirst();

/** `photo_count` is how many photos it will have once all have arrived. */
export function presentAnswer({ photo_ids, photo_count, ...answer }) {
  const photo_paths = photoPaths(`/prestarts/${answer.prestart_id}/answers/${answer.item_id}`, photo_ids);
  return { ...answer, photo_count: Math.max(photo_count, photo_paths.length), photo_paths };
}
