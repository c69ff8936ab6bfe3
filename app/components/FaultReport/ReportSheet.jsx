import { useState } from 'react';

import FaultSheet from './FaultSheet';
import KnownFault from './KnownFault';
import { useReportSheet } from '../../hooks/faults/useReportFault';
import { AppText, Button, ChoiceSheet, Row, Stack } from '../common';
import AnswerButton from './AnswerButton';

export function VehicleSheet({ vehicles, ...sheet }) {
  const options = vehicles.map((vehicle) => ({
    value: vehicle.id,
    label: vehicle.registration,
    subtitle: [vehicle.name, vehicle.in_use && 'In use'].filter(Boolean).join(' · '),
    icon: vehicle.towed ? 'truck-trailer' : 'truck',
  }));
  const choose = (id) => sheet.onChoose(vehicles.find((vehicle) => vehicle.id === id));
  return <ChoiceSheet {...sheet} title="Which vehicle?" options={options} onChoose={choose} />;
}

function UnitChoice({ units, chosen, onChoose }) {
  return (
    <Stack gap="sm">
      <AppText variant="label" color="soft">
        Which vehicle is it on?
      </AppText>
      <Row wrap role="radiogroup" aria-label="Vehicle">
        {units.map((unit, at) => (
          <AnswerButton
            key={unit.id}
            about="Fault on"
            label={unit.registration}
            icon={at === 0 ? 'truck' : 'truck-trailer'}
            tone="accent"
            value={unit}
            chosen={unit.id === chosen?.id}
            onPress={onChoose}
          />
        ))}
      </Row>
    </Stack>
  );
}

/** The fault sheet outside a check, under what is already known about its vehicle. */
export default function ReportSheet({ formKey }) {
  const { form, units, vehicles, knownFaults, chooseVehicle, stillThere, toggleWorse, onSaved, close } =
    useReportSheet(formKey);
  const [isChoosing, setChoosing] = useState(false);
  const isDriving = units.length > 0;
  const repeated = knownFaults.find(({ id }) => id === form.repeat_of);

  return (
    <>
      <FaultSheet
        formKey={formKey}
        repeatOf={form.repeat_of}
        title={form.vehicle ? `Fault on ${form.vehicle.registration}` : 'Report a fault'}
        subtitle={isDriving ? 'Stop safely before you type.' : form.item_label}
        saveLabel="Report fault"
        onSaved={onSaved}
        onClose={close}
      >
        {units.length > 1 && <UnitChoice units={units} chosen={form.vehicle} onChoose={chooseVehicle} />}
        {(isDriving || !form.vehicle) && (
          <Button small kind="plain" label="It is on another vehicle" onPress={() => setChoosing(true)} />
        )}
        {knownFaults.map((known) => (
          <KnownFault
            key={known.id}
            known={known}
            title={known.item_label ? `Known fault · ${known.item_label}` : undefined}
            about={known.description}
            report={known === repeated ? form : undefined}
            onStillThere={stillThere}
            onWorse={toggleWorse}
          />
        ))}
        {knownFaults.length > 0 && (
          <AppText role="heading" variant="heading">
            {repeated ? 'How is it now?' : 'A new fault'}
          </AppText>
        )}
      </FaultSheet>
      <VehicleSheet open={isChoosing} vehicles={vehicles} onChoose={chooseVehicle} onClose={() => setChoosing(false)} />
    </>
  );
}
