import { faultSchema, joiningStatus, placeReport } from '#domain';

import { queueInsert } from '../db/prepared.js';
import { readForm } from '../http/forms.js';
import { timesReceivedAt } from '../records/evidence.js';
import { reflagShiftsSince } from '../shifts/lateCriticals.js';
import { adminEvent, driverEvents } from './events.js';
import { appendFact, cachedColumns, firstFact } from './facts.js';
import { namedFault, presentReport } from './queries.js';

/**
 * A fault from a request, with what was typed tidied and its time checked.
 * @param {{path?: string, at: string, now: string}} context `at` is its time unless it gives its own
 */
export function readFault(fault, { path, at, now }) {
  const times = timesReceivedAt(now);
  const [id, named] = [fault.client_id.toLowerCase(), fault.repeat_of?.toLowerCase()];
  const repeat_of = named && named !== id ? named : null;
  const { description, severity } = readForm(
    faultSchema,
    { description: fault.description, severity: fault.severity },
    path,
  );
  return {
    description,
    severity,
    given_severity: severity,
    id,
    repeat_of,
    worse: Boolean(repeat_of && fault.worse),
    photo_count: fault.photo_count ?? 0,
    created_at: times.take('created_at', fault.created_at ?? at),
    times,
  };
}

const rowOf = (source, fault, named) => ({
  id: fault.id,
  company_id: source.company_id,
  driver_id: source.driver_id,
  vehicle_id: source.vehicle_id,
  prestart_id: source.prestart_id,
  shift_id: source.shift_id,
  item_id: fault.item?.id ?? null,
  item_key: fault.item?.key ?? named?.item_key ?? null,
  item_label: fault.item?.label ?? named?.item_label ?? null,
  position: fault.item?.position ?? null,
  description: fault.description,
  reported_severity: fault.severity,
  photo_count: fault.photo_count,
  photo_ids: [],
  flags: [...fault.times.flags, ...source.flags],
  reported_times: fault.times.reported,
  created_at: fault.created_at,
  received_at: source.received_at,
});

function addFault(tx, report, { worse, follows }) {
  Object.assign(report, { repeat_of: null, worse, follows }, cachedColumns([firstFact(report)]));
  queueInsert(tx, 'defects', [report]);
  return report;
}

/** A repeat counts as acknowledged only if an admin has seen its fault as it now is. */
async function joinFault(tx, report, root, kind) {
  const fault = await appendFact(tx, root, { ...firstFact(report), kind });
  const status = joiningStatus(fault);
  const { acknowledged_at = null, acknowledged_by = null, acknowledged_by_name } = status === 'open' ? {} : fault;
  const place = { repeat_of: root.id, worse: kind === 'worse', follows: null, repeat_count: 0 };
  Object.assign(report, place, { status, acknowledged_at, acknowledged_by });
  // Only a root's severity and wording are read, but they can't be null.
  queueInsert(tx, 'defects', [{ severity: report.reported_severity, worst_description: '', ...report }]);
  return Object.assign(fault, report, { acknowledged_by_name, current_driver_name: null });
}

/** Still there is no news, so it is not texted. While its fault is deferred, nobody is alerted at all. */
function reportEvents(row, kind) {
  const occurred_at = row.created_at;
  if (kind !== 'still_there') return [adminEvent('fault', row, { occurred_at, quiet: false })];
  const words = { occurred_at, severity: row.reported_severity, description: row.description, quiet: true };
  return row.deferred_until ? [] : [adminEvent('fault', row, words)];
}

async function storeReport(tx, source, fault) {
  const named = await namedFault(tx, source.vehicle_id, fault);
  const kind = placeReport(named.root, fault);
  const report = rowOf(source, fault, named.root);
  const row =
    kind === 'report'
      ? addFault(tx, report, { worse: fault.worse, follows: named.id })
      : await joinFault(tx, report, named.root, kind);
  return { kind, row: Object.assign(row, source.names) };
}

/** Whether its driver gave one of these faults as Critical, and so knows that the vehicle is unfit. */
export const gaveCritical = (faults) => faults.some((fault) => fault.given_severity === 'critical');

/** Whoever is driving the vehicle is told that it is unfit, unless they said so. Their shift is theirs to end. */
async function warnDrivers(tx, source, faults, rows) {
  const critical = rows.findLast((row) => row.reported_severity === 'critical' && !row.resolved_at);
  if (!critical) return [];
  const { severity, worst_description: description, created_at: occurred_at } = critical;
  const news = { kind: 'vehicle_unfit', severity, description, occurred_at };
  return driverEvents(tx, critical, news, gaveCritical(faults) ? source.driver_id : null);
}

/**
 * Stores the faults of one pre-start, or one that was reported on its own. Needs the company's lock.
 * @param {object} source where they were found: its ids, `flags` and `received_at`, and `names` of driver and vehicle
 * @param {object[]} faults from readFault, each with its checklist `item` if it has one
 * @returns {Promise<{defects: object[], events: object[]}>}
 */
export async function reportFaults(tx, source, faults) {
  const [rows, events] = [[], []];
  for (const fault of faults) {
    const { kind, row } = await storeReport(tx, source, fault);
    rows.push(row);
    events.push(...reportEvents(row, kind));
  }
  events.push(...(await warnDrivers(tx, source, faults, rows)));
  const [since] = rows.flatMap((row) => (row.reported_severity === 'critical' ? row.created_at : [])).sort();
  if (since) events.push(...(await reflagShiftsSince(tx, source, since)));
  return { defects: rows.map(presentReport), events };
}
