import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { together } from './together.js';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const READERS = { [INT8]: Number, [TIMESTAMPTZ]: (text) => new Date(text).toISOString() };

const SETTINGS = {
  // A server that freezes in a transaction keeps its locks until PostgreSQL hangs up on it. Its other transactions stop
  // waiting well before that, or each would take those locks in turn and keep them as long again.
  idle_in_transaction_session_timeout: '10s',
  tcp_user_timeout: '10s',
  lock_timeout: '5s',
  // Queries here are short and meant for an index. By the defaults, a few rows of a thousand are found by reading all.
  random_page_cost: 1.1,
  jit: 'off',
  // One company's large writes would otherwise pile up in the kernel, and hold up every commit when it flushes them.
  backend_flush_after: '256kB',
};
const SET_UP = Object.entries(SETTINGS)
  .map(([name, value]) => `set ${name} = '${value}'`)
  .join('; ');
/** More than this leaves at once, so that PostgreSQL works on it while the next statements are built. */
const PACKET_BYTES = 4096;
const BEGIN = "begin; set local lock_timeout = '200ms'";

const kyselyOn = (pool, extras) =>
  Object.assign(new Kysely({ dialect: new PostgresDialect({ pool }) }), { isPostgres: true }, extras);

/** A statement from `prepared` has a name, so it is planned only once on each connection. */
const send = (client, { sql, name }, values) =>
  new Promise((resolve, reject) => {
    const query = new pg.Query(sql, values, (error, result) => (error ? reject(error) : resolve(result)));
    client.query(Object.assign(query, { name }));
  });

/**
 * One transaction's use of a client. Statements run in the order that they are started, and those started in one turn
 * of the event loop share a packet. Once one has failed, PostgreSQL refuses the rest and turns `commit` into a
 * rollback, so from then on they all give that first error.
 */
function sessionOn(client) {
  const { stream } = client.connection;
  let ended = false;
  let firstFailure;
  let beforeStatement;

  function run(statement, values) {
    // It would otherwise run outside the transaction, or in someone else's.
    if (ended) throw new Error('The transaction has ended.');
    beforeStatement?.();
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const result = send(client, statement, values);
    if (stream.writableLength > PACKET_BYTES) stream.uncork();
    return result.catch((error) => Promise.reject((firstFailure ??= error)));
  }

  const connection = { query: (sql, values) => run({ sql }, values), release() {} };
  return {
    run,
    tx: kyselyOn(
      { connect: () => connection },
      {
        runPrepared: async (statement, values) => (await run(statement, values)).rows,
        // Its failure is reported by the next statement that is waited for, at the latest by the commit.
        queuePrepared: (statement, values) => void run(statement, values).catch(() => {}),
        beforeEachStatement: (hook) => void (beforeStatement = hook),
      },
    ),
    async commit() {
      const committing = run({ sql: 'commit' });
      ended = true;
      if ((await committing).command !== 'COMMIT') throw firstFailure;
    },
    rollback() {
      ended = true;
      return client.query('rollback');
    },
  };
}

const transactionsOn =
  (pool) =>
  async ({ locks, read, write }) => {
    const client = await pool.connect();
    const session = sessionOn(client);
    let connectionFault;
    try {
      const [, found] = await together([session.run({ sql: locks ? `${BEGIN}; ${locks}` : BEGIN }), read(session.tx)]);
      const result = await write(session.tx, found);
      await session.commit();
      return result;
    } catch (error) {
      await session.rollback().catch((fault) => (connectionFault = fault));
      throw error;
    } finally {
      client.release(connectionFault);
    }
  };

export function connectPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    types: { getTypeParser: (oid, format) => READERS[oid] ?? pg.types.getTypeParser(oid, format) },
  });
  // A connection that drops fails its own query; left unheard, its error event would also end the process.
  const reportLoss = (err) => log?.warn({ err }, 'database connection lost');
  pool.on('error', () => {}).on('connect', (client) => client.on('error', reportLoss).query(SET_UP).catch(reportLoss));
  const runPrepared = async ({ name, sql }, values) => (await pool.query({ name, text: sql, values })).rows;
  return { db: kyselyOn(pool, { pool, runPrepared }), runTransaction: transactionsOn(pool) };
}
