import { useLatestAlerts } from '../../hooks/alerts/useAlerts';
import AlertRow from '../Alerts/AlertRow';
import { Panel } from '../common';

const MOST_SHOWN = 3;

/** What has just happened, for a dashboard that is left open after the toasts have gone. */
export default function LatestAlerts() {
  const alerts = useLatestAlerts().data?.items.slice(0, MOST_SHOWN) ?? [];
  if (alerts.length === 0) return null;
  return (
    <Panel rows icon="notifications-outline" tone="accent" title="Latest alerts">
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </Panel>
  );
}
