import { sql } from 'kysely';

const STATEMENTS = `
  alter table tokens add column verified_at timestamptz;
  alter table tokens add column ended_at timestamptz;
  alter table tokens add column ended_reason text;
  alter table members add column signed_out_at timestamptz;
  alter table accounts add column company_deleted_at timestamptz;

  create table deleted_tokens (
    hash text primary key, reason text not null, deleted_at timestamptz not null, member_id uuid, ended_at timestamptz
  );

  create table number_changes (
    id uuid primary key, member_id uuid not null references members (id) on delete cascade,
    changed_at timestamptz not null, by_name text not null, old_ending text not null, new_ending text not null
  );
  create index number_changes_member on number_changes (member_id);

  update members set signed_out_at = deactivated_at where not active;
  update tokens set verified_at = created_at;
  update tokens set ended_reason = 'deactivated', push_token = null, push_platform = null,
    ended_at = (select deactivated_at from members where members.id = tokens.member_id)
    where member_id in (select id from members where not active)`;

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
