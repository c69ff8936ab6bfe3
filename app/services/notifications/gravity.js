import { severityRank } from '@prestart/domain';

import { counted } from '../../utils/counted';

const STOPS_A_VEHICLE = ['vehicle_unfit', 'shift_unfit_vehicle'];
const GOOD_NEWS = ['fault_acknowledged', 'fault_resolved'];

/** Orders alerts by how badly somebody needs to know: faults by severity, and everything else below them. */
export function gravityOf({ kind, severity }) {
  if (STOPS_A_VEHICLE.includes(kind)) return severityRank('critical');
  return severityRank(GOOD_NEWS.includes(kind) ? null : severity);
}

export const isSerious = (alert) => gravityOf(alert) >= severityRank('major');

/** The gravest first, and otherwise in the order given. */
export const gravestFirst = (alerts) => [...alerts].sort((a, b) => gravityOf(b) - gravityOf(a));

/** One notice in place of many alerts. It names the gravest, and opens the Alerts list. */
export function summaryOf(alerts) {
  const [gravest] = gravestFirst(alerts);
  return {
    id: `summary-${gravest.id}`,
    isSummary: true,
    member_id: gravest.member_id,
    kind: gravest.kind,
    title: counted(alerts.length, 'more alert'),
    body: `Including ${gravest.title}`,
  };
}
