import { setImmediate as nextTurn } from 'node:timers/promises';

import { needsResponse, toIso } from '#domain';

import { prepared } from '../db/prepared.js';
import { asksForResponse } from './faultKinds.js';
import { maySee } from './inbox.js';
import { KINDS } from './kinds.js';

// A delivery may wait for hours, so what it says is checked against the records just before each attempt.

const findAlert = prepared((db, p) =>
  db
    .selectFrom('alerts')
    .innerJoin('members', 'members.id', 'alerts.member_id')
    .selectAll('alerts')
    .select(['company_id', 'role', 'active', 'phone', 'text_min_severity'])
    .where('alerts.id', '=', p.id),
);

/** A fault as it stands, with the report whose words it has: the latest Worse, or else the first. */
const findFault = prepared((db, p) =>
  db
    .selectFrom('defects')
    .innerJoin('vehicles', 'vehicles.id', 'defects.vehicle_id')
    .leftJoin('fault_facts as worse', (join) =>
      join.onRef('worse.defect_id', '=', 'defects.id').on('worse.kind', '=', 'worse'),
    )
    .innerJoin('members', (join) => join.on((eb) => eb('members.id', '=', eb.fn.coalesce('member_id', 'driver_id'))))
    .select(['status', 'worsened', 'overdue', 'defects.severity', 'worst_description as description'])
    .select(['vehicles.registration', 'display_name', 'phone', 'defects.created_at', 'worse.at as worse_at'])
    .select(['vehicle_id', db.fn.coalesce('worse.note', 'defects.description').as('reported_as')])
    .where('defects.id', '=', p.id)
    .orderBy('worse.seq', 'desc')
    .limit(1),
);

/** A fault that took a duplicate's severity took its words too, so the driver to ring is the one who wrote them. */
async function reportBehind(db, fault) {
  const own = { name: fault.display_name, phone: fault.phone, at: fault.worse_at ?? fault.created_at };
  if (fault.reported_as === fault.description) return own;
  const merged = await db
    .selectFrom('defects')
    .innerJoin('defects as root', (join) => join.on('root.id', '=', db.fn.coalesce('defects.repeat_of', 'defects.id')))
    .innerJoin('members', 'members.id', 'defects.driver_id')
    .select(['display_name as name', 'phone', 'defects.created_at as at'])
    .where('defects.vehicle_id', '=', fault.vehicle_id)
    .where('root.duplicate_of', 'is not', null)
    .where('defects.description', '=', fault.description)
    .where((eb) => eb('defects.repeat_of', 'is', null).or('defects.worse', '=', true))
    .orderBy('defects.received_at', 'desc')
    .executeTakeFirst();
  return merged ?? own;
}

const alertsOnFault = prepared((db, p) =>
  db
    .selectFrom('alerts')
    .select(['member_id', 'seq', 'kind', 'quiet'])
    .where('root_defect_id', '=', p.id)
    .where('created_at', '>=', p.from)
    .where('created_at', '<=', p.until),
);

/** Whether the same person has a later alert of the same fault, which was due to go by `dueBy`. */
async function isSuperseded(db, { root_defect_id: id, member_id, seq, created_at }, dueBy) {
  const since = await alertsOnFault(db, { id, from: created_at, until: toIso(dueBy) });
  return since.some((other) => other.member_id === member_id && other.seq > seq && asksForResponse(other));
}

async function aboutFault(db, alert, dueBy) {
  const [fault] = await findFault(db, { id: alert.root_defect_id });
  if (!fault || fault.status === 'resolved') return null;
  if (!asksForResponse(alert)) return alert;
  if (!needsResponse(fault) || (await isSuperseded(db, alert, dueBy))) return null;
  const report = await reportBehind(db, fault);
  return { ...alert, ...KINDS[alert.kind].admins(fault), severity: fault.severity, report };
}

const isUnfit = async (db, { vehicle_id }) =>
  Boolean(
    await db
      .selectFrom('defects')
      .select('id')
      .where('vehicle_id', '=', vehicle_id)
      .where('critical_spans', 'is not', null)
      .where('resolved_at', 'is', null)
      .where('severity', '=', 'critical')
      .executeTakeFirst(),
  );

const isFit = async (db, alert) => !(await isUnfit(db, alert));

async function stillClashes(db, { shift_id }) {
  const shift = await db.selectFrom('shifts').select('clashes_with').where('id', '=', shift_id).executeTakeFirst();
  return shift?.clashes_with?.length > 0;
}

/** The other kinds whose words are in the present tense. */
const HOLDS_WHILE = {
  vehicle_unfit: isUnfit,
  vehicle_fit: isFit,
  vehicle_returned: isFit,
  shift_conflict: stillClashes,
};

async function asOfNow(db, id, dueBy) {
  const [alert] = await findAlert(db, { id });
  if (!alert?.active || !maySee(alert, alert)) return null;
  if (alert.root_defect_id) return aboutFault(db, alert, dueBy);
  return (await HOLDS_WHILE[alert.kind]?.(db, alert)) === false ? null : alert;
}

/**
 * A delivery's alerts that are still true and that its member may still be told, each with that member's company,
 * number and preferences. One that asks for a response has its fault's present words, and its `report`.
 * @param {number} dueBy a later alert that was raised by this time is on its way, and replaces an earlier one
 */
export async function currentAlerts(db, { alert_ids }, dueBy) {
  const alerts = [];
  for (const id of alert_ids) {
    // One text can stand for dozens of faults, and SQLite's reads would give no other request a turn.
    if (alerts.length > 0) await nextTurn();
    alerts.push(await asOfNow(db, id, dueBy));
  }
  return alerts.filter(Boolean);
}
