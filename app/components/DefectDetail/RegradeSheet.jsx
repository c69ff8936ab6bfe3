import DecisionSheet from './DecisionSheet';
import { Notice } from '../common';
import SeverityChoice from '../FaultReport/SeverityChoice';

const REASON = { name: 'note', label: 'Reason', hint: 'The reporter and whoever is driving are told.' };

function effectOf({ severity, returns_to_service, current_registration: vehicle }, chosen) {
  if (!chosen || chosen === severity) return null;
  if (chosen === 'critical') return { tone: 'error', message: `${vehicle} will be unfit to drive at once.` };
  return returns_to_service ? { message: `This returns ${vehicle} to service.` } : null;
}

export default function RegradeSheet({ defect, sheet }) {
  const { form } = sheet;
  const effect = effectOf(defect, form.values.severity);
  return (
    <DecisionSheet defect={defect} sheet={sheet} title="Change severity" field={REASON} submitLabel="Save severity">
      <SeverityChoice
        value={form.values.severity}
        error={form.errorOf('severity')}
        onChange={(severity) => form.setFieldValue('severity', severity)}
      />
      {effect && <Notice icon="truck" {...effect} />}
    </DecisionSheet>
  );
}
