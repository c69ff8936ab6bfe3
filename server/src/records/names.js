import { sql } from 'kysely';

// A record keeps the names that it was made under. A name that is replaced goes into former_names with its time, and a
// record reads each name as it stood at the record's own time, however long it then waited on a phone.

const NAME_FIELDS = { companies: ['name'], members: ['display_name'], vehicles: ['registration', 'name'] };

/** Call before `change` is written to a company, a member or a vehicle, in the same transaction. */
export async function keepFormerNames(tx, table, id, change, now) {
  const before = await tx.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const subject = { company_id: before.company_id ?? id, subject_id: id, replaced_at: now };
  const rows = NAME_FIELDS[table]
    .filter((field) => change[field] !== undefined && change[field] !== before[field])
    .map((field) => ({ ...subject, field, words: before[field] }));
  if (rows.length === 0) return;
  await tx
    .insertInto('former_names')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * SQL for a name as it stood at some time.
 * @param {string} column of a joined company, member or vehicle, such as `vehicles.registration`
 * @param {...string} times columns that hold the time. Of several, the earliest counts.
 */
export function nameAt(column, ...times) {
  const [table, field] = column.split('.');
  const since = times.map((time) => sql`replaced_at > ${sql.ref(time)}`);
  return sql`coalesce((select words from former_names
    where subject_id = ${sql.ref(`${table}.id`)} and field = ${sql.lit(field)} and (${sql.join(since, sql` or `)})
    order by replaced_at limit 1), ${sql.ref(column)})`;
}

/** SQL for the name, at the time in the column `time`, of the member in the column `memberId`. Null if there is none. */
export const memberNameAt = (memberId, time) =>
  sql`(select ${nameAt('named.display_name', time)} from members as named where named.id = ${sql.ref(memberId)})`;
