import { groupDigits } from '@prestart/domain';

import { Button, FormFailure, Page, Panel, TextField } from '../components/common';
import { READING_INPUT } from '../components/Driver/readingInput';
import ReportedFaults from '../components/Fault/ReportedFaults';
import ShiftFault from '../components/Shift/ShiftFault';
import ShiftOver from '../components/Shift/ShiftOver';
import useEndShift from '../hooks/useEndShift';

export default function EndShift({ route }) {
  const { shift, defects, form, isOver } = useEndShift(route.params.id);
  if (isOver) return <ShiftOver />;
  return (
    <Page footer={<Button label="End shift" icon="flag" onPress={form.submit} />}>
      <Panel icon="truck" title={shift.registration} subtitle={shift.vehicle_name}>
        <TextField
          {...READING_INPUT}
          autoFocus
          form={form}
          name="end_odometer"
          label="End odometer"
          hint={`Start reading: ${groupDigits(shift.start_odometer)}`}
          onSubmitEditing={form.submit}
        />
        <FormFailure form={form} />
      </Panel>
      <Panel
        icon="construct-outline"
        title="Anything wrong with it?"
        subtitle="Tell the office before the next driver."
      >
        <ShiftFault shift={shift} />
      </Panel>
      <ReportedFaults title="Faults this shift" defects={defects} />
    </Page>
  );
}
