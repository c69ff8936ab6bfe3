import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { loadMigrations, migrate } from '../src/db/migrate.js';
import { openDatabase } from '../src/db/open.js';
import { insertRows } from '../src/db/prepared.js';
import { itemsWithAnswers } from '../src/prestarts/answers.js';
import { scratchDatabase } from './support/database.js';

const at = '2027-01-05T17:30:00.000Z';

/** A pre-start of 1.0.0 that answered the first and the last of three items. Every parent row has the one `id`. */
function rowsOf(id) {
  const version = { template_id: id, version: 1 };
  const items = [0, 1, 2].map((position) => ({
    ...{ id: randomUUID(), ...version, key: `k${position}`, position },
    ...{ section: 'Cab', label: 'Item', required: false, allow_na: true },
  }));
  const answer = (item, value, note) => ({ prestart_id: id, item_id: item.id, id: randomUUID(), value, note });
  const toggles = { active: true, notify_fault: true, notify_shift: true };
  return {
    companies: [{ id, name: 'Haulage', timezone: 'UTC', created_at: at }],
    members: [{ id, company_id: id, display_name: 'Sam', role: 'driver', ...toggles, created_at: at }],
    vehicles: [{ id, company_id: id, registration: 'A', registration_key: 'a', name: '', type: '', archived: false }],
    templates: [{ id, company_id: id, retired: false }],
    template_versions: [{ ...version, name: 'Daily' }],
    template_items: items,
    prestarts: [
      {
        ...{ id, company_id: id, driver_id: id, vehicle_id: id, template_id: id, template_version: 1, odometer: 1 },
        ...{ status: 'passed', started_at: at, submitted_at: at, received_at: at, duration_ms: 1, declared: true },
        ...{ fault_count: 0, repairs_seen: [], flags: [] },
      },
    ],
    answers: [answer(items[0], 'pass', null), answer(items[2], 'na', '{"Said": "it’s\\ off"}\n🚚')],
  };
}

test('the answers that 1.0.0 stored keep their ids, values and notes', async (t) => {
  const { env, remove } = await scratchDatabase();
  const migrations = await loadMigrations();
  const db = await openDatabase({
    databaseUrl: env.DATABASE_URL,
    dataDir: env.DATA_DIR,
    migrations: migrations.slice(0, 2),
  });
  t.after(() => db.destroy().then(remove));
  const stored = rowsOf(randomUUID());
  for (const [table, rows] of Object.entries(stored)) await insertRows(db, table, rows);

  await migrate(db, migrations);
  const answered = (await itemsWithAnswers(db, stored.prestarts[0])).filter((item) => item.value);
  assert.deepEqual(
    answered.map(({ prestart_id, item_id, id, value, note }) => ({ prestart_id, item_id, id, value, note })),
    stored.answers,
  );
});
