import { trackingDatabase } from './database';

const POINTS = 'SELECT client_id, lat, lng, accuracy_m, recorded_at FROM points WHERE shift_id = ?';

const read = async (sql, ...params) => (await trackingDatabase()).getAllAsync(sql, params);

async function write(sql, ...params) {
  await (await trackingDatabase()).runAsync(sql, params);
}

/** Points in SQLite; pointStore describes each call. A list is bound as one JSON value, so each write is atomic. */
export const pointTable = {
  add: (points) =>
    write(
      `INSERT INTO points (client_id, account, shift_id, lat, lng, accuracy_m, recorded_at)
       SELECT value->>'client_id', value->>'account', value->>'shift_id', value->>'lat', value->>'lng',
              value->>'accuracy_m', value->>'recorded_at'
       FROM json_each(?) WHERE true ON CONFLICT (client_id) DO NOTHING`,
      JSON.stringify(points),
    ),

  pending: () => read('SELECT account, shift_id, count(*) AS count FROM points WHERE sent = 0 GROUP BY shift_id'),

  newest: async (shiftId) =>
    (await read(`${POINTS} AND sent = 0 ORDER BY recorded_at DESC LIMIT 1`, shiftId))[0] ?? null,

  oldest: (shiftId, limit) => read(`${POINTS} AND sent = 0 ORDER BY recorded_at LIMIT ?`, shiftId, limit),

  recent: async (shiftId, limit) =>
    (await read(`${POINTS} ORDER BY recorded_at DESC LIMIT ?`, shiftId, limit)).reverse(),

  markSent: (clientIds) =>
    write('UPDATE points SET sent = 1 WHERE client_id IN (SELECT value FROM json_each(?))', JSON.stringify(clientIds)),

  prune: (activeShiftId) => write('DELETE FROM points WHERE sent = 1 AND shift_id IS NOT ?', activeShiftId),

  forgetAccount: (account) => write('DELETE FROM points WHERE account = ?', account),
};
