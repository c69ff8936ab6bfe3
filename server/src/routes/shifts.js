import { worstReportsOf } from '../defects/queries.js';
import { isAdmin, readableRecord } from '../http/access.js';
import { sendOnce } from '../http/idempotency.js';
import { LIST_FILTERS } from '../http/listFilters.js';
import { route } from '../http/route.js';
import { shownTo } from '../records/evidence.js';
import { attachBody, correctionBody, detachBody, endBody, pointsBody, startBody } from '../shifts/bodies.js';
import { correctShift } from '../shifts/corrections.js';
import { endShift } from '../shifts/end.js';
import { addPoints, readTrack } from '../shifts/points.js';
import { describeClashes, findShift, listShifts, presentShift } from '../shifts/queries.js';
import { startFromSavedPrestart } from '../shifts/start.js';
import { attachTrailer, detachTrailer } from '../shifts/trailers.js';

const sendShift = (reply, caller, { created, record }) => sendOnce(reply, { created, record: shownTo(caller, record) });

export function shiftRoutes(app, deps) {
  const { db } = deps;
  const readShift = async ({ caller, params }) => readableRecord(caller, await findShift(db, params.id), 'Shift');

  app.get('/shifts', route('member', 'A page of shifts', { query: LIST_FILTERS.shifts }), ({ caller, query }) =>
    listShifts(db, caller, query),
  );

  app.get('/shifts/:id', route('member', 'A shift, with the faults reported during it'), async (request) => {
    const shift = await readShift(request);
    const { reports, unlisted } = await worstReportsOf(db, 'shift_id', shift.id);
    return {
      ...presentShift(shift),
      clashes: isAdmin(request.caller) ? await describeClashes(db, shift) : [],
      defects: reports,
      unlisted_defects: unlisted,
    };
  });

  app.post(
    '/shifts',
    route('member', 'Start a shift from a saved pre-start', { body: startBody, deactivated: 'uploads' }),
    async ({ caller, body }, reply) => sendShift(reply, caller, await startFromSavedPrestart(deps, caller, body)),
  );

  app.post(
    '/shifts/:id/end',
    route('member', 'End a shift', { body: endBody, deactivated: 'uploads' }),
    async ({ caller, params, body }) => shownTo(caller, await endShift(deps, caller, params.id, body)),
  );

  app.post(
    '/shifts/:id/corrections',
    route('member', "Correct a shift's readings", { body: correctionBody, deactivated: 'uploads' }),
    async ({ caller, params, body }, reply) =>
      sendShift(reply, caller, await correctShift(deps, caller, params.id, body)),
  );

  app.post(
    '/shifts/:id/trailers',
    route('member', 'Attach a checked trailer', { body: attachBody, deactivated: 'uploads' }),
    async ({ caller, params, body }, reply) =>
      sendShift(reply, caller, await attachTrailer(deps, caller, params.id, body)),
  );

  app.post(
    '/shifts/:id/trailers/:vehicle_id/detach',
    route('member', 'Drop a trailer', { body: detachBody, deactivated: 'uploads' }),
    async ({ caller, params, body }) => shownTo(caller, (await detachTrailer(deps, caller, params, body)).record),
  );

  app.get('/shifts/:id/points', route('member', "A shift's track, oldest first"), async (request) => ({
    items: await readTrack(db, (await readShift(request)).id),
  }));

  app.post(
    '/shifts/:id/points',
    route('member', "Add to a shift's track", { body: pointsBody, bodyLimit: 512 * 1024, deactivated: 'uploads' }),
    ({ caller, params, body }) => addPoints(deps, caller, params.id, body.points),
  );
}
