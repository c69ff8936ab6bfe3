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

/** Sorts faults: the most serious first, and then the oldest. */
export const worstFirst = (a, b) =>
  severityRank(b.severity) - severityRank(a.severity) || Date.parse(a.created_at) - Date.parse(b.created_at);

/** How a fault was resolved, with the words for each. Only `repaired` says that any work was done. */
export const OUTCOME_LABELS = Object.freeze({
  repaired: 'Repaired',
  no_repair_needed: 'No repair needed',
  duplicate: 'Duplicate',
});

export const OUTCOMES = Object.freeze(Object.keys(OUTCOME_LABELS));

/** Whether no admin has responded since it was reported, got worse, or came to the end of its deferral. */
export const needsResponse = (fault) => fault.status === 'open' || Boolean(fault.worsened || fault.overdue);

export const LONGEST_DEFERRAL_DAYS = 365;
