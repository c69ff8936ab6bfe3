import { autoCloseTime, MINUTE, SECOND } from '@prestart/domain';
import { useEffect, useState } from 'react';

import { useLocationLevel } from './useLocationAccess';
import { crashReporter } from '../../services/crash/crashReporter';
import { pointStore } from '../../services/location/pointStore';
import useNow from '../common/useNow';

/** A point is due every minute, so one may be missed, as in a tunnel, and two are worth saying. */
const QUIET_AFTER = 2 * MINUTE;
const NO_POINTS = [];

function useRecentPoints(shiftId, limit) {
  const [track, setTrack] = useState(null);
  useEffect(() => {
    if (!shiftId) return undefined;
    let wanted = true;
    const load = () =>
      pointStore.recent(shiftId, limit).then((points) => wanted && setTrack({ shiftId, points }), crashReporter.record);
    const unsubscribe = pointStore.subscribe(load);
    load();
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [shiftId, limit]);
  return track && track.shiftId === shiftId ? track.points : NO_POINTS;
}

/**
 * The driver's own recent track, and whether it is growing. That is judged by the last point, since a task that is
 * registered may still get no fixes.
 * @returns {{status: 'tracking'|'searching'|'unavailable'|'stopped', points: object[]}}
 */
export default function useTracking(shift, limit = 1000) {
  const points = useRecentPoints(shift?.id, limit);
  const { level, isAvailable } = useLocationLevel();
  const now = useNow(15 * SECOND);
  const lastFixAt = points.at(-1)?.recorded_at;

  let status = lastFixAt && now - Date.parse(lastFixAt) < QUIET_AFTER ? 'tracking' : 'searching';
  if (level && !isAvailable) status = 'unavailable';
  if (!shift || now >= Date.parse(autoCloseTime(shift.start_at))) status = 'stopped';
  return { status, points };
}
