import { useCallback, useEffect, useState } from 'react';

import { onForegroundChange } from '../services/device/network';
import { pushGateway } from '../services/notifications/pushGateway';

/** Whether this device may show notifications (a PushGateway permission; null until known), and a way to ask. */
export default function useNotificationAccess() {
  const [permission, setPermission] = useState(null);
  const check = useCallback(() => pushGateway.permission().then(setPermission), []);

  useEffect(() => {
    check();
    return onForegroundChange(check);
  }, [check]);

  return { permission, ask: () => pushGateway.askPermission().then(check) };
}
