import { defectStepSchema } from '@prestart/domain';

import { RESOURCE } from '../../constants/resources';
import { getDefect, stepDefect } from '../../services/api/defects.service';
import { showFailure, showToast } from '../../utils/toast';
import { useLatestAlerts, useMarkRead } from '../alerts/useAlerts';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import { useNoteSheet } from '../common/useSheetForm';
import useKnownRecord from '../records/useKnownRecord';

/** To the office a fault and its repeats are one job, so an alert about a repeat opens the first report. */
async function getWholeFault(api, id) {
  const defect = await getDefect(api, id);
  return defect.repeat_of ? getDefect(api, defect.repeat_of) : defect;
}

export default function useDefectDetail(id) {
  const { isAdmin } = useSession();
  const query = useKnownRecord(RESOURCE.defects, id, isAdmin ? getWholeFault : getDefect);
  const defect = query.data;

  const alerts = useLatestAlerts().data?.items ?? [];
  const markRead = useMarkRead();
  /** An admin who has acted on a fault has no need to read that it was reported. */
  function markItsAlertsRead() {
    const reports = [defect, ...(defect.repeats ?? [])].map((report) => report.id);
    const ids = alerts.filter((alert) => !alert.read_at && reports.includes(alert.defect_id)).map((alert) => alert.id);
    if (ids.length > 0) markRead.mutate({ ids });
  }

  const step = useRemoteAction((api, change) => stepDefect(api, id, { ...change, base_revision: defect.revision }), {
    invalidates: [RESOURCE.defects, RESOURCE.dashboard, RESOURCE.vehicles, RESOURCE.prestarts, RESOURCE.shifts],
    onSuccess: markItsAlertsRead,
  });

  const resolving = useNoteSheet({
    needed: defect?.status !== 'resolved',
    initialValues: { status: 'resolved', resolution_note: '' },
    schema: defectStepSchema,
    async onSubmit(change) {
      const { returns_to_service, registration } = await step.mutateAsync(change);
      showToast({ title: returns_to_service ? `${registration} is back in service` : 'Fault resolved' });
    },
  });

  return {
    query,
    defect,
    canAct: isAdmin && Boolean(defect?.received_at) && defect.status !== 'resolved',
    acknowledge: () => step.mutate({ status: 'acknowledged' }, { onError: showFailure }),
    isStepping: step.isPending,
    resolving,
    refresh: useRuntime().refresh,
  };
}
