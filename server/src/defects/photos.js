import { mixed, object, string } from 'yup';

import { LIMITS, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { inCompany } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { ownRecord, readableRecord } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { WRITE_ID } from '../http/jsonSchemas.js';
import { cleanPhoto } from './images.js';
import { findDefect, presentReport } from './queries.js';

export const uploadSchema = object({
  client_id: string().required('client_id is required.').matches(WRITE_ID, 'client_id must be a UUID.'),
  photo: mixed({ type: 'string', check: Buffer.isBuffer })
    .typeError('Photo must be sent as a file.')
    .required('Photo is required.'),
});

export const UPLOAD_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 };

async function readUpload(request) {
  const parts = {};
  try {
    for await (const part of request.parts()) parts[part.fieldname] = part.file ? await part.toBuffer() : part.value;
  } catch (error) {
    if (error.statusCode !== 413)
      throw problems.invalid({ photo: 'Photo must be sent whole, as multipart form data.' });
    throw problems.tooLarge(`Send one photo at a time, of ${LIMITS.photoBytes / 2 ** 20} MB or less.`);
  }
  return readForm(uploadSchema, parts);
}

/** Whether the fault has yet to get this photo. Refuses it if there is no room. */
function lacks(defect, photoId) {
  if (defect.photo_ids.includes(photoId)) return false;
  if (defect.photo_ids.length >= LIMITS.photosPerFault) throw problems.tooManyPhotos();
  return true;
}

/** The checks run before the slow decoding, and again under the lock, where racing uploads take their slots. */
export async function addPhoto({ db, clock, alerts }, request) {
  const { caller, params } = request;
  const readDefect = async (from) => ownRecord(caller, await findDefect(from, params.id), 'Fault');
  const before = await readDefect(db);
  const { client_id: id, photo } = await readUpload(request);
  if (!lacks(before, id)) return { created: false, record: presentReport(before) };
  const images = await cleanPhoto(photo);

  return inCompany(db, caller.company.id, async (tx) => {
    const defect = await readDefect(tx);
    if (!lacks(defect, id)) return { created: false, record: presentReport(defect) };
    const slot = defect.photo_ids.length;
    await insertRows(tx, 'photos', [{ defect_id: defect.id, id, slot, received_at: toIso(clock.now()), ...images }]);
    defect.photo_ids.push(id);
    await tx
      .updateTable('defects')
      .set('photo_ids', JSON.stringify(defect.photo_ids))
      .where('id', '=', defect.id)
      .execute();
    tx.afterCommit(() => alerts.changed(defect.company_id));
    return { created: true, record: presentReport(defect) };
  });
}

export async function readPhoto({ db }, caller, { id, photoId }, size) {
  const defect = readableRecord(caller, await findDefect(db, id), 'Fault');
  if (!defect.photo_ids.includes(photoId)) throw problems.notFound('Photo');
  const { bytes } = await db
    .selectFrom('photos')
    .select(size === 'thumb' ? 'thumb as bytes' : 'image as bytes')
    .where('defect_id', '=', id)
    .where('id', '=', photoId)
    .executeTakeFirst();
  return bytes;
}
