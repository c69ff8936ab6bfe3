import useAlertToggles from '../../hooks/alerts/useAlertToggles';
import { Panel, SwitchRow } from '../common';

export default function AlertToggles() {
  const toggle = useAlertToggles();
  return (
    <Panel rows>
      <SwitchRow
        icon="warning-outline"
        title="Fault alerts"
        subtitle="New faults and reminders"
        {...toggle('notify_fault')}
      />
      <SwitchRow
        icon="time-outline"
        title="Shift alerts"
        subtitle="Starts, ends and auto-closes"
        {...toggle('notify_shift')}
      />
    </Panel>
  );
}
