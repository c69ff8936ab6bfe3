import { attachRefusal, isTowing, isUnderWay, withShiftFacts } from '#domain';

import { problems } from '../core/problems.js';
import { inOwnCompany, ownRecord } from '../http/access.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { findPrestart } from '../records/prestarts.js';
import { changeShift } from './change.js';
import { timeFlags } from './facts.js';
import { shiftsThatTowed } from './nearby.js';
import { readStartChecks } from './startChecks.js';

/** The checks of a start, and what they mean for a vehicle that goes on other vehicles' shifts. */
async function readTrailerChecks(tx, prestart, at) {
  const checks = await readStartChecks(tx, prestart, at);
  const shifts = await shiftsThatTowed(tx, prestart.vehicle_id, prestart.submitted_at);
  const spells = shifts.flatMap((shift) => shift.trailers).filter((spell) => spell.vehicle_id === prestart.vehicle_id);
  return {
    ...checks,
    vehicleBusy:
      checks.vehicleBusy || shifts.some((shift) => isUnderWay(shift) && isTowing(shift, prestart.vehicle_id)),
    prestartUsed: spells.some((spell) => spell.prestart_id === prestart.id),
    vehicleDrivenSince: spells.some((spell) => spell.attached_at > prestart.submitted_at),
  };
}

/** @returns {Promise<{fact?: object, refused?: string}>} */
async function decideAttach(tx, shift, prestart, { id, at, hasHappened, now }) {
  const checks = await readTrailerChecks(tx, prestart, at);
  const refused = attachRefusal(shift, { ...checks, hasHappened, at, prestart });
  if (refused) return { refused };
  const { vehicle_id, registration, vehicle_name } = prestart;
  const trailer = { vehicle_id, registration, vehicle_name, prestart_id: prestart.id, started_offline: hasHappened };
  const flags = checks.archivedThen ? ['archived_vehicle'] : [];
  return { fact: { id, kind: 'attach', at, received_at: now, by_id: shift.driver_id, ...trailer, flags } };
}

/**
 * The facts for the trailers that a start names. One that can't join is left out, and the shift starts without it.
 * @param {{client_id: string, prestart_id: string}[]} trailers
 */
export async function attachAtStart(tx, start, trailers, { hasHappened, now }) {
  let shift = withShiftFacts({ ...start, facts: [] });
  for (const { client_id: id, prestart_id } of trailers) {
    const prestart = await findPrestart(tx, prestart_id.toLowerCase());
    if (prestart?.driver_id !== shift.driver_id) continue;
    const { fact } = await decideAttach(tx, shift, prestart, { id, at: shift.start_at, hasHappened, now });
    if (fact) shift = withShiftFacts(shift, [fact]);
  }
  return shift.facts;
}

/** A trailer's attaches and drops on a shift, by when they happened. */
const movesOf = (shift, vehicleId) =>
  shift.facts.filter((fact) => fact.vehicle_id === vehicleId).sort((a, b) => a.at.localeCompare(b.at));

/** Whether a move fills a gap that is left for it, as when a later one overtook it on the way from the phone. */
function fillsGap(moves, kind, at) {
  const [before, after] = [moves.findLast((move) => move.at <= at), moves.find((move) => move.at > at)];
  if (kind === 'attach') return !moves.some((move) => move.kind === 'detach' && move.at > at);
  return before?.kind === 'attach' && after?.kind !== 'detach';
}

/** The time of a trailer's move. A clock that was set back must not put it before the one that it follows. */
function timeOf(shift, moves, kind, reported, now) {
  const field = `${kind}ed_at`;
  const times = timesReceivedAt(now);
  const given = times.take(field, reported ?? now);
  const at = fillsGap(moves, kind, given) ? given : [given, moves.at(-1).at].sort()[1];
  if (at !== given && reported) Object.assign(times, { flags: ['clock'], reported: { [field]: reported } });
  return { at, ...timeFlags(times, lateWorkFlags(shift.deactivated_at, at)) };
}

/** A trailer joins a shift through its own pre-start, by the same driver. */
export const attachTrailer = (deps, caller, id, body) =>
  changeShift(deps, caller, { id, clientId: body.client_id }, async (shift, now, tx) => {
    ownRecord(caller, shift, 'Shift');
    const prestart = inOwnCompany(caller, await findPrestart(tx, body.prestart_id.toLowerCase()), 'Pre-start');
    if (prestart.driver_id !== shift.driver_id) throw problems.othersPrestart();
    const timed = timeOf(shift, movesOf(shift, prestart.vehicle_id), 'attach', body.attached_at, now);
    const request = { id: body.client_id, at: timed.at, hasHappened: body.started_offline ?? false, now };
    const { fact, refused } = await decideAttach(tx, shift, prestart, request);
    if (refused) throw problems.shiftRefused(refused);
    return { ...fact, ...timed, flags: [...fact.flags, ...(timed.flags ?? [])] };
  });

/** It is taken after the shift has ended too, since it may have waited for signal. */
export const detachTrailer = (deps, caller, { id, vehicle_id }, body) =>
  changeShift(deps, caller, { id, clientId: body.client_id }, (shift, now) => {
    ownRecord(caller, shift, 'Shift');
    const moves = movesOf(shift, vehicle_id.toLowerCase());
    if (moves.length === 0) throw problems.trailerNotOnShift();
    const timed = timeOf(shift, moves, 'detach', body.detached_at, now);
    const last = moves.findLast((move) => move.at <= timed.at);
    if (last.kind === 'detach') return null;
    const driver = { by_id: shift.driver_id, received_at: now };
    return { id: body.client_id, kind: 'detach', vehicle_id: last.vehicle_id, ...driver, ...timed };
  });
