import assert from 'node:assert/strict';
import { createDecipheriv, createECDH, createPublicKey, hkdfSync, randomBytes, verify } from 'node:crypto';
import https from 'node:https';
import net from 'node:net';

import { startAlerting } from './alerting.js';
import { startMockGateway } from './mockGateway.js';

export const CONTACT = 'mailto:office@example.com';
const ORIGIN = 'https://push.service.test';

const decoded = (text) => Buffer.from(text, 'base64url');

/** RFC 8292: a token for this service, signed with the key that the browser subscribed with. */
function checkSignature({ authorization }, serverKey) {
  const [, head, claims, signature, key] = /^vapid t=(.+)\.(.+)\.(.+), ?k=(.+)$/.exec(authorization);
  assert.equal(key, serverKey);
  const [x, y] = [1, 33].map((at) => decoded(key).toString('base64url', at, at + 32));
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const signed = Buffer.from(`${head}.${claims}`);
  assert.ok(verify('sha256', signed, { key: publicKey, dsaEncoding: 'ieee-p1363' }, decoded(signature)));
  const { aud, sub, exp } = JSON.parse(decoded(claims));
  assert.deepEqual([JSON.parse(decoded(head)).alg, aud, sub], ['ES256', ORIGIN, CONTACT]);
  const lasts = exp - Date.now() / 1000;
  assert.ok(lasts > 0 && lasts <= 86_400);
}

/** RFC 8291, written out so that the library isn't checked against itself. */
function decrypt(bytes, browserKey, auth) {
  const [salt, senderKey, sealed] = [bytes.subarray(0, 16), bytes.subarray(21, 86), bytes.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browserKey.getPublicKey(), senderKey]);
  const secret = hkdfSync('sha256', browserKey.computeSecret(senderKey), auth, info, 32);
  const derive = (what, length) => Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${what}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  decipher.setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

/** A browser's subscription. `read(request, serverKey)` checks a push's signature and gives its text. */
export function newSubscription(endpoint = `${ORIGIN}/${randomBytes(8).toString('hex')}`) {
  const [browserKey, auth] = [createECDH('prime256v1'), randomBytes(16)];
  const keys = { p256dh: browserKey.generateKeys('base64url'), auth: auth.toString('base64url') };
  return {
    endpoint,
    keys,
    device: { push_platform: 'webpush', push_token: JSON.stringify({ endpoint, keys }) },
    read({ url, headers, bytes }, serverKey) {
      assert.deepEqual([ORIGIN + url, headers['content-encoding']], [endpoint, 'aes128gcm']);
      checkSignature(headers, serverKey);
      return decrypt(bytes, browserKey, auth);
    },
  };
}

/** As `startAlerting`, with Web Push on. Whatever the endpoint, the server's connections go to `service`, a mock. */
export async function startWithWebPush(t, { env, ...options } = {}) {
  const service = await startMockGateway();
  t.after(service.close);
  const createConnection = () => net.connect(new URL(service.url).port, '127.0.0.1');
  const webPushAgent = Object.assign(new https.Agent(), { createConnection });
  const fleet = await startAlerting(t, { ...options, webPushAgent, env: { WEB_PUSH_CONTACT: CONTACT, ...env } });
  const { public_key } = await fleet.owner.get('/me/web-push');
  return { ...fleet, service, serverKey: public_key };
}
