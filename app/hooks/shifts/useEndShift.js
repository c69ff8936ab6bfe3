import { endReadingSchema, endsOf, formatReading, meterName, odometerWarning, trailersOn } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import useActiveShift from './useActiveShift';
import { elapsed } from '../../utils/durations';
import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import { useReportForms } from '../faults/useReportFault';

const NOT_SAVED = { tone: 'error', title: 'The end of your shift is not saved', message: 'Keep the app open.' };

function summaryOf(shift, reading, now) {
  const { start_at, start_odometer: start, meter } = shift;
  const used =
    start === null ? '' : `, and ${formatReading(reading - start, meter)} on the ${meterName(meter).toLowerCase()}`;
  const isImplausible = start !== null && odometerWarning(reading, start, meter);
  const warning = `That is a ${meter === 'hours' ? 'lot' : 'long way'}: check the reading.`;
  const trailers = trailersOn(shift).map((trailer) => trailer.registration);
  return [
    `${elapsed(start_at, now)} on shift${used}.`,
    isImplausible ? warning : 'Tracking will stop.',
    ...(trailers.length > 0 ? [`This also drops ${trailers.join(' and ')}.`] : []),
  ].join(' ');
}

/** The driver's end is the shift's last fact, and may have come too late to set its time. */
function outcomeOf(shift) {
  if (shift.status === 'ended' && endsOf(shift)[0].id === shift.facts.at(-1).id) return { title: 'Shift ended' };
  const title =
    shift.status === 'auto_closed' ? 'This shift was closed after 16 hours' : 'This shift had already ended';
  return { tone: 'info', title, message: 'Your end is kept on its record.' };
}

/** The end reading and its confirmation. A half-typed fault is asked about first. */
export default function useEndShift(id) {
  const navigation = useNavigation();
  const { shifts, faults, clock } = useRuntime();
  const confirm = useConfirm();
  const { shift, defects, isRunning } = useActiveShift(id);
  const { formOfShift, reopen } = useReportForms();
  const faultKey = formOfShift(id)?.key;
  const [isLeaving, setLeaving] = useState(false);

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
      message: summaryOf(shift, reading, clock.now()),
      confirmLabel: 'End shift now',
      cancelLabel: 'Not yet',
    });

  const form = useForm({
    initialValues: { end_odometer: '' },
    schema: endReadingSchema(shift ?? {}),
    revalidateOn: shift?.start_odometer,
    async onSubmit({ end_odometer }) {
      if (faultKey && !(await dropsFault())) return reopen(faultKey);
      if (!(await agrees(end_odometer))) return undefined;
      if (faultKey) faults.discard(faultKey);
      setLeaving(true);
      // The office may have ended it while the question was open, and the reading still counts.
      const ended = await shifts.end(end_odometer, shift);
      navigation.popToTop();
      if (!ended) return showToast({ tone: 'info', title: 'This shift had already ended' });
      return showToast(ended.saved ? outcomeOf(ended.shift) : NOT_SAVED);
    },
  });

  return { shift, defects, form, isOver: !isRunning && !isLeaving };
}
