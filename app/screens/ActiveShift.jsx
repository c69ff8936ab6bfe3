import { formatReading, meterName } from '@prestart/domain';

import { Button, LabelledValue, Page } from '../components/common';
import ReportedFaults from '../components/FaultReport/ReportedFaults';
import ReportFault from '../components/FaultReport/ReportFault';
import LocationBanner from '../components/Map/LocationBanner';
import OwnTrack from '../components/Shift/OwnTrack';
import ShiftCard from '../components/Shift/ShiftCard';
import ShiftOver from '../components/Shift/ShiftOver';
import ShiftTrailers from '../components/Shift/ShiftTrailers';
import ShiftWarnings from '../components/Shift/ShiftWarnings';
import StartCorrection from '../components/Shift/StartCorrection';
import useActiveShift from '../hooks/shifts/useActiveShift';

export default function ActiveShift({ navigation, route }) {
  const { shift, defects, isRunning } = useActiveShift(route.params.id);
  if (!isRunning) return <ShiftOver />;
  return (
    <Page
      footer={<Button label="End shift" icon="flag" onPress={() => navigation.navigate('EndShift', route.params)} />}
    >
      <ShiftWarnings shift={shift} />
      <LocationBanner />
      <ShiftCard shift={shift}>
        <OwnTrack shift={shift} />
        {shift.start_odometer !== null && (
          <>
            <LabelledValue
              label={meterName(shift.meter, 'Start')}
              value={formatReading(shift.start_odometer, shift.meter)}
            />
            <StartCorrection shift={shift} />
          </>
        )}
      </ShiftCard>
      <ShiftTrailers shift={shift} />
      <ReportFault shift={shift} />
      <ReportedFaults title="Faults this shift" defects={defects} />
    </Page>
  );
}
