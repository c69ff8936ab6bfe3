import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { HOUR } from '#domain';

import { databaseFile } from '../src/db/open.js';
import { clientOf } from './support/client.js';
import { scratchDatabase } from './support/database.js';
import { alertKinds } from './support/fleet.js';
import { startMockGateway } from './support/mockGateway.js';
import { startServer } from './support/server.js';
import { readCompany } from './support/wholeCompany.js';

const FIXTURES = new URL('./fixtures/', import.meta.url);

/** `value` without the fields that `shape` lacks, since later releases may add fields to the API. */
function cutTo(shape, value) {
  if (Array.isArray(value)) return value.map((entry, index) => cutTo(shape?.[index], entry));
  if (!(shape instanceof Object && value instanceof Object)) return value;
  return Object.fromEntries(Object.keys(shape).map((key) => [key, cutTo(shape[key], value[key])]));
}

for (const name of readdirSync(FIXTURES).filter((file) => file.endsWith('.json.gz'))) {
  test(`the database in ${name} opens whole, and its unfinished work carries on`, async (t) => {
    const release = JSON.parse(gunzipSync(readFileSync(new URL(name, FIXTURES))));
    const scratch = await scratchDatabase(null);
    writeFileSync(databaseFile(scratch.env.DATA_DIR), release.database, 'base64');
    const texts = await startMockGateway();
    const env = { ...scratch.env, DATABASE_URL: '', SMS_URL: texts.url };
    const server = await startServer({ onDisk: true, env, clock: { now: () => release.now } });
    t.after(() => server.close().then(texts.close).then(scratch.remove));

    const owner = clientOf(server, release.token);
    assert.deepEqual(cutTo(release.answers, await readCompany(owner)), release.answers);

    const { stored_bytes } = await server.db.selectFrom('companies').select('stored_bytes').executeTakeFirst();
    assert.ok(stored_bytes > 10_000 && stored_bytes < 100_000, 'What it holds counts against its quota.');

    for (const group of ['faults', 'shifts']) {
      const expected = (await owner.get('/alerts')).items.filter((alert) => alert.group === group);
      assert.deepEqual((await owner.get(`/alerts?group=${group}`)).items, expected);
      assert.ok(expected.length > 0);
    }

    release.now += 16 * HOUR;
    await server.jobs.runNow();
    await server.alerts.settle();
    assert.deepEqual((await alertKinds(owner)).slice(-2).sort(), ['auto_close', 'fault_reminder']);
    assert.match(texts.bodies()[0].text, /Critical: Brakes damaged/);
  });
}
