import { isAdminRole, LIMITS, toIso } from '#domain';
import { sql } from 'kysely';

import { problems } from '../core/problems.js';
import { pageOf, readCursor } from '../http/cursor.js';

/** Counting stops here, so the list stays quick for someone who never marks anything read. */
const MOST_UNREAD = 9999;

export const showAlert = (row) => ({
  id: row.id,
  seq: row.seq,
  kind: row.kind,
  title: row.title,
  body: row.body,
  severity: row.severity,
  occurred_at: row.occurred_at,
  created_at: row.created_at,
  read_at: row.read_at ?? null,
  pushed_at: row.pushed_at ?? null,
  vehicle_id: row.vehicle_id,
  prestart_id: row.prestart_id,
  defect_id: row.defect_id,
  shift_id: row.shift_id,
});

/** An admin's alerts tell of colleagues' records, so they are hidden again from one who is made a driver. */
export const maySee = (member, alert) => !alert.admins_only || isAdminRole(member.role);

function visibleTo(query, member) {
  const own = query.where('member_id', '=', member.id);
  return isAdminRole(member.role) ? own : own.where('admins_only', '=', false);
}

async function inboxState(db, member) {
  const unread = visibleTo(db.selectFrom('alerts'), member).where('read_at', 'is', null).select('member_id');
  const count = db.selectFrom(unread.limit(MOST_UNREAD).as('unread')).select(db.fn.countAll().as('count'));
  return db
    .selectFrom('members')
    .where('id', '=', member.id)
    .select([count.as('unread_count'), 'alert_seq as last_seq'])
    .executeTakeFirst();
}

/** `last_seq` is read first, so a stream resumed from it misses nothing that the page lacks. */
export async function listAlerts(db, member, cursor) {
  const state = await inboxState(db, member);
  let query = visibleTo(db.selectFrom('alerts'), member).selectAll();
  if (cursor) {
    const { at, id } = readCursor(cursor);
    const seq = visibleTo(db.selectFrom('alerts'), member).where('id', '=', id).select('seq');
    query = query.where(sql`(occurred_at, seq) < (${at}, ${seq})`);
  }
  const rows = await query
    .orderBy('occurred_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  return { ...pageOf(rows.map(showAlert), 'occurred_at'), ...state };
}

/** Changes the alerts that `narrow` selects. They are locked in id order, so two such changes can't deadlock. */
export function updateAlerts(db, narrow, change) {
  const ids = narrow(db.selectFrom('alerts').select('id')).$if(db.isPostgres, (rows) => rows.orderBy('id').forUpdate());
  return db.updateTable('alerts').set(change).where('id', 'in', ids).execute();
}

const firstTime = (column, at) => sql`coalesce(${sql.ref(column)}, ${at})`;

/** Every open app confirms every alert, and in a transaction they share SQLite's commits. */
export async function confirmReceipt({ db, clock }, member, id) {
  const confirmed = await db.transact((tx) =>
    visibleTo(tx.updateTable('alerts'), member)
      .set({ confirmed_at: firstTime('confirmed_at', toIso(clock.now())) })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
  if (!confirmed) throw problems.notFound('Alert');
}

/** Reading an alert also confirms that it arrived. Ids that are not the member's own are passed over. */
export async function markRead({ db, clock }, member, { ids, all }) {
  if (!all && !ids) throw problems.invalid({ ids: 'Give the ids of the alerts that were read, or all: true.' });
  const now = toIso(clock.now());
  if (all || ids.length > 0) {
    const unread = (alerts) => visibleTo(alerts, member).where('read_at', 'is', null);
    const chosen = (alerts) =>
      unread(alerts).where(
        'id',
        'in',
        ids.map((id) => id.toLowerCase()),
      );
    await updateAlerts(db, all ? unread : chosen, { read_at: now, confirmed_at: firstTime('confirmed_at', now) });
  }
  return inboxState(db, member);
}
