import { faultSchema, severityRank, toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { ownRecord } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { createOnce } from '../http/idempotency.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { shiftEvent } from '../shifts/events.js';
import { findShift, shiftsUnderWay } from '../shifts/queries.js';
import { reflagShiftsOn } from '../shifts/review.js';
import { findDefect, findRoot, presentReport } from './queries.js';

const NEW_FAULT = {
  status: 'open',
  acknowledged_at: null,
  acknowledged_by: null,
  resolved_at: null,
  resolved_by: null,
  resolution_note: null,
};

/**
 * A fault from a request, with what was typed tidied and its time checked.
 * @param {{path?: string, at: string, now: string}} context `at` is its time unless it gives its own
 */
export function readFault(fault, { path, at, now }) {
  const times = timesReceivedAt(now);
  return {
    ...readForm(faultSchema, { description: fault.description, severity: fault.severity }, path),
    id: fault.client_id.toLowerCase(),
    repeat_of: fault.repeat_of?.toLowerCase(),
    photo_count: fault.photo_count ?? 0,
    created_at: times.take('created_at', fault.created_at ?? at),
    times,
  };
}

/** The fault that a report repeats. One that is unknown, elsewhere or repaired before it was seen makes it new. */
async function rootToJoin(tx, source, fault) {
  const named = fault.repeat_of && (await findDefect(tx, fault.repeat_of));
  if (named?.vehicle_id !== source.vehicle_id) return null;
  const root = await findRoot(tx, named);
  return root.resolved_at && root.resolved_at < fault.created_at ? null : root;
}

/**
 * Counts the repeat on its root, and says whether it made the fault worse. A status never moves back, so a fault that
 * gets worse once acknowledged is marked `worsened` until an admin acts on it again.
 */
async function addRepeat(tx, root, fault) {
  const isWorse = severityRank(fault.severity) > severityRank(root.severity);
  const worst = isWorse && {
    severity: fault.severity,
    worst_description: fault.description,
    worsened: root.status === 'acknowledged',
  };
  const change = { repeat_count: root.repeat_count + 1, ...worst };
  await tx.updateTable('defects').set(change).where('id', '=', root.id).execute();
  return isWorse;
}

const rowOf = (source, fault, root) => ({
  id: fault.id,
  company_id: source.company_id,
  driver_id: source.driver_id,
  vehicle_id: source.vehicle_id,
  prestart_id: source.prestart_id,
  shift_id: source.shift_id,
  item_id: fault.item?.id ?? null,
  item_key: fault.item?.key ?? root?.item_key ?? null,
  item_label: fault.item?.label ?? root?.item_label ?? null,
  position: fault.item?.position ?? null,
  repeat_of: root?.id ?? null,
  repeat_count: 0,
  description: fault.description,
  worst_description: fault.description,
  severity: fault.severity,
  reported_severity: fault.severity,
  photo_count: fault.photo_count,
  photo_ids: [],
  ...(root ? Object.fromEntries(Object.keys(NEW_FAULT).map((column) => [column, root[column]])) : NEW_FAULT),
  flags: [...fault.times.flags, ...source.flags],
  reported_times: fault.times.reported,
  created_at: fault.created_at,
  received_at: source.received_at,
});

const faultEvent = (defect, quiet) => ({
  kind: 'fault',
  occurred_at: defect.created_at,
  defect_id: defect.id,
  root_id: defect.repeat_of ?? defect.id,
  prestart_id: defect.prestart_id,
  shift_id: defect.shift_id,
  vehicle_id: defect.vehicle_id,
  registration: defect.registration,
  severity: defect.severity,
  description: defect.description,
  quiet,
});

/** Anyone else who is driving the vehicle is told that it is unfit. Their shift is theirs to end. */
async function warnDrivers(tx, source, defects) {
  const critical = defects.find((defect) => defect.severity === 'critical' && defect.status !== 'resolved');
  if (!critical) return [];
  const { severity, description, created_at: occurred_at } = critical;
  return (await shiftsUnderWay(tx, source.company_id, { vehicleId: source.vehicle_id }))
    .filter((shift) => shift.driver_id !== source.driver_id)
    .map((shift) => ({ ...shiftEvent('vehicle_unfit', shift), severity, description, occurred_at }));
}

/**
 * Stores the faults of one pre-start, or one reported on a shift. Needs the company's lock.
 * @param {object} source where they were found: its ids, `flags` and `received_at`, and `names` of driver and vehicle
 * @param {object[]} faults from readFault, each with its checklist `item` if it has one
 * @returns {Promise<{defects: object[], events: object[]}>}
 */
export async function reportFaults(tx, source, faults) {
  const [rows, defects, events] = [[], [], []];
  for (const fault of faults) {
    const root = await rootToJoin(tx, source, fault);
    const isNews = !root || ((await addRepeat(tx, root, fault)) && !root.resolved_at);
    const row = rowOf(source, fault, root);
    const { acknowledged_by_name, resolved_by_name } = root ?? {};
    const defect = presentReport({ ...row, ...source.names, acknowledged_by_name, resolved_by_name });
    rows.push(row);
    defects.push(defect);
    events.push(faultEvent(defect, !isNews));
  }
  await insertRows(tx, 'defects', rows);
  events.push(...(await warnDrivers(tx, source, defects)));
  const [since] = rows.flatMap((row) => (row.severity === 'critical' ? row.created_at : [])).sort();
  if (since) events.push(...(await reflagShiftsOn(tx, source.vehicle_id, since)));
  return { defects, events };
}

/** A fault found on the road. It is taken after the shift has ended too, since it may have waited for signal. */
export function reportOnShift({ db, clock, alerts }, caller, body) {
  const now = toIso(clock.now());
  return createOnce({
    create: () =>
      inCompany(db, caller.company.id, async (tx) => {
        const fault = readFault(body, { at: now, now });
        const shift = ownRecord(caller, await findShift(tx, body.shift_id.toLowerCase()), 'Shift');
        const { company_id, driver_id, vehicle_id, driver_name, registration, vehicle_name } = shift;
        const source = {
          ...{ company_id, driver_id, vehicle_id, prestart_id: null, shift_id: shift.id, received_at: now },
          flags: lateWorkFlags(shift.deactivated_at, fault.created_at),
          names: { driver_name, registration, vehicle_name },
        };
        const { defects, events } = await reportFaults(tx, source, [fault]);
        await alerts.raise(tx, company_id, events);
        return defects[0];
      }),
    find: () => findDefect(db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === caller.member.id,
    present: presentReport,
  });
}
