import { sql } from 'kysely';

/** What each company already holds, estimated as storage/usage.js would have counted it. */
const STORED_SO_FAR = `
  (select coalesce(sum(length(image) + length(thumb)), 0) from attachments where company_id = companies.id)
  + (select coalesce(sum(point_count), 0) * 250 + count(*) * 3000 from shifts where company_id = companies.id)
  + (select count(*) * 2000 from prestarts where company_id = companies.id)
  + (select count(*) * 3000 from defects where company_id = companies.id)`;

const STATEMENTS = [
  'alter table companies add column deleted_at timestamptz',
  'alter table companies add column stored_bytes bigint not null default 0',
  'alter table companies add column allowance_day text',
  'alter table companies add column allowance_bytes bigint not null default 0',
  `update companies set stored_bytes = ${STORED_SO_FAR}`,
  // The fleet list takes each vehicle's first few in this order. Severities sort worst first by their spelling.
  'drop index defects_standing',
  `create index defects_standing on defects (company_id, vehicle_id, repair_unseen, severity, created_at desc)
    where repeat_of is null and (resolved_at is null or repair_unseen)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
