import { SPANS, autoCloseTime, isAccurate, toIso } from '#domain';

import { insertRows, prepared } from '../db/prepared.js';
import { ownRecord } from '../http/access.js';

/** A point every 100 m for 16 hours at motorway speed is under 20,000. */
export const POINTS_A_SHIFT = 50_000;

/** Points lock their own shift, not the company, so that tracking never holds up a fault report. */
const lockShift = prepared((db, p) =>
  db
    .selectFrom('shifts')
    .select(['company_id', 'driver_id', 'start_at', 'end_at', 'point_count', 'last_lat', 'last_lng', 'last_point_at'])
    .where('id', '=', p.id)
    .$if(db.isPostgres, (query) => query.forNoKeyUpdate()),
);

const noteTrack = prepared((db, { id, point_count, last_lat, last_lng, last_point_at }) =>
  db
    .updateTable('shifts')
    .set({ location_available: true, point_count, last_lat, last_lng, last_point_at })
    .where('id', '=', id),
);

const trackOf = prepared((db, p) =>
  db
    .selectFrom('location_points')
    .select(['id', 'shift_id', 'client_id', 'lat', 'lng', 'accuracy_m', 'recorded_at'])
    .where('shift_id', '=', p.id)
    .orderBy('recorded_at')
    .orderBy('id'),
);

export const readTrack = (db, id) => trackOf(db, { id });

/** The rows for the points that are accurate and inside the shift's hours, by client_id. */
function rowsWithin(shift, id, points, now) {
  const first = Date.parse(shift.start_at);
  const last = Math.min(Date.parse(shift.end_at ?? autoCloseTime(shift.start_at)), now + SPANS.clockAhead);
  const rows = new Map();
  for (const point of points) {
    const { client_id, lat, lng, accuracy_m = null } = point;
    const time = Date.parse(point.recorded_at);
    if (!(time >= first && time <= last) || !isAccurate(point) || rows.has(client_id)) continue;
    if (shift.point_count + rows.size >= POINTS_A_SHIFT) break;
    rows.set(client_id, { shift_id: id, client_id, lat, lng, accuracy_m, recorded_at: toIso(time) });
  }
  return rows;
}

/** Stores the points that are new, and gives how many those were. The rest are dropped, and that is no error. */
export const addPoints = ({ db, clock }, caller, id, points) =>
  db.transact(async (tx) => {
    const shift = ownRecord(caller, (await lockShift(tx, { id }))[0], 'Shift');
    const rows = rowsWithin(shift, id, points, clock.now());
    const added = await insertRows(tx, 'location_points', [...rows.values()], { skipDuplicates: 'client_id' });
    if (added.length === 0) return 0;

    const track = { ...shift, id, point_count: shift.point_count + added.length };
    for (const { lat, lng, recorded_at } of added.map(({ client_id }) => rows.get(client_id))) {
      if (track.last_point_at > recorded_at) continue;
      Object.assign(track, { last_lat: lat, last_lng: lng, last_point_at: recorded_at });
    }
    await noteTrack(tx, track);
    return added.length;
  });
