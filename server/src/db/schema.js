import { sql } from 'kysely';

/**
 * A table as the database describes it, for work that must cover every table, whichever migration made it.
 * @typedef {object} Table
 * @property {string} name
 * @property {{name: string, type: string}[]} columns
 * @property {string[]} key its primary key's columns
 * @property {{parent: string, columns: string[], parentColumns: string[], cascades: boolean}[]} references
 */

const SQLITE = {
  columns: `select t.name as owner, c.name, lower(c.type) as type, c.pk > 0 as in_key
    from sqlite_master as t, pragma_table_info(t.name) as c
    where t.type = 'table' and t.name not like 'sqlite_%' order by t.name, c.cid`,
  references: `select t.name as owner, f.id, f."table" as parent, f."from" as own, f."to" as theirs,
      f.on_delete = 'CASCADE' as cascades
    from sqlite_master as t, pragma_foreign_key_list(t.name) as f where t.type = 'table' order by f.seq`,
};

const POSTGRES = {
  columns: `select t.relname as owner, a.attname as name, format_type(a.atttypid, null) as type,
      exists (select 1 from pg_constraint where conrelid = t.oid and contype = 'p' and a.attnum = any(conkey)) as in_key
    from pg_class as t join pg_attribute as a on a.attrelid = t.oid and a.attnum > 0 and not a.attisdropped
    where t.relkind = 'r' and t.relnamespace = to_regnamespace(quote_ident(current_schema())) order by t.relname, a.attnum`,
  references: `select t.relname as owner, f.oid as id, p.relname as parent, a.attname as own, b.attname as theirs,
      f.confdeltype = 'c' as cascades
    from pg_constraint as f cross join unnest(f.conkey, f.confkey) as pair (own, theirs)
    join pg_class as t on t.oid = f.conrelid join pg_class as p on p.oid = f.confrelid
    join pg_attribute as a on a.attrelid = t.oid and a.attnum = pair.own
    join pg_attribute as b on b.attrelid = p.oid and b.attnum = pair.theirs
    where f.contype = 'f' and f.connamespace = to_regnamespace(quote_ident(current_schema()))`,
};

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))];

function referenceOf(pairs) {
  const [{ parent, cascades }] = pairs;
  const [columns, parentColumns] = ['own', 'theirs'].map((side) => pairs.map((pair) => pair[side]));
  return { parent, columns, parentColumns, cascades: Boolean(cascades) };
}

/** @returns {Promise<Table[]>} each after those that it refers to */
export async function readTables(db) {
  const queries = db.isPostgres ? POSTGRES : SQLITE;
  const { rows: allColumns } = await sql.raw(queries.columns).execute(db);
  const { rows: allPairs } = await sql.raw(queries.references).execute(db);
  const tables = new Map();

  function add(name) {
    if (tables.has(name)) return;
    const [columns, pairs] = [allColumns, allPairs].map((rows) => rows.filter(({ owner }) => owner === name));
    const references = distinct(pairs, 'id').map((id) => referenceOf(pairs.filter((pair) => pair.id === id)));
    for (const { parent } of references) if (parent !== name) add(parent);
    const key = columns.filter((column) => column.in_key).map((column) => column.name);
    tables.set(name, { name, columns: columns.map(({ name, type }) => ({ name, type })), key, references });
  }
  distinct(allColumns, 'owner').forEach(add);
  return [...tables.values()];
}
