import { hash } from 'node:crypto';

import { sql } from 'kysely';

import { together } from './together.js';

const ROWS_A_STATEMENT = 50;

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const SLOTS = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/** A statement's name on PostgreSQL, the same for the same SQL. */
const nameOf = (text) => hash('md5', text);

function compile(query) {
  const compiled = query.compile();
  return { ...compiled, name: nameOf(compiled.sql) };
}

function valueOf(slot, values, statement) {
  if (values[slot.name] !== undefined) return values[slot.name];
  throw new TypeError(`No value was given for "${slot.name}" in: ${statement.sql}`);
}

/**
 * A query that is built and compiled once for each kind of database, since building costs more than running. It is for
 * the paths that the benchmarks measure; use plain Kysely elsewhere. A parameter that is missing or undefined throws: NULL is `null`.
 * @param {(db: import('kysely').Kysely, p: object) => object} build uses `p.name` wherever a value will go
 * @returns {(db: import('kysely').Kysely, values?: object) => Promise<object[]>} with `queue(tx, values)`, which is to a
 *   write as `queueInsert` is to `insertRows`
 */
export function prepared(build) {
  const byDatabase = new Map();
  function bind(db, values = {}) {
    if (!byDatabase.has(db.isPostgres)) byDatabase.set(db.isPostgres, compile(build(db, SLOTS)));
    const statement = byDatabase.get(db.isPostgres);
    return [
      statement,
      statement.parameters.map((each) => (each instanceof Slot ? valueOf(each, values, statement) : each)),
    ];
  }
  const run = async (db, values) => db.runPrepared(...bind(db, values));
  run.queue = (tx, values) => void tx.queuePrepared(...bind(tx, values));
  return run;
}

/** `column in (…)` for a prepared query, whose one value is an array of any length. */
export const isAnyOf = (db, column, list) =>
  db.isPostgres
    ? sql`${sql.ref(column)} = any(${list})`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;

/** One `prepared` query for each shape that a caller names. Shapes must be few, as they are kept for good. */
export function preparedByShape() {
  const queries = new Map();
  return (shape, build) => {
    if (!queries.has(shape)) queries.set(shape, prepared(build));
    return queries.get(shape);
  };
}

const insertOfShape = preparedByShape();

const isJson = (value) => typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
const storable = (value) => (isJson(value) ? JSON.stringify(value) : (value ?? null));

/** The prepared inserts for rows that all have the same columns, each with its values. */
function insertsFor(table, rows, skipDuplicates) {
  const columns = Object.keys(rows[0] ?? {});
  const inserts = [];
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    const insert = insertOfShape(`${table} ${columns} ${batch.length} ${skipDuplicates}`, (builder, p) => {
      const slotsOf = (_, row) => Object.fromEntries(columns.map((name, at) => [name, p[row * columns.length + at]]));
      const query = builder.insertInto(table).values(batch.map(slotsOf));
      return skipDuplicates ? query.onConflict((conflict) => conflict.doNothing()).returning(skipDuplicates) : query;
    });
    const values = [];
    for (const row of batch) for (const name of columns) values.push(storable(row[name]));
    inserts.push({ insert, values });
  }
  return inserts;
}

/**
 * Inserts rows that all have the same columns. Arrays and objects are stored as JSON.
 * @param {{skipDuplicates?: string}} options with a column's name, a row that breaks a unique rule is left out
 * @returns {Promise<object[]>} that column of each row that went in
 */
export async function insertRows(db, table, rows, { skipDuplicates } = {}) {
  db.countStored?.(rows);
  const inserts = insertsFor(table, rows, skipDuplicates);
  return (await together(inserts.map(({ insert, values }) => insert(db, values)))).flat();
}

/**
 * Adds an insert to a transaction without waiting for it, which on PostgreSQL saves a round trip. Later statements see
 * its rows. If it fails, so does the whole transaction, with its error, so don't use it where you would catch that.
 */
export function queueInsert(tx, table, rows) {
  tx.countStored(rows);
  for (const { insert, values } of insertsFor(table, rows)) insert.queue(tx, values);
}
