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
import { duration } from '../utils/durations';
import { groundingFault } from '../utils/vehicleFaults';

export default function Outcome({ navigation, route }) {
  const { prestart, vehicle, verdict, defects, startAgain } = useOutcome(route.params.id);
  const done = <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'DriverHome' })} />;
  if (!prestart) {
    return (
      <Page centered footer={done}>
        <NothingHere icon="trash-outline" title="This check was discarded" />
      </Page>
    );
  }

  const mustStop = verdict.tone === 'error';
  const earlierFault = mustStop && prestart.status !== 'unfit' && groundingFault(vehicle);
  const isNewsToOffice = defects.some(({ sync = 'sent' }) => sync !== 'sent');
  return (
    <Page
      footer={
        <>
          {mustStop && <CallAdminButton kind="tinted" tone="error" />}
          {startAgain && <Button kind="tinted" icon="refresh" label="Try to start again" onPress={startAgain} />}
          {done}
        </>
      }
    >
      <Verdict {...verdict} />
      {earlierFault && (
        <Panel title="Waiting for repair" icon="hand-left" tone="error">
          <FaultSummary fault={earlierFault} title={earlierFault.item_label ?? 'Found during a shift'} />
        </Panel>
      )}
      {prestart.shift && !mustStop && <ShiftWarnings shift={prestart.shift} />}
      {!(mustStop && isNewsToOffice && prestart.sync === 'pending') && <DeliveryNotice prestart={prestart} />}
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
      {prestart.sync !== 'sent' && <KnowledgeAge />}
    </Page>
  );
}
