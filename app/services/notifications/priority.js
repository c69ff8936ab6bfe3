import { severityRank } from '@prestart/domain';

import { counted } from '../../utils/counted';

const STOPS_A_VEHICLE = ['vehicle_unfit', 'shift_unfit_vehicle'];
const GOOD_NEWS = ['fault_acknowledged', 'fault_resolved'];

/** Orders alerts by how badly somebody needs to know: faults by severity, and everything else below them. */
export function priorityOf({ kind, severity }) {
  if (STOPS_A_VEHICLE.includes(kind)) return severityRank('critical');
  return severityRank(GOOD_NEWS.includes(kind) ? null : severity);
}

export const isSerious = (alert) => priorityOf(alert) >= severityRank('major');

/** The most urgent first, and otherwise in the order given. */
export const mostUrgentFirst = (alerts) => [...alerts].sort((a, b) => priorityOf(b) - priorityOf(a));

/** One notice in place of many alerts. It names the most urgent, and opens the Alerts list. */
export function summaryOf(alerts) {
  const [first] = mostUrgentFirst(alerts);
  return {
    id: `summary-${first.id}`,
    isSummary: true,
    member_id: first.member_id,
    kind: first.kind,
    title: counted(alerts.length, 'more alert'),
    body: `Including ${first.title}`,
  };
}
