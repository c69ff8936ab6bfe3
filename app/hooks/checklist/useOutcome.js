import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';

import { runVerdict } from '../../utils/runVerdict';
import { unansweredFaults } from '../../utils/vehicleFaults';
import useMyFaults from '../faults/useMyFaults';
import { useLocalRecords } from '../records/useKnownRecord';
import useStartShift from '../shifts/useStartShift';
import useFleet from '../vehicles/useFleet';

const HAPTICS = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

const oldestFirst = (a, b) => Date.parse(a.submitted_at) - Date.parse(b.submitted_at);

/** A filed run as it stands now, which keeps changing as the server answers. `checks` has the truck's first. */
export default function useOutcome(id) {
  const { prestarts, shifts } = useLocalRecords();
  const vehicles = useFleet().data?.vehicles;
  const myFaults = useMyFaults();
  const { canStart, start } = useStartShift();

  const run = prestarts.filter((prestart) => prestart.id === id || prestart.run_id === id).sort(oldestFirst);
  const defects = myFaults.filter((defect) => defect.item_id && run.some((check) => check.id === defect.prestart_id));
  const shift = shifts.find((record) => record.prestart_id === id || record.id === run[0]?.joins?.shift_id);
  const detailed = run.map((prestart) => {
    const vehicle = vehicles?.find((listed) => listed.id === prestart.vehicle_id);
    return {
      ...prestart,
      vehicle,
      isOnShift: [shift, ...(shift?.trailers ?? [])].some((part) => part?.prestart_id === prestart.id),
      stillOpen: unansweredFaults(vehicle ? [vehicle] : [], [...defects, ...prestart.defects]),
    };
  });
  const truck = detailed.find((check) => !check.towed);
  const trailers = detailed.filter((check) => check.towed);
  const verdict = run.length > 0 ? runVerdict(truck, trailers) : null;

  const haptic = HAPTICS[verdict?.tone];
  useEffect(() => void (haptic && Haptics.notificationAsync(haptic)), [haptic]);

  const lead = run.find((prestart) => prestart.id === truck?.id);
  return {
    verdict,
    shift,
    defects,
    checks: truck ? [truck, ...trailers] : trailers,
    startAgain: verdict?.tone === 'warning' && lead && canStart(lead) ? () => start(lead) : null,
  };
}
