import { sql } from 'kysely';

// Photos belonged to faults alone. `holder` names the table of the fault, answer or fault fact that one is attached to.

const STATEMENTS = `
  create table attachments (
    company_id uuid not null references companies (id) on delete cascade, holder text not null, holder_id uuid not null,
    id text not null, slot integer not null check (slot between 0 and 3), received_at timestamptz not null,
    thumb bytea not null, image bytea not null, primary key (holder_id, holder, id), unique (holder_id, holder, slot)
  );
  create index attachments_company on attachments (company_id);
  insert into attachments (company_id, holder, holder_id, id, slot, received_at, thumb, image)
    select company_id, 'defects', defect_id, photos.id, slot, photos.received_at, thumb, image
    from photos join defects on defects.id = defect_id;
  drop table photos;
  alter table answers add column photo_count integer not null default 0;
  alter table answers add column photo_ids json`;

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
