import { autoCloseTime, SECOND } from '@prestart/domain';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { rereadLocationLevel, useLocationLevel } from './useLocationAccess';
import { selectActiveShift } from '../../redux/selectors';
import { tracker } from '../../services/location/tracker';
import useNow from '../common/useNow';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

/** Location can be switched off from the quick settings, without the app ever leaving the front. */
const RECHECK_MS = 15 * SECOND;

/** Keeps tracking in step with the shift, the session and the permission: at launch, on return, and on any change. */
export default function useShiftTracker() {
  const { clock } = useRuntime();
  const { status, account, server } = useSession();
  const shift = useSelector(selectActiveShift);
  const { level } = useLocationLevel();
  const clockOffset = useSelector(clock.offset);
  const now = useNow(RECHECK_MS);
  const [returns, countReturn] = useReducer((count) => count + 1, 0);

  const startAt = shift && Date.parse(shift.start_at);
  const stopAt = shift && Date.parse(autoCloseTime(shift.start_at));
  const shiftId = status === 'member' && shift && now < stopAt ? shift.id : null;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') rereadLocationLevel().then(countReturn);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (shiftId) rereadLocationLevel();
  }, [shiftId, now]);

  useEffect(() => {
    tracker.follow(shiftId && { shiftId, account, server, clockOffset, startAt, stopAt });
  }, [shiftId, account, server, clockOffset, startAt, stopAt]);

  useEffect(() => {
    if (!shiftId) tracker.listen(null);
    else if (level) tracker.listen(level);
    return () => void tracker.release();
  }, [shiftId, level, returns]);
}
