import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parseEnv } from 'node:util';

import fc from 'fast-check';

import { readConfig } from '../src/config.js';
import { sendText } from '../src/gateways/send.js';
import { silence, startMockGateway } from './support/mockGateway.js';

const TO = '+61412345678';
const AWKWARD = 'Brakes "soft" & 50% worn\n{{to}} $& a=b+c ?#/ \\ тормоз 🚚';
const NOW = Date.parse('2027-01-06T04:30:00Z');

async function gatewayWith(t, { path = '/', ...env } = {}) {
  const mock = await startMockGateway();
  t.after(mock.close);
  const { sms } = readConfig({ SMS_URL: mock.url + path, ...env });
  return { mock, send: (text = AWKWARD) => sendText(sms, TO, text, { now: () => NOW }) };
}

const queryOf = (request) => new URL(request.url, 'http://gateway').searchParams;

test('with only an address, a text is POST JSON {to, text}', async (t) => {
  const { mock, send } = await gatewayWith(t);
  assert.equal((await send()).problem, null);
  assert.deepEqual([mock.requests[0].method, mock.requests[0].headers['content-type']], ['POST', 'application/json']);
  assert.deepEqual(mock.bodies(), [{ to: TO, text: AWKWARD }]);
});

test('a form body with basic auth', async (t) => {
  const { mock, send } = await gatewayWith(t, {
    SMS_FORMAT: 'form',
    SMS_BASIC_AUTH: 'A1:se:cret',
    SMS_BODY: '{"From": "+61400000000", "To[]": ["{{to}}"], "Body": "{{text}}"}',
  });
  await send();
  const [{ headers, body }] = mock.requests;
  assert.equal(headers.authorization, `Basic ${btoa('A1:se:cret')}`);
  assert.equal(headers['content-type'], 'application/x-www-form-urlencoded');
  assert.deepEqual(Object.fromEntries(new URLSearchParams(body)), { From: '+61400000000', 'To[]': TO, Body: AWKWARD });
});

test('JSON with arrays and a custom header', async (t) => {
  const { mock, send } = await gatewayWith(t, {
    SMS_HEADERS: '{"X-Api-Key": "secret"}',
    SMS_BODY: '{"messages": [{"recipients": ["{{to_digits}}"], "content": "Fleet: {{text}}", "flash": false}]}',
  });
  await send();
  assert.equal(mock.requests[0].headers['x-api-key'], 'secret');
  assert.deepEqual(mock.bodies(), [
    { messages: [{ recipients: ['61412345678'], content: `Fleet: ${AWKWARD}`, flash: false }] },
  ]);
});

test('a GET query keeps what the address already holds', async (t) => {
  const { mock, send } = await gatewayWith(t, { path: '/send/{{to}}?user=fleet', SMS_METHOD: 'GET' });
  await send();
  const [request] = mock.requests;
  assert.deepEqual([request.method, request.body], ['GET', '']);
  assert.match(request.url, /^\/send\/%2B61412345678\?/);
  assert.deepEqual(Object.fromEntries(queryOf(request)), { user: 'fleet', to: TO, text: AWKWARD });
});

test('the manual’s GET recipe asks as Kannel expects, and tells its yes from its no', async (t) => {
  const manual = await readFile(new URL('../../docs/alerts.md', import.meta.url), 'utf8');
  const { SMS_URL, ...env } = parseEnv(/```sh\n([^`]*SMS_METHOD=GET[^`]*)```/.exec(manual)[1]);
  const { pathname, search } = new URL(SMS_URL);
  const { mock, send } = await gatewayWith(t, { path: pathname + search, ...env });
  for (const [body, problem] of [
    ['0: Accepted for delivery', null],
    ['3: Queued for later delivery', null],
    ['Not routable. Do not try again.', 'answered 202, but reported failure'],
  ]) {
    mock.answer = () => ({ status: 202, body });
    assert.equal((await send()).problem, problem);
  }
  const [request] = mock.requests;
  assert.deepEqual([request.method, request.url.split('?')[0]], ['GET', '/cgi-bin/sendsms']);
  const fields = { username: 'fleet', password: 'secret', charset: 'UTF-8', to: TO.slice(1), text: AWKWARD };
  assert.deepEqual(Object.fromEntries(queryOf(request)), fields);
});

