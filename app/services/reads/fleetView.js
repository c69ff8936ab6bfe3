import { faultsWithReports, isUnderWay, latestReading, vehicleCondition } from '@prestart/domain';

function readingsOf(prestarts, shifts) {
  return [
    ...prestarts.map(({ submitted_at, odometer }) => [submitted_at, odometer]),
    ...shifts.map(latestReading).map(({ at, odometer }) => [at, odometer]),
  ].sort(([a], [b]) => Date.parse(a) - Date.parse(b));
}

/** The vehicles that the server has called unfit since its list was asked for. */
const refusedSince = (seq, localRecords) =>
  Object.values(localRecords.prestarts)
    .filter((prestart) => prestart.unfit_seq > seq)
    .map((prestart) => prestart.vehicle_id);

/** One of the server's vehicles with the records laid over it that it doesn't reflect yet. */
function mergeVehicle(vehicle, { defects, prestarts, shifts }, wasRefused) {
  const reports = [...defects].sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
  const faults = faultsWithReports(vehicle, reports);
  // A shift that ended before the vehicle's latest check, as one given a late reading may have, is old news.
  const latest = shifts.filter(({ end_at }) => !(Date.parse(end_at) < Date.parse(vehicle.last_checked_at)));
  const seen = prestarts.flatMap((prestart) => (prestart.repairs_seen ?? []).map((repair) => repair.id));
  return {
    ...vehicle,
    faults,
    condition: wasRefused ? 'unfit' : vehicleCondition(faults.map((fault) => fault.severity)),
    repairs: vehicle.repairs.filter((repair) => !seen.includes(repair.id)),
    last_odometer: readingsOf(prestarts, latest).at(-1)?.[1] ?? vehicle.last_odometer,
    in_use: latest.length > 0 ? latest.some(isUnderWay) : vehicle.in_use,
  };
}

/**
 * The server's vehicles with what this phone knows and the server's list doesn't yet. Of other members' work on
 * this phone, only a Critical fault shows: it makes the vehicle unfit for everyone.
 * @param {{items: object[], seq: number}} snapshot `seq` is the local records' count when the list was asked for
 */
export function fleetView(snapshot, localRecords, account) {
  const news = (table) =>
    Object.values(table).filter((entry) => entry.sent_seq == null || entry.sent_seq > snapshot.seq);
  const isMine = (entry) => entry.account === account;
  const defects = news(localRecords.defects).filter(
    (defect) => defect.status !== 'resolved' && !defect.relayed && (isMine(defect) || defect.severity === 'critical'),
  );
  const prestarts = news(localRecords.prestarts).filter(isMine);
  const shifts = news(localRecords.shifts).filter(isMine);
  const refused = refusedSince(snapshot.seq, localRecords);
  const touched = new Set([...refused, ...[...defects, ...prestarts, ...shifts].map((entry) => entry.vehicle_id)]);

  return snapshot.items.map((vehicle) => {
    if (!touched.has(vehicle.id)) return vehicle;
    const its = (entries) => entries.filter((entry) => entry.vehicle_id === vehicle.id);
    const records = { defects: its(defects), prestarts: its(prestarts), shifts: its(shifts) };
    return mergeVehicle(vehicle, records, refused.includes(vehicle.id));
  });
}

/** Whether anyone on this phone found the vehicle unfit and the server hasn't been told. */
export const hasUnsentCritical = (localRecords, vehicleId) =>
  Object.values(localRecords.defects).some(
    (defect) => defect.vehicle_id === vehicleId && defect.severity === 'critical' && !defect.sent_at && !defect.relayed,
  );

/** Whether anything on this phone says that the vehicle is unfit. The list may lack it, or be missing altogether. */
export function isKnownUnfit(snapshot, localRecords, vehicleId) {
  const listed = snapshot?.items.find(({ id }) => id === vehicleId) ?? { id: vehicleId, faults: [], repairs: [] };
  const [vehicle] = fleetView({ seq: snapshot?.seq ?? 0, items: [listed] }, localRecords, null);
  return vehicle.condition === 'unfit';
}

/** Whether the vehicle has been archived since it was picked. A driver's list leaves archived ones out. */
export const isKnownArchived = (snapshot, vehicleId) =>
  Boolean(snapshot) && !snapshot.items.some(({ id, archived }) => id === vehicleId && !archived);
