import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { preparedStatement } from './prepared.js';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const READERS = { [INT8]: Number, [TIMESTAMPTZ]: (text) => new Date(text).toISOString() };

const NO_ROWS = Promise.resolve({ rows: [] });

/** The last answer, or the first failure, once every statement has been answered. */
async function lastOf(answers) {
  const outcomes = await Promise.allSettled(answers);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.at(-1).value;
}

/**
 * Round trips are most of a write's cost, and the company's lock is held through them. So `begin`, and a transaction's
 * prepared locks and writes that return nothing, are not waited for: they leave with the next statement that is, at
 * the latest `commit`, which fails with their error. Prepared statements are named, to be planned only once.
 */
class PipelinedClient extends pg.Client {
  #sentAhead = [];
  /** `none`, `begun`, or `open` once a statement has waited on `begin`, so that no write can outrun a failed one. */
  #transaction = 'none';

  constructor(options) {
    super({ ...options, pipeline: true });
  }

  query(text, values, callback) {
    if (callback || typeof text !== 'string') return super.query(text, values, callback);
    const statement = preparedStatement(text);
    const send = () => super.query(statement ? { name: statement.name, text } : text, values);
    if (text === 'begin') this.#transaction = 'begun';
    const mayGoAhead = this.#transaction === 'open' || (this.#transaction === 'begun' && text.startsWith('select'));
    if (text === 'begin' || (mayGoAhead && statement?.returnsNothing)) return this.#sendAhead(send);
    if (this.#transaction === 'begun') this.#transaction = 'open';
    if (text === 'commit' || text === 'rollback') this.#transaction = 'none';
    const earlier = this.#sentAhead.splice(0);
    if (earlier.length === 0 || text === 'rollback') return send();
    return lastOf([...earlier, send()]);
  }

  #sendAhead(send) {
    const { stream } = this.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const answer = send();
    // A failure is heard by the next statement that waits.
    answer.catch(() => {});
    this.#sentAhead.push(answer);
    return NO_ROWS;
  }
}

export function connectPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    Client: PipelinedClient,
    connectionTimeoutMillis: 10_000,
    types: { getTypeParser: (oid, format) => READERS[oid] ?? pg.types.getTypeParser(oid, format) },
  });
  // A connection that drops fails its own query; left unheard, its error event would also end the process.
  const reportLoss = (err) => log?.warn({ err }, 'database connection lost');
  pool.on('error', () => {}).on('connect', (client) => client.on('error', reportLoss));
  return { dialect: new PostgresDialect({ pool }), pool };
}
