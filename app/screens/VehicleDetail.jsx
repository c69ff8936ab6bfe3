import { NothingHere, Notice, Page } from '../components/common';
import PagedList from '../components/common/PagedList';
import ReportFault from '../components/FaultReport/ReportFault';
import DefectRow from '../components/RecordLists/DefectRow';
import HistoryExport from '../components/VehicleDetail/HistoryExport';
import VehicleHistory from '../components/VehicleDetail/VehicleHistory';
import VehicleSummary from '../components/VehicleDetail/VehicleSummary';
import useVehicleDetail from '../hooks/vehicles/useVehicleDetail';
import { driveOrTow } from '../utils/combination';

const unresolved = () => 'Unresolved faults';

/** A vehicle as the office sees it: its condition and last check, what is wrong with it, and its history. */
export default function VehicleDetail({ route: { params } }) {
  const { vehicle, faults, checks, repairs } = useVehicleDetail(params.id);
  return (
    <Page scroll={false}>
      <PagedList
        query={faults}
        groupOf={unresolved}
        renderRow={(defect) => <DefectRow withAge hideVehicle defect={defect} />}
        header={
          vehicle && (
            <>
              <VehicleSummary vehicle={vehicle} lastCheck={checks.data?.items[0]} />
              {vehicle.condition === 'unfit' && (
                <Notice
                  tone="error"
                  title={`Unfit to ${driveOrTow(vehicle)}`}
                  message="It can't go on a shift until every Critical fault is resolved."
                />
              )}
              <ReportFault vehicle={vehicle} />
              <HistoryExport vehicle={vehicle} />
            </>
          )
        }
        empty={
          vehicle ? (
            <NothingHere icon="construct-outline" tone="neutral" title="No unresolved faults" />
          ) : (
            <NothingHere icon="truck" tone="neutral" title="Vehicle not found" />
          )
        }
        footer={vehicle && <VehicleHistory vehicle={vehicle} checks={checks} repairs={repairs} />}
      />
    </Page>
  );
}
