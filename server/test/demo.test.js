import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { HOUR, MINUTE } from '#domain';

import { sampleMornings } from '../src/demo/sample.js';
import { clientOf } from './support/client.js';

const inSydney = (time) => new Date(time).toLocaleTimeString('en-GB', { timeZone: 'Australia/Sydney' });

test("whenever the demo starts, past days begin at 05:30 and today's shifts are under way", () => {
  // Summer time ends in Sydney on 4 April 2027.
  for (let now = Date.parse('2027-04-03'); now < Date.parse('2027-04-06'); now += 30 * MINUTE) {
    const [today, ...past] = sampleMornings(now);
    assert.deepEqual(past.map(inSydney), Array(7).fill('05:30:00'));
    assert.ok(now - today >= 90 * MINUTE && now - today <= 12 * HOUR && today - past[0] > 10 * HOUR);
    if (/^(0[7-9]|1[0-6])/.test(inSydney(now))) assert.equal(inSydney(today), '05:30:00');
  }
});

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
  assert.ok(defects.some(({ prestart_id, shift_id }) => !prestart_id && !shift_id));
  assert.deepEqual(new Set(vehicles.map(({ meter }) => meter)), new Set(['km', 'hours', 'none']));
  const trailer = vehicles.find(({ registration }) => registration === 'YN22TB');
  const { items } = await owner.get(`/prestarts?vehicle_id=${trailer.id}`);
  const checks = await Promise.all(items.map(({ id }) => owner.get(`/prestarts/${id}`)));
  assert.ok(checks.every(({ flags, shift }) => flags.length === 0 && shift.trailers.length === 2));
  assert.ok(checks.some(({ repairs_signed }) => repairs_signed));
  const answers = checks.flatMap((check) => check.answers);
  assert.ok(answers.some(({ value, reading }) => value === 'fail' && reading === 1.2));
  assert.ok(answers.some(({ value, photo_paths }) => value === 'pass' && photo_paths.length > 0));
  const starts = (await driver.get('/shifts')).items.map(({ start_at }) => inSydney(start_at).slice(0, 2));
  assert.deepEqual(starts, Array(7).fill('05'));
  assert.equal((await driver.get('/me')).shift, null);
  assert.ok(!existsSync(DATA_DIR));
});
