import { LIMITS } from '#domain';

import { listOf, objectOf, uuid, writeId } from '../http/jsonSchemas.js';
import { route } from '../http/route.js';
import { missingWrites } from '../records/missingWrites.js';

const body = objectOf({ writes: listOf(objectOf({ client_id: writeId, record_id: uuid }), LIMITS.writesPerCheck) });

export function writeRoutes(app, { db }) {
  app.post(
    '/writes/missing',
    route('member', 'Which of the writes that a phone sent the server lacks, as after a restore', {
      body,
      bodyLimit: 128 * 1024,
      deactivated: 'uploads',
      readOnly: true,
    }),
    async ({ caller, body: { writes } }) => ({ missing: await missingWrites(db, caller.company.id, writes) }),
  );
}
