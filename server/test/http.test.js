import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { assertRefused } from './support/client.js';
import { openStream } from './support/eventStream.js';
import { makeFleet } from './support/fleet.js';
import { startServer } from './support/server.js';
import { BUNDLE, BUNDLE_TEXT, webFolder } from './support/webFolder.js';

const server = await startServer({ env: { WEB_DIR: await webFolder() } });
const { anyone } = server;
after(() => server.close());

test("every answer carries the server's time, readable from another origin", async () => {
  for (const path of ['/health', '/me', '/nowhere', '/app/', '/app/missing.js']) {
    const { headers } = await anyone.try.get(path, undefined, { origin: 'http://localhost:8081' });
    assert.equal(headers.get('x-server-time'), String(server.clock.now()), path);
    assert.match(headers.get('access-control-expose-headers'), /X-Server-Time/);
  }
  const badUrl = await anyone.try.get('/shifts/%zz');
  assertRefused(badUrl, 400, 'invalid');
  assert.ok(badUrl.headers.has('x-server-time'));
  assert.deepEqual(await anyone.get('/health'), { ok: true, service: 'driver-prestart' });
  assert.equal((await fetch(`${server.url}/health`, { method: 'HEAD' })).status, 200);
});

test('a browser on another origin may send a token with any method', async () => {
  const headers = {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization',
  };
  const response = await fetch(`${server.url}/me`, { method: 'OPTIONS', headers });
  assert.match(response.headers.get('access-control-allow-methods'), /PATCH/);
  assert.equal(response.headers.get('access-control-allow-headers'), 'authorization');
});

test('the web app is at /app/, runs only its own scripts, and only its hashed files are cached', async () => {
  assert.equal((await anyone.try.get('/')).headers.get('location'), '/app/');
  const { body, headers } = await anyone.try.get('/app/some/screen');
  assert.match(String(body), /Pre-start/);
  assert.match(headers.get('content-security-policy'), /script-src 'self';/);
  assert.match(headers.get('cache-control'), /max-age=0/);
  assert.match((await anyone.try.get(`/app/${BUNDLE}`)).headers.get('cache-control'), /immutable/);
  assert.ok((await anyone.try.get('/app/..%2f..%2fpackage.json')).status >= 400);
  assert.equal((await anyone.try.get('/me')).headers.get('cache-control'), 'no-store');
});

test('OpenAPI describes the schemas that validate, of both kinds', async () => {
  const { paths } = await anyone.get('/openapi.json');
  const bodyOf = (path, type = 'application/json') => paths[path].post.requestBody.content[type].schema;
  assert.deepEqual(bodyOf('/vehicles').required, ['registration']);
  assert.equal(bodyOf('/vehicles').properties.registration.maxLength, 32);
  assert.deepEqual(bodyOf('/prestarts').properties.answers.items.properties.value.enum, ['pass', 'fail', 'na']);
  assert.deepEqual(bodyOf('/defects/{id}/photos', 'multipart/form-data').required, ['client_id', 'photo']);
  assert.ok(paths['/shifts'].get.parameters.some(({ name }) => name === 'driver_id'));
});

test('the web app and long lists are compressed; short answers and the stream never are', async () => {
  const { owner, addVehicle } = await makeFleet(server);
  const encodingOf = async (path) => (await owner.try.get(path)).headers.get('content-encoding');
  assert.equal(await encodingOf('/vehicles'), null);
  for (let count = 0; count < 60; count += 1) await addVehicle(`V${count}`);
  assert.equal(await encodingOf('/vehicles'), 'gzip');
  assert.equal((await owner.get('/vehicles')).items.length, 62);
  assert.equal(await encodingOf(`/app/${BUNDLE}`), 'gzip');
  assert.equal(String(await anyone.get(`/app/${BUNDLE}`)), BUNDLE_TEXT);
  const { headers, body } = await anyone.try.get(`/app/${BUNDLE}`, undefined, { 'accept-encoding': 'gzip, br' });
  assert.deepEqual([headers.get('content-encoding'), String(body)], ['br', BUNDLE_TEXT]);
  assert.match(headers.get('content-type'), /javascript/);
  assert.match(headers.get('vary'), /accept-encoding/i);

  const stream = await openStream(server.url, owner.token);
  stream.close();
  assert.equal(stream.response.headers['content-encoding'], undefined);
  assert.equal(stream.response.headers.connection, 'close');
});
