import { randomUUID } from 'node:crypto';

import { SECOND, severityRank, toIso } from '#domain';

import { isAnyOf, prepared, queueInsert } from '../db/prepared.js';

/** How long an admin's devices have to confirm a fault before it is texted. */
const TEXT_AFTER = 10 * SECOND;

const devicesOf = prepared((db, p) =>
  db
    .selectFrom('tokens')
    .select(['id', 'member_id'])
    .where(isAnyOf(db, 'member_id', p.memberIds))
    .where('push_token', 'is not', null),
);

const delivery = (route, alerts, dueAt, tokenId = null) => ({
  id: randomUUID(),
  member_id: alerts[0].member_id,
  route,
  token_id: tokenId,
  alert_ids: JSON.stringify(alerts.map((alert) => alert.id)),
  due_at: toIso(dueAt),
});

const recipientsOf = (entries) => [...new Set(entries.map(({ alert }) => alert.member_id))];

async function pushPlanner(tx, allEntries, now) {
  const devices = await devicesOf(tx, { memberIds: recipientsOf(allEntries) });
  return (memberId, entries) =>
    devices
      .filter((device) => device.member_id === memberId)
      .flatMap(({ id }) => entries.map(({ alert }) => delivery('push', [alert], now, id)));
}

const isTexted = ({ kind, quiet }) => ['fault', 'fault_reminder', 'deferral_ended', 'test'].includes(kind) && !quiet;

function texts(entries, now) {
  const worstFirst = entries
    .filter(({ event }) => isTexted(event))
    .map(({ alert }) => alert)
    .sort((a, b) => severityRank(b.severity) - severityRank(a.severity));
  if (worstFirst.length === 0) return [];
  return [delivery('text', worstFirst, worstFirst[0].kind === 'test' ? now : now + TEXT_AFTER)];
}

/**
 * Stores what the gateways must be sent for some new alerts, in their transaction: a push for each alert and
 * device, and for each cause at most one text for each admin.
 * @param {object[][]} written from writeAlerts
 * @returns {Promise<string[]>} the routes that have one due at once
 */
export async function planDeliveries(tx, config, written, now) {
  const rows = [];
  const pushesFor = config.push ? await pushPlanner(tx, written.flat(), now) : () => [];
  for (const ofCause of written) {
    for (const memberId of recipientsOf(ofCause)) {
      const entries = ofCause.filter(({ alert }) => alert.member_id === memberId);
      rows.push(...pushesFor(memberId, entries), ...(config.sms ? texts(entries, now) : []));
    }
  }
  queueInsert(tx, 'alert_deliveries', rows);
  return rows.filter((row) => row.due_at === toIso(now)).map((row) => row.route);
}
