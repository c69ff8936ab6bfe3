import { createClient } from '../api/client';
import { addPoints } from '../api/shifts.service';
import { secrets } from '../device/secrets';
import { pointStore as phonePoints } from '../location/pointStore';
import { createTokenVault } from '../session/tokenVault';

const BATCH = 250;

/** Sends one batch of a shift's unsent points: its newest alone, or its oldest. */
export async function sendPoints(api, pointStore, { shiftId, newestOnly }) {
  const points = newestOnly
    ? [await pointStore.newest(shiftId)].flat().filter(Boolean)
    : await pointStore.oldest(shiftId, BATCH);
  if (points.length === 0) return;
  await addPoints(api, shiftId, points);
  await pointStore.markSent(points.map((point) => point.client_id));
}

/** For the location task when the app itself isn't running. Whatever it can't send stays for the queue. */
export async function uploadWithoutApp({ server, account, shiftId }) {
  const api = createClient({ server, getToken: () => createTokenVault(secrets).read(account) });
  await sendPoints(api, phonePoints, { shiftId, newestOnly: true })
    .then(() => sendPoints(api, phonePoints, { shiftId }))
    .catch(() => {});
}
