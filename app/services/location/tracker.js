import { shouldKeepPoint, SPANS, toIso } from '@prestart/domain';
import pLimit from 'p-limit';

import { fixSource } from './fixSource';
import { pointStore } from './pointStore';
import { trackingOrder } from './trackingOrder';
import { crashReporter } from '../crash/crashReporter';
import { newId } from '../device/ids';

const enqueue = pLimit(1);
let watch = null;

/** Fixes arrive while a shift is starting or ending, so each step waits for the one before. A failed one is reported. */
const queued =
  (step) =>
  (...args) =>
    enqueue(step, ...args).catch((error) => void crashReporter.record(error));

/** Android may stamp a fix with satellite time, which is right already, instead of the phone's clock. */
function offsetOfFixes(fixes, { clockOffset }) {
  const age = Date.now() - Math.max(...fixes.map((fix) => fix.timestamp));
  return Math.abs(age + clockOffset) < Math.abs(age) ? 0 : clockOffset;
}

async function saveFixes(fixes, order, now) {
  const offset = offsetOfFixes(fixes, order);
  const [stored] = await pointStore.recent(order.shiftId, 1);
  // A point from the future, left by a clock that has since been corrected, must not hold back the track.
  let last = stored && Date.parse(stored.recorded_at) <= now + SPANS.clockAhead ? stored : null;
  const kept = [];
  for (const { coords, timestamp } of fixes) {
    const time = timestamp + offset;
    if (time < order.startAt || time > order.stopAt) continue;
    const fix = { lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy, recorded_at: toIso(time) };
    if (!shouldKeepPoint(last, fix)) continue;
    kept.push({ ...fix, client_id: newId(), account: order.account, shift_id: order.shiftId });
    last = fix;
  }
  await pointStore.add(kept);
  return kept.length;
}

function stopWatching() {
  watch?.remove();
  watch = null;
}

async function stopListening() {
  stopWatching();
  await fixSource.stopTask();
}

/** Turns the phone's fixes into a shift's points. No call rejects. */
export const tracker = {
  /** Says which shift fixes belong to, or with null that none does. */
  follow: queued(async (order) => {
    await trackingOrder.write(order);
    await pointStore.prune(order?.shiftId ?? null);
  }),

  /** Keeps the task's own notes with a shift's order, until the app next gives one. */
  note: queued(async (shiftId, notes) => {
    const order = await trackingOrder.read();
    if (order?.shiftId === shiftId) await trackingOrder.write({ ...order, ...notes });
  }),

  /** Listens as far as the access level allows: always, only while the app is open, or with any other value not at all. */
  listen: queued(async (level) => {
    if (level === 'always') {
      stopWatching();
      await fixSource.startTask();
      return;
    }
    await stopListening();
    if (level === 'foreground') watch = await fixSource.watch((fix) => tracker.record([fix]));
  }),

  /** Stops tracking a shift that is over, unless another has taken its place meanwhile. */
  finish: queued(async (shiftId) => {
    if ((await trackingOrder.read())?.shiftId !== shiftId) return;
    await trackingOrder.write(null);
    await stopListening();
  }),

  /** Ends what belongs to the open app, and leaves the background task running. */
  release: queued(stopWatching),

  /**
   * Saves the fixes that are worth keeping, and stops listening once there is no shift or its 16 hours are up.
   * @param {import('expo-location').LocationObject[]} fixes oldest first
   * @returns {Promise<import('./trackingOrder').TrackingOrder|undefined>} the order, if a point was saved
   */
  record: queued(async (fixes) => {
    const order = await trackingOrder.read();
    if (!order) return stopListening();
    const now = Date.now() + order.clockOffset;
    try {
      return (await saveFixes(fixes, order, now)) > 0 ? order : undefined;
    } finally {
      if (now >= order.stopAt) await stopListening();
    }
  }),
};
