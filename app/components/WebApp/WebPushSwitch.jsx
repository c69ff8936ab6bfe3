import useWebPush from '../../hooks/webApp/useWebPush';
import { Panel, SwitchRow } from '../common';

export default function WebPushSwitch() {
  const { isOffered, ...state } = useWebPush();
  if (!isOffered) return null;
  return (
    <Panel rows>
      <SwitchRow
        icon="notifications-outline"
        title="Ring when the app is closed"
        subtitle="On this device. Alerts go, encrypted, through your browser’s push service."
        {...state}
      />
    </Panel>
  );
}
