import { useCallback, useEffect, useState } from 'react';

import { NewerStoreError } from '../../redux/store';
import { claimWindow } from '../../services/device/singleWindow';
import { holdRuntime } from '../../services/sharedRuntime';

/**
 * Holds the runtime for as long as the app is on screen.
 * @returns {{runtime?: object, halted?: 'unreadable'|'newerRelease'|'otherWindow', relaunch: () => void}} neither
 *   while starting
 */
export default function useLaunch() {
  const [launch, setLaunch] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const { starting, release } = holdRuntime();
    const leaveWindow = claimWindow(() => halt('otherWindow'));
    let over = false;
    function finish() {
      over = true;
      leaveWindow();
      release();
    }
    function halt(halted) {
      if (!over) setLaunch({ halted });
      finish();
    }
    starting.then(
      (runtime) => over || setLaunch({ runtime }),
      (error) => halt(error instanceof NewerStoreError ? 'newerRelease' : 'unreadable'),
    );
    return finish;
  }, [attempt]);

  const relaunch = useCallback(() => {
    setLaunch({});
    setAttempt((count) => count + 1);
  }, []);
  return { ...launch, relaunch };
}
