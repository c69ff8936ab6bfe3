import { sql } from 'kysely';

// A `meter` stays null for all that 1.0.0 stored: nobody chose a unit for it. A trailer's spells on a shift are that
// shift's `attach` and `detach` facts.
const COLUMNS = [
  'alter table vehicles add column towed boolean not null default false',
  ...['vehicles', 'prestarts', 'shifts'].map((table) => `alter table ${table} add column meter text`),
  ...['vehicle_id uuid', 'registration text', 'vehicle_name text', 'prestart_id uuid', 'started_offline boolean'].map(
    (column) => `alter table shift_facts add column ${column}`,
  ),
  'create index shift_facts_trailer on shift_facts (vehicle_id, at) where vehicle_id is not null',
  'create index shift_facts_prestart on shift_facts (prestart_id) where prestart_id is not null',
];

/** SQLite can't drop a `not null`, so there the column is replaced. */
function allowNull(db, table, column) {
  if (db.isPostgres) return [`alter table ${table} alter column ${column} drop not null`];
  return [
    `alter table ${table} rename column ${column} to replaced`,
    `alter table ${table} add column ${column} integer`,
    `update ${table} set ${column} = replaced`,
    `alter table ${table} drop column replaced`,
  ];
}

export async function up(db) {
  const noMeter = [...allowNull(db, 'prestarts', 'odometer'), ...allowNull(db, 'shifts', 'start_odometer')];
  for (const statement of [...COLUMNS, ...noMeter]) await sql.raw(statement).execute(db);
}
