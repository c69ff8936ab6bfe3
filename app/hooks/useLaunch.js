import { useCallback, useEffect, useState } from 'react';

import { claimWindow } from '../services/device/singleWindow';
import { thisPhone } from '../services/device/thisPhone';
import { startRuntime } from '../services/runtime';

/**
 * Starts the runtime, and stops it when the app goes away.
 * @returns {{runtime?: object, halted?: 'unreadable'|'otherWindow', relaunch: () => void}} neither while starting
 */
export default function useLaunch() {
  const [launch, setLaunch] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const device = thisPhone();
    const starting = startRuntime(device);
    let over = false;
    const finish = (next) => {
      over = true;
      release();
      starting.then((runtime) => runtime.stop()).catch(() => {});
      if (next) setLaunch(next);
    };
    const release = claimWindow(() => finish({ halted: 'otherWindow' }));
    starting.then(
      (runtime) => over || setLaunch({ runtime }),
      (error) => {
        device.report(error);
        if (!over) finish({ halted: 'unreadable' });
      },
    );
    return () => finish();
  }, [attempt]);

  const relaunch = useCallback(() => {
    setLaunch({});
    setAttempt((count) => count + 1);
  }, []);
  return { ...launch, relaunch };
}
