import { sql } from 'kysely';

import { SPANS, isAccurate, isUnderWay, latestEnd, toIso } from '#domain';

import { insertRows, prepared, queueInsert } from '../db/prepared.js';
import { ownRecord } from '../http/access.js';
import { withFullOffset } from '../http/jsonSchemas.js';

/** A point every 100 m for 16 hours at motorway speed is under 20,000. */
export const POINTS_A_SHIFT = 50_000;

/** Phones send times in this form already, and formatting a time is slow. */
const AS_STORED = /^.{10}T.{8}\.\d{3}Z$/;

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

export const readTrack = (db, id) =>
  db
    .selectFrom('location_points')
    .select(['id', 'shift_id', 'client_id', 'lat', 'lng', 'accuracy_m', 'recorded_at'])
    .where('shift_id', '=', id)
    .orderBy('recorded_at')
    .orderBy('id')
    .execute();

/** For the driver's privacy, no position is kept from after the shift's end. */
export async function dropLaterPoints(tx, { id, end_at }) {
  await tx.deleteFrom('location_points').where('shift_id', '=', id).where('recorded_at', '>', end_at).execute();
  await sql`update shifts set (last_lat, last_lng, last_point_at) = (
    select lat, lng, recorded_at from location_points where shift_id = ${id} order by recorded_at desc limit 1
  ) where id = ${id} and last_point_at > end_at`.execute(tx);
}

/** The rows for the points that are accurate and inside the shift's hours, by client_id. */
function rowsWithin(shift, id, points, now) {
  const first = Date.parse(shift.start_at);
  const last = Math.min(Date.parse(latestEnd(shift)), now + SPANS.clockAhead);
  const rows = new Map();
  for (const point of points) {
    const { client_id, lat, lng, accuracy_m = null } = point;
    const time = Date.parse(withFullOffset(point.recorded_at));
    if (!(time >= first && time <= last) || !isAccurate(point) || rows.has(client_id)) continue;
    if (shift.point_count + rows.size >= POINTS_A_SHIFT) break;
    const recorded_at = AS_STORED.test(point.recorded_at) ? point.recorded_at : toIso(time);
    rows.set(client_id, { shift_id: id, client_id, lat, lng, accuracy_m, recorded_at });
  }
  return rows;
}

async function storePoints(tx, shift, { id, points, now, alerts }, insert) {
  const added = await insert(tx, rowsWithin(shift, id, points, now));
  const outcome = { stored: added.length, shift_over: !isUnderWay(shift) };
  if (added.length === 0) return outcome;

  // An open record says that there is no route until it hears of one, and a finished one no longer asks.
  if (outcome.shift_over || shift.point_count === 0) tx.afterCommit(() => alerts.changed(shift.company_id));
  const newest = added.reduce((best, row) => (row.recorded_at < best.recorded_at ? best : row));
  const position = { last_lat: newest.lat, last_lng: newest.lng, last_point_at: newest.recorded_at };
  const hasNewer = shift.last_point_at > newest.recorded_at;
  noteTrack.queue(tx, { ...(hasNewer ? shift : position), id, point_count: shift.point_count + added.length });
  return outcome;
}

function insertAll(tx, rows) {
  const all = [...rows.values()];
  queueInsert(tx, 'location_points', all);
  return all;
}

async function insertNew(tx, rows) {
  const added = await insertRows(tx, 'location_points', [...rows.values()], { skipDuplicates: 'client_id' });
  return added.map(({ client_id }) => rows.get(client_id));
}

/**
 * Stores the points that are new. The rest are dropped, and that is no error. Nearly every batch is all new, so it is
 * first tried as such, which needs no answer from the database until the commit.
 * @returns {Promise<{stored: number, shift_over: boolean}>} `shift_over` tells a phone in a pocket to stop tracking
 */
export async function addPoints({ db, clock, alerts }, caller, id, points) {
  const options = { companyId: caller.company.id, read: (tx) => lockShift(tx, { id }) };
  const attempt = (insert) =>
    db.transact(
      (tx, [shift]) =>
        storePoints(tx, ownRecord(caller, shift, 'Shift'), { id, points, now: clock.now(), alerts }, insert),
      options,
    );
  try {
    return await attempt(insertAll);
  } catch (error) {
    if (error.code !== 'client_id_taken') throw error;
    return attempt(insertNew);
  }
}
