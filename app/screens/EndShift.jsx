import { shiftCombination } from '@prestart/domain';

import { Button, Page, Panel } from '../components/common';
import ReportedFaults from '../components/FaultReport/ReportedFaults';
import ReportFault from '../components/FaultReport/ReportFault';
import EndReading from '../components/Shift/EndReading';
import ShiftOver from '../components/Shift/ShiftOver';
import useEndShift from '../hooks/shifts/useEndShift';

export default function EndShift({ route }) {
  const { shift, defects, form, isOver } = useEndShift(route.params.id);
  if (isOver) return <ShiftOver />;
  return (
    <Page footer={<Button label="End shift" icon="flag" onPress={form.submit} />}>
      <Panel icon="truck" title={shiftCombination(shift)} subtitle={shift.vehicle_name}>
        {shift.start_odometer !== null && <EndReading autoFocus form={form} shift={shift} />}
      </Panel>
      <Panel
        icon="construct-outline"
        title="Anything wrong with it?"
        subtitle="Tell the office before the next driver."
      >
        <ReportFault shift={shift} />
      </Panel>
      <ReportedFaults title="Faults this shift" defects={defects} />
    </Page>
  );
}
