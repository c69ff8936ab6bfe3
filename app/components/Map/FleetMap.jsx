import { POINT_RULES, SECOND } from '@prestart/domain';
import { useState } from 'react';

import MapFrame from './MapFrame';
import Sketch from './Sketch';
import useNow from '../../hooks/common/useNow';
import { counted } from '../../utils/counted';
import { ago } from '../../utils/durations';
import { ChoiceSheet } from '../common';

/** After this many missed points, a mark may be far from its vehicle. */
const STALE_MS = 5 * POINT_RULES.everyMs;

export const positionTone = ({ recorded_at }, now) => (now - Date.parse(recorded_at) > STALE_MS ? 'warning' : 'accent');

/**
 * The dashboard's drivers at their last positions, each with its age. Those too close to tell apart share one mark,
 * which opens a list of them. Nothing when none has a position.
 */
export default function FleetMap({ drivers, onOpen, height = 280 }) {
  const now = useNow(15 * SECOND);
  const [listedIds, setListedIds] = useState([]);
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
        registration: driver.registration,
        tone: positionTone(driver.position, now),
        onPress: () => onOpen(driver),
      };
    });

  function merge(group) {
    const stale = group.filter(({ tone }) => tone === 'warning').length;
    const title = counted(group.length, 'driver');
    const detail = stale > 0 ? `${stale} out of date` : 'Show list';
    const name = `${title}, ${detail}, on the map`;
    const tone = stale > 0 ? 'warning' : 'accent';
    return { ...group[0], title, detail, name, tone, onPress: () => setListedIds(group.map(({ id }) => id)) };
  }

  if (marks.length === 0) return null;
  const map = { marks, merge };
  const listed = marks.filter(({ id }) => listedIds.includes(id));
  return (
    <>
      <MapFrame
        height={height}
        map={map}
        draw={(area) => <Sketch label="Map of drivers on shift" {...map} {...area} />}
      />
      <ChoiceSheet
        open={listed.length > 0}
        title={`${counted(listed.length, 'driver')} in this area`}
        options={listed.map((mark) => ({
          value: mark.id,
          label: mark.title,
          subtitle: `${mark.registration} · Seen ${mark.detail}`,
          icon: 'person',
          tone: mark.tone,
        }))}
        onChoose={(chosen) => listed.find(({ id }) => id === chosen).onPress()}
        onClose={() => setListedIds([])}
      />
    </>
  );
}
