import { decideShift, endOdometerSchema, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { inCompany } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { ownRecord } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { createOnce } from '../http/idempotency.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { findPrestart } from '../records/prestarts.js';
import { recordEndReading } from '../records/readings.js';
import { shiftEvent } from './change.js';
import { readStartFacts } from './facts.js';
import { findShift, presentShift } from './queries.js';

/** The start as an event for decideShift. A deactivated driver's shift ends at their deactivation, if not before. */
function startEventOf(prestart, request, times, now) {
  const at = times.take('start_at', request.start_at);
  const start = { type: 'start', at, now, prestart, startedOffline: request.started_offline ?? false };
  if (request.end) {
    const { end_odometer } = readForm(endOdometerSchema(prestart.odometer), request.end, `${request.path}end.`);
    start.end = { at: times.take('end_at', request.end.end_at), odometer: end_odometer };
  }
  const { deactivated_at } = prestart;
  if (deactivated_at && !(start.end?.at <= deactivated_at)) start.end = { at: deactivated_at, odometer: null };
  return start;
}

/**
 * Starts a shift from a stored pre-start, or says why not. Needs the company's lock.
 *
 * Given `presumed` facts, it reads none, unless the shift has already happened. If the driver or the vehicle is not
 * free after all, a unique index then fails the transaction, with that refusal.
 * @param {object} prestart with the names of its driver and vehicle, and the driver's `deactivated_at`
 * @param {object} request the API's shift fields, and the `path` to them in the body
 * @returns {Promise<{shift?: object, refused?: string, events: object[]}>}
 */
export async function startShift(tx, prestart, request, { now, presumed }) {
  const hasHappened = request.started_offline || request.end;
  if (prestart.deactivated_at && !hasHappened) return { events: [] };
  const times = timesReceivedAt(now);
  const start = startEventOf(prestart, request, times, now);
  const flags = [...times.flags, ...lateWorkFlags(prestart.deactivated_at, start.at)];

  const facts = presumed && !hasHappened ? presumed : await readStartFacts(tx, start);
  const { refused, change, alerts } = decideShift(null, { ...start, ...facts });
  if (refused) return { refused, events: [] };
  const row = {
    id: request.client_id.toLowerCase(),
    company_id: prestart.company_id,
    driver_id: prestart.driver_id,
    vehicle_id: prestart.vehicle_id,
    prestart_id: prestart.id,
    start_odometer: prestart.odometer,
    location_available: request.location_available ?? false,
    started_offline: start.startedOffline,
    received_at: now,
    reported_times: times.reported,
    ...change,
    flags: [...change.flags, ...flags],
  };
  await insertRows(tx, 'shifts', [row]);
  if (row.end_odometer !== null) await recordEndReading(tx, row, row.end_odometer, start.end.at);
  const { driver_name, registration, vehicle_name } = prestart;
  const shift = presentShift(Object.assign(row, { driver_name, registration, vehicle_name }));
  return { shift, events: alerts.map((kind) => shiftEvent(kind, shift)) };
}

/** A start asked for later, or one that the phone made when it got no answer. */
export function startFromSavedPrestart({ db, clock, alerts }, caller, body) {
  const now = toIso(clock.now());
  return createOnce({
    create: () =>
      inCompany(db, caller.company.id, async (tx) => {
        const prestart = ownRecord(caller, await findPrestart(tx, body.prestart_id.toLowerCase()), 'Pre-start');
        const request = { ...body, start_at: body.start_at ?? now, path: '' };
        const { shift, refused, events } = await startShift(tx, prestart, request, { now });
        if (!shift) throw prestart.deactivated_at ? problems.deactivated() : problems.shiftRefused(refused);
        await alerts.raise(tx, caller.company.id, events);
        return shift;
      }),
    find: () => findShift(db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === caller.member.id,
    present: presentShift,
  });
}
