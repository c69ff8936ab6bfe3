import { autoCloseTime, isUnderWay } from './shifts.js';

/**
 * Something that happened on a shift after its start. Facts are only ever added. Times are as `toIso` writes them.
 * @typedef {object} ShiftFact
 * @property {string} id
 * @property {'phone_start'|'driver_end'|'admin_end'|'auto_close'|'correction'|'attach'|'detach'} kind `phone_start`
 *   says that the phone made the start without waiting for the server, which had already been asked for it
 * @property {string} at when it happened
 * @property {string} [received_at]
 * @property {string} [by_id]
 * @property {string} [by_name]
 * @property {string} [reason]
 * @property {number} [start_odometer]
 * @property {number} [end_odometer]
 * @property {string} [vehicle_id] the trailer, with its `registration`, `vehicle_name` and `prestart_id`
 * @property {boolean} [started_offline] the phone attached the trailer without the server's word
 * @property {string[]} [flags]
 * @property {object} [reported_times]
 */

/** At one instant, the driver's end gives way: one dated at the shift's own end only supplies the reading. */
const END_KINDS = ['auto_close', 'admin_end', 'driver_end'];

const earlier = (a, b) => (b !== null && b < a ? b : a);
const later = (a, b) => (b > a ? b : a);
const byTime = (a, b) => Date.parse(a.at) - Date.parse(b.at);

/** A shift's facts of some kinds, by when they happened, and then by when they arrived. */
const factsOf = (shift, ...kinds) => shift.facts.filter((fact) => kinds.includes(fact.kind)).sort(byTime);

/** Every end that a shift was given. The first is the one that counts. */
export const endsOf = (shift) =>
  factsOf(shift, ...END_KINDS).sort((a, b) => byTime(a, b) || END_KINDS.indexOf(a.kind) - END_KINDS.indexOf(b.kind));

function deriveEnd(shift) {
  const [end] = endsOf(shift);
  const nobody = { ended_by: null, ended_by_name: null, end_reason: null };
  if (!end) return { status: shift.status ?? 'active', end_at: null, ...nobody };
  const limit = autoCloseTime(shift.start_at);
  if (end.at >= limit) return { ...nobody, status: 'auto_closed', end_at: limit };
  const admin = { ended_by: end.by_id ?? null, ended_by_name: end.by_name ?? null, end_reason: end.reason };
  return { ...(end.kind === 'admin_end' ? admin : nobody), status: 'ended', end_at: later(end.at, shift.start_at) };
}

function deriveReadings(shift) {
  const corrections = factsOf(shift, 'correction');
  const corrected = (field) => corrections.findLast((fact) => fact[field] != null)?.[field];
  const given_start_odometer = shift.given_start_odometer ?? shift.start_odometer ?? null;
  return {
    corrections,
    given_start_odometer,
    start_odometer: corrected('start_odometer') ?? given_start_odometer,
    end_odometer: corrected('end_odometer') ?? factsOf(shift, 'driver_end')[0]?.end_odometer ?? null,
  };
}

/** Each spell that a trailer spent on the shift. The shift's end detaches all. */
function deriveTrailers(shift, endAt) {
  const spells = [];
  for (const fact of factsOf(shift, 'attach', 'detach')) {
    const { vehicle_id, registration, vehicle_name, prestart_id, started_offline = false } = fact;
    const at = later(fact.at, shift.start_at);
    const open = spells.find((spell) => spell.vehicle_id === vehicle_id && spell.detached_at === null);
    if (fact.kind === 'detach' && open) open.detached_at = at;
    if (fact.kind === 'attach' && !open) {
      const trailer = { vehicle_id, registration, vehicle_name, prestart_id, started_offline };
      spells.push({ ...trailer, attached_at: at, detached_at: null });
    }
  }
  if (endAt === null) return spells;
  return spells.map((spell) => ({
    ...spell,
    detached_at: later(spell.attached_at, earlier(endAt, spell.detached_at)),
  }));
}

function deriveFlags(shift) {
  const flags = new Set([...shift.flags, ...shift.facts.flatMap((fact) => fact.flags ?? [])]);
  if (factsOf(shift, 'driver_end').some((end) => end.at < shift.start_at)) flags.add('clock');
  const reported = [shift, ...shift.facts].map((each) => each.reported_times).filter(Boolean);
  return { flags: [...flags], reported_times: reported.length > 0 ? Object.assign({}, ...reported) : null };
}

/**
 * A shift as its own facts make it, with `more` added to them. One that it already has is ignored, so the phone can lay
 * all its facts over the server's copy. What depends on other shifts is kept as it is: see deriveShifts.
 * @param {{start_at: string, start_odometer: number, flags: string[], facts: ShiftFact[]}} start
 * @param {ShiftFact[]} [more]
 */
export function withShiftFacts(start, more = []) {
  const isNew = (fact) => !start.facts.some(({ id }) => id === fact.id);
  // Several times quicker than spreading, where fields are added.
  const shift = Object.assign({}, start, { facts: [...start.facts, ...more.filter(isNew)] });
  const end = deriveEnd(shift);
  return Object.assign(shift, end, deriveReadings(shift), deriveFlags(shift), {
    started_offline: Boolean(shift.started_offline) || factsOf(shift, 'phone_start').length > 0,
    trailers: deriveTrailers(shift, end.end_at),
  });
}

/** The trailers on a shift now or, once it is over, at its end. */
export const trailersOn = (shift) => shift.trailers.filter((spell) => spell.detached_at === shift.end_at);

/**
 * A shift's latest meter reading, and when it was read. For one given after the shift was closed that is unknown, so it
 * is dated at the start, and gives way to any that the vehicle has had since.
 */
export function latestReading(shift) {
  if (isUnderWay(shift) || shift.end_odometer === null) return { odometer: shift.start_odometer, at: shift.start_at };
  const [counted] = endsOf(shift);
  const wasReadThen = (end) => end === counted || end.at !== shift.end_at;
  const at = factsOf(shift, 'driver_end').findLast(wasReadThen)?.at ?? shift.start_at;
  return { odometer: shift.end_odometer, at: later(at, shift.start_at) };
}
