import { pointTable } from './pointTable';

const listeners = new Set();

/**
 * The location points on this phone, kept apart from the outbox because there are thousands. Reads give points in the
 * API's shape, `{client_id, lat, lng, accuracy_m, recorded_at}`, oldest first.
 *
 * - `pending()`: `[{account, shift_id, count}]` for each shift with unsent points
 * - `newest(shiftId)`: its latest unsent point, or null
 * - `oldest(shiftId, limit)`: its earliest unsent points
 * - `recent(shiftId, limit)`: its latest points, sent or not
 * - `markSent(clientIds)`
 * - `prune(activeShiftId)`: deletes the sent points of every other shift
 * - `forgetAccount(account)`: deletes all of a member's points
 */
export const pointStore = {
  ...pointTable,

  /** Saves API points that also carry `account` and `shift_id`. One that is already here is left as it is. */
  async add(points) {
    if (points.length === 0) return;
    await pointTable.add(points);
    listeners.forEach((listener) => listener());
  },

  /** Calls the listener after points are added, until the returned function is called. */
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  /** True while the app is running, since its outbox is then listening. */
  hasListeners: () => listeners.size > 0,
};
