import { eventBody, faultBody, statusBody } from '../defects/bodies.js';
import { addEvent, changeStatus } from '../defects/decisions.js';
import { describeDefect } from '../defects/detail.js';
import { listDefects } from '../defects/list.js';
import { reportAlone } from '../defects/reportAlone.js';
import { sendOnce } from '../http/idempotency.js';
import { LIST_FILTERS } from '../http/listFilters.js';
import { route } from '../http/route.js';
import { shownTo } from '../records/evidence.js';

export function defectRoutes(app, deps) {
  app.get('/defects', route('member', 'A page of faults', { query: LIST_FILTERS.defects }), ({ caller, query }) =>
    listDefects(deps.db, caller, query),
  );

  app.get('/defects/:id', route('member', 'A fault, with its repeats and timeline'), ({ caller, params }) =>
    describeDefect(deps, caller, params.id),
  );

  app.post(
    '/defects',
    route('member', 'Report a fault on a vehicle or a shift', {
      body: faultBody,
      deactivated: 'uploads',
      takesShiftFaults: true,
    }),
    async ({ caller, body }, reply) => {
      const { created, record } = await reportAlone(deps, caller, body);
      return sendOnce(reply, { created, record: shownTo(caller, record) });
    },
  );

  app.patch(
    '/defects/:id',
    route('admin', 'Acknowledge or resolve a fault and its repeats', { body: statusBody }),
    async ({ caller, params, body }) => {
      await changeStatus(deps, caller, params.id, body);
      return describeDefect(deps, caller, params.id);
    },
  );

  app.post(
    '/defects/:id/events',
    route('admin', 'Add a note to a fault, change its severity or defer it', { body: eventBody }),
    async ({ caller, params, body }, reply) => {
      const { created } = await addEvent(deps, caller, params.id, body);
      return sendOnce(reply, { created, record: await describeDefect(deps, caller, params.id) });
    },
  );
}
