import { SECOND, toIso } from '#domain';
import { sql } from 'kysely';

import { prepared } from '../db/prepared.js';
import { updateAlerts } from './inbox.js';
import { ROUTE_COLUMNS } from './routes.js';

/**
 * @typedef {object} Attempt
 * @property {object} delivery
 * @property {object[]} alerts those that it was to carry
 * @property {import('./routes.js').Outcome|null} outcome null if there was nothing to send
 * @property {string|null} [retryAt] without one, this attempt was the last
 */

const CLAIM_MARGIN = 5 * SECOND;

export const claimedUntil = (route, now) => now + route.timeoutMs + CLAIM_MARGIN;

export const timeoutsAfter = ({ delivery, outcome }) => (delivery.timeouts ?? 0) + (outcome.timedOut ? 1 : 0);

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

export const claimDue = (tx, route, { now, count }) =>
  claim(tx, { route: route.name, count, now: toIso(now), until: toIso(claimedUntil(route, now)) });

const postpone = prepared((db, p) =>
  db.updateTable('alert_deliveries').set({ due_at: p.at, timeouts: p.timeouts }).where('id', '=', p.id),
);
const remove = prepared((db, p) => db.deleteFrom('alert_deliveries').where('id', '=', p.id));

/** Notes on each alert when it first went, or first failed to. One statement, so its rows are locked in order. */
async function stampAlerts(tx, route, attempts, now) {
  const ids = { delivered: [], failed: [] };
  for (const { alerts, outcome } of attempts.filter((attempt) => attempt.outcome)) {
    ids[outcome.problem ? 'failed' : 'delivered'].push(...(outcome.carried ?? alerts).map((alert) => alert.id));
  }
  const change = {};
  for (const [result, column] of Object.entries(ROUTE_COLUMNS[route.shownAs])) {
    if (ids[result].length === 0) continue;
    const isDue = sql`${sql.ref(column)} is null and id in (${sql.join(ids[result])})`;
    change[column] = sql`case when ${isDue} then ${toIso(now)} else ${sql.ref(column)} end`;
  }
  const all = [...ids.delivered, ...ids.failed];
  if (all.length > 0) await updateAlerts(tx, (alerts) => alerts.where('id', 'in', all), change);
}

/** @param {Attempt[]} attempts */
export async function recordAttempts(tx, route, attempts, now) {
  await stampAlerts(tx, route, attempts, now);
  for (const attempt of attempts) {
    const { id } = attempt.delivery;
    await (attempt.retryAt
      ? postpone(tx, { id, at: attempt.retryAt, timeouts: timeoutsAfter(attempt) })
      : remove(tx, { id }));
  }
}
