import { SPACE } from '../../constants/tokens';
import { Panel, Stack } from '../common';
import OfficeStatus from '../Driver/OfficeStatus';
import FaultSummary from './FaultSummary';

const itemOf = (defect) => defect.item_label ?? 'During the shift';

/** The driver's own faults, each with whether the office has it. `named` adds the vehicle to each. */
export default function ReportedFaults({ title, defects, named, callable }) {
  if (defects.length === 0) return null;
  return (
    <Panel rows title={title} icon="construct-outline">
      {defects.map((defect) => (
        <Stack key={defect.id} style={{ padding: SPACE.lg }}>
          <FaultSummary
            fault={defect}
            lines={4}
            title={named ? `${defect.registration} · ${itemOf(defect)}` : itemOf(defect)}
          />
          <OfficeStatus defect={defect} callable={callable} />
        </Stack>
      ))}
    </Panel>
  );
}
