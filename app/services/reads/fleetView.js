import { faultsWithReports, latestReading, trailersOn, vehicleCondition } from '@prestart/domain';

import { isUnsentCritical } from '../../utils/isUnsent';

/** A shift that ended before the vehicle's latest check, as one given a late reading may have, says nothing of it now. */
const endedBeforeLastCheck = (endAt, vehicle) => Date.parse(endAt) < Date.parse(vehicle.last_checked_at);

function readingsOf(prestarts, shifts) {
  return [
    ...prestarts.map(({ submitted_at, odometer }) => [submitted_at, odometer]),
    ...shifts.map(latestReading).map(({ at, odometer }) => [at, odometer]),
  ]
    .filter(([, odometer]) => odometer != null)
    .sort(([a], [b]) => Date.parse(a) - Date.parse(b));
}

/** The vehicles that the server has called unfit since its list was asked for. */
const refusedSince = (seq, localRecords) =>
  Object.values(localRecords.prestarts)
    .filter((prestart) => prestart.unfit_seq > seq)
    .map((prestart) => prestart.vehicle_id);

/** Whether a vehicle is in use and what it is coupled to, if this phone's shifts know better than the list. */
function usageOf(vehicle, shifts) {
  const spells = shifts.flatMap((shift) => [
    ...(shift.vehicle_id === vehicle.id ? [{ until: shift.end_at, towing: trailersOn(shift) }] : []),
    ...shift.trailers
      .filter((trailer) => trailer.vehicle_id === vehicle.id)
      .map((trailer) => ({ until: trailer.detached_at, towed_by: shift })),
  ]);
  const latest = spells.filter(({ until }) => !endedBeforeLastCheck(until, vehicle));
  if (latest.length === 0) return {};
  const { until, ...coupling } = latest.find((spell) => spell.until === null) ?? { in_use_by: null };
  return { in_use: until === null, towing: [], towed_by: null, ...coupling };
}

/** One of the server's vehicles with the records laid over it that it doesn't reflect yet. */
function mergeVehicle(vehicle, { defects, prestarts, shifts }, wasRefused) {
  const reports = [...defects].sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
  const faults = faultsWithReports(vehicle, reports);
  const latest = shifts.filter(
    (shift) => shift.vehicle_id === vehicle.id && !endedBeforeLastCheck(shift.end_at, vehicle),
  );
  const seen = prestarts.flatMap((prestart) => (prestart.repairs_seen ?? []).map((repair) => repair.id));
  return {
    ...vehicle,
    faults,
    condition: wasRefused ? 'unfit' : vehicleCondition(faults.map((fault) => fault.severity)),
    repairs: vehicle.repairs.filter((repair) => !seen.includes(repair.id)),
    last_odometer: readingsOf(prestarts, latest).at(-1)?.[1] ?? vehicle.last_odometer,
    last_checked_at:
      [vehicle.last_checked_at, ...prestarts.map((check) => check.submitted_at)].filter(Boolean).sort().at(-1) ?? null,
    ...usageOf(vehicle, shifts),
  };
}

/**
 * The server's vehicles with what this phone knows and the server's list doesn't yet. Of other members' work on
 * this phone, only a Critical fault shows: it makes the vehicle unfit for everyone.
 * @param {{items: object[], seq: number}} snapshot `seq` is the local records' count when the list was asked for
 */
export function fleetView(snapshot, localRecords, account) {
  const notInList = (table) =>
    Object.values(table).filter((entry) => entry.sent_seq == null || entry.sent_seq > snapshot.seq);
  const isMine = (entry) => entry.account === account;
  const defects = notInList(localRecords.defects).filter(
    (defect) => defect.status !== 'resolved' && !defect.relayed && (isMine(defect) || defect.severity === 'critical'),
  );
  const prestarts = notInList(localRecords.prestarts).filter(isMine);
  const shifts = notInList(localRecords.shifts).filter(isMine);
  const refused = refusedSince(snapshot.seq, localRecords);
  const units = shifts.flatMap((shift) => [shift, ...shift.trailers]);
  const touched = new Set([...refused, ...[...defects, ...prestarts, ...units].map((entry) => entry.vehicle_id)]);

  return snapshot.items.map((vehicle) => {
    if (!touched.has(vehicle.id)) return vehicle;
    const its = (entries) => entries.filter((entry) => entry.vehicle_id === vehicle.id);
    const records = { defects: its(defects), prestarts: its(prestarts), shifts };
    return mergeVehicle(vehicle, records, refused.includes(vehicle.id));
  });
}

/** Whether anyone on this phone found the vehicle unfit and the server hasn't been told. */
export const hasUnsentCritical = (localRecords, vehicleId) =>
  Object.values(localRecords.defects).some((defect) => defect.vehicle_id === vehicleId && isUnsentCritical(defect));

/** Whether anything on this phone says that the vehicle is unfit. The list may lack it, or be missing altogether. */
export function isKnownUnfit(snapshot, localRecords, vehicleId) {
  const listed = snapshot?.items.find(({ id }) => id === vehicleId) ?? { id: vehicleId, faults: [], repairs: [] };
  const [vehicle] = fleetView({ seq: snapshot?.seq ?? 0, items: [listed] }, localRecords, null);
  return vehicle.condition === 'unfit';
}

/** Whether the vehicle has been archived since it was picked. A driver's list leaves archived ones out. */
export const isKnownArchived = (snapshot, vehicleId) =>
  Boolean(snapshot) && !snapshot.items.some(({ id, archived }) => id === vehicleId && !archived);

/** Whether the vehicle was on a shift when it was last loaded, and the member has not ended that shift since. */
export const isKnownInUse = (snapshot, localRecords, account, vehicleId) =>
  Boolean(snapshot) && fleetView(snapshot, localRecords, account).some(({ id, in_use }) => id === vehicleId && in_use);
