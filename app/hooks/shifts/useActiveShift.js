import { isUnderWay } from '@prestart/domain';

import useMyFaults from '../faults/useMyFaults';
import { useLocalRecords } from '../records/useKnownRecord';

/** One of this phone's shifts, which may be ended elsewhere while a screen shows it, with the faults found during it. */
export default function useActiveShift(id) {
  const shift = useLocalRecords().shifts.find((record) => record.id === id);
  const defects = useMyFaults().filter((defect) => defect.shift_id === id && !defect.item_id);
  return { shift, defects, isRunning: Boolean(shift) && isUnderWay(shift) };
}
