import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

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

/** Gives a function that gives the statement for a database, which is built the first time for each kind. */
function compiledOnce(build) {
  const byDatabase = new Map();
  return (db) => {
    if (!byDatabase.has(db.isPostgres)) {
      const compiled = build(db, SLOTS).compile();
      byDatabase.set(db.isPostgres, { ...compiled, name: nameOf(compiled.sql) });
    }
    return byDatabase.get(db.isPostgres);
  };
}

function valueOf(slot, values, statement) {
  if (values[slot.name] !== undefined) return values[slot.name];
  throw new TypeError(`No value was given for "${slot.name}" in: ${statement.sql}`);
}

/** One statement that runs a query for each row of the JSON in `p.rows`. `offset 0` keeps the query's own plan. */
const forEachRow = (build, types) => (db, p) => {
  const columns = Object.entries(types).map(([name, type]) => sql`${sql.ref(name)} ${sql.raw(type)}`);
  const given = Object.fromEntries(Object.keys(types).map((name) => [name, sql.ref(`given.${name}`)]));
  return db
    .selectFrom(sql`json_to_recordset(${p.rows})`.as(sql`given(given_index integer, ${sql.join(columns)})`))
    .crossJoinLateral(build(db, given).offset(sql.lit(0)).as('found'))
    .select('given_index')
    .selectAll('found');
};

/**
 * A query that is built and compiled once for each kind of database, since building costs more than running. It is for
 * the paths that the benchmarks measure; use plain Kysely elsewhere. A parameter that is missing or undefined throws: NULL is `null`.
 * @param {(db: import('kysely').Kysely, p: object) => object} build uses `p.name` wherever a value will go
 * @returns {(db: import('kysely').Kysely, values?: object) => Promise<object[]>} with `queue(tx, values)`, which is to a
 *   write as `queueInsert` is to `insertRows`
 */
export function prepared(build) {
  const statementFor = compiledOnce(build);
  function bind(db, values = {}) {
    const statement = statementFor(db);
    return [
      statement,
      statement.parameters.map((each) => (each instanceof Slot ? valueOf(each, values, statement) : each)),
    ];
  }
  const run = async (db, values) => db.runPrepared(...bind(db, values));
  run.queue = (tx, values) => void tx.queuePrepared(...bind(tx, values));
  return run;
}

/**
 * A prepared select that is asked for several sets of values at once, which on PostgreSQL is one statement.
 * @param {Record<string, string>} types PostgreSQL's type for each parameter
 * @returns {(db: import('kysely').Kysely, sets: object[]) => Promise<object[][]>} the rows for each set
 */
export function preparedForEach(types, build) {
  const [forOne, forAll] = [prepared(build), prepared(forEachRow(build, types))];
  return async (db, sets) => {
    if (!db.isPostgres || sets.length === 1) return together(sets.map((values) => forOne(db, values)));
    const rows = JSON.stringify(sets.map((values, given_index) => ({ given_index, ...values })));
    const found = sets.map(() => []);
    for (const { given_index, ...row } of await forAll(db, { rows })) found[given_index].push(row);
    return found;
  };
}

/** `column in (…)` for a prepared query, whose one value is an array of any length. */
export const isAnyOf = (db, column, list) =>
  db.isPostgres
    ? sql`${sql.ref(column)} = any(${list})`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;

/** One `prepared` query for each shape that a caller names. Shapes must be few, as they are kept for good. */
export function preparedByShape(prepare = prepared) {
  const queries = new Map();
  return (shape, build) => {
    if (!queries.has(shape)) queries.set(shape, prepare(build));
    return queries.get(shape);
  };
}

const insertOfShape = preparedByShape(compiledOnce);

const isJson = (value) => typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** A value as a column takes it. */
export const storable = (value) => (isJson(value) ? JSON.stringify(value) : (value ?? null));

/** Rows that all have the same columns, as one list of values. */
function flatten(rows) {
  const columns = Object.keys(rows[0] ?? {});
  const values = [];
  for (const row of rows) for (const name of columns) values.push(storable(row[name]));
  return { columns, values };
}

const buildInsert =
  (table, columns, count, { skipDuplicates, replaceBy }) =>
  (db, p) => {
    const slots = Object.fromEntries(columns.map((name) => [name, p[name]]));
    const query = db.insertInto(table).values(Array(count).fill(slots));
    if (skipDuplicates) return query.onConflict((conflict) => conflict.doNothing()).returning(skipDuplicates);
    if (!replaceBy) return query;
    const newValues = Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
    return query.onConflict((conflict) => conflict.column(replaceBy).doUpdateSet(newValues));
  };

/** The prepared inserts for some rows, each with its values. Their sizes are powers of two, to keep them few. */
function insertsFor(table, { columns, values }, options = {}) {
  const inserts = [];
  for (let start = 0; start < values.length;) {
    const left = (values.length - start) / columns.length;
    const count = left >= ROWS_A_STATEMENT ? ROWS_A_STATEMENT : 2 ** Math.floor(Math.log2(left));
    const shape = `${table} ${columns} ${count} ${options.skipDuplicates} ${options.replaceBy}`;
    const statementFor = insertOfShape(shape, buildInsert(table, columns, count, options));
    inserts.push({ statementFor, values: values.slice(start, (start += count * columns.length)) });
  }
  return inserts;
}

function queueFlattened(tx, table, flattened, options) {
  for (const { statementFor, values } of insertsFor(table, flattened, options))
    tx.queuePrepared(statementFor(tx), values);
}

/**
 * Inserts rows that all have the same columns. Arrays and objects are stored as JSON.
 * @param {{skipDuplicates?: string}} options with a column's name, a row that breaks a unique rule is left out
 * @returns {Promise<object[]>} that column of each row that went in
 */
export async function insertRows(db, table, rows, { skipDuplicates } = {}) {
  db.countStored?.(rows);
  const inserts = insertsFor(table, flatten(rows), { skipDuplicates });
  return (
    await together(inserts.map(async ({ statementFor, values }) => db.runPrepared(statementFor(db), values)))
  ).flat();
}

/**
 * Adds an insert to a transaction without waiting for it, which on PostgreSQL saves a round trip. Later statements see
 * its rows. If it fails, so does the whole transaction, with its error, so don't use it where you would catch that.
 * @param {{replaceBy?: string, companyId?: string}} options with `replaceBy`, a row replaces one that has the same value
 *   in that column; `companyId` is whose storage they use, if neither the transaction nor the rows say
 */
export function queueInsert(tx, table, rows, options = {}) {
  tx.countStored(rows, options.companyId);
  const flattened = flatten(rows);
  const held = !options.replaceBy && tx.heldInserts?.get(table);
  if (!held) return queueFlattened(tx, table, flattened, options);
  const alike = held.find(({ columns }) => isDeepStrictEqual(columns, flattened.columns));
  if (alike) alike.values.push(...flattened.values);
  else held.push(flattened);
}

/**
 * From now on, rows that `queueInsert` is given for these tables are held until the transaction's next other statement,
 * so that those of many records go in one insert. SQLite has no round trips, and gains nothing by it.
 * @param {string[]} tables parents before their children
 */
export function mergeInserts(tx, tables) {
  if (!tx.isPostgres) return;
  tx.heldInserts = new Map(tables.map((table) => [table, []]));
  tx.beforeEachStatement(() => {
    const due = [...tx.heldInserts].map(([table, held]) => [table, held.splice(0)]);
    for (const [table, held] of due) for (const flattened of held) queueFlattened(tx, table, flattened);
  });
}
