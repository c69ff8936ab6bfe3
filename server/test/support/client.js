import assert from 'node:assert/strict';
import { request } from 'node:http';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { nodeGlobals } from './nodeGlobals.js';

const { FormData, Headers, Response } = nodeGlobals;
const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync };

async function encode(body) {
  if (body === undefined || Buffer.isBuffer(body)) return { bytes: body };
  if (!(body instanceof FormData)) return { bytes: Buffer.from(JSON.stringify(body)), type: 'application/json' };
  const form = new Response(body);
  return { bytes: Buffer.from(await form.arrayBuffer()), type: form.headers.get('content-type') };
}

/** Not `fetch`, which takes longer to make a request than the server does to answer it. */
const exchange = (url, options, bytes) =>
  new Promise((resolve, reject) => {
    const onResponse = (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () =>
        resolve({ status: response.statusCode, headers: new Headers(response.headers), sent: Buffer.concat(chunks) }),
      );
    };
    request(url, options, onResponse).on('error', reject).end(bytes);
  });

/**
 * The API over HTTP, as one caller. `get`, `post` and the rest must succeed, and give the body. Under `try` they give
 * `{status, body, error, headers}` whatever happens.
 * @param {{url: string}} server read at each call, so that a client follows a restart
 */
export function clientOf(server, token) {
  async function send(method, path, body, extraHeaders) {
    const content = await encode(body);
    const ownHeaders = {
      'accept-encoding': 'gzip',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(content.type && { 'content-type': content.type }),
      ...(content.bytes && { 'content-length': content.bytes.length }),
    };
    const options = { method, headers: { ...ownHeaders, ...extraHeaders } };
    const { status, headers, sent } = await exchange(server.url + path, options, content.bytes);
    const bytes = DECODERS[headers.get('content-encoding')]?.(sent) ?? sent;
    const answer = bytes.length > 0 && headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
    return { status, headers, body: answer, error: answer.error };
  }
  const client = { token, try: {} };
  for (const method of METHODS) {
    client.try[method] = (...args) => send(method, ...args);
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
