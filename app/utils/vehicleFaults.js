import { calendarDay, severityRank, worstFirst } from '@prestart/domain';

import { isUnsent } from './isUnsent';

/** "Brakes: Pedal goes to the floor" */
export const faultLine = ({ item_label, description }) => (item_label ? `${item_label}: ${description}` : description);

/** The fault that keeps a vehicle off the road, or undefined. */
export const groundingFault = (vehicle) => vehicle?.faults.find((fault) => fault.severity === 'critical');

/** A fault's checklist item, or that it has none. */
export const placeOf = ({ item_label, shift_id }) => item_label ?? (shift_id ? 'During a shift' : 'Outside a check');

/** "Deferred until 12 Jan 2027: Parts ordered" */
export const deferralLine = ({ deferred_until, deferral_note }) =>
  [`Deferred until ${calendarDay(deferred_until)}`, deferral_note].filter(Boolean).join(': ');

/** The unresolved faults of some vehicles that none of `reports` is or repeats, worst first, each with its `vehicle`. */
export const unansweredFaults = (vehicles, reports) =>
  vehicles
    .flatMap((vehicle) => vehicle.faults.map((fault) => ({ ...fault, vehicle })))
    .filter((fault) => !reports.some(({ id, repeat_of }) => fault.id === id || fault.id === repeat_of))
    .sort(worstFirst);

const isUnresolved = (report) => report.status !== 'resolved';

/** Sorts a driver's own reports: the unresolved first, the worst of those first, and then what the office lacks. */
export const mostPressingFirst = (a, b) =>
  isUnresolved(b) - isUnresolved(a) || severityRank(b.severity) - severityRank(a.severity) || isUnsent(b) - isUnsent(a);
