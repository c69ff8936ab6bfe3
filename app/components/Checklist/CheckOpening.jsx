import { groupDigits, odometerWarning, startOdometerSchema } from '@prestart/domain';
import { useState } from 'react';

import RepairNote from './RepairNote';
import useDraft from '../../hooks/checklist/useDraft';
import useForm from '../../hooks/common/useForm';
import useRuntime from '../../hooks/common/useRuntime';
import { offChecklist } from '../../services/checklist/draftView';
import { placeOf } from '../../utils/vehicleFaults';
import { Button, Icon, ListRow, Notice, Panel, Sheet } from '../common';
import FaultSummary from '../FaultReport/FaultSummary';
import StartReading from '../Shift/StartReading';

function ReadingForm({ odometer, vehicle, onDone }) {
  const { checklist } = useRuntime();
  const form = useForm({
    initialValues: { odometer: String(odometer) },
    schema: startOdometerSchema,
    onSubmit(changes) {
      checklist.change(changes);
      onDone();
    },
  });
  return (
    <>
      <StartReading form={form} vehicle={vehicle} />
      <Button label="Save reading" onPress={form.submit} />
    </>
  );
}

/** What a driver reads before the first item: the reading, and the faults and repairs that belong to no item. */
export default function CheckOpening({ template, vehicle, repairs }) {
  const odometer = useDraft(({ draft }) => draft?.odometer);
  const isAged = useDraft(({ draft }) => draft?.aged);
  const [editing, setEditing] = useState(false);
  const reading = `Odometer ${groupDigits(odometer)}`;
  const doubt = odometerWarning(odometer, vehicle?.last_odometer);
  const otherFaults = offChecklist(vehicle?.faults ?? [], template.items);
  const close = () => setEditing(false);

  return (
    <>
      {isAged && (
        <Notice
          tone="warning"
          icon="time"
          title="This check was over 12 hours old"
          message="Its faults are kept. Check the reading and the other items again."
        />
      )}
      <Panel rows>
        <ListRow
          icon={doubt ? 'warning' : 'speedometer-outline'}
          tone={doubt ? 'warning' : undefined}
          title={reading}
          aria-label={[reading, doubt, 'Change'].filter(Boolean).join(', ')}
          subtitle={doubt}
          chevron={false}
          trailing={<Icon name="create-outline" size={22} color="accent" />}
          onPress={() => setEditing(true)}
        />
      </Panel>
      {otherFaults.length > 0 && (
        <Panel title="Other known faults" icon="warning" tone="warning">
          {otherFaults.map((fault) => (
            <FaultSummary key={fault.id} fault={fault} title={placeOf(fault)} />
          ))}
        </Panel>
      )}
      {offChecklist(repairs, template.items).map((repair) => (
        <RepairNote key={repair.id} repair={repair} />
      ))}
      <Sheet open={editing} title="Change the reading" onClose={close}>
        <ReadingForm odometer={odometer} vehicle={vehicle} onDone={close} />
      </Sheet>
    </>
  );
}
