import { adminEndSchema, endsOf, isUnderWay } from '@prestart/domain';

import { endShift } from '../../services/api/shifts.service';
import { showToast } from '../../utils/toast';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import { useNoteSheet } from '../common/useSheetForm';

const TOO_LATE = { tone: 'info', title: 'This shift had already ended', message: 'Your reason is kept on its record.' };

/** The sheet in which an admin ends a shift that its driver forgot. */
export default function useAdminEndShift(shift) {
  const { refresh } = useRuntime();
  const client_id = useClientId();
  // The shift may be the admin's own, which this phone is tracking, so everything is reloaded.
  const end = useRemoteAction((api, { reason }) => endShift(api, shift.id, { client_id, reason }), {
    onSuccess: refresh,
  });
  return useNoteSheet({
    needed: isUnderWay(shift),
    initialValues: { reason: '' },
    schema: adminEndSchema,
    async onSubmit(values) {
      const ended = await end.mutateAsync(values);
      const hasCounted = ended.status === 'ended' && endsOf(ended)[0].id === client_id;
      showToast(hasCounted ? { title: `${shift.registration} is free for the next driver` } : TOO_LATE);
    },
  });
}
