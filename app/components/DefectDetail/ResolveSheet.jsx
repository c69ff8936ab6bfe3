import { OUTCOME_LABELS, SEVERITY_LABELS } from '@prestart/domain';

import DecisionSheet from './DecisionSheet';
import { RETURNS_TO_SERVICE } from './FaultState';
import { useOtherFaults } from '../../hooks/vehicles/useVehicleDetail';
import { excerpt } from '../../utils/excerpt';
import { placeOf } from '../../utils/vehicleFaults';
import { AppText, FieldError, FilterRow, Icon, ListRow, Notice, Panel, Stack, TextField } from '../common';

const OUTCOMES = Object.entries(OUTCOME_LABELS).map(([value, label]) => ({ value, label }));

const HINTS = {
  repaired: 'What was done. The reporter and the next driver see it.',
  no_repair_needed: 'Why it needs none. The reporter and the next driver see it.',
  duplicate: 'The reporter sees it.',
};

function KeptFaultChoice({ defect, form }) {
  const faults = useOtherFaults(defect);
  if (faults.length === 0) {
    return <Notice tone="warning" message="This vehicle has no other unresolved fault for this one to repeat." />;
  }
  return (
    <Stack gap="sm">
      <AppText variant="label" color="soft">
        Which fault does it repeat? That one keeps the higher severity.
      </AppText>
      <Panel rows role="radiogroup" aria-label="Fault that it repeats">
        {faults.map((fault) => {
          const chosen = fault.id === form.values.duplicate_of;
          return (
            <ListRow
              key={fault.id}
              role="radio"
              aria-checked={chosen}
              title={excerpt(fault.description)}
              subtitle={`${SEVERITY_LABELS[fault.severity]} · ${placeOf(fault)}`}
              chevron={false}
              trailing={
                <Icon
                  name={chosen ? 'radio-button-on' : 'radio-button-off'}
                  size={22}
                  color={chosen ? 'accent' : 'outline'}
                />
              }
              onPress={() => form.setFieldValue('duplicate_of', fault.id)}
            />
          );
        })}
      </Panel>
      <FieldError message={form.errorOf('duplicate_of')} />
    </Stack>
  );
}

export default function ResolveSheet({ defect, sheet }) {
  const { form } = sheet;
  const { outcome } = form.values;
  const frees = defect.status !== 'resolved' && defect.returns_to_service && outcome !== 'duplicate';
  const work = (
    <>
      <TextField form={form} name="repaired_by" label="Work done by (optional)" />
      <TextField form={form} name="job_ref" label="Job number (optional)" />
    </>
  );
  return (
    <DecisionSheet
      withPhotos
      defect={defect}
      sheet={sheet}
      title="Resolve this fault"
      field={{ name: 'resolution_note', label: 'Resolution note', hint: HINTS[outcome] }}
      extras={outcome === 'repaired' && work}
      submitLabel="Mark resolved"
    >
      <FilterRow
        wrap
        label="Outcome"
        options={OUTCOMES}
        value={outcome}
        onChange={(next) => form.setFieldValue('outcome', next)}
      />
      {outcome === 'duplicate' && <KeptFaultChoice defect={defect} form={form} />}
      {frees && <Notice icon="truck" message={RETURNS_TO_SERVICE} />}
    </DecisionSheet>
  );
}
