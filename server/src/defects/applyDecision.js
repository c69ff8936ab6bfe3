import { needsResponse } from '#domain';

import { adminEvent, driverEvents, reporterEvents } from './events.js';
import { appendFact } from './facts.js';
import { hasOtherCritical, latestReportsOf } from './queries.js';
import { recordRepair } from './repairs.js';

const REPORTER_ALERT_KINDS = {
  acknowledge: 'fault_acknowledged',
  regrade: 'fault_regraded',
  defer: 'fault_deferred',
  resolve: 'fault_resolved',
};

/** Every decision acknowledges the repeats that were waiting for one. */
async function answerRepeats(tx, root, { kind, at, member_id }) {
  const status = kind === 'resolve' ? 'resolved' : 'acknowledged';
  const repeats = tx.updateTable('defects').set({ status }).where('repeat_of', '=', root.id);
  await repeats.set({ acknowledged_at: at, acknowledged_by: member_id }).where('acknowledged_at', 'is', null).execute();
  if (kind === 'resolve') await repeats.where('status', '<>', status).execute();
}

/** The fault that a duplicate repeats takes the higher severity. If nobody has responded to it, it is raised at that. */
async function merge(tx, kept, duplicate, { at, received_at, member_id }) {
  const { id: related_id, severity, worst_description: note } = duplicate;
  const merged = await appendFact(tx, kept, { kind: 'merge', at, received_at, member_id, severity, note, related_id });
  const isNews = merged.severity !== kept.severity && needsResponse(merged);
  return isNews ? [adminEvent('fault', merged, { occurred_at: at })] : [];
}

/** An acknowledgement is news only to those whose reports were waiting for it. */
async function reportsToAnswer(tx, root, { kind, member_id }) {
  const reports = await latestReportsOf(tx, root.id, kind === 'acknowledge' ? 'open' : undefined);
  return reports.filter((report) => report.driver_id !== member_id);
}

/** Whoever is driving hears of a change of severity, once: as a reason to stop if it is now Critical. */
async function withDriversTold(tx, fault, fact, news, toReporters) {
  if (fact.kind !== 'regrade') return toReporters;
  const isCritical = fault.severity === 'critical';
  const forDrivers = { ...news, description: fault.worst_description, ...(isCritical && { kind: 'vehicle_unfit' }) };
  const toDrivers = await driverEvents(tx, fault, forDrivers, fact.member_id);
  const events = isCritical ? [...toReporters, ...toDrivers] : [...toDrivers, ...toReporters];
  return [...new Map(events.map((event) => [event.driver_id, event])).values()];
}

async function returnEvents(tx, fault, { member_id }, { occurred_at, by_name }) {
  const news = { occurred_at, by_name, severity: null, description: fault.worst_description };
  return [
    adminEvent('vehicle_returned', fault, { ...news, root_id: null }),
    ...(await driverEvents(tx, fault, { ...news, kind: 'vehicle_fit' }, member_id)),
  ];
}

/**
 * Stores a decision that has been allowed, and all that follows from it. Needs the company's lock.
 * @param {{root: object, fact: object, by: object, kept?: object}} decision `kept` is the fault that a duplicate repeats
 * @returns {Promise<object[]>} events for alerts.raise
 */
export async function applyDecision({ alerts }, tx, { root, fact, by, kept }) {
  const { kind, at, received_at, member_id, note, outcome, until, severity } = fact;
  const toTell = await reportsToAnswer(tx, root, fact);
  const skipsStep = kind === 'resolve' && root.status === 'open';
  const before = skipsStep ? await appendFact(tx, root, { kind: 'acknowledge', at, received_at, member_id }) : root;
  const fault = await appendFact(tx, before, fact);
  await answerRepeats(tx, root, fact);
  await alerts.stopReminders(tx, root.id);

  const news = {
    kind: REPORTER_ALERT_KINDS[kind],
    occurred_at: at,
    by_name: by.display_name,
    note,
    outcome,
    until,
    severity,
  };
  const events = await withDriversTold(tx, fault, fact, news, reporterEvents(toTell, news));
  if (kept) events.push(...(await merge(tx, kept, root, fact)));

  const wasCleared = root.severity === 'critical' && (fault.severity !== 'critical' || kind === 'resolve');
  const returned = wasCleared && !(await hasOtherCritical(tx, root));
  if (returned) events.push(...(await returnEvents(tx, fault, fact, news)));
  if (kind === 'resolve') await recordRepair(tx, fault, returned);
  return events;
}
