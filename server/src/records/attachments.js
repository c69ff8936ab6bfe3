import { LIMITS, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { asCaller } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { cleanPhoto } from './images.js';
import { withUpload } from './uploads.js';

/**
 * Something that photos can be attached to: a fault, an answer or a step of a fault's timeline. Its row has an `id`,
 * and lists its photos in `photo_ids`.
 * @typedef {object} Holder
 * @property {string} table
 * @property {(tx: object, row: object, ids: string[]) => Promise<unknown>} setPhotoIds
 * @property {(db: object, caller: object, params: object) => Promise<object>} toChange its row, or a refusal
 * @property {(db: object, caller: object, params: object) => Promise<object>} toRead its row, or a refusal
 */

export const photoPaths = (holderPath, photoIds) => (photoIds ?? []).map((id) => `${holderPath}/photos/${id}`);

const idsOf = (row) => row.photo_ids ?? [];

/** Whether the row has yet to get this photo. Refuses it if there is no room. */
function lacks(row, photoId) {
  if (idsOf(row).includes(photoId)) return false;
  if (idsOf(row).length >= LIMITS.photosPerFault) throw problems.tooManyPhotos();
  return true;
}

/**
 * The checks run before the slow decoding, and again under the lock, where racing uploads take their slots.
 * @param {Holder} holder
 * @returns {Promise<{created: boolean, record: object}>} with the holder's row
 */
export async function addPhoto({ db, clock, alerts }, holder, request) {
  const { caller, params } = request;
  const before = await holder.toChange(db, caller, params);
  const { id, images } = await withUpload(request, async ({ client_id, photo }) => ({
    id: client_id,
    images: lacks(before, client_id) && (await cleanPhoto(photo)),
  }));
  if (!images) return { created: false, record: before };

  const company_id = caller.company.id;
  return asCaller(db, caller, async (tx) => {
    const row = await holder.toChange(tx, caller, params);
    if (!lacks(row, id)) return { created: false, record: row };
    const place = { company_id, holder: holder.table, holder_id: row.id, id, slot: idsOf(row).length };
    await insertRows(tx, 'attachments', [{ ...place, received_at: toIso(clock.now()), ...images }]);
    const photo_ids = [...idsOf(row), id];
    await holder.setPhotoIds(tx, row, photo_ids);
    tx.afterCommit(() => alerts.changed(company_id));
    return { created: true, record: { ...row, photo_ids } };
  });
}

/** @param {Holder} holder */
export async function readPhoto(db, holder, { caller, params, query }) {
  const row = await holder.toRead(db, caller, params);
  if (!idsOf(row).includes(params.photoId)) throw problems.notFound('Photo');
  const { bytes } = await db
    .selectFrom('attachments')
    .select(query.size === 'thumb' ? 'thumb as bytes' : 'image as bytes')
    .where((where) => where.and({ holder: holder.table, holder_id: row.id, id: params.photoId }))
    .executeTakeFirst();
  return bytes;
}
