import { openDatabaseAsync } from 'expo-sqlite';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS points (
    client_id TEXT PRIMARY KEY, account TEXT NOT NULL, shift_id TEXT NOT NULL,
    lat REAL NOT NULL, lng REAL NOT NULL, accuracy_m REAL, recorded_at TEXT NOT NULL,
    sent INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX IF NOT EXISTS points_track ON points (shift_id, recorded_at);
  CREATE INDEX IF NOT EXISTS points_unsent ON points (shift_id, recorded_at, account) WHERE sent = 0;
  CREATE TABLE IF NOT EXISTS tracking_order (id INTEGER PRIMARY KEY CHECK (id = 1), body TEXT NOT NULL);
`;

let opening = null;

async function open() {
  const db = await openDatabaseAsync('tracking.db');
  await db.execAsync(SCHEMA);
  return db;
}

/** Tracking has a database of its own, because its task runs without the app's store. A failed open is tried again. */
export function trackingDatabase() {
  opening ??= open().catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}
