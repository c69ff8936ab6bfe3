import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE, toIso } from '#domain';

import { loadMigrations } from '../src/db/migrate.js';
import { openDatabase } from '../src/db/open.js';
import { insertRows } from '../src/db/prepared.js';
import { cachedColumns, factsOf } from '../src/defects/facts.js';
import { scratchDatabase } from './support/database.js';

const at = (minutes) => toIso(Date.UTC(2027, 0, 1) + minutes * MINUTE);
const [company_id, driver_id, vehicle_id] = [randomUUID(), randomUUID(), randomUUID()];

/** A fault as 1.0.0 stored it. `reports` are `[severity, when seen, when it arrived]`, and times are in minutes. */
function oldFault(reports, { acknowledged, resolved, worsened = false }) {
  const ids = reports.map(() => randomUUID());
  return reports.map(([severity, seen, arrived = seen], index) => ({
    ...{ id: ids[index], company_id, driver_id, vehicle_id, flags: [], photo_count: 0, photo_ids: [] },
    repeat_of: index > 0 ? ids[0] : null,
    repeat_count: index > 0 ? 0 : reports.length - 1,
    description: `Seen at ${seen}`,
    worst_description: `Seen at ${index > 0 ? seen : reports.at(-1)[1]}`,
    severity: index > 0 ? severity : reports.at(-1)[0],
    reported_severity: severity,
    created_at: at(seen),
    received_at: at(arrived),
    status: resolved ? 'resolved' : 'acknowledged',
    acknowledged_at: at(acknowledged),
    acknowledged_by: driver_id,
    resolved_at: resolved ? at(resolved) : null,
    resolved_by: resolved ? driver_id : null,
    resolution_note: resolved ? 'Fixed' : null,
    worsened: worsened && index === 0,
  }));
}

async function upgraded(t, defects) {
  const { env, remove } = await scratchDatabase();
  const options = { databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR };
  const old = await openDatabase({ ...options, migrations: (await loadMigrations()).slice(0, 2) });
  const toggles = { active: true, notify_fault: true, notify_shift: true };
  const vehicle = { registration: 'A', registration_key: 'a', name: '', type: '', archived: false };
  await insertRows(old, 'companies', [{ id: company_id, name: 'Old', timezone: 'UTC', created_at: at(0) }]);
  await insertRows(old, 'members', [
    { id: driver_id, company_id, display_name: 'Olive', role: 'owner', ...toggles, created_at: at(0) },
  ]);
  await insertRows(old, 'vehicles', [{ id: vehicle_id, company_id, ...vehicle }]);
  await insertRows(old, 'defects', defects);
  await old.destroy();
  const db = await openDatabase(options);
  t.after(() => db.destroy().then(remove));
  return db;
}

const worseAt = (seen, arrived) => [
  ['minor', 0],
  ['minor', 1],
  ['critical', seen, arrived],
];

test("1.0.0's faults become facts that give the state they have, and one that it swallowed is opened", async (t) => {
  const groups = {
    repaired: oldFault(worseAt(5), { acknowledged: 8, resolved: 10 }),
    waiting: oldFault(worseAt(5), { acknowledged: 2, worsened: true }),
    answeredTwice: oldFault(worseAt(5), { acknowledged: 2 }),
    swallowed: oldFault(worseAt(5, 20), { acknowledged: 10, resolved: 10 }),
  };
  const db = await upgraded(t, Object.values(groups).flat());
  const rows = await db.selectFrom('defects').selectAll().execute();
  const rowOf = ({ id }) => rows.find((row) => row.id === id);

  for (const root of rows.filter((row) => !row.repeat_of)) {
    const state = cachedColumns(await factsOf(db, root));
    assert.deepEqual(root, { ...root, ...state });
  }
  const stateOf = (group) => group.map(rowOf).map((row) => `${row.status} ${row.severity} ${row.revision}`);
  assert.deepEqual(stateOf(groups.repaired), Array(3).fill('resolved critical 2'));
  assert.deepEqual(stateOf(groups.answeredTwice), Array(3).fill('acknowledged critical 2'));
  assert.deepEqual(stateOf(groups.waiting), ['acknowledged critical 2', 'acknowledged critical 2', 'open critical 2']);
  assert.deepEqual(stateOf(groups.swallowed), ['resolved minor 1', 'resolved minor 1', 'open critical 1']);
  assert.equal(rowOf(groups.swallowed[2]).follows, groups.swallowed[0].id);
});

test('reminders that had run out start again for each Major or Critical that is still unanswered', async (t) => {
  const seen = (severity) => oldFault([[severity, 0]], { acknowledged: 1 })[0];
  const open = (severity) => ({ ...seen(severity), status: 'open', acknowledged_at: null, acknowledged_by: null });
  const db = await upgraded(t, [open('minor'), open('major'), open('critical'), seen('critical')]);
  const reminders = await db.selectFrom('fault_reminders').select('severity').orderBy('severity').execute();
  assert.deepEqual(reminders, [{ severity: 'critical' }, { severity: 'major' }]);
});
