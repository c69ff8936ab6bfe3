import { sql } from 'kysely';

const ROWS_A_STATEMENT = 50;

const statements = new Map();

/** For SQL that `prepared` made: `{name, returnsNothing}`, by which PostgreSQL's client sends it. */
export const preparedStatement = (text) => statements.get(text);

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const SLOTS = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

function compile(query) {
  const compiled = query.compile();
  const returnsNothing = /^(insert|update|delete|select from) /.test(compiled.sql) && !compiled.query.returning;
  if (!statements.has(compiled.sql)) statements.set(compiled.sql, { name: `s${statements.size}`, returnsNothing });
  return compiled;
}

/**
 * A query that is built and compiled once for each kind of database, since building costs more than running.
 * @param {(db: import('kysely').Kysely, p: object) => object} build uses `p.name` wherever a value will go
 * @returns {(db: import('kysely').Kysely, values?: object) => Promise<object[]>}
 */
export function prepared(build) {
  const byDatabase = new Map();
  return async (db, values) => {
    if (!byDatabase.has(db.isPostgres)) byDatabase.set(db.isPostgres, compile(build(db, SLOTS)));
    const compiled = byDatabase.get(db.isPostgres);
    const parameters = compiled.parameters.map((each) => (each instanceof Slot ? (values[each.name] ?? null) : each));
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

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
const storable = (value) => (isJson(value) ? JSON.stringify(value) : value);

/**
 * Inserts rows that all have the same columns. Arrays and objects are stored as JSON.
 * @param {{skipDuplicates?: string}} options with a column's name, a row that breaks a unique rule is left out
 * @returns {Promise<object[]>} that column of each row that went in
 */
export async function insertRows(db, table, rows, { skipDuplicates } = {}) {
  const columns = Object.keys(rows[0] ?? {});
  const inserted = [];
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    const insert = insertOfShape(`${table} ${columns} ${batch.length} ${skipDuplicates}`, (builder, p) => {
      const slotsOf = (_, row) => Object.fromEntries(columns.map((name, at) => [name, p[row * columns.length + at]]));
      const query = builder.insertInto(table).values(batch.map(slotsOf));
      return skipDuplicates ? query.onConflict((conflict) => conflict.doNothing()).returning(skipDuplicates) : query;
    });
    const values = [];
    for (const row of batch) for (const name of columns) values.push(storable(row[name]));
    inserted.push(...(await insert(db, values)));
  }
  return inserted;
}
