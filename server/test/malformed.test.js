import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { ROUTES, callersOf, makeScene, requestFor } from './support/routeTable.js';
import { startServer } from './support/server.js';
import { webFolder } from './support/webFolder.js';

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 430),
  numRuns: Number(process.env.FUZZ_RUNS ?? 30),
  endOnFailure: true,
};

const server = await startServer({ env: { WEB_DIR: await webFolder() } });
after(() => server.close());

const AWKWARD = [
  ...[undefined, null, true, '', ' ', '\u0000', 'a\u0000b', '\ud800', 'x'.repeat(3000), "'; drop table shifts; --"],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, [], [null], [[]], {}, { toString: 1 }, { length: 1e9 }],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2016-12-31T23:59:60Z',
    '2027-01-06 04:30:00+11',
    '2027-13-45',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'urn:uuid:00000000-0000-0000-0000-000000000000', 'constructor'],
];
const junk = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }));

const pathsIn = (value) =>
  typeof value === 'object' && value !== null
    ? [[], ...Object.keys(value).flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))]
    : [[]];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

function spoil(body, place, value) {
  if (body instanceof FormData) {
    body.set(
      ['client_id', 'photo', 'photo.x', '__proto__'][place % 4],
      place % 3 ? JSON.stringify(value) : new Blob(['\xff\xd8']),
    );
    return body;
  }
  const paths = pathsIn(body);
  return replaced(body, paths[place % paths.length], value);
}

function assertHandled({ status, error }) {
  assert.ok(status < 500, `answered ${status}`);
  if (status >= 400) assert.ok(error.code && error.message);
}

const escaped = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed());

for (const route of Object.keys(ROUTES).filter((each) => each !== 'GET /alerts/stream')) {
  test(`${route} never answers 500 to a malformed request`, async () => {
    const scene = await makeScene(server);
    const { method, path, expected } = requestFor(route, scene);
    const caller = (await callersOf(scene))[Object.keys(expected).find((name) => expected[name] < 400)];
    const freshBody = () => requestFor(route, scene).body;
    const names = fc.constantFrom('status', 'driver_id', 'vehicle_id', 'from', 'to', 'cursor', 'size');

    await fc.assert(
      fc.asyncProperty(fc.nat(), junk, names, async (place, value, name) => {
        const body = method === 'get' ? undefined : spoil(freshBody(), place, value);
        const query = `${name}=${escaped(value)}`;
        assertHandled(await caller.try[method](`${path}?${query}${place % 5 ? '' : `&${query}`}`, body));
        if (/[:*]/.test(route)) {
          const spoiltPath = path.replace(/[0-9a-f-]{36}(?!.*[0-9a-f-]{36})|(?<=^\/app\/)/, `${escaped(value)}.x`);
          assertHandled(await caller.try[method](spoiltPath, freshBody()));
        }
      }),
      { ...RUNS, numRuns: RUNS.numRuns * Math.ceil(pathsIn(freshBody()).length / 5) },
    );
  });
}

test('a body that is not JSON, or is too large or too deep, is refused plainly', async () => {
  const { owner } = await makeScene(server);
  const deep = `{"registration":${'['.repeat(30_000)}${']'.repeat(30_000)}}`;
  for (const [type, body, status] of [
    ['application/json', '{"registration":', 400],
    ['application/json', '{"__proto__":{"registration":"A"}}', 400],
    ['application/json', '', 400],
    ['application/json', deep, 400],
    ['application/json', JSON.stringify({ registration: 'x'.repeat(70_000) }), 413],
    ['text/plain', 'ABC123', 400],
    ['application/xml', '<a/>', 400],
  ]) {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
    const response = await fetch(`${server.url}/vehicles`, { method: 'POST', headers, body });
    assert.equal(response.status, status, body.slice(0, 40));
    assert.ok((await response.json()).error.message);
  }
});
