import { setImmediate as nextTurn } from 'node:timers/promises';

import { ALERT_KINDS, alertKind, isAdminRole, LIMITS, toIso } from '#domain';
import { sql } from 'kysely';

import { problems } from '../core/problems.js';
import { checkpoint } from '../db/checkpoints.js';
import { pageOf, readCursor } from '../http/cursor.js';

/** Counting stops here, so the list stays quick for someone who never marks anything read. */
const MOST_UNREAD = 9999;
/** Alerts are marked read so many at a time, so that a year of them holds up nobody's write. */
const READ_AT_ONCE = 1000;

const kindsWhere = (test) => Object.keys(ALERT_KINDS).filter((kind) => test(ALERT_KINDS[kind]));
const BELL_KINDS = kindsWhere(({ routine }) => !routine);

export const showAlert = (row) => ({
  id: row.id,
  seq: row.seq,
  kind: row.kind,
  group: alertKind(row).group,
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
  return isAdminRole(member.role) ? own : own.where(sql`not admins_only`);
}

function unreadOf(query, member) {
  // SQLite would otherwise prefer the index of unread alerts, which for a former admin is mostly hidden ones.
  const isUnread = isAdminRole(member.role) ? sql`read_at is null` : sql`(read_at is not null) = false`;
  return visibleTo(query, member).where(isUnread);
}

/** A group by its kinds, for queries that must keep to the index of unread or of personal alerts. */
function ofKindsIn(query, group) {
  const kinds = kindsWhere((kind) => kind.group === group);
  return group ? query.where('kind', 'in', kinds) : query;
}

async function inboxState(db, member, group) {
  const unread = unreadOf(db.selectFrom('alerts'), member).select('member_id').limit(MOST_UNREAD);
  const count = (rows, name) => db.selectFrom(rows.as('unread')).select(db.fn.countAll().as('count')).as(name);
  return db
    .selectFrom('members')
    .where('id', '=', member.id)
    .select([count(unread, 'unread_count'), count(unread.where('kind', 'in', BELL_KINDS), 'bell_count')])
    .$if(Boolean(group), (state) => state.select(count(ofKindsIn(unread, group), 'group_unread_count')))
    .select('alert_seq as last_seq')
    .executeTakeFirst();
}

/** The latest to arrive first. `last_seq` is read first, so a stream resumed from it misses nothing that the page lacks. */
export async function listAlerts(db, member, { cursor, group, limit }) {
  const state = await inboxState(db, member, group);
  const size = Number(limit ?? LIMITS.pageSize);
  const all = visibleTo(db.selectFrom('alerts'), member).selectAll();
  let query = group && isAdminRole(member.role) ? all.where('alert_group', '=', group) : ofKindsIn(all, group);
  if (cursor) {
    const before = db.selectFrom('alerts').select('seq').where('id', '=', readCursor(cursor).id);
    query = query.where('seq', '<', before.where('member_id', '=', member.id));
  }
  const rows = await query
    .orderBy('seq', 'desc')
    .limit(size + 1)
    .execute();
  return { ...pageOf(rows.map(showAlert), 'created_at', size), ...state };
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

async function readAll(db, member, { group, through_seq }, change) {
  const last = through_seq ?? (await inboxState(db, member)).last_seq;
  // The sum keeps the search on unread alerts, and off the index of all of them by number.
  const unread = unreadOf(db.selectFrom('alerts'), member).where(sql`seq + 0`, '<=', last);
  const batch = ofKindsIn(unread, group).select('id').limit(READ_AT_ONCE);
  for (;;) {
    const ids = (await batch.execute()).map((alert) => alert.id);
    if (ids.length > 0) await db.transact((tx) => updateAlerts(tx, (all) => all.where('id', 'in', ids), change));
    if (ids.length < READ_AT_ONCE) return;
    await nextTurn();
    await checkpoint(db);
  }
}

/**
 * Reading an alert also confirms that it arrived, which cancels its text. So `through_seq` keeps "all" to those that
 * the person could see. Ids that are not the member's own are passed over.
 */
export async function markRead({ db, clock }, member, { ids, all, ...which }) {
  if (!all && !ids) throw problems.invalid({ ids: 'Give the ids of the alerts that were read, or all: true.' });
  const now = toIso(clock.now());
  const change = { read_at: firstTime('read_at', now), confirmed_at: firstTime('confirmed_at', now) };
  if (all) await readAll(db, member, which, change);
  else if (ids.length > 0) {
    const chosen = ids.map((id) => id.toLowerCase());
    await updateAlerts(db, (alerts) => visibleTo(alerts, member).where('id', 'in', chosen), change);
  }
  return inboxState(db, member);
}
