import { ECDH } from 'node:crypto';

import { generateRequestDetails, generateVAPIDKeys } from 'web-push';

import { DAY, SECOND } from '#domain';

import { isPublicUrl } from './publicAddresses.js';
import { attemptRequest } from './send.js';

/** The `push_platform` of a device whose `push_token` is a browser's subscription, as JSON. */
export const WEB_PUSH = 'webpush';
export const WEB_PUSH_TIMEOUT_MS = 10 * SECOND;

const AUTH_BYTES = 16;
const KEY_BYTES = 65;

/** @returns {{endpoint: string, keys: {p256dh: string, auth: string}}|null} null unless it can and may be sent to */
export function readSubscription(token) {
  try {
    const { endpoint, keys } = JSON.parse(token);
    const [key, auth] = [keys.p256dh, keys.auth].map((text) => Buffer.from(text, 'base64url'));
    // It throws for a point that is not on the curve.
    ECDH.convertKey(key, 'prime256v1');
    const isText = [endpoint, keys.p256dh, keys.auth].every((part) => typeof part === 'string');
    const isWhole = isText && key.length === KEY_BYTES && auth.length === AUTH_BYTES;
    return isWhole && isPublicUrl(endpoint) ? { endpoint, keys } : null;
  } catch {
    return null;
  }
}

const storedKeys = (db) =>
  db.selectFrom('web_push_keys').select(['public_key as publicKey', 'private_key as privateKey']).executeTakeFirst();

/** The server's signing keys, made at first use. They are in the database so that servers and backups share them. */
export async function webPushKeys(db) {
  const stored = await storedKeys(db);
  if (stored) return stored;
  const { publicKey, privateKey } = generateVAPIDKeys();
  await db
    .insertInto('web_push_keys')
    .values({ id: 1, public_key: publicKey, private_key: privateKey })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return storedKeys(db);
}

/**
 * Signs and encrypts a message, and gives it to the browser's push service once.
 * @param {{contact: string, keys: object, agent: object}} sender
 * @returns {Promise<object>} as from `attemptRequest`
 */
export function sendWebPush({ contact, keys, agent }, subscription, { message, isUrgent }, clock) {
  function request() {
    const { headers, body } = generateRequestDetails(subscription, JSON.stringify(message), {
      vapidDetails: { subject: contact, ...keys },
      TTL: DAY / SECOND,
      urgency: isUrgent ? 'high' : 'normal',
    });
    return { url: new URL(subscription.endpoint), headers, body };
  }
  return attemptRequest({ method: 'POST', timeoutMs: WEB_PUSH_TIMEOUT_MS, agent }, request, clock);
}
