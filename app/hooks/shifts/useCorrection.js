import { correctionSchema, formatReading } from '@prestart/domain';

import { RESOURCE } from '../../constants/resources';
import { correctShift } from '../../services/api/shifts.service';
import { showToast } from '../../utils/toast';
import useForm from '../common/useForm';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSheetForm from '../common/useSheetForm';

const NOT_SAVED = { tone: 'error', title: 'Your correction is not saved', message: 'Keep the app open.' };

/** The form in which a driver corrects their start reading, with or without signal. */
export function useStartCorrection(shift, onDone) {
  const { shifts } = useRuntime();
  return useForm({
    initialValues: { start_odometer: '', reason: 'Typed wrong' },
    schema: correctionSchema(shift),
    async onSubmit(values) {
      const { saved } = await shifts.correctStart(shift, values);
      const title = `Start reading is now ${formatReading(values.start_odometer, shift.meter)}`;
      showToast(saved ? { title } : NOT_SAVED);
      onDone();
    },
  });
}

/** The sheet in which an admin corrects either reading. One that is left blank stays as it is. */
export function useAdminCorrection(shift, onClose) {
  const client_id = useClientId();
  const correct = useRemoteAction((api, values) => correctShift(api, shift.id, { client_id, ...values }), {
    invalidates: [RESOURCE.shifts, RESOURCE.prestarts, RESOURCE.vehicles],
  });
  return useSheetForm({
    initialValues: { start_odometer: '', end_odometer: '', reason: '' },
    schema: correctionSchema(shift),
    onClose,
    async onSubmit(values) {
      await correct.mutateAsync(values);
      showToast({ title: 'Reading corrected' });
      onClose();
    },
  });
}
