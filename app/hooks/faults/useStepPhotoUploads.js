import { useState } from 'react';

import { RESOURCE } from '../../constants/resources';
import useLeaveGuard from '../common/useLeaveGuard';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';

/** Sends the photos of an admin's notes and resolutions, once those are stored. Any that fail wait for `retry`. */
export default function useStepPhotoUploads(defectId) {
  const { photos } = useRuntime();
  const [unsent, setUnsent] = useState([]);
  useLeaveGuard(unsent.length > 0);

  const upload = useRemoteAction(
    async (api, batch) => {
      for (const photo of batch) {
        await photos.sendHeld(api, `/defects/${defectId}/events/${photo.stepId}`, photo.name);
        setUnsent((before) => before.filter((each) => each !== photo));
      }
    },
    { invalidates: [RESOURCE.defects] },
  );

  return {
    count: unsent.length,
    isSending: upload.isPending,
    error: upload.error,
    retry: () => upload.mutate(unsent),
    send(stepId, names) {
      const batch = names.map((name) => ({ stepId, name }));
      if (batch.length === 0) return;
      setUnsent((before) => [...before, ...batch]);
      upload.mutate(batch);
    },
  };
}
