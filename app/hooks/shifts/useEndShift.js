import { endOdometerSchema, groupDigits, odometerWarning } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import useMyShift from './useMyShift';
import { elapsed } from '../../utils/durations';
import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import useShiftFault from '../faults/useShiftFault';

const NOT_SAVED = { tone: 'error', title: 'The end of your shift is not saved', message: 'Keep the app open.' };

/** The end reading and its confirmation. A half-typed fault is asked about first. */
export default function useEndShift(id) {
  const navigation = useNavigation();
  const { shifts, clock } = useRuntime();
  const confirm = useConfirm();
  const { shift, defects, isRunning } = useMyShift(id);
  const fault = useShiftFault();
  const [isLeaving, setLeaving] = useState(false);
  const start = shift?.start_odometer ?? 0;

  const dropsFault = () =>
    confirm({
      title: 'Your fault is not reported yet',
      message: 'The office will only get what you report.',
      confirmLabel: 'End without it',
      cancelLabel: 'Finish the fault',
      destructive: true,
    });

  const agrees = (reading) =>
    confirm({
      title: `End your shift on ${shift.registration}?`,
      message: [
        `${elapsed(shift.start_at, clock.now())} on shift, and ${groupDigits(reading - start)} on the odometer.`,
        odometerWarning(reading, start) ? 'That is a long way: check the reading.' : 'Tracking will stop.',
      ].join(' '),
      confirmLabel: 'End shift now',
      cancelLabel: 'Not yet',
    });

  const form = useForm({
    initialValues: { end_odometer: '' },
    schema: endOdometerSchema(start),
    async onSubmit({ end_odometer }) {
      if (fault.isPutAside && !(await dropsFault())) return fault.open(shift);
      if (!(await agrees(end_odometer))) return undefined;
      fault.discard();
      setLeaving(true);
      // The office may have ended it while the question was open, and the reading still counts.
      const ended = await shifts.end(end_odometer, shift);
      navigation.popToTop();
      if (!ended) return showToast({ tone: 'info', title: 'This shift had already ended' });
      return showToast(ended.saved ? { title: 'Shift ended' } : NOT_SAVED);
    },
  });

  return { shift, defects, form, isOver: !isRunning && !isLeaving };
}
