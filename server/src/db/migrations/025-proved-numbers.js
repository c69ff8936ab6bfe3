import { sql } from 'kysely';

/** An admin can give a member any number. It is proved once somebody has typed a passcode that was sent to it. */
export async function up(db) {
  await sql`alter table accounts add column proved_at timestamptz`.execute(db);
  await sql`update accounts set proved_at = created_at`.execute(db);
}
