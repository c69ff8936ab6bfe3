import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { toIso } from '#domain';

import { openDatabase } from '../../src/db/open.js';
import { scratchDatabase } from '../support/database.js';
import { makeFleet } from '../support/fleet.js';
import { runCli, serveScratch } from '../support/serverProcess.js';
import { fillCompany, readCompany } from '../support/wholeCompany.js';

assert.ok(process.env.TEST_DATABASE_URL, 'These tests need PostgreSQL: run npm run test:postgres.');

test('a SQLite installation moves to PostgreSQL whole or not at all, and is never left behind unsaid', async (t) => {
  const { server, env: sqlite } = await serveScratch(t, {}, { sqlite: true });
  const fleet = await makeFleet(server);
  await fillCompany(fleet);
  const before = await readCompany(fleet.owner);
  const postgres = await scratchDatabase();
  t.after(postgres.remove);
  const env = { ...postgres.env, ...sqlite };
  async function refuses(command, reason) {
    const { code, stderr } = await runCli([command], env);
    assert.deepEqual([code, reason.test(stderr)], [1, true], stderr);
  }
  await refuses('move-to-postgres', /server is running/);
  await server.stop();

  // A copy that comes out different is noticed, and undone.
  const db = await openDatabase({ databaseUrl: env.DATABASE_URL });
  t.after(() => db.destroy());
  await db.schema
    .alterTable('location_points')
    .addColumn('extra', 'text', (column) => column.defaultTo('added'))
    .execute();
  await refuses('move-to-postgres', /copy of location_points differs/);
  await refuses('serve', /DATABASE_URL .* move-to-postgres/);
  await db.schema.alterTable('location_points').dropColumn('extra').execute();

  const { code, stdout, stderr } = await runCli(['move-to-postgres'], env);
  assert.equal(code, 0, stderr);
  assert.match(stdout, /Copying attachments: 2 of 2\nChecking attachments: 2 of 2[^]+Moved and checked \d+ rows/);
  assert.match(String(await readdir(env.DATA_DIR)), /^prestart\.sqlite\.moved-[^,]+$/);

  await server.start({ env: { ...env, PORT: '0' } });
  assert.deepEqual(await readCompany(fleet.owner), before);
  const { shift } = await fleet.kim.get('/me');
  const point = { client_id: randomUUID(), lat: 1, lng: 1, recorded_at: toIso(Date.now()) };
  assert.equal((await fleet.kim.post(`/shifts/${shift.id}/points`, { points: [point] })).stored, 1);
  await server.stop();
});
