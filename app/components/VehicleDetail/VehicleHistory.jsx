import { useNavigation } from '@react-navigation/native';

import { ListRow, Panel } from '../common';
import MoreRow from '../Dashboard/MoreRow';
import DefectRow from '../RecordLists/DefectRow';
import PrestartRow from '../RecordLists/PrestartRow';

const MOST_SHOWN = 3;

const latestOf = (query) => query.data?.items.slice(0, MOST_SHOWN) ?? [];

/** A vehicle's latest checks and resolved faults, each with the way to all of them. */
export default function VehicleHistory({ vehicle, checks, repairs }) {
  const navigation = useNavigation();
  const openList = (params) => () =>
    navigation.popTo('Tabs', { screen: 'Records', params: { ...params, vehicle_id: vehicle.id } });
  return (
    <>
      {Boolean(vehicle.last_checked_at) && (
        <Panel rows icon="clipboard-outline" tone="accent" title="Latest pre-starts">
          {latestOf(checks).map((prestart) => (
            <PrestartRow key={prestart.id} prestart={prestart} />
          ))}
          <MoreRow label="See its pre-starts" onPress={openList({ list: 'prestarts' })} />
        </Panel>
      )}
      {latestOf(repairs).length > 0 && (
        <Panel rows icon="construct-outline" tone="accent" title="Resolved faults">
          {latestOf(repairs).map((defect) => (
            <DefectRow key={defect.id} hideVehicle defect={defect} />
          ))}
          <MoreRow label="See its resolved faults" onPress={openList({ list: 'defects', status: 'resolved' })} />
        </Panel>
      )}
      <Panel rows>
        <ListRow icon="speedometer-outline" title="See its shifts" onPress={openList({ list: 'shifts' })} />
        <ListRow
          icon="create-outline"
          title="Edit vehicle"
          onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
        />
      </Panel>
    </>
  );
}
