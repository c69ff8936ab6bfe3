import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, deriveShifts, toIso } from '#domain';

import { loadMigrations } from '../src/db/migrate.js';
import { openDatabase } from '../src/db/open.js';
import { insertRows } from '../src/db/prepared.js';
import { findShift } from '../src/shifts/queries.js';
import { scratchDatabase } from './support/database.js';

const at = (hours) => toIso(Date.UTC(2027, 0, 1) + hours * HOUR);
const [company_id, driver_id, vehicle_id, prestart_id] = [1, 2, 3, 4].map(() => randomUUID());
const record = { company_id, driver_id, vehicle_id, received_at: at(0), flags: [] };

/** A shift as 1.0.0 stored it. */
const oldShift = (from, until, fields) => ({
  ...{ ...record, id: randomUUID(), prestart_id, status: 'ended', start_at: at(from), end_at: at(until) },
  ...{ start_odometer: 1000, end_odometer: 1200, location_available: true, started_offline: false },
  ...{ end_reason: null, ended_by: null, last_lat: null, last_lng: null, last_point_at: null, ...fields },
});

async function upgraded(t, shifts) {
  const { env, remove } = await scratchDatabase();
  const options = { databaseUrl: env.DATABASE_URL, dataDir: env.DATA_DIR };
  const old = await openDatabase({ ...options, migrations: (await loadMigrations()).slice(0, 2) });
  const toggles = { active: true, notify_fault: true, notify_shift: true };
  const check = { template_id: randomUUID(), template_version: 1, odometer: 1000, status: 'passed', duration_ms: 1 };
  const rows = {
    companies: [{ id: company_id, name: 'Old', timezone: 'UTC', created_at: at(0) }],
    members: [{ id: driver_id, company_id, display_name: 'Olive', role: 'owner', ...toggles, created_at: at(0) }],
    vehicles: [
      { id: vehicle_id, company_id, registration: 'A', registration_key: 'a', name: '', type: '', archived: false },
    ],
    prestarts: [
      {
        ...record,
        ...check,
        id: prestart_id,
        started_at: at(0),
        submitted_at: at(0),
        declared: true,
        fault_count: 0,
        repairs_seen: [],
      },
    ],
    shifts,
    location_points: [{ shift_id: shifts[0].id, client_id: 'a', lat: 1, lng: 2, recorded_at: at(1) }],
  };
  for (const [table, values] of Object.entries(rows)) await insertRows(old, table, values);
  await old.destroy();
  const db = await openDatabase(options);
  t.after(() => db.destroy().then(remove));
  return db;
}

test("1.0.0's shifts become facts that give the same ends, and are flagged by their real hours", async (t) => {
  const old = [
    oldShift(0, 8, { last_lat: 9, last_lng: 9, last_point_at: at(9) }),
    oldShift(7, 9),
    oldShift(9, 12, { flags: ['conflict', 'clock'], end_odometer: null, ended_by: driver_id, end_reason: 'Forgot' }),
    oldShift(20, 36, { status: 'auto_closed' }),
    oldShift(40, 41, { flags: ['unfit_vehicle'], ended_by: driver_id, end_reason: 'Unfit' }),
    oldShift(50, 50, { status: 'active', end_at: null, end_odometer: null }),
  ];
  const db = await upgraded(t, old);
  const stored = await Promise.all(old.map(({ id }) => findShift(db, id)));
  const derived = deriveShifts(stored, [{ vehicle_id, from: at(39), until: at(42) }]);

  const endOf = (shift) => [
    shift.status,
    shift.end_at,
    shift.start_odometer,
    shift.end_odometer,
    shift.ended_by,
    shift.end_reason,
  ];
  const flagsOf = ({ flags, clashes_with, unfit_vehicle_ids }) => [flags, clashes_with, unfit_vehicle_ids];
  assert.deepEqual(derived.map(endOf), old.map(endOf));
  assert.deepEqual(stored.map(flagsOf), derived.map(flagsOf));
  assert.deepEqual(
    stored.map(({ flags }) => flags),
    [['conflict'], ['conflict'], ['clock'], [], ['unfit_vehicle'], []],
  );
  assert.deepEqual([stored[0].last_lat, stored[0].last_point_at, stored[0].meter], [1, at(1), null]);
  assert.deepEqual(await db.selectFrom('prestarts').select(['odometer', 'meter']).execute(), [
    { odometer: 1000, meter: null },
  ]);
});
