import { alertPriority, severityRank } from '#domain';

import { NO_DEVICE } from '../auth/tokens.js';
import { publicOnlyAgent } from '../gateways/publicAddresses.js';
import { readSubscription, sendWebPush, WEB_PUSH, WEB_PUSH_TIMEOUT_MS, webPushKeys } from '../gateways/webPush.js';
import { toEachDevice } from './devices.js';
import { clipped } from './messages.js';

const SUBSCRIPTION_ENDED = [404, 410];

const isBrowser = (device) => device.push_platform === WEB_PUSH;

/** The message is what the app's service worker shows. */
function webPushFor(alert) {
  const { id, member_id, kind, severity, defect_id, shift_id, title, body } = alert;
  return {
    message: { id, member_id, kind, severity, defect_id, shift_id, title, body: clipped(body) },
    isUrgent: alertPriority(alert) >= severityRank('critical'),
  };
}

/** The browser may have subscribed anew meanwhile, and that subscription stays. */
const forget = (db, { token_id, push_token }) =>
  db.updateTable('tokens').set(NO_DEVICE).where('id', '=', token_id).where('push_token', '=', push_token).execute();

/** Pushes to browsers, each through the push service that it names. */
export function webPushRoute({ db, clock, config }) {
  if (!config.webPushContact) return null;
  // Tests give an agent that connects to their mock. No setting can.
  const agent = config.webPushAgent ?? publicOnlyAgent();

  async function sendTo(alert, device) {
    const subscription = readSubscription(device.push_token);
    const sender = { contact: config.webPushContact, keys: await webPushKeys(db), agent };
    const outcome = subscription && (await sendWebPush(sender, subscription, webPushFor(alert), clock));
    // One browser's push service says nothing about another's.
    if (outcome && !SUBSCRIPTION_ENDED.includes(outcome.status)) return { ...outcome, affectsAll: false };
    await forget(db, device);
    return null;
  }

  return { name: 'webpush', timeoutMs: WEB_PUSH_TIMEOUT_MS, ...toEachDevice(db, isBrowser, sendTo) };
}
