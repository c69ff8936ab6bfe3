import FaultSummary from './FaultSummary';
import { SPACE } from '../../constants/tokens';
import { useVehicle } from '../../hooks/vehicles/useFleet';
import { driveOrTow } from '../../utils/combination';
import { mostPressingFirst, placeOf } from '../../utils/vehicleFaults';
import { AppText, Panel, Stack } from '../common';
import OfficeStatus from './OfficeStatus';

const isOpen = (defect) => defect.status !== 'resolved';

function Grounded({ vehicle_id, registration }) {
  return (
    <AppText variant="strong" color="error">
      Nobody may {driveOrTow(useVehicle(vehicle_id))} {registration} until this is resolved.
    </AppText>
  );
}

/** The driver's own faults, each with whether the office has it. `named` is for a screen about no one vehicle. */
export default function ReportedFaults({ title, defects, named, callable }) {
  if (defects.length === 0) return null;
  return (
    <Panel rows title={title} icon="construct-outline">
      {[...defects].sort(mostPressingFirst).map((defect) => (
        <Stack key={defect.id} style={{ padding: SPACE.lg }}>
          <FaultSummary
            fault={defect}
            lines={4}
            title={named ? `${defect.registration} · ${placeOf(defect)}` : placeOf(defect)}
          />
          {named && defect.severity === 'critical' && isOpen(defect) && <Grounded {...defect} />}
          <OfficeStatus defect={defect} callable={callable} />
        </Stack>
      ))}
    </Panel>
  );
}
