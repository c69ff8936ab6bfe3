import { sql } from 'kysely';

/** The list now runs by arrival, so the index by date gives way to one for its two groups. */
const LISTS = `
  alter table alerts add column alert_group text not null default 'faults';
  update alerts set alert_group = 'shifts' where kind like 'shift%' or kind = 'auto_close';
  drop index alerts_by_date;
  drop index alerts_unread;
  create index alerts_by_group on alerts (member_id, alert_group, seq);
  create index alerts_unread on alerts (member_id, kind) where read_at is null;
  create index alerts_personal on alerts (member_id, seq) where not admins_only`;

const PREFERENCES = `
  alter table members add column text_min_severity text not null default 'minor';
  alter table members add column shift_exceptions_only boolean not null default false`;

const DELIVERIES = `
  alter table alerts add column quiet boolean not null default false;
  alter table alerts add column push_failed_at timestamptz;
  alter table alerts add column text_failed_at timestamptz;
  alter table alert_deliveries drop column paid_for;
  alter table alert_deliveries add column timeouts integer not null default 0;
  create table route_failures (
    route text not null, scope text not null, problem text not null, since timestamptz not null,
    primary key (route, scope)
  )`;

/** Reminders used to end after two hours. Those of faults that are still unanswered start again. */
const REMINDERS = `
  insert into fault_reminders (root_defect_id, company_id, severity, started_at, due_at)
    select id, company_id, severity, received_at, received_at from defects
    where repeat_of is null and resolved_at is null and severity <> 'minor' and (status = 'open' or worsened)
      and id not in (select root_defect_id from fault_reminders)`;

export async function up(db) {
  const statements = [LISTS, PREFERENCES, DELIVERIES, REMINDERS].join(';').split(';');
  for (const statement of statements) await sql.raw(statement).execute(db);
}
