import { sql } from 'kysely';

const STATEMENTS = [
  'create table shifts_to_reflag (shift_id uuid primary key references shifts (id) on delete cascade, company_id uuid not null)',
  'drop index defects_critical',
  'create index defects_critical on defects (vehicle_id, resolved_at, created_at) where critical_spans is not null',
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
