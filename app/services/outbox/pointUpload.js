import { createClient } from '../api/client';
import { addPoints } from '../api/shifts.service';
import { secrets } from '../device/secrets';
import { pointStore as phonePoints } from '../location/pointStore';
import { createTokenVault } from '../session/tokenVault';

const BATCH = 250;

/**
 * Sends one batch of a shift's unsent points: its newest alone, or its oldest.
 * @returns {Promise<boolean>} whether the server answered that the shift is over
 */
export async function sendPoints(api, pointStore, { shiftId, newestOnly }) {
  const points = newestOnly
    ? [await pointStore.newest(shiftId)].flat().filter(Boolean)
    : await pointStore.oldest(shiftId, BATCH);
  if (points.length === 0) return false;
  const { shift_over } = await addPoints(api, shiftId, points);
  await pointStore.markSent(points.map((point) => point.client_id));
  return shift_over === true;
}

/**
 * For the location task when the app itself isn't running. Whatever it can't send stays for the queue.
 * @returns {Promise<{sentAny: boolean, isOver: boolean}>} `isOver`: tracking must stop, because the shift or the
 *   driver's session is over. A shift that the server doesn't know is neither: the phone has yet to say that it started.
 */
export async function uploadWithoutApp({ server, account, shiftId }, withinMs) {
  const deadline = Date.now() + withinMs;
  let isShutOut = false;
  let sentAny = false;
  const api = createClient({
    server,
    getToken: () => createTokenVault(secrets).read(account),
    onFailure({ status, code }, token) {
      isShutOut = Boolean(token) && (status === 401 || code === 'deactivated');
    },
  });
  function send(newestOnly) {
    // Zero would mean no limit.
    api.defaults.timeout = Math.max(deadline - Date.now(), 1);
    return sendPoints(api, phonePoints, { shiftId, newestOnly });
  }
  try {
    const isOver = await send(true);
    sentAny = true;
    return { sentAny, isOver: isOver || (await send(false)) };
  } catch {
    return { sentAny, isOver: isShutOut };
  }
}
