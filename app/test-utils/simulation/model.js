// What should be true, worked out from the writes that the server took, in the order that it took them. It is written
// from the product's rules and imports none of the product's code, so that the two can disagree. Times are epoch ms.

const RANK = { minor: 0, major: 1, critical: 2 };
const LONGEST_SHIFT = 16 * 60 * 60 * 1000;

const byTime = (a, b) => a.at - b.at;
const overlap = (a, b) => a.from < b.until && b.from < a.until;

function setSeverity(fault, severity, at) {
  const spell = fault.unfit.find(({ until }) => until === Infinity);
  if (severity !== 'critical' && spell) spell.until = at;
  if (severity === 'critical' && spell) spell.from = Math.min(spell.from, at);
  if (severity === 'critical' && !spell) fault.unfit.push({ from: at, until: Infinity });
  fault.severity = severity;
}

/** A report joins the fault that it names, unless that was resolved and the report is news, or was seen afterwards. */
function takeReport(model, report, index) {
  if (model.reports.has(report.id)) return;
  const named = model.reports.get(report.repeat_of)?.fault;
  const isWorse = Boolean(named) && (report.worse || RANK[report.severity] > RANK[named.severity]);
  const joins = Boolean(named) && (!named.resolution || (!isWorse && report.at <= named.resolution.at));
  const fault = joins ? named : { id: report.id, vehicle_id: report.vehicle_id, severity: 'minor', unfit: [] };
  const isNews = !joins || isWorse;
  if (!joins) model.faults.push(fault);
  if (isNews) Object.assign(fault, { words: report.description, changedAt: index, deferred: false });
  if (!fault.resolution && RANK[report.severity] >= RANK[fault.severity])
    setSeverity(fault, report.severity, report.at);
  model.reports.set(report.id, { ...report, fault, isNews, isAlerted: !fault.deferred, index });
}

/** Whether a decision may be taken, from a screen that was loaded when the history was `seenUpTo` long. */
export function mayDecide(fault, { kind, seenUpTo }) {
  if (kind === 'defer' && fault.severity === 'critical') return false;
  return !fault.resolution && fault.changedAt < seenUpTo;
}

function takeDecision(model, decision, index) {
  const { fault } = model.reports.get(decision.id);
  const { kind, at, severity } = decision;
  if (kind === 'defer') fault.deferred = true;
  if (kind === 'regrade') {
    Object.assign(fault, { changedAt: index, deferred: fault.deferred && RANK[severity] < RANK[fault.severity] });
    setSeverity(fault, severity, at);
  }
  if (kind === 'resolve' && !fault.resolution) {
    Object.assign(fault, { resolution: decision, deferred: false });
    for (const spell of fault.unfit) spell.until = Math.min(spell.until, at);
  }
}

const once = (map, id, value) => map.has(id) || map.set(id, value);
const addTo = (map, key, value) => map.set(key, [...(map.get(key) ?? []), value]);
const takeShiftFact = ({ shifts }, fact) => once(shifts.get(fact.shift_id).facts, fact.id, fact);

const TAKE = {
  report: takeReport,
  decision: takeDecision,
  prestart: ({ prestarts }, prestart) => once(prestarts, prestart.id, prestart),
  start({ shifts, prestarts }, start) {
    const { driver_id, vehicle_id, odometer } = prestarts.get(start.prestart_id);
    once(shifts, start.id, { ...start, driver_id, vehicle_id, odometer, facts: new Map(), points: new Map() });
  },
  end: takeShiftFact,
  correction: takeShiftFact,
  attach: takeShiftFact,
  detach: takeShiftFact,
  points: ({ shifts }, { shift_id, points }) => points.forEach(({ id, at }) => shifts.get(shift_id).points.set(id, at)),
  archive: ({ archivings }, change) => addTo(archivings, change.id, change),
  name: ({ names }, change) => addTo(names, change.id, change),
};

export const emptyModel = () => ({
  faults: [],
  reports: new Map(),
  prestarts: new Map(),
  shifts: new Map(),
  archivings: new Map(),
  names: new Map(),
});

export const takeEvent = (model, event, index) => TAKE[event.type](model, event, index);

export function conditionOf({ faults }, vehicleId) {
  const open = faults.filter((fault) => fault.vehicle_id === vehicleId && !fault.resolution);
  if (open.some(({ severity }) => severity === 'critical')) return 'unfit';
  return open.length > 0 ? 'faulted' : 'fit';
}

/** The latest of some changes that had been made by a time. */
export const asOf = (changes = [], at) => changes.findLast((change) => change.at <= at);

/** A shift's real hours and readings, and the hours of each vehicle on it. One under way runs to its limit. */
function courseOf(shift) {
  const facts = (type) => [...shift.facts.values()].filter((fact) => fact.type === type).sort(byTime);
  const from = shift.at;
  const until = Math.max(from, Math.min(from + LONGEST_SHIFT, ...facts('end').map(({ at }) => at)));
  const trailers = facts('attach').map(({ vehicle_id, at }) => {
    const detach = facts('detach').find((fact) => fact.vehicle_id === vehicle_id && fact.at >= at);
    return { vehicle_id, from: Math.max(at, from), until: Math.min(until, detach?.at ?? until) };
  });
  return {
    ...shift,
    from,
    until,
    isEnded: facts('end').length > 0,
    start_odometer: facts('correction').at(-1)?.odometer ?? shift.odometer,
    end_odometer: facts('end').find(({ odometer }) => odometer !== undefined)?.odometer ?? null,
    units: [{ vehicle_id: shift.vehicle_id, from, until }, ...trailers],
  };
}

const shareAUnit = (a, b) =>
  a.units.some((unit) => b.units.some((other) => unit.vehicle_id === other.vehicle_id && overlap(unit, other)));

/** Each shift's course, with the shifts that it clashes with and the flags that it should have. */
export function shiftsOf(model) {
  const shifts = [...model.shifts.values()].map(courseOf);
  const unfitSpells = model.faults.flatMap(({ vehicle_id, unfit }) => unfit.map((spell) => ({ ...spell, vehicle_id })));
  const wasUnfit = ({ vehicle_id, from }) =>
    unfitSpells.some((spell) => spell.vehicle_id === vehicle_id && spell.from < from && from < spell.until);
  const wasArchived = ({ vehicle_id, from }) => asOf(model.archivings.get(vehicle_id), from)?.archived;

  return shifts.map((shift) => {
    const clashes = shifts.filter(
      (other) =>
        other !== shift && overlap(shift, other) && (shift.driver_id === other.driver_id || shareAUnit(shift, other)),
    );
    const flags = [
      shift.units.some(wasArchived) && 'archived_vehicle',
      clashes.length > 0 && 'conflict',
      shift.units.some(wasUnfit) && 'unfit_vehicle',
    ];
    return { ...shift, clashes_with: clashes.map(({ id }) => id).sort(), flags: flags.filter(Boolean) };
  });
}
