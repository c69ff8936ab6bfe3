import { placeOf } from '../../utils/vehicleFaults';
import { Panel } from '../common';
import FaultSummary from '../FaultReport/FaultSummary';

const STOPS = { title: 'Waiting for repair', icon: 'hand-left', tone: 'error' };
const WARNS = { title: 'Still open', icon: 'warning', tone: 'warning' };

/** The known faults that a check did not report. No Pass resolves one. `named` is for more than one vehicle. */
export default function StillOpen({ faults, named }) {
  if (faults.length === 0) return null;
  return (
    <Panel {...(faults.some(({ severity }) => severity === 'critical') ? STOPS : WARNS)}>
      {faults.map((fault) => (
        <FaultSummary
          key={fault.id}
          fault={fault}
          title={named ? `${fault.vehicle.registration} · ${placeOf(fault)}` : placeOf(fault)}
        />
      ))}
    </Panel>
  );
}
