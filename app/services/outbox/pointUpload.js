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
 * @returns {Promise<boolean>} whether tracking must stop, because the shift or the driver's session is over. A shift
 *   that the server doesn't know is neither: the phone started it, and has yet to say so.
 */
export async function uploadWithoutApp({ server, account, shiftId }) {
  let isShutOut = false;
  const api = createClient({
    server,
    getToken: () => createTokenVault(secrets).read(account),
    onFailure({ status, code }, token) {
      isShutOut = Boolean(token) && (status === 401 || code === 'deactivated');
    },
  });
  const send = (newestOnly) => sendPoints(api, phonePoints, { shiftId, newestOnly });
  try {
    return (await send(true)) || (await send(false));
  } catch {
    return isShutOut;
  }
}
