import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const READERS = { [INT8]: Number, [TIMESTAMPTZ]: (text) => new Date(text).toISOString() };

/** Kysely on anything with a pool's `connect`. A statement from `prepared` has a name, so it is planned only once. */
const kyselyOn = (pool) =>
  Object.assign(new Kysely({ dialect: new PostgresDialect({ pool }) }), {
    isPostgres: true,
    runPrepared: async ({ name, sql }, values) => (await pool.query({ name, text: sql, values })).rows,
  });

/**
 * One transaction's use of a client. Each statement's promise settles with that statement's own result. Statements
 * that are started together, as in `Promise.all`, leave in one packet and run in that order, in one round trip.
 */
function sessionOn(client) {
  const { stream } = client.connection;
  let ended = false;
  const session = {
    async query(...statement) {
      // It would otherwise run outside the transaction, or in someone else's.
      if (ended) throw new Error('The transaction has ended.');
      stream.cork();
      process.nextTick(() => stream.uncork());
      return client.query(...statement);
    },
    finish(verb) {
      ended = true;
      return client.query(verb);
    },
    connect: () => ({ query: session.query, release() {} }),
  };
  return session;
}

const transactionsOn = (pool) => async (work, locks) => {
  const client = await pool.connect();
  const session = sessionOn(client);
  let connectionFault;
  try {
    await session.query(locks ? `begin; ${locks}` : 'begin');
    const result = await work(kyselyOn(session));
    const { command } = await session.finish('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back, since a statement in it had failed.');
    return result;
  } catch (error) {
    await session.finish('rollback').catch((fault) => (connectionFault = fault));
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
  pool.on('error', () => {}).on('connect', (client) => client.on('error', reportLoss));
  return { db: Object.assign(kyselyOn(pool), { pool }), runTransaction: transactionsOn(pool) };
}
