import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

async function runOn(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/**
 * An empty place for records: a schema of its own in a PostgreSQL database, or with no URL a temporary folder.
 * @returns {Promise<{env: {DATABASE_URL?: string, DATA_DIR?: string}, remove: () => Promise<void>}>}
 */
export async function scratchDatabase(postgresUrl = process.env.TEST_DATABASE_URL) {
  if (!postgresUrl) {
    const folder = await mkdtemp(path.join(tmpdir(), 'prestart-'));
    return { env: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true }) };
  }
  const schema = `scratch_${randomBytes(6).toString('hex')}`;
  await runOn(postgresUrl, `create schema ${schema}`);
  const url = new URL(postgresUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  // A folder that is never made, so that a checkout's own data is not taken for this database's.
  const env = { DATABASE_URL: url.href, DATA_DIR: path.join(tmpdir(), schema) };
  return { env, remove: () => runOn(postgresUrl, `drop schema ${schema} cascade`) };
}
