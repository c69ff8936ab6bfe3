import { Button, NothingHere, Notice, Page, PagedList, Panel } from '../components/common';
import ReadinessRow from '../components/Dashboard/ReadinessRow';
import DefectRow from '../components/RecordLists/DefectRow';
import useVehicleFaults from '../hooks/faults/useVehicleFaults';

const unresolved = () => 'Unresolved faults';

export default function VehicleFaults({ navigation, route: { params } }) {
  const { vehicle, query } = useVehicleFaults(params.id);
  const openHistory = () =>
    navigation.popTo('Tabs', { screen: 'Records', params: { list: 'prestarts', vehicle_id: params.id } });
  return (
    <Page scroll={false}>
      <PagedList
        query={query}
        groupOf={unresolved}
        renderRow={(defect) => <DefectRow defect={defect} />}
        header={
          vehicle && (
            <>
              <Panel rows>
                <ReadinessRow still vehicle={vehicle} />
              </Panel>
              {vehicle.condition === 'unfit' && (
                <Notice
                  tone="error"
                  title="Unfit to drive"
                  message="No shift can start on it until every Critical fault is resolved."
                />
              )}
            </>
          )
        }
        empty={<NothingHere icon="checkmark-circle-outline" tone="success" title="No unresolved faults" />}
        footer={<Button small kind="plain" label="See its pre-starts" onPress={openHistory} />}
      />
    </Page>
  );
}
