import { groupDigits } from '@prestart/domain';

import { Button, LabelledValue, NothingHere, Page, Panel, StatusPill } from '../components/common';
import CallAdminButton from '../components/FaultReport/CallAdminButton';
import FaultSummary from '../components/FaultReport/FaultSummary';
import ReportedFaults from '../components/FaultReport/ReportedFaults';
import DeliveryNotice from '../components/Outcome/DeliveryNotice';
import Verdict from '../components/Outcome/Verdict';
import ShiftWarnings from '../components/Shift/ShiftWarnings';
import LastUpdated from '../components/VehiclePicker/LastUpdated';
import useOutcome from '../hooks/checklist/useOutcome';
import { duration } from '../utils/durations';
import { isUnsent } from '../utils/isUnsent';
import { groundingFault, placeOf } from '../utils/vehicleFaults';

export default function Outcome({ navigation, route }) {
  const { prestart, vehicle, verdict, defects, startAgain, canLeave } = useOutcome(route.params.id);
  const done = {
    label: 'Done',
    disabled: !canLeave,
    onPress: () => navigation.popTo('Tabs', { screen: 'DriverHome' }),
  };
  if (!prestart) {
    return (
      <Page centered footer={<Button {...done} />}>
        <NothingHere icon="trash-outline" title="This check was discarded" />
      </Page>
    );
  }

  const mustStop = verdict.tone === 'error';
  const foundUnfit = prestart.status === 'unfit';
  const earlierFault = mustStop && !foundUnfit && groundingFault(vehicle);
  const mustCall = foundUnfit && isUnsent(prestart);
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
      {isUnsent(prestart) && !foundUnfit && !prestart.starting && <LastUpdated />}
      {earlierFault && (
        <Panel title="Waiting for repair" icon="hand-left" tone="error">
          <FaultSummary fault={earlierFault} title={placeOf(earlierFault)} />
        </Panel>
      )}
      {prestart.shift && !mustStop && <ShiftWarnings shift={prestart.shift} />}
      <DeliveryNotice prestart={prestart} />
      <ReportedFaults title="Faults reported" defects={defects} callable={!mustStop} />
      <Panel
        icon="clipboard-outline"
        title={prestart.registration}
        subtitle={prestart.template_name}
        action={<StatusPill kind="prestart" value={prestart.status} />}
      >
        <LabelledValue label="Odometer" value={groupDigits(prestart.odometer)} />
        <LabelledValue label="Time taken" value={duration(prestart.duration_ms)} />
      </Panel>
    </Page>
  );
}
