import { isDeepStrictEqual } from 'node:util';

import { deriveShifts, latestReading, unitsOf, withShiftFacts, withUnfitSpans } from '#domain';

import { queueInsert } from '../db/prepared.js';
import { unfitSpans as readUnfitSpans } from '../records/criticals.js';
import { recordReading } from '../records/readings.js';
import { eventsOfChange, unfitEvents } from './events.js';
import { storeNewFacts } from './facts.js';
import { shiftsLinkedTo } from './nearby.js';
import { dropLaterPoints } from './points.js';

// Every write to a shift comes through here: its facts are appended, and domain's deriveShifts says what the stored
// state of it, and of the shifts around it, now is. All of it needs the company's lock.

const START = [
  ...['id', 'company_id', 'driver_id', 'vehicle_id', 'prestart_id'],
  ...['start_at', 'received_at', 'given_start_odometer', 'location_available', 'meter'],
];
const STATE = ['status', 'end_at', 'start_odometer', 'end_odometer', 'started_offline'];
const JSON_STATE = ['flags', 'reported_times', 'clashes_with', 'unfit_vehicle_ids'];
const DERIVED = [...STATE, ...JSON_STATE];

const pick = (source, columns) => Object.fromEntries(columns.map((column) => [column, source[column]]));

async function storeState(tx, before, after) {
  if (!before) return queueInsert(tx, 'shifts', [pick(after, [...START, ...DERIVED])]);
  if (isDeepStrictEqual(pick(before, DERIVED), pick(after, DERIVED))) return;
  const asJson = JSON_STATE.map((column) => [column, after[column] && JSON.stringify(after[column])]);
  const state = { ...pick(after, STATE), ...Object.fromEntries(asJson) };
  await tx.updateTable('shifts').set(state).where('id', '=', after.id).execute();
  if (after.end_at !== before.end_at) await dropLaterPoints(tx, after);
}

/** The start reading came with the pre-start, so only an end reading or a correction is news to the vehicle. */
async function storeReading(tx, before, after) {
  const { odometer, at } = latestReading(after);
  const known = before ? latestReading(before).odometer : after.given_start_odometer;
  if (odometer !== known) await recordReading(tx, { id: after.vehicle_id, odometer, meter: after.meter, at });
}

function unfitSpansOf(tx, shifts) {
  const vehicleIds = new Set(shifts.flatMap(unitsOf).map((unit) => unit.vehicle_id));
  return readUnfitSpans(tx, vehicleIds, shifts.map((shift) => shift.start_at).sort()[0]);
}

const readSurroundings = async (tx, before, changed) => ({
  others: await shiftsLinkedTo(tx, changed, before),
  unfitSpans: await unfitSpansOf(tx, [changed]),
});

/** The changed shift is stored first, since it may be giving up its place as the active one. */
async function store(tx, before, changed, { others, unfitSpans }) {
  const derived = deriveShifts([changed], unfitSpans, others);
  const [shift, ...othersNow] = derived;
  await storeState(tx, before, shift);
  await storeNewFacts(tx, before, shift);
  await storeReading(tx, before, shift);
  for (const [index, other] of othersNow.entries()) await storeState(tx, others[index], other);
  const shiftsById = new Map(derived.map((each) => [each.id, each]));
  return { shift, events: eventsOfChange(before, shift, { shiftsById, unfitSpans }) };
}

/**
 * Stores a new shift.
 * @param {{isAlone: boolean}} known the caller has seen that it meets no other shift and no Critical fault
 * @returns {Promise<{shift: object, events: object[]}>}
 */
export async function addShift(tx, start, { isAlone }) {
  const shift = { status: 'ended', ...start };
  const around = isAlone ? { others: [], unfitSpans: [] } : await readSurroundings(tx, null, withShiftFacts(shift));
  return store(tx, null, shift, around);
}

/** @returns {Promise<{shift: object, events: object[]}>} */
export async function addFacts(tx, before, facts) {
  const shift = withShiftFacts(before, facts);
  return store(tx, before, shift, await readSurroundings(tx, before, shift));
}

/**
 * Flags those of some shifts that turn out to have set off unfit.
 * @returns {Promise<object[]>} events for alerts.raise
 */
export async function reflagShifts(tx, shifts) {
  const unfitSpans = await unfitSpansOf(tx, shifts);
  const events = [];
  for (const shift of shifts) {
    const flagged = withUnfitSpans(shift, unfitSpans);
    await storeState(tx, shift, flagged);
    events.push(...unfitEvents(shift, flagged));
  }
  return events;
}
