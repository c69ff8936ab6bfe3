import { combinationName } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import MoreRow from './MoreRow';
import { statusLook } from '../../constants/statuses';
import { SPACE } from '../../constants/tokens';
import useCompanyTime from '../../hooks/common/useCompanyTime';
import useNow from '../../hooks/common/useNow';
import useShowMore from '../../hooks/common/useShowMore';
import { useAllVehicles } from '../../hooks/setup/useSetupReads';
import { counted } from '../../utils/counted';
import { ago } from '../../utils/durations';
import { NothingHere, Panel } from '../common';
import FleetMap, { positionTone } from '../Map/FleetMap';
import RecordRow from '../RecordLists/RecordRow';

const UNFIT = statusLook('condition', 'unfit');

function positionMark({ position, location_available }, now) {
  if (position)
    return { icon: 'location', tone: positionTone(position, now), label: `Seen ${ago(position.recorded_at, now)}` };
  if (!location_available) return statusLook('flag', 'location_unavailable');
  return { icon: 'location-outline', label: 'No position yet' };
}

/** A mark for each unit of a driver's combination that is unfit now. */
const unfitMarks = (driver, vehicles) =>
  [driver, ...driver.trailers]
    .filter(({ vehicle_id }) => vehicles.some(({ id, condition }) => id === vehicle_id && condition === 'unfit'))
    .map(({ registration }) => ({ ...UNFIT, label: `${registration}: ${UNFIT.label}` }));

/** Who is driving, on the map and as a list that still works when the map doesn't. The list starts with the `first` few. */
export default function LiveDrivers({ drivers, first }) {
  const navigation = useNavigation();
  const { time } = useCompanyTime();
  const now = useNow();
  const vehicles = useAllVehicles().data ?? [];
  const { shown, showMore } = useShowMore(drivers, first);
  const open = (driver) => navigation.navigate('RecordDetail', { shiftId: driver.shift_id });

  return (
    <Panel
      rows
      icon="navigate-outline"
      tone="accent"
      title="On the road"
      subtitle={drivers.length > 0 && counted(drivers.length, 'driver')}
    >
      {drivers.length === 0 && (
        <NothingHere
          icon="map-outline"
          tone="neutral"
          title="No active shifts"
          message="A driver shows here, with their position, once their shift starts."
        />
      )}
      {drivers.some((driver) => driver.position) && (
        <View style={{ padding: SPACE.md }}>
          <FleetMap drivers={drivers} onOpen={open} height={240} />
        </View>
      )}
      {shown.map((driver) => (
        <RecordRow
          key={driver.shift_id}
          noun="Shift"
          icon="person"
          tone="accent"
          title={driver.driver_name}
          details={[combinationName([driver, ...driver.trailers]), `since ${time(driver.start_at)}`]}
          marks={[
            ...unfitMarks(driver, vehicles),
            positionMark(driver, now),
            ...driver.flags.map((flag) => statusLook('flag', flag)),
          ]}
          onPress={() => open(driver)}
        />
      ))}
      {showMore && <MoreRow label="Show more drivers" onPress={showMore} />}
    </Panel>
  );
}
