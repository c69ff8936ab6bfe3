import { formatReading, meterName } from '@prestart/domain';

import { Button, LabelledValue, NothingHere, Page, Panel, StatusPill } from '../components/common';
import CallAdminButton from '../components/FaultReport/CallAdminButton';
import ReportedFaults from '../components/FaultReport/ReportedFaults';
import DeliveryNotice from '../components/Outcome/DeliveryNotice';
import StillOpen from '../components/Outcome/StillOpen';
import Verdict from '../components/Outcome/Verdict';
import ShiftWarnings from '../components/Shift/ShiftWarnings';
import LastUpdated from '../components/VehiclePicker/LastUpdated';
import useOutcome from '../hooks/checklist/useOutcome';
import { duration } from '../utils/durations';
import { isUnsent } from '../utils/isUnsent';

export default function Outcome({ navigation, route }) {
  const { checks, shift, verdict, defects, startAgain } = useOutcome(route.params.id);
  const done = { label: 'Done', onPress: () => navigation.popTo('Tabs', { screen: 'DriverHome' }) };
  if (!verdict) {
    return (
      <Page centered footer={<Button {...done} />}>
        <NothingHere icon="trash-outline" title="This check is not on this phone" />
      </Page>
    );
  }

  const [lead] = checks;
  const isCombination = checks.length > 1;
  const mustStop = verdict.tone === 'error';
  const mustCall = mustStop && checks.some((check) => check.status === 'unfit' && isUnsent(check));
  // A Critical fault found just now, and whether the office has it, come before older faults.
  const foundUnfit = checks.some((check) => check.status === 'unfit');
  const stillOpen = <StillOpen faults={checks.flatMap((check) => check.stillOpen)} named={isCombination} />;
  return (
    <Page
      footer={
        <>
          {mustStop && <CallAdminButton kind={mustCall ? 'filled' : 'outline'} />}
          {startAgain && <Button kind="tinted" icon="refresh" label="Try to start again" onPress={startAgain} />}
          <Button {...done} kind={mustCall ? 'outline' : 'filled'} />
        </>
      }
    >
      <Verdict {...verdict} />
      {isUnsent(lead) && lead.status !== 'unfit' && !lead.starting && <LastUpdated />}
      {!foundUnfit && stillOpen}
      {shift && !mustStop && <ShiftWarnings shift={shift} />}
      <DeliveryNotice prestart={checks.find(({ sync }) => ['unsaved', 'attention'].includes(sync)) ?? lead} />
      <ReportedFaults title="Faults reported" defects={defects} named={isCombination} callable={!mustStop} />
      {foundUnfit && stillOpen}
      {checks.map((check) => (
        <Panel
          key={check.id}
          icon="clipboard-outline"
          title={check.registration}
          subtitle={check.template_name}
          action={<StatusPill kind="prestart" value={check.status} />}
        >
          {check.odometer != null && (
            <LabelledValue label={meterName(check.meter)} value={formatReading(check.odometer, check.meter)} />
          )}
          <LabelledValue label="Time taken" value={duration(check.duration_ms)} />
        </Panel>
      ))}
    </Page>
  );
}
