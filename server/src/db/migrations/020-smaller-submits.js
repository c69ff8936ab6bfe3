import { sql } from 'kysely';

// Every row and index entry that a submit writes is another page to sync, so this leaves it fewer.

/** A pre-start's answers become one row. Those stored so far keep their ids. See prestarts/answers.js. */
function answersAsJson(isPostgres) {
  const [objectOf, collect] = isPostgres
    ? ['json_build_object', 'json_object_agg']
    : ['json_object', 'json_group_object'];
  const photoIds = isPostgres ? 'photo_ids' : 'json(photo_ids)';
  const answer = `${objectOf}('id', answers.id, 'value', value, 'note', note, 'photo_count', photo_count, 'photo_ids', ${photoIds})`;
  return `
    create table checklist_answers (
      prestart_id uuid primary key references prestarts (id) on delete cascade, answers json not null
    );
    insert into checklist_answers
      select prestart_id, ${collect}(cast(position as text), ${answer})
      from answers join template_items on template_items.id = answers.item_id group by prestart_id;
    drop table answers`;
}

/** A driver's records are few enough to narrow to one vehicle within their own index. See records/listing.js. */
const oneIndexForADriver = ([table, date]) => `
  drop index ${table}_by_driver;
  drop index ${table}_by_driver_vehicle;
  create index ${table}_by_driver on ${table} (driver_id, status, ${date}, id, vehicle_id)`;

const LISTS = { prestarts: 'submitted_at', shifts: 'start_at', defects: 'created_at' };

export async function up(db) {
  const statements = [answersAsJson(db.isPostgres), ...Object.entries(LISTS).map(oneIndexForADriver)];
  for (const statement of statements.join(';').split(';')) await sql.raw(statement).execute(db);
}
