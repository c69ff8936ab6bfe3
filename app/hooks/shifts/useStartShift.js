import { startRefusal, toIso } from '@prestart/domain';
import { useSelector } from 'react-redux';

import useInUseWarning from './useInUseWarning';
import { selectActiveShift } from '../../redux/selectors';
import useNow from '../common/useNow';
import useRuntime from '../common/useRuntime';
import useLocationAccess from '../location/useLocationAccess';

const FINAL_REFUSALS = ['vehicle_towed', 'prestart_used', 'prestart_expired', 'prestart_superseded'];

/** Starting a shift from a pre-start that was saved without one. The server may still refuse one that `canStart`. */
export default function useStartShift() {
  const { shifts } = useRuntime();
  const { isAvailable } = useLocationAccess();
  const shift = useSelector(selectActiveShift);
  const tryWithWarning = useInUseWarning();
  const at = toIso(useNow());
  return {
    canStart: (prestart) =>
      !FINAL_REFUSALS.includes(prestart.shift_refused) &&
      prestart.sync !== 'attention' &&
      !startRefusal({
        at,
        prestart,
        vehicleTowed: prestart.towed,
        driverBusy: !!shift,
        prestartUsed: !!prestart.shift,
      }),
    start: (prestart) =>
      tryWithWarning(prestart, (evenIfInUse) =>
        shifts.start(prestart, { locationAvailable: isAvailable, evenIfInUse }),
      ),
  };
}
