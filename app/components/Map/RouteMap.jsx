import { isAccurate } from '@prestart/domain';
import { useMemo } from 'react';

import useCompanyTime from '../../hooks/common/useCompanyTime';
import { NothingHere } from '../common';
import MapFrame from './MapFrame';
import Sketch from './Sketch';

/** A shift's points, oldest first, with its first and last marked. `live` is for a shift that is still under way. */
export default function RouteMap({ points, live, emptyText = 'No location was recorded.', height = 260 }) {
  const { time } = useCompanyTime();
  const route = useMemo(() => points.filter(isAccurate), [points]);
  const marks = useMemo(() => {
    const mark = (title, tone, { lat, lng, recorded_at }) => {
      const detail = time(recorded_at);
      return { id: title, lat, lng, title, detail, tone, name: `${title}, ${detail}` };
    };
    return [
      // A live track may hold only the latest part of a long shift.
      route.length > 1 && mark(live ? 'From' : 'Start', 'neutral', route[0]),
      route.length > 0 && mark(live ? 'Latest' : 'End', 'accent', route.at(-1)),
    ].filter(Boolean);
  }, [route, live, time]);

  if (route.length === 0) {
    return (
      <NothingHere icon="map-outline" tone="neutral" title={live ? 'No route yet' : 'No route'} message={emptyText} />
    );
  }
  const map = { route, marks };
  return <MapFrame height={height} map={map} draw={(area) => <Sketch label="Route map" {...map} {...area} />} />;
}
