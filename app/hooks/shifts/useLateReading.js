import { endReadingSchema, formatReading, odometerWarning } from '@prestart/domain';

import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import useSheetForm from '../common/useSheetForm';

const NOT_SAVED = { tone: 'error', title: 'Your reading is not saved', message: 'Keep the app open.' };

/** The sheet in which a driver gives the end reading of a shift that was closed without one. */
export default function useLateReading(shift, onClose) {
  const { shifts } = useRuntime();
  const confirm = useConfirm();
  const start = shift.start_odometer;

  const confirmReading = (reading) =>
    confirm({
      title: `${formatReading(reading - start, shift.meter)} in one shift?`,
      message: `That is a ${shift.meter === 'hours' ? 'lot' : 'long way'}. Once it is saved, only an admin can correct it.`,
      confirmLabel: 'Save it',
      cancelLabel: 'Change it',
    });

  return useSheetForm({
    initialValues: { end_odometer: '' },
    schema: endReadingSchema(shift),
    revalidateOn: start,
    onClose,
    async onSubmit({ end_odometer }) {
      if (odometerWarning(end_odometer, start, shift.meter) && !(await confirmReading(end_odometer))) return;
      const added = await shifts.addReading(shift, end_odometer);
      onClose();
      if (!added) showToast({ tone: 'info', title: 'This shift already has its reading' });
      else showToast(added.saved ? { title: 'End reading saved' } : NOT_SAVED);
    },
  });
}
