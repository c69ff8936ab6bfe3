import { isUnderWay } from '@prestart/domain';

import useTracking from './useTracking';
import { RESOURCE } from '../../constants/resources';
import { listPoints } from '../../services/api/shifts.service';
import useRemote, { useLiveInterval } from '../common/useRemote';

/** A shift's points as a read: the server's, then any newer ones that are still on this phone. */
export default function useRoutePoints(shift) {
  const interval = useLiveInterval();
  const onServer = Boolean(shift.received_at);
  const query = useRemote([RESOURCE.points, shift.id], (api) => listPoints(api, shift.id), {
    enabled: onServer,
    refetchInterval: isUnderWay(shift) && interval,
  });
  const own = useTracking(shift).points;
  if (onServer && !query.data && own.length === 0) return query;

  const stored = query.data?.items ?? [];
  const last = stored.at(-1)?.recorded_at ?? '';
  return { ...query, data: { items: [...stored, ...own.filter((point) => point.recorded_at > last)] } };
}
