import { closeSync, openSync } from 'node:fs';

import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';

import { sharedCommits } from './sharedCommits.js';

const CACHED_STATEMENTS = 400;
/** A log of 64 MB. At 16 times SQLite's default, a page that many commits change is copied to the database once. */
const CHECKPOINT_PAGES = 16_000;
const READERS = { boolean: Boolean, json: JSON.parse };

function bindable(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** A statement that takes and gives booleans and JSON as PostgreSQL's driver does, going by declared column types. */
function typedStatement(statement) {
  const columns = statement.reader ? statement.raw().columns() : [];
  const fields = columns.map(({ name, type }) => ({ name, read: READERS[type?.toLowerCase()] }));
  const blank = Object.fromEntries(fields.map(({ name }) => [name, null]));

  // Twice as quick as the driver's own way of making each row an object.
  function rowOf(values) {
    const row = { ...blank };
    fields.forEach(({ name, read }, at) => (row[name] = read && values[at] !== null ? read(values[at]) : values[at]));
    return row;
  }
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(parameters.map(bindable)),
    all: (parameters) => statement.all(parameters.map(bindable)).map(rowOf),
  };
}

function withStatementCache(sqlite) {
  const statements = new Map();
  return {
    /** A statement keeps the columns that it first had, so call this when tables change. */
    forget: () => statements.clear(),
    prepare(sql) {
      if (!statements.has(sql)) {
        if (statements.size >= CACHED_STATEMENTS) statements.delete(statements.keys().next().value);
        statements.set(sql, typedStatement(sqlite.prepare(sql)));
      }
      return statements.get(sql);
    },
  };
}

const BEGIN = CompiledQuery.raw('begin immediate');

/** Takes the write lock at the start, so that what a transaction has read still holds when it writes. */
class ImmediateDriver extends SqliteDriver {
  constructor(config, sqlite) {
    super(config);
    this.sqlite = sqlite;
  }

  /** On a full disk SQLite has already rolled back, and asking again would hide that error behind another. */
  async rollbackTransaction(connection) {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }

  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }
}

/** A transaction has the connection, so its prepared statements run at once, in the order that they are started. */
function transactionRunner(sqlite, statements) {
  let lastFailure;
  return ({ sql }, parameters) => {
    // On a full disk SQLite ends the transaction itself, and a statement that followed would be committed alone.
    if (!sqlite.inTransaction) throw lastFailure ?? new Error('The transaction has ended.');
    try {
      const statement = statements.prepare(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    } catch (error) {
      throw (lastFailure = error);
    }
  };
}

/** Every commit is on the disk before it is acknowledged. */
export function connectSqlite(file, log) {
  const sqlite = new Database(file, { timeout: 15_000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Savepoints copy each page that they change, and would otherwise do so to a file.
  sqlite.pragma('temp_store = MEMORY');
  const statements = withStatementCache(sqlite);
  // Closing any descriptor of the file would release SQLite's locks on it, so this one outlives the connection.
  let descriptor;
  function close() {
    sqlite.close();
    if (descriptor) closeSync(descriptor);
  }
  const config = { database: { ...statements, close } };
  const dialect = Object.assign(new SqliteDialect(config), { createDriver: () => new ImmediateDriver(config, sqlite) });
  const db = Object.assign(new Kysely({ dialect }), {
    isPostgres: false,
    sqlite,
    fileDescriptor: () => (descriptor ??= openSync(file, 'r+')),
    // Through Kysely, which waits for the connection, so that nothing is read from a transaction under way.
    runPrepared: async (statement, parameters) => (await db.executeQuery({ ...statement, parameters })).rows,
  });

  const runPrepared = transactionRunner(sqlite, statements);
  const share = sharedCommits(db, log);
  const extras = { isPostgres: false, runPrepared, queuePrepared: runPrepared, forgetStatements: statements.forget };
  const runTransaction = ({ companyId, read, write }) =>
    share(async (tx) => write(Object.assign(tx, extras), await read(tx)), companyId);
  return { db, runTransaction };
}
