import { calendarDay, defectStepSchema, faultEventSchema, SEVERITY_LABELS } from '@prestart/domain';
import { useState } from 'react';

import useDecisionSheet from './useDecisionSheet';
import { RESOURCE } from '../../constants/resources';
import { addDefectEvent, stepDefect } from '../../services/api/defects.service';
import { showFailure, showToast } from '../../utils/toast';
import { useLatestAlerts, useMarkRead } from '../alerts/useAlertReads';
import useLeaveGuard from '../common/useLeaveGuard';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';

/** Sends the photos of an admin's notes and resolutions, once those are stored. Any that fail wait for `retry`. */
function useStepPhotoUploads(defectId) {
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

const AFFECTED = [RESOURCE.defects, RESOURCE.dashboard, RESOURCE.vehicles, RESOURCE.prestarts, RESOURCE.shifts];

/** An admin who has acted on a fault has no need to read that it was reported, or what their own act led to. */
function useMarkItsAlertsRead(defect) {
  const { refetch } = useLatestAlerts();
  const markRead = useMarkRead();
  return async () => {
    const reports = [defect, ...defect.repeats].map((report) => report.id);
    const alerts = (await refetch()).data?.items ?? [];
    const ids = alerts.filter((alert) => !alert.read_at && reports.includes(alert.defect_id)).map((alert) => alert.id);
    if (ids.length > 0) markRead.mutate({ ids });
  };
}

/** All that an admin can do about the fault on their screen: `acknowledge`, and a sheet for each other step. */
export default function useFaultDecisions(defect) {
  const options = { invalidates: AFFECTED, onSuccess: useMarkItsAlertsRead(defect) };
  const changeStatus = useRemoteAction((api, body) => stepDefect(api, defect.id, body), options);
  const addEvent = useRemoteAction((api, body) => addDefectEvent(api, defect.id, body), options);
  const uploads = useStepPhotoUploads(defect.id);

  const eventSheet = (initialValues, titleOf) => ({
    defect,
    initialValues: { ...initialValues, note: '' },
    schema: faultEventSchema,
    async send(body, photos) {
      await addEvent.mutateAsync(body);
      showToast({ title: titleOf(body) });
      uploads.send(body.client_id, photos);
    },
  });

  return {
    uploads,
    isAcknowledging: changeStatus.isPending,
    acknowledge: () =>
      changeStatus.mutate({ status: 'acknowledged', base_revision: defect.revision }, { onError: showFailure }),

    noting: useDecisionSheet({ ...eventSheet({ kind: 'note' }, () => 'Note added'), decides: false }),
    regrading: useDecisionSheet(
      eventSheet({ kind: 'regrade', severity: null }, ({ severity }) => `Changed to ${SEVERITY_LABELS[severity]}`),
    ),
    deferring: useDecisionSheet(
      eventSheet({ kind: 'defer', until: null }, ({ until }) => `Deferred until ${calendarDay(until)}`),
    ),
    resolving: useDecisionSheet({
      defect,
      initialValues: {
        status: 'resolved',
        outcome: 'repaired',
        duplicate_of: null,
        resolution_note: '',
        repaired_by: '',
        job_ref: '',
      },
      schema: defectStepSchema,
      async send({ repaired_by, job_ref, ...body }, photos) {
        const work = body.outcome === 'repaired' && { repaired_by, job_ref };
        const { returns_to_service, current_registration, timeline } = await changeStatus.mutateAsync({
          ...body,
          ...work,
        });
        showToast({ title: returns_to_service ? `${current_registration} is back in service` : 'Fault resolved' });
        uploads.send(timeline.find(({ step }) => step === 'resolved').id, photos);
      },
    }),
  };
}
