import { sql } from 'kysely';

/** Which vehicles are due a check, and when admins hear of those that have had none. See vehicles/checkSchedule.js. */
export async function up(db) {
  await sql`alter table vehicles add column check_due boolean not null default true`.execute(db);
  await sql`create table check_schedules (
    company_id uuid primary key references companies (id) on delete cascade,
    weekdays json not null, time_of_day text not null, handled_until text not null
  )`.execute(db);
}
