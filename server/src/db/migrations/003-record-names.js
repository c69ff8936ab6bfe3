import { sql } from 'kysely';

// 1.0.0 kept no earlier names, so its records keep those that they show on the day of the upgrade.
export const up = (db) =>
  sql`create table former_names (
    company_id uuid not null references companies (id) on delete cascade, subject_id uuid not null,
    field text not null, replaced_at timestamptz not null, words text not null,
    primary key (subject_id, field, replaced_at)
  )`.execute(db);
