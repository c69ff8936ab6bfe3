import { adminEndSchema, endOdometerSchema, isUnderWay, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { inCompany } from '../db/locks.js';
import { isAdmin, readableRecord } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { recordEndReading } from '../records/readings.js';
import { changeShift, shiftEvent } from './change.js';
import { findShift, presentShift, shiftsUnderWay } from './queries.js';

async function endByDriver(tx, shift, body, now) {
  if (shift.end_odometer !== null) return [];
  const { end_odometer: odometer } = readForm(endOdometerSchema(shift.start_odometer), body);
  const times = timesReceivedAt(now);
  const at = times.take('end_at', body.end_at ?? now);
  const flags = new Set([...shift.flags, ...times.flags, ...lateWorkFlags(shift.deactivated_at, at)]);

  // A reading for a shift that was closed for its driver comes dated at that close. When it was really read is
  // unknown, so it gives way to any that the vehicle has had since the shift began.
  await recordEndReading(tx, shift, odometer, at === shift.end_at ? shift.start_at : at);
  return changeShift(tx, shift, { type: 'driver_end', at, odometer, now }, () => ({
    flags: JSON.stringify([...flags]),
    ...(times.reported && { reported_times: JSON.stringify({ ...shift.reported_times, ...times.reported }) }),
  }));
}

async function endByAdmin(tx, shift, { by, reason, now }) {
  const events = await changeShift(tx, shift, { type: 'admin_end', at: now, now }, (change) =>
    change.status === 'ended' ? { end_reason: reason, ended_by: by.id } : {},
  );
  if (events[0]?.kind === 'shift_end' && by.id !== shift.driver_id) {
    events.push({ ...shiftEvent('shift_closed', { ...shift, end_at: now }), by_name: by.display_name, reason });
  }
  return events;
}

/** Ends whatever a member is driving. Needs the company's lock, and gives the events for alerts.raise. */
export async function closeShiftsOf(tx, member, ending) {
  const events = [];
  for (const { id } of await shiftsUnderWay(tx, member.company_id, { driverId: member.id })) {
    // Read afresh, because ending one may have made the next active.
    events.push(...(await endByAdmin(tx, await findShift(tx, id), ending)));
  }
  return events;
}

/** A driver ends their own shift with a reading. An admin ends anyone's, their own included, with a reason. */
export const endShift = ({ db, clock, alerts }, caller, id, body) =>
  inCompany(db, caller.company.id, async (tx) => {
    const now = toIso(clock.now());
    const shift = readableRecord(caller, await findShift(tx, id), 'Shift');
    const givesReason = isAdmin(caller) && body.reason != null && body.end_odometer == null;
    const asDriver = shift.driver_id === caller.member.id && !givesReason;
    if (!asDriver && !caller.member.active) throw problems.deactivated();
    if (!asDriver && !isUnderWay(shift)) return presentShift(shift);
    const events = asDriver
      ? await endByDriver(tx, shift, body, now)
      : await endByAdmin(tx, shift, { ...readForm(adminEndSchema, body), by: caller.member, now });
    await alerts.raise(tx, shift.company_id, events);
    return presentShift(await findShift(tx, id));
  });
