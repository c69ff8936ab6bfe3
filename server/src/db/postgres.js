import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { statementName } from './prepared.js';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const READERS = { [INT8]: Number, [TIMESTAMPTZ]: (text) => new Date(text).toISOString() };

/** Names the statements made by `prepared`, so that each connection parses and plans them once. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const name = statementName(text);
    return super.query(name ? { name, text } : text, values, callback);
  }
}

export function connectPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
    types: { getTypeParser: (oid, format) => READERS[oid] ?? pg.types.getTypeParser(oid, format) },
  });
  // A connection that drops fails its own query; left unheard, its error event would also end the process.
  const reportLoss = (err) => log?.warn({ err }, 'database connection lost');
  pool.on('error', () => {}).on('connect', (client) => client.on('error', reportLoss));
  return { dialect: new PostgresDialect({ pool }), pool };
}
