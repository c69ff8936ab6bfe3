import { endReadingSchema, startRefusal, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { asCaller } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { createOnce } from '../http/idempotency.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { findPrestart, noteRefusal } from '../records/prestarts.js';
import { timeFlags, setBackFlags } from './facts.js';
import { findShift, presentShift } from './queries.js';
import { addFacts, addShift } from './review.js';
import { readStartChecks } from './startChecks.js';
import { attachAtStart } from './trailers.js';

/** The ends that come with a start. A deactivated driver's shift ends at their deactivation, if not before. */
function endsWith(prestart, { end, path }, now) {
  const ends = [];
  if (end) {
    const { end_odometer } = readForm(
      endReadingSchema({ start_odometer: prestart.odometer, meter: prestart.meter }),
      end,
      `${path}end.`,
    );
    const times = timesReceivedAt(now);
    const driver = { by_id: prestart.driver_id, by_name: prestart.driver_name, received_at: now };
    const at = times.take('end_at', end.end_at);
    const doubted = timeFlags(times, setBackFlags(end));
    ends.push({ id: end.client_id ?? 'driver_end', kind: 'driver_end', at, end_odometer, ...driver, ...doubted });
  }
  const { deactivated_at: at } = prestart;
  if (!at || ends[0]?.at <= at) return ends;
  return [
    ...ends,
    { id: 'admin_end', kind: 'admin_end', at, received_at: now, reason: 'The driver no longer had access.' },
  ];
}

/**
 * Starts a shift from a stored pre-start, or says why not. Needs the company's lock.
 * @param {object} prestart with the names of its driver and vehicle, and the driver's `deactivated_at`
 * @param {object} request the API's shift fields, the `path` to them in the body, and `isWithCheck` if they came in one
 * @param {object} [knownChecks] from readStartChecks, if the caller has them
 * @returns {Promise<{shift?: object, refused?: string, wasUsed?: boolean, events: object[]}>}
 */
async function startShift(tx, prestart, request, now, knownChecks) {
  const hasHappened = Boolean(request.started_offline || request.end);
  if (prestart.deactivated_at && !hasHappened) return { events: [] };
  const times = timesReceivedAt(now);
  const at = times.take('start_at', request.start_at);
  const ends = endsWith(prestart, request, now);
  const late = lateWorkFlags(prestart.deactivated_at, at);

  const checks = knownChecks ?? (await readStartChecks(tx, prestart, at));
  const vehicleDrivenSince = checks.vehicleDrivenSince && !request.isWithCheck;
  const refused = startRefusal({ hasHappened, at, prestart, ...checks, vehicleDrivenSince });
  if (refused) return { refused, wasUsed: checks.prestartUsed, events: [] };

  const { company_id, driver_id, driver_name, vehicle_id, registration, vehicle_name } = prestart;
  const start = {
    id: request.client_id.toLowerCase(),
    ...{ company_id, driver_id, driver_name, vehicle_id, registration, vehicle_name },
    prestart_id: prestart.id,
    start_at: at,
    received_at: now,
    start_odometer: prestart.odometer,
    meter: prestart.meter,
    location_available: request.location_available ?? false,
    started_offline: request.started_offline ?? false,
    flags: [...times.flags, ...late, ...(checks.archivedThen ? ['archived_vehicle'] : [])],
    reported_times: times.reported,
    current_registration: prestart.current_registration,
    current_driver_name: prestart.current_driver_name,
  };
  const trailers = request.trailers ? await attachAtStart(tx, start, request.trailers, { hasHappened, now }) : [];
  const isAlone = !hasHappened && !checks.meetsOthers && trailers.length === 0;
  const { shift, events } = await addShift(tx, { facts: [...trailers, ...ends], ...start }, { isAlone });
  return { shift: presentShift(shift), events };
}

/** The shift that a submitted check asks for. One that asks for none only learns whether its vehicle is unfit. */
export async function startWithCheck(tx, prestart, body, now, knownChecks) {
  if (body.shift) {
    const request = Object.assign({}, body.shift, { start_at: body.submitted_at, path: 'shift.', isWithCheck: true });
    return startShift(tx, prestart, request, now, knownChecks);
  }
  const { vehicleUnfit } = knownChecks ?? (await readStartChecks(tx, prestart, prestart.submitted_at));
  return { refused: (vehicleUnfit || prestart.status === 'unfit') && 'vehicle_unfit', events: [] };
}

/** A request for a shift can arrive after the phone has given up on it and started that same shift itself. */
const notePhoneStart = ({ db, alerts }, caller, { id, company_id }, now) =>
  asCaller(db, caller, async (tx) => {
    const stored = await findShift(tx, id);
    const fact = { id: 'phone_start', kind: 'phone_start', at: stored.start_at, received_at: now };
    const { shift, events } = await addFacts(tx, stored, [fact]);
    await alerts.raise(tx, company_id, events);
    return shift;
  });

/** A refusal is noted on the pre-start, so that its record says why no shift started. */
async function startSaved({ db, alerts }, caller, body, now) {
  const { shift, refused } = await asCaller(db, caller, async (tx) => {
    const prestart = inOwnCompany(caller, await findPrestart(tx, body.prestart_id.toLowerCase()), 'Pre-start');
    if (prestart.driver_id !== caller.member.id) throw problems.othersPrestart();
    const start = await startShift(tx, prestart, { ...body, start_at: body.start_at ?? now, path: '' }, now);
    if (!start.shift && prestart.deactivated_at) throw problems.deactivated();
    if (start.shift) await alerts.raise(tx, caller.company.id, start.events);
    else if (!start.wasUsed) await noteRefusal(tx, { id: prestart.id, shift_refused: start.refused });
    return start;
  });
  if (refused) throw problems.shiftRefused(refused);
  return shift;
}

/** A start asked for later, or one that the phone made when it got no answer. */
export function startFromSavedPrestart(deps, caller, body) {
  const { db, clock } = deps;
  const now = toIso(clock.now());
  return createOnce({
    create: () => startSaved(deps, caller, body, now),
    find: () => findShift(db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === caller.member.id,
    present: async (stored) =>
      presentShift(
        body.started_offline && !stored.started_offline ? await notePhoneStart(deps, caller, stored, now) : stored,
      ),
  });
}
