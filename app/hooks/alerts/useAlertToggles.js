import { useState } from 'react';

import { getAlertRoutes } from '../../services/api/alerts.service';
import { showFailure } from '../../utils/toast';
import useProfileChange from '../account/useProfileChange';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

const LAST_LISTENER = {
  title: 'Nobody would hear about faults',
  message: 'You are the last admin with fault alerts on. Without them, even a Critical fault alerts no one.',
  confirmLabel: 'Turn off anyway',
  cancelLabel: 'Keep them on',
  destructive: true,
};

/** An admin's alert preferences, each by its name. A switch moves at once, and moves back if the change fails. */
export default function useAlertToggles() {
  const { api } = useRuntime();
  const { member } = useSession();
  const confirm = useConfirm();
  const change = useProfileChange();
  const [wanted, setWanted] = useState({});

  const mayStopFaults = async () => (await getAlertRoutes(api)).fault_recipients > 1 || confirm(LAST_LISTENER);

  async function set(toggle, on) {
    if (wanted[toggle] !== undefined) return;
    setWanted((before) => ({ ...before, [toggle]: on }));
    try {
      if (on || toggle !== 'notify_fault' || (await mayStopFaults())) await change.mutateAsync({ [toggle]: on });
    } catch (error) {
      showFailure(error);
    }
    setWanted((before) => ({ ...before, [toggle]: undefined }));
  }

  return (toggle) => ({ value: wanted[toggle] ?? member[toggle], onChange: (on) => set(toggle, on) });
}
