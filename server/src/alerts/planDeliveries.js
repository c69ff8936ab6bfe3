import { randomUUID } from 'node:crypto';

import { toIso } from '#domain';

import { queueInsert } from '../db/prepared.js';
import { together } from '../db/together.js';
import { claimedUntil } from './deliveries.js';

/** A test is stored as claimed, since the request that asks for it makes the first attempt. */
const timing = (route, [{ kind }], now) =>
  kind === 'test'
    ? { attempts: 1, due_at: toIso(claimedUntil(route, now)) }
    : { attempts: 0, due_at: toIso(now + (route.delayMs ?? 0)) };

function deliveriesBy(route, targets, written, now) {
  const rows = [];
  for (const ofCause of written) {
    for (const member_id of new Set(ofCause.map((alert) => alert.member_id))) {
      const batches = route.batches(ofCause.filter((alert) => alert.member_id === member_id));
      for (const { token_id } of targets.filter((target) => target.member_id === member_id)) {
        for (const batch of batches) {
          const row = { id: randomUUID(), member_id, route: route.name, token_id };
          rows.push({ ...row, alert_ids: batch.map((alert) => alert.id), ...timing(route, batch, now) });
        }
      }
    }
  }
  return rows;
}

/**
 * Stores what each route must send for some new alerts, in their transaction.
 * @param {import('./routes.js').Route[]} routes
 * @param {object[][]} written from writeAlerts
 * @returns {Promise<object[]>} the deliveries
 */
export async function planDeliveries(tx, routes, written, now) {
  const memberIds = [...new Set(written.flat().map((alert) => alert.member_id))];
  if (routes.length === 0 || memberIds.length === 0) return [];
  const targets = await together(routes.map((route) => route.targets(tx, memberIds)));
  const rows = routes.flatMap((route, index) => deliveriesBy(route, targets[index], written, now));
  queueInsert(tx, 'alert_deliveries', rows);
  return rows;
}
