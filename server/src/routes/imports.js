import { object } from 'yup';

import { flagField, LIMITS, WORDS } from '#domain';

import { problems } from '../core/problems.js';
import { sendError } from '../http/errors.js';
import { route } from '../http/route.js';
import { readFile } from '../imports/readFile.js';
import { storeRows } from '../imports/store.js';

const query = object({ dry_run: flagField('dry_run') });
const upload = { bodyLimit: LIMITS.importBytes };

const STORED = { vehicles: 'Add vehicles from a CSV or xlsx file', people: 'Invite people from a CSV or xlsx file' };

/** In a scope of their own, where a body is a file's bytes whatever its label. */
export const importRoutes = (root, deps) =>
  root.register(async (app) => {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);
    app.setErrorHandler((error, request, reply) =>
      sendError(error.statusCode === 413 ? problems.tooLarge(WORDS.importTooLarge) : error, request, reply),
    );
    const read = (kind, { caller, body = Buffer.alloc(0) }) => readFile(deps, caller, kind, body);

    for (const [kind, summary] of Object.entries(STORED)) {
      app.post(`/imports/${kind}`, route('admin', summary, { ...upload, query }), async (request) =>
        storeRows(deps, request.caller, kind, await read(kind, request), request.query),
      );
    }

    app.post(
      '/imports/checklist',
      route('admin', "Read a checklist's items from a file, storing nothing", upload),
      (request) => read('checklist', request),
    );
  });
