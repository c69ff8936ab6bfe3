import multipart from '@fastify/multipart';
import { object } from 'yup';

import { DEFECT_STATUSES, choiceField, defectStepSchema } from '#domain';

import { shiftFaultBody } from '../defects/bodies.js';
import { describeDefect } from '../defects/detail.js';
import { UPLOAD_LIMITS, addPhoto, readPhoto, uploadSchema } from '../defects/photos.js';
import { listDefects } from '../defects/queries.js';
import { reportOnShift } from '../defects/report.js';
import { stepDefect } from '../defects/steps.js';
import { sendOnce } from '../http/idempotency.js';
import { listFilters } from '../http/listFilters.js';
import { route } from '../http/route.js';
import { shownTo } from '../records/evidence.js';

const sendUploaded = (reply, caller, { created, record }) =>
  sendOnce(reply, { created, record: shownTo(caller, record) });

/** A scope of their own, so that no other route takes a multipart body. */
async function photoRoutes(app, deps) {
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post(
    '/defects/:id/photos',
    route('member', 'Add a JPEG to a fault', { multipart: uploadSchema, deactivated: 'uploads' }),
    async (request, reply) => sendUploaded(reply, request.caller, await addPhoto(deps, request)),
  );

  app.get(
    '/defects/:id/photos/:photoId',
    route('member', "A fault's photo", { query: object({ size: choiceField('size', ['full', 'thumb']) }) }),
    async ({ caller, params, query }, reply) => {
      const bytes = await readPhoto(deps, caller, params, query.size);
      const caching = { 'cache-control': 'private, max-age=31536000, immutable', vary: 'Authorization' };
      return reply.type('image/jpeg').headers(caching).send(bytes);
    },
  );
}

export async function defectRoutes(app, deps) {
  app.get(
    '/defects',
    route('member', 'A page of faults', { query: listFilters([...DEFECT_STATUSES, 'unresolved']) }),
    ({ caller, query }) => listDefects(deps.db, caller, query),
  );

  app.get('/defects/:id', route('member', 'A fault, with its repeats and timeline'), ({ caller, params }) =>
    describeDefect(deps, caller, params.id),
  );

  app.post(
    '/defects',
    route('member', 'Report a fault during a shift', { body: shiftFaultBody, deactivated: 'uploads' }),
    async ({ caller, body }, reply) => sendUploaded(reply, caller, await reportOnShift(deps, caller, body)),
  );

  app.patch(
    '/defects/:id',
    route('admin', 'Acknowledge or resolve a fault and its repeats', { body: defectStepSchema }),
    async ({ caller, params, body }) => {
      await stepDefect(deps, caller, params.id, body);
      return describeDefect(deps, caller, params.id);
    },
  );

  await app.register((scope) => photoRoutes(scope, deps));
}
