import { SHIFT_REFUSALS, WORDS } from '@prestart/domain';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';

import { counted } from '../../utils/counted';
import { isUnsent } from '../../utils/isUnsent';
import useMyFaults from '../faults/useMyFaults';
import { useLocalRecords } from '../records/useKnownRecord';
import useStartShift from '../shifts/useStartShift';
import { useVehicle } from '../vehicles/useFleet';

const SECOND_TAP_MS = 600;

const FELT = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

/** The answer to the driver's one question: may I drive? */
function verdictOf(prestart, vehicle) {
  const { status, starting, shift, shift_refused, registration, fault_count } = prestart;
  const becameUnfit = shift && vehicle?.condition === 'unfit';
  if (status === 'unfit' || becameUnfit || (!shift && shift_refused === 'vehicle_unfit')) {
    const isNews = status === 'unfit' && isUnsent(prestart);
    const lines = [
      `Do not drive ${registration}.`,
      !shift && 'No shift has started.',
      isNews && 'The office does not know yet.',
    ];
    const message = lines.filter(Boolean).join('\n');
    return { tone: 'error', icon: 'hand-left', title: WORDS.vehicleUnfit, message };
  }
  if (shift) {
    const started = { icon: 'checkmark', title: 'Shift started' };
    if (fault_count === 0) return { ...started, tone: 'success', message: `${registration} passed.\nDrive safely.` };
    return {
      ...started,
      tone: 'warning',
      message: `${registration} has ${counted(fault_count, 'fault')}.\nDrive with care.`,
    };
  }
  if (starting) return { tone: 'accent', title: 'Starting your shift…', message: 'This takes 3 seconds at most.' };
  return {
    tone: 'warning',
    icon: 'pause',
    title: SHIFT_REFUSALS[shift_refused] ?? 'No shift has started',
    message: shift_refused ? 'Your check is kept, but no shift has started.' : 'Your check is kept.',
  };
}

/** A filed pre-start as it stands now. It keeps changing as the server answers. */
export default function useOutcome(id) {
  const prestart = useLocalRecords().prestarts.find((record) => record.id === id);
  const vehicle = useVehicle(prestart?.vehicle_id);
  const myFaults = useMyFaults();
  const { canStart, start } = useStartShift();
  const verdict = prestart && verdictOf(prestart, vehicle);

  const felt = FELT[verdict?.tone];
  useEffect(() => void (felt && Haptics.notificationAsync(felt)), [felt]);

  // "Done" is where Submit was, and a glove's second tap must not dismiss "Do not drive" unread.
  const [canLeave, setCanLeave] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanLeave(true), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    canLeave,
    prestart,
    vehicle,
    verdict,
    defects: myFaults.filter((defect) => defect.prestart_id === id && defect.item_id),
    startAgain: verdict?.tone === 'warning' && canStart(prestart) ? () => start(prestart) : null,
  };
}
