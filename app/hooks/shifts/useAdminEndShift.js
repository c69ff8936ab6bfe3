import { adminEndSchema, isUnderWay } from '@prestart/domain';

import { endShift } from '../../services/api/shifts.service';
import { showToast } from '../../utils/toast';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import { useNoteSheet } from '../common/useSheetForm';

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
      await end.mutateAsync(values);
      showToast({ title: `${shift.registration} is free for the next driver` });
    },
  });
}
