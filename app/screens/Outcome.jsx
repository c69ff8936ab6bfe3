import { groupDigits } from '@prestart/domain';

import { Button, Fact, NothingHere, Page, Panel, StatusPill } from '../components/common';
import CallAdminButton from '../components/Driver/CallAdminButton';
import KnowledgeAge from '../components/Driver/KnowledgeAge';
import FaultSummary from '../components/Fault/FaultSummary';
import ReportedFaults from '../components/Fault/ReportedFaults';
import DeliveryNotice from '../components/Outcome/DeliveryNotice';
import Verdict from '../components/Outcome/Verdict';
import ShiftWarnings from '../components/Shift/ShiftWarnings';
import useOutcome from '../hooks/useOutcome';
import { isUnsent } from '../services/offline/timeline';
import { duration } from '../utils/durations';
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
      {isUnsent(prestart) && !foundUnfit && !prestart.starting && <KnowledgeAge />}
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
        <Fact label="Odometer" value={groupDigits(prestart.odometer)} />
        <Fact label="Time taken" value={duration(prestart.duration_ms)} />
      </Panel>
    </Page>
  );
}
