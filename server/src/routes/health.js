import { sql } from 'kysely';

import { route } from '../http/route.js';

export function healthRoutes(app, { db, storage }) {
  app.get('/health', route('public', 'Whether the database answers, and its disk has room'), async (_, reply) => {
    await sql`select 1`.execute(db);
    const disk = storage.diskState();
    if (disk === 'full') reply.code(507);
    return { ok: disk !== 'full', service: 'driver-prestart', ...(disk !== 'ok' && { disk }) };
  });
}
