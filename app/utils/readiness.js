import { severityRank, worstSeverity } from '@prestart/domain';

const rankOf = (vehicle) => severityRank(worstSeverity(vehicle.faults.map((fault) => fault.severity)));

/** Active vehicles by their worst fault, then those not checked today. Ties keep the server's order, by registration. */
export const worstFirst = (vehicles) =>
  vehicles
    .filter((vehicle) => !vehicle.archived)
    .sort((a, b) => rankOf(b) - rankOf(a) || Number(a.checked_today) - Number(b.checked_today));

/** Open, or reported as worse since it was acknowledged. */
export const needsAcknowledging = (fault) => fault.status === 'open' || Boolean(fault.worsened);

/** Major and Critical faults that no admin has acknowledged: the worst first, then the longest waiting. */
export const unansweredFaults = (vehicles) =>
  vehicles
    .flatMap(({ registration, faults }) => faults.map((fault) => ({ ...fault, registration })))
    .filter((fault) => needsAcknowledging(fault) && fault.severity !== 'minor')
    .sort((a, b) => severityRank(b.severity) - severityRank(a.severity) || a.created_at.localeCompare(b.created_at));
