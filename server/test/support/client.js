import assert from 'node:assert/strict';

import { nodeGlobals } from './nodeGlobals.js';

const { fetch, FormData } = nodeGlobals;
const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * The API over HTTP, as one caller. `get`, `post` and the rest must succeed, and give the body. Under `try` they give
 * `{status, body, error, headers}` whatever happens.
 * @param {{url: string}} server read at each call, so that a client follows a restart
 */
export function clientOf(server, token) {
  async function send(method, path, body, extraHeaders) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(server.url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer = bytes.length > 0 && headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
    return { status, headers, body: answer, error: answer.error };
  }
  const client = { token, try: {} };
  for (const method of METHODS) {
    client.try[method] = (...request) => send(method, ...request);
    client[method] = async (path, ...rest) => {
      const { status, body, error } = await send(method, path, ...rest);
      assert.ok(status < 300, `${method} ${path} answered ${status}: ${JSON.stringify(error)}`);
      return body;
    };
  }
  return client;
}

/** A client for a new token, with the `phone` and the `member` that it acts as. */
export async function signInWithCode(server, phone, code) {
  const { token, member } = await clientOf(server).post('/auth/otp/verify', { phone, code });
  return Object.assign(clientOf(server, token), { phone, member });
}

/** Checks a refusal's status and code, and that it names a field if one is given. */
export function assertRefused({ status, error }, expectedStatus, code, field) {
  assert.deepEqual([status, error?.code], [expectedStatus, code], JSON.stringify(error));
  if (field) assert.ok(error.fields?.[field], `${field} is not named in ${JSON.stringify(error)}`);
}
