import { needsResponse, severityRank, worstFirst as worstFaultFirst, worstSeverity } from '@prestart/domain';

import { statusLook } from '../constants/statuses';

const rankOf = (vehicle) => severityRank(worstSeverity(vehicle.faults.map((fault) => fault.severity)));

/** For a vehicle from useFleetReadiness. */
export const isCheckMissing = ({ due_today, checked_today }) => due_today && !checked_today;

const recencyOf = (vehicle) => (isCheckMissing(vehicle) ? Number(Boolean(vehicle.last_checked_at)) : 2);

/** Active vehicles by their worst fault, then those due and never checked, and not today. Ties keep the server's order. */
export const worstFirst = (vehicles) =>
  vehicles.filter((vehicle) => !vehicle.archived).sort((a, b) => rankOf(b) - rankOf(a) || recencyOf(a) - recencyOf(b));

const NEVER_CHECKED = { label: 'Never checked', tone: 'neutral', icon: 'help-circle' };

/** A vehicle with no faults is called fit only once somebody has checked it. */
export const conditionLook = ({ condition, last_checked_at }) =>
  condition === 'fit' && !last_checked_at ? NEVER_CHECKED : statusLook('condition', condition);

/** How many vehicles have each look, the worst first. */
export const conditionCounts = (vehicles) =>
  [...['unfit', 'faulted', 'fit'].map((condition) => statusLook('condition', condition)), NEVER_CHECKED]
    .map((look) => ({ ...look, count: vehicles.filter((vehicle) => conditionLook(vehicle) === look).length }))
    .filter(({ count }) => count > 0);

/** Major and Critical faults that no admin has acknowledged: the worst first, then the longest waiting. */
export const unansweredFaults = (vehicles) =>
  vehicles
    .flatMap(({ registration, faults }) => faults.map((fault) => ({ ...fault, registration })))
    .filter((fault) => needsResponse(fault) && fault.severity !== 'minor')
    .sort(worstFaultFirst);
