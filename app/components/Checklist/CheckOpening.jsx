import { formatReading, meterName, odometerWarning } from '@prestart/domain';
import { useCallback, useState } from 'react';

import RepairNote from './RepairNote';
import TrailerActions from './TrailerActions';
import { useMeterForm, useUnitOpening } from '../../hooks/checklist/useRunUnits';
import { placeOf } from '../../utils/vehicleFaults';
import { Button, Icon, ListRow, Notice, Panel, Sheet } from '../common';
import FaultSummary from '../FaultReport/FaultSummary';
import UnfitNotice from '../FaultReport/UnfitNotice';
import StartReading from '../Shift/StartReading';

function MeterForm({ unit, vehicle, onDone }) {
  const form = useMeterForm(unit, onDone);
  return (
    <>
      <StartReading form={form} vehicle={vehicle} />
      <Button label="Save reading" onPress={form.submit} />
    </>
  );
}

function MeterRow({ id, unit, vehicle, guide }) {
  const [editing, setEditing] = useState(false);
  const setRow = useCallback((row) => guide.setRow(id, row), [guide, id]);
  const { meter } = unit.vehicle;
  const isMissing = unit.odometer == null;
  const reading = `${meterName(meter)} ${isMissing ? 'not read yet' : formatReading(unit.odometer, meter)}`;
  const warning = odometerWarning(unit.odometer, vehicle?.last_odometer, meter);
  const close = () => setEditing(false);
  return (
    <>
      <Panel rows ref={setRow}>
        <ListRow
          icon={warning ? 'warning' : 'speedometer-outline'}
          tone={warning || isMissing ? 'warning' : undefined}
          title={reading}
          aria-label={[reading, warning, !isMissing && 'Change'].filter(Boolean).join(', ')}
          subtitle={warning}
          chevron={false}
          trailing={<Icon name="create-outline" size={22} color="accent" />}
          onPress={() => setEditing(true)}
        />
      </Panel>
      <Sheet open={editing} title={isMissing ? 'Add the reading' : 'Change the reading'} onClose={close}>
        <MeterForm unit={unit} vehicle={vehicle} onDone={close} />
      </Sheet>
    </>
  );
}

/** What a driver reads before a unit's first item: its reading, and the faults and repairs that belong to no item. */
export default function CheckOpening({ unit, vehicle, isArchived, guide }) {
  const { isAged, isTruck, isShiftOver, meterRow, otherFaults, otherRepairs } = useUnitOpening(unit, vehicle);
  const { registration, name } = unit.vehicle;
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
      {isArchived && (
        <Notice
          tone="warning"
          icon="archive"
          title={`${registration} was archived`}
          message="You can finish and send this check, but it can't go on a shift."
        />
      )}
      {isShiftOver && (
        <Notice
          tone="warning"
          icon="flag"
          title="This check was for a shift that has ended"
          message={`You can finish and send it, but ${registration} needs a new check to be towed.`}
        />
      )}
      {!isTruck && (
        <Panel icon="truck-trailer" title={`Trailer ${registration}`} subtitle={name}>
          <UnfitNotice vehicle={vehicle} advice="It can't be towed until this is resolved." />
          <TrailerActions small unit={unit} />
        </Panel>
      )}
      {meterRow && <MeterRow id={meterRow} unit={unit} vehicle={{ ...vehicle, ...unit.vehicle }} guide={guide} />}
      {otherFaults.length > 0 && (
        <Panel title="Other known faults" icon="warning" tone="warning">
          {otherFaults.map((fault) => (
            <FaultSummary key={fault.id} fault={fault} title={placeOf(fault)} />
          ))}
        </Panel>
      )}
      {otherRepairs.map((repair) => (
        <RepairNote key={repair.id} repair={repair} />
      ))}
    </>
  );
}
