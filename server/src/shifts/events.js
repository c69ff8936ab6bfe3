import { isUnderWay, trailersOn, unitsOf } from '#domain';

// What a change to some shifts calls for, as events for alerts.raise.

const namesOf = (shift) => ({
  registration: shift.current_registration ?? shift.registration,
  driver_name: shift.current_driver_name ?? shift.driver_name,
});

/** An event about a shift. `more` adds to its fields, or replaces them. */
export const shiftEvent = (kind, shift, more) => ({
  kind,
  occurred_at: shift.start_at,
  shift_id: shift.id,
  prestart_id: shift.prestart_id,
  vehicle_id: shift.vehicle_id,
  driver_id: shift.driver_id,
  ...namesOf(shift),
  ...more,
});

const towing = (shift) => ({ trailers: trailersOn(shift).map((trailer) => trailer.registration) });

/** An event about one unit of a shift: its vehicle, or a trailer. */
const unitEvent = (kind, shift, { vehicle_id, registration, from }, more) =>
  shiftEvent(kind, shift, {
    ...(vehicle_id !== shift.vehicle_id && { vehicle_id, registration }),
    occurred_at: from,
    ...more,
  });

const isInUse = (shift, unit) => isUnderWay(shift) && !unit.detached_at;

function endEvents(before, after) {
  const wasOpen = !before || isUnderWay(before);
  if (isUnderWay(after) || (!wasOpen && before.status === after.status)) return [];
  const ending = { occurred_at: after.end_at, ...towing(after) };
  if (after.status === 'auto_closed') return [shiftEvent('auto_close', after, ending)];
  if (after.ended_by === after.driver_id) return [shiftEvent('shift_end', after, ending)];
  const byAdmin = { ...ending, by_name: after.ended_by_name, reason: after.end_reason };
  return ['shift_end', ...(after.ended_by ? ['shift_closed'] : [])].map((kind) => shiftEvent(kind, after, byAdmin));
}

/** Only the shift that changed can have gained or lost a clash, so each pair is told of once. */
function clashEvents(before, after, shiftsById) {
  const had = before?.clashes_with ?? [];
  const changes = {
    shift_conflict: after.clashes_with.filter((id) => !had.includes(id)),
    shift_conflict_cleared: had.filter((id) => !after.clashes_with.includes(id)),
  };
  return Object.entries(changes).flatMap(([kind, ids]) => {
    const others = ids.map((id) => shiftsById.get(id));
    if (others.length === 0) return [];
    const isShared = ({ vehicle_id }) =>
      others.some((other) => other.trailers.some((t) => t.vehicle_id === vehicle_id));
    const shared_trailers = [...new Set(after.trailers.filter(isShared).map((trailer) => trailer.registration))];
    const about = (shift) => ({ still_clashes: shift.clashes_with.length > 0 });
    return [
      shiftEvent(kind, after, { ...about(after), others: others.map(namesOf), shared_trailers }),
      ...others
        .filter((other) => other.driver_id !== after.driver_id)
        .map((other) => shiftEvent(`${kind}_other_side`, other, about(other))),
    ];
  });
}

export function unfitEvents(before, after) {
  const units = unitsOf(after);
  return after.unfit_vehicle_ids
    .filter((id) => !before?.unfit_vehicle_ids.includes(id))
    .map((id) => units.findLast((unit) => unit.vehicle_id === id))
    .map((unit) => unitEvent('shift_unfit_vehicle', after, unit, { still_driving: isInUse(after, unit) }));
}

/** The units that the server has only now heard are on the shift. */
function newUnits(before, after) {
  const isKnown = (unit) => unitsOf(before).some((old) => old.vehicle_id === unit.vehicle_id && old.from === unit.from);
  return unitsOf(after).filter((unit) => !before || !isKnown(unit));
}

/** A Critical that came after a unit set off, but before the server knew who had it, has not yet reached its driver. */
function missedWarnings(before, after, unfitSpans) {
  return newUnits(before, after)
    .filter((unit) => isInUse(after, unit) && !after.unfit_vehicle_ids.includes(unit.vehicle_id))
    .flatMap((unit) => {
      const span = unfitSpans.find(({ vehicle_id, until }) => vehicle_id === unit.vehicle_id && until === null);
      const fault = span && { severity: 'critical', description: span.description, occurred_at: span.from };
      return fault ? [unitEvent('vehicle_unfit', after, unit, fault)] : [];
    });
}

function archivedEvents(before, after) {
  const isNew = after.flags.includes('archived_vehicle') && !before?.flags.includes('archived_vehicle');
  const trailer = after.facts.find((fact) => fact.flags?.includes('archived_vehicle'));
  return isNew
    ? [unitEvent('shift_archived_vehicle', after, trailer ? { ...trailer, from: trailer.at } : unitsOf(after)[0])]
    : [];
}

/**
 * @param {object|null} before the shift that changed, as it was stored, if it was
 * @param {object} after
 * @param {{shiftsById: Map<string, object>, unfitSpans: object[]}} around
 */
export const eventsOfChange = (before, after, { shiftsById, unfitSpans }) => [
  ...(before ? [] : [shiftEvent('shift_start', after, towing(after))]),
  ...clashEvents(before, after, shiftsById),
  ...unfitEvents(before, after),
  ...archivedEvents(before, after),
  ...missedWarnings(before, after, unfitSpans),
  ...endEvents(before, after),
];
