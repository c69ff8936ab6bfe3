import { toIso } from '#domain';
import { sql } from 'kysely';

import { prepared } from '../db/prepared.js';
import { maySee, updateAlerts } from './inbox.js';

/** @typedef {{delivery: object, delivered?: boolean, retryAt?: string|null}} Attempt without `retryAt`, the last */

const claim = prepared((db, p) => {
  const due = db
    .selectFrom('alert_deliveries')
    .select('id')
    .where('route', '=', p.route)
    .where('due_at', '<=', p.now)
    .orderBy('due_at')
    .limit(p.count)
    .$if(db.isPostgres, (query) => query.forUpdate().skipLocked());
  return db
    .updateTable('alert_deliveries')
    .set({ due_at: p.until, attempts: sql`attempts + 1` })
    .where('id', 'in', due)
    .returningAll();
});

export const claimDue = (tx, route, { now, count, until }) =>
  claim(tx, { route, count, now: toIso(now), until: toIso(until) });

const alertWithRecipient = prepared((db, p) =>
  db
    .selectFrom('alerts')
    .innerJoin('members', 'members.id', 'alerts.member_id')
    .selectAll('alerts')
    .select(['company_id', 'role', 'active', 'phone'])
    .where('alerts.id', '=', p.id),
);

/** A delivery's alerts that its member may still be told, each with that member's company and phone number. */
export async function alertsToDeliver(db, { alert_ids }) {
  const alerts = [];
  for (const id of alert_ids) alerts.push(...(await alertWithRecipient(db, { id })));
  return alerts.filter((alert) => alert.active && maySee({ role: alert.role }, alert));
}

const postpone = prepared((db, p) => db.updateTable('alert_deliveries').set({ due_at: p.at }).where('id', '=', p.id));
const remove = prepared((db, p) => db.deleteFrom('alert_deliveries').where('id', '=', p.id));

/**
 * @param {Attempt[]} attempts
 * @param {string} deliveredColumn where an alert keeps the time that this route first took it
 */
export async function recordAttempts(tx, attempts, deliveredColumn, now) {
  const alertIds = attempts.flatMap(({ delivery, delivered }) => (delivered ? delivery.alert_ids : []));
  if (alertIds.length > 0) {
    const unstamped = (alerts) => alerts.where('id', 'in', alertIds).where(deliveredColumn, 'is', null);
    await updateAlerts(tx, unstamped, { [deliveredColumn]: toIso(now) });
  }
  for (const { delivery, retryAt } of attempts)
    await (retryAt ? postpone : remove)(tx, { id: delivery.id, at: retryAt });
}
