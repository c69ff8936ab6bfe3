import { randomUUID } from 'node:crypto';

import { adminEndSchema, endReadingSchema, isUnderWay, withShiftFacts } from '#domain';

import { problems } from '../core/problems.js';
import { isAdmin } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { changeShift } from './change.js';
import { timeFlags, madeBy, setBackFlags } from './facts.js';
import { findShift, shiftsUnderWay } from './queries.js';
import { addFacts } from './review.js';

/**
 * The least that an end dated `at` may read. A phone with no signal can't know that the start reading was corrected
 * afterwards. An end that comes after the driver's first is only shown beside it, so it may read anything.
 */
function lowestReading(shift, at) {
  if (shift.start_odometer === null) return null;
  if (shift.facts.some((fact) => fact.kind === 'driver_end' && fact.at <= at)) return 0;
  const asItStood = withShiftFacts({ ...shift, facts: shift.facts.filter((fact) => fact.at <= at) });
  return Math.min(asItStood.start_odometer, shift.start_odometer);
}

function driverEnd(shift, member, body, now) {
  const times = timesReceivedAt(now);
  const at = times.take('end_at', body.end_at ?? now);
  const late = lateWorkFlags(shift.deactivated_at, at);
  const { end_odometer } = readForm(endReadingSchema({ ...shift, start_odometer: lowestReading(shift, at) }), body);
  // An end that has no client_id, or was stored by 1.0.0 without it, is known again by what it says.
  const isSame = (end) => end.end_odometer === end_odometer && (end.at === at || !body.end_at || times.reported);
  if (shift.facts.some((fact) => fact.kind === 'driver_end' && isSame(fact))) return null;
  const id = body.client_id ?? randomUUID();
  const doubted = timeFlags(times, [...late, ...setBackFlags(body)]);
  return { id, kind: 'driver_end', at, end_odometer, ...madeBy(member, now), ...doubted };
}

const adminEnd = ({ by, reason, now }, id) => ({ id, kind: 'admin_end', at: now, reason, ...madeBy(by, now) });

/** One that comes too late to count is kept for its reason. */
function endWithReason(shift, by, body, now) {
  if (!by.active) throw problems.deactivated();
  if (!isUnderWay(shift) && body.reason == null) return null;
  const { reason } = readForm(adminEndSchema, body);
  if (shift.facts.some((end) => end.kind === 'admin_end' && end.by_id === by.id && end.reason === reason)) return null;
  return adminEnd({ by, reason, now }, body.client_id ?? randomUUID());
}

/** A driver ends their own shift with a reading. An admin ends anyone's, their own included, with a reason. */
export async function endShift(deps, caller, id, body) {
  const givesReason = isAdmin(caller) && body.reason != null && body.end_odometer == null;
  const { record } = await changeShift(deps, caller, { id, clientId: body.client_id }, (shift, now) => {
    const asDriver = shift.driver_id === caller.member.id && !givesReason;
    return (asDriver ? driverEnd : endWithReason)(shift, caller.member, body, now);
  });
  return record;
}

/**
 * Ends whatever a member is driving. Needs the company's lock, and gives the events for alerts.raise.
 * @param {{by: object, reason: string, now: string}} ending
 */
export async function closeShiftsOf(tx, member, ending) {
  const events = [];
  for (const { id } of await shiftsUnderWay(tx, member.company_id, { driverId: member.id })) {
    // Read afresh, because ending one may have changed the next.
    events.push(...(await addFacts(tx, await findShift(tx, id), [adminEnd(ending, randomUUID())])).events);
  }
  return events;
}
