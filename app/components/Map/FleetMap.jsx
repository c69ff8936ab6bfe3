import { POINT_RULES, SECOND } from '@prestart/domain';

import MapFrame from './MapFrame';
import Sketch from './Sketch';
import useNow from '../../hooks/common/useNow';
import { ago } from '../../utils/durations';

/** After this many missed points, a mark may be far from its vehicle. */
const STALE_MS = 5 * POINT_RULES.everyMs;

export const positionTone = ({ recorded_at }, now) => (now - Date.parse(recorded_at) > STALE_MS ? 'warning' : 'accent');

/** The dashboard's drivers at their last positions, each with its age. Nothing when none has a position. */
export default function FleetMap({ drivers, onOpen, height = 280 }) {
  const now = useNow(15 * SECOND);
  const marks = drivers
    .filter((driver) => driver.position)
    .map((driver) => {
      const { lat, lng, recorded_at } = driver.position;
      const age = ago(recorded_at, now);
      return {
        id: driver.shift_id,
        lat,
        lng,
        title: driver.driver_name,
        detail: age,
        name: `${driver.driver_name}, ${age}, on the map`,
        tone: positionTone(driver.position, now),
        onPress: () => onOpen(driver),
      };
    });

  if (marks.length === 0) return null;
  const draw = (area) => <Sketch label="Map of drivers on shift" marks={marks} {...area} />;
  return <MapFrame height={height} map={{ marks }} draw={draw} />;
}
