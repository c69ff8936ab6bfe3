import { alertPriority, severityRank } from '@prestart/domain';

import { counted } from '../../utils/counted';

export const isSerious = (alert) => alertPriority(alert) >= severityRank('major');

/** The most urgent first, and otherwise in the order given. */
export const mostUrgentFirst = (alerts) => [...alerts].sort((a, b) => alertPriority(b) - alertPriority(a));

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
