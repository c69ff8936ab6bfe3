import multipart from '@fastify/multipart';
import { object } from 'yup';

import { choiceField } from '#domain';

import { problems } from '../core/problems.js';
import { findFact } from '../defects/facts.js';
import { findDefect, presentReport } from '../defects/queries.js';
import { presentStep } from '../defects/timeline.js';
import { inOwnCompany, ownRecord, readableRecord } from '../http/access.js';
import { sendOnce } from '../http/idempotency.js';
import { isUuid } from '../http/jsonSchemas.js';
import { route } from '../http/route.js';
import { findAnswer, presentAnswer, setAnswerPhotos } from '../prestarts/answers.js';
import { addPhoto, readPhoto } from '../records/attachments.js';
import { shownTo } from '../records/evidence.js';
import { findPrestart } from '../records/prestarts.js';
import { UPLOAD_LIMITS, uploadSchema } from '../records/uploads.js';

const faultFor =
  (access) =>
  async (db, caller, { id }) =>
    access(caller, await findDefect(db, id), 'Fault');

const answerFor =
  (access) =>
  async (db, caller, { id, itemId }) => {
    const prestart = access(caller, await findPrestart(db, id), 'Pre-start');
    const answer = isUuid(itemId) && (await findAnswer(db, prestart, itemId.toLowerCase()));
    if (!answer) throw problems.notFound('Answer');
    return answer;
  };

/** Only a note or a resolution takes photos, and only from the admin who made it. */
const stepFor =
  (mayUse) =>
  async (db, caller, { id, eventId }) => {
    const report = inOwnCompany(caller, await findDefect(db, id), 'Fault');
    const fact = isUuid(eventId) && (await findFact(db, eventId.toLowerCase()));
    const takesPhotos = fact?.defect_id === (report.repeat_of ?? id) && ['note', 'resolve'].includes(fact.kind);
    if (!takesPhotos) throw problems.notFound('Note');
    if (!mayUse(fact, caller.member)) throw problems.noAccess();
    return { ...fact, member_name: caller.member.display_name };
  };

const photoIdsIn =
  (table) =>
  (tx, { id }, ids) =>
    tx.updateTable(table).set('photo_ids', JSON.stringify(ids)).where('id', '=', id).execute();

/** @type {Record<string, import('../records/attachments.js').Holder>} by path, with what their routes need */
const HOLDERS = {
  '/defects/:id': {
    name: 'a fault',
    access: 'member',
    table: 'defects',
    setPhotoIds: photoIdsIn('defects'),
    toChange: faultFor(ownRecord),
    toRead: faultFor(readableRecord),
    present: presentReport,
  },
  '/prestarts/:id/answers/:itemId': {
    name: 'an answer',
    access: 'member',
    table: 'answers',
    setPhotoIds: setAnswerPhotos,
    toChange: answerFor(ownRecord),
    toRead: answerFor(readableRecord),
    present: presentAnswer,
  },
  '/defects/:id/events/:eventId': {
    name: "a fault's note or resolution",
    access: 'admin',
    table: 'fault_facts',
    setPhotoIds: photoIdsIn('fault_facts'),
    toChange: stepFor((fact, member) => fact.member_id === member.id),
    toRead: stepFor(() => true),
    present: presentStep,
  },
};

const sizeQuery = object({ size: choiceField('size', ['full', 'thumb']) });
const CACHING = { 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' };

function addRoutes(app, deps, path, holder) {
  const { name, access, present } = holder;
  const deactivated = access === 'member' ? 'uploads' : undefined;
  app.post(
    `${path}/photos`,
    route(access, `Add a JPEG to ${name}`, { multipart: uploadSchema, deactivated }),
    async (request, reply) => {
      const { created, record } = await addPhoto(deps, holder, request);
      return sendOnce(reply, { created, record: shownTo(request.caller, present(record)) });
    },
  );

  app.get(
    `${path}/photos/:photoId`,
    route(access, `A photo of ${name}`, { query: sizeQuery }),
    async (request, reply) => {
      const bytes = await readPhoto(deps.db, holder, request);
      return reply.type('image/jpeg').headers(CACHING).send(bytes);
    },
  );
}

/** A scope of their own, so that no other route takes a multipart body. */
export const photoRoutes = (app, deps) =>
  app.register(async (scope) => {
    await scope.register(multipart, { limits: UPLOAD_LIMITS });
    for (const [path, holder] of Object.entries(HOLDERS)) addRoutes(scope, deps, path, holder);
  });
