import { decideShift } from '#domain';

import { readBusyFacts } from './facts.js';
import { shiftsUnderWay } from './queries.js';

const AT_THE_END = ['shift_end', 'auto_close', 'shift_closed'];

/** An event for alerts.raise about a shift, which carries its driver's name and its registration. */
export const shiftEvent = (kind, shift) => ({
  kind,
  occurred_at: AT_THE_END.includes(kind) ? shift.end_at : shift.start_at,
  shift_id: shift.id,
  prestart_id: shift.prestart_id,
  vehicle_id: shift.vehicle_id,
  registration: shift.registration,
  driver_id: shift.driver_id,
  driver_name: shift.driver_name,
});

/** For the driver's privacy, no point is kept from after the shift's end. */
const dropLaterPoints = (tx, { id, end_at }) =>
  tx.deleteFrom('location_points').where('shift_id', '=', id).where('recorded_at', '>', end_at).execute();

/** Shifts that waited behind a clash become active if they now can, in the order that they reached the server. */
async function clearClashes(tx, companyId, now) {
  const waiting = await shiftsUnderWay(tx, companyId, { waiting: true });
  const events = [];
  for (const shift of waiting.sort((a, b) => a.received_at.localeCompare(b.received_at))) {
    const { driverBusy, vehicleBusy } = await readBusyFacts(tx, shift);
    if (!driverBusy && !vehicleBusy) events.push(...(await changeShift(tx, shift, { type: 'clash_cleared', now })));
  }
  return events;
}

/**
 * Stores what decideShift makes of an event, and what follows from it. Needs the company's lock.
 * @param {object} event one of domain's shift events, always with `now`
 * @param {(change: object) => object} [alongWith] more columns to store with the change
 * @returns {Promise<object[]>} events for alerts.raise
 */
export async function changeShift(tx, shift, event, alongWith = () => ({})) {
  const { change, alerts } = decideShift(shift, event);
  if (!change) return [];
  await tx
    .updateTable('shifts')
    .set({ ...change, ...alongWith(change) })
    .where('id', '=', shift.id)
    .execute();
  const changed = { ...shift, ...change };
  const events = alerts.map((kind) => shiftEvent(kind, changed));
  if (change.end_at) await dropLaterPoints(tx, changed);
  if (change.end_at && shift.status === 'active') events.push(...(await clearClashes(tx, shift.company_id, event.now)));
  return events;
}
