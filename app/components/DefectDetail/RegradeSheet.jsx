import DecisionSheet from './DecisionSheet';
import { useVehicle } from '../../hooks/vehicles/useFleet';
import { driveOrTow } from '../../utils/combination';
import { Notice } from '../common';
import SeverityChoice from '../FaultReport/SeverityChoice';

const REASON = { name: 'note', label: 'Reason', hint: 'The reporter and whoever is driving are told.' };

function effectOf({ severity, returns_to_service, current_registration: name }, vehicle, chosen) {
  if (!chosen || chosen === severity) return null;
  if (chosen === 'critical')
    return { tone: 'error', message: `${name} will be unfit to ${driveOrTow(vehicle)} at once.` };
  return returns_to_service ? { message: `This returns ${name} to service.` } : null;
}

export default function RegradeSheet({ defect, sheet }) {
  const { form } = sheet;
  const vehicle = useVehicle(defect.vehicle_id);
  const effect = effectOf(defect, vehicle, form.values.severity);
  return (
    <DecisionSheet defect={defect} sheet={sheet} title="Change severity" field={REASON} submitLabel="Save severity">
      <SeverityChoice
        vehicle={vehicle}
        value={form.values.severity}
        error={form.errorOf('severity')}
        onChange={(severity) => form.setFieldValue('severity', severity)}
      />
      {effect && <Notice icon="truck" {...effect} />}
    </DecisionSheet>
  );
}