test('any text arrives as it was written, in the address and in every format', async (t) => {
  const readers = {
    json: (request) => JSON.parse(request.body).text,
    form: (request) => new URLSearchParams(request.body).get('text'),
    query: (request) => queryOf(request).get('text'),
  };
  for (const [format, read] of Object.entries(readers)) {
    const { mock, send } = await gatewayWith(t, { path: '/?copy={{text}}', SMS_FORMAT: format });
    const arrivesWhole = fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (text) => {
      await send(text);
      const request = mock.requests.at(-1);
      assert.deepEqual([read(request), queryOf(request).get('copy')], [text, text]);
    });
    await fc.assert(arrivesWhole, { seed: 4, numRuns: 40 });
  }
});

test('failure inside a 200 is seen by either test', async (t) => {
  for (const env of [{ SMS_SUCCESS: '"status":\\s*"queued"' }, { SMS_FAILURE: '"error"' }]) {
    const { mock, send } = await gatewayWith(t, env);
    mock.answer = () => ({ body: `{"error": "no credit for ${TO}"}` });
    assert.deepEqual(await send(), {
      status: 200,
      problem: 'answered 200, but reported failure',
      retryable: false,
      retryAfterMs: 0,
      affectsAll: false,
      timedOut: false,
      mayHaveSent: true,
    });
    mock.answer = () => ({ body: '{"status": "queued"}' });
    assert.equal((await send()).problem, null);
  }
});

test('Retry-After is read as seconds or as a date, and nonsense is ignored', async (t) => {
  const { mock, send } = await gatewayWith(t);
  for (const [header, wait] of Object.entries({ 90: 90_000, 'Wed, 06 Jan 2027 04:32:00 GMT': 120_000, soon: 0 })) {
    mock.answer = () => ({ status: 429, headers: { 'retry-after': header } });
    assert.deepEqual(await send(), {
      status: 429,
      problem: 'answered 429',
      retryable: true,
      retryAfterMs: wait,
      affectsAll: true,
      timedOut: false,
      mayHaveSent: false,
    });
  }
});

test('a redirect is a failure, so credentials go nowhere else', async (t) => {
  const { mock, send } = await gatewayWith(t);
  mock.answer = () => ({ status: 307, headers: { location: `${mock.url}/elsewhere` } });
  assert.equal((await send()).problem, 'answered 307');
  assert.equal(mock.requests.length, 1);
});

test('a gateway that hangs up or never answers is a retryable failure', async (t) => {
  const { mock, send } = await gatewayWith(t, { SMS_TIMEOUT_MS: '100' });
  for (mock.answer of [() => 'drop', silence]) {
    const { problem, retryable } = await send();
    assert.match(problem, /^gave no answer/);
    assert.equal(retryable, true);
  }
});

test('an answer that stops half-way is a retryable failure if its body was needed', async (t) => {
  const { mock, send } = await gatewayWith(t, { SMS_SUCCESS: 'queued', SMS_TIMEOUT_MS: '100' });
  mock.answer = () => ({ headers: { 'content-length': 100 }, body: 'queued' });
  const { problem, retryable } = await send();
  assert.match(problem, /^gave no answer/);
  assert.equal(retryable, true);
});

test('an answer of no stated length that stalls, or that changes protocol, is not taken for success', async (t) => {
  const { mock, send } = await gatewayWith(t, { SMS_FAILURE: '^ERR', SMS_TIMEOUT_MS: '100' });
  for (const head of ['200 OK\r\nconnection: close', '101 Switching Protocols\r\nconnection: upgrade\r\nupgrade: x']) {
    mock.answer = () => ({ raw: `HTTP/1.1 ${head}\r\n\r\nE` });
    assert.match((await send()).problem, /^gave no answer/);
  }
});

test('an answer that stalls after a status that settles it does no harm', async (t) => {
  const { mock, send } = await gatewayWith(t, { SMS_TIMEOUT_MS: '2000' });
  let hungUp;
  mock.answer = ({ socket }) => {
    hungUp = once(socket, 'close');
    return { raw: 'HTTP/1.1 200 OK\r\ncontent-length: 9\r\n\r\nE' };
  };
  assert.equal((await send()).problem, null);
  await hungUp;
});

test('an answer is asked for uncompressed, and tested without its byte order mark', async (t) => {
  const { mock, send } = await gatewayWith(t, { SMS_FAILURE: '^ERR' });
  mock.answer = () => ({ body: '\uFEFFERR no credit' });
  assert.equal((await send()).problem, 'answered 200, but reported failure');
  assert.equal(mock.requests[0].headers['accept-encoding'], 'identity');
});

test('a body is sent with its length, since some gateways refuse one in chunks', async (t) => {
  const { mock, send } = await gatewayWith(t);
  await send();
  const [{ headers, body }] = mock.requests;
  assert.equal(Number(headers['content-length']), Buffer.byteLength(body));
});
