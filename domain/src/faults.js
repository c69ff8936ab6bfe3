/** From least to most serious. */
export const SEVERITIES = Object.freeze(['minor', 'major', 'critical']);

/** In the only order that a defect may pass through them. */
export const DEFECT_STATUSES = Object.freeze(['open', 'acknowledged', 'resolved']);

export const severityRank = (severity) => SEVERITIES.indexOf(severity);

/** The most serious of some severities, or null when there are none. */
export const worstSeverity = (severities) =>
  severities.reduce((worst, next) => (severityRank(next) > severityRank(worst) ? next : worst), null);

/** `fit`, `faulted` or `unfit`, from the severities of a vehicle's unresolved faults. */
export function vehicleCondition(severities) {
  if (severities.includes('critical')) return 'unfit';
  return severities.length > 0 ? 'faulted' : 'fit';
}
