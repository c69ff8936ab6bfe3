import { readableRecord } from '../http/access.js';
import { sendOnce } from '../http/idempotency.js';
import { LIST_FILTERS } from '../http/listFilters.js';
import { route } from '../http/route.js';
import { prestartBody } from '../prestarts/body.js';
import { describePrestart, listPrestarts } from '../prestarts/queries.js';
import { submitPrestart } from '../prestarts/submit.js';
import { shownTo } from '../records/evidence.js';
import { findPrestart } from '../records/prestarts.js';
import { publishedVersions } from '../templates/queries.js';

const outcomeFor = (caller, { prestart, defects }) => ({
  prestart: shownTo(caller, prestart),
  defects: defects.map((defect) => shownTo(caller, defect)),
  shift: shownTo(caller, prestart.shift),
  shift_refused: prestart.shift || !caller.member.active ? null : prestart.shift_refused,
});

export function prestartRoutes(app, deps) {
  const { db } = deps;
  const submitting = { ...deps, findVersion: publishedVersions(db) };

  app.post(
    '/prestarts',
    route('member', 'Submit a pre-start with its faults, and start its shift', {
      body: prestartBody,
      bodyLimit: 4 * 1024 * 1024,
      deactivated: 'uploads',
    }),
    async ({ caller, body }, reply) => {
      const { created, record } = await submitPrestart(submitting, caller, body);
      return sendOnce(reply, { created, record: outcomeFor(caller, record) });
    },
  );

  app.get(
    '/prestarts',
    route('member', 'A page of pre-starts', { query: LIST_FILTERS.prestarts }),
    ({ caller, query }) => listPrestarts(db, caller, query),
  );

  app.get('/prestarts/:id', route('member', 'A pre-start, with its answers and faults'), async ({ caller, params }) =>
    describePrestart(db, readableRecord(caller, await findPrestart(db, params.id), 'Pre-start')),
  );
}
