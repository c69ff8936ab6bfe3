import { sql } from 'kysely';

/** The key pair that signs Web Push messages. It has one row, made when a browser first asks for the public key. */
export async function up(db) {
  await sql`create table web_push_keys (
    id integer primary key check (id = 1), public_key text not null, private_key text not null
  )`.execute(db);
}
