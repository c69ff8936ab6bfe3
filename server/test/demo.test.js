import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { clientOf } from './support/client.js';

test('the demo says who to sign in as, has a fleet to explore, and ignores settings for stored data', async (t) => {
  const DATA_DIR = path.join(tmpdir(), `prestart-unused-${process.pid}`);
  const env = { ...process.env, PORT: '0', HOST: '0.0.0.0', DATA_DIR, DATABASE_URL: 'not a database' };
  const demo = spawn(process.execPath, [fileURLToPath(new URL('../src/demo/main.js', import.meta.url))], { env });
  t.after(() => demo.kill());
  const printed = String(await once(demo.stdout, 'data'));
  const server = { url: /http:\/\/127\.0\.0\.1:\d+/.exec(printed)[0] };
  const [owner, driver] = await Promise.all(
    printed.match(/\+\d+/g).map(async (phone) => {
      const { token } = await clientOf(server).post('/auth/otp/verify', { phone, code: '123456' });
      return clientOf(server, token);
    }),
  );

  const { drivers } = await owner.get('/dashboard');
  assert.deepEqual(
    drivers.map(({ position }) => Boolean(position)),
    [true, true, true],
  );
  const vehicles = (await driver.get('/vehicles')).items;
  assert.deepEqual(new Set(vehicles.map(({ condition }) => condition)), new Set(['fit', 'faulted', 'unfit']));
  assert.ok(vehicles.some(({ repairs }) => repairs.length > 0));
  const defects = (await owner.get('/defects')).items;
  assert.ok(defects.some(({ repeat_count, photo_paths }) => repeat_count > 0 && photo_paths.length > 0));
  assert.equal((await driver.get('/shifts')).items.length, 7);
  assert.equal((await driver.get('/me')).shift, null);
  assert.ok(!existsSync(DATA_DIR));
});
