import { needsResponse } from '@prestart/domain';

import DecisionSheet from './DecisionSheet';
import DefectRecord from './DefectRecord';
import DeferSheet from './DeferSheet';
import RegradeSheet from './RegradeSheet';
import ResolveSheet from './ResolveSheet';
import useFaultDecisions from '../../hooks/faults/useFaultDecisions';
import { useFaultPdf } from '../../hooks/records/useExportPdf';
import { counted } from '../../utils/counted';
import { Button, Notice, Page, Row } from '../common';

const SHARE = { flexGrow: 1 };
const NOTE = { name: 'note', label: 'Note', hint: 'Parts ordered, booked in. Only admins see it.' };

function UnsentPhotos({ count, isSending, error, retry }) {
  if (count === 0) return null;
  if (isSending) return <Notice icon="cloud-upload-outline" title={`Sending ${counted(count, 'photo')}`} />;
  return (
    <Notice tone="error" title={`${counted(count, 'photo')} not sent`} message={error?.message}>
      <Button small kind="outline" label="Send photos again" onPress={retry} />
    </Notice>
  );
}

function Action(props) {
  return <Button small kind="outline" style={SHARE} {...props} />;
}

/** A fault as an admin sees it, with all that they can do about it. */
export default function DecisionPage({ defect, onRefresh }) {
  const { acknowledge, isAcknowledging, noting, regrading, deferring, resolving, uploads } = useFaultDecisions(defect);
  const pdf = useFaultPdf(defect);
  const isUnresolved = defect.status !== 'resolved';
  const isWaiting = needsResponse(defect);
  const footer = (
    <Row wrap>
      <Button kind={isWaiting ? 'outline' : 'filled'} label="Resolve" onPress={resolving.open} style={SHARE} />
      {isWaiting && <Button label="Acknowledge" busy={isAcknowledging} onPress={acknowledge} style={SHARE} />}
    </Row>
  );
  return (
    <Page onRefresh={onRefresh} footer={isUnresolved && footer}>
      <DefectRecord defect={defect}>
        <UnsentPhotos {...uploads} />
        <Row wrap>
          <Action label="Add note" onPress={noting.open} />
          {isUnresolved && <Action label="Change severity" onPress={regrading.open} />}
          {isUnresolved && defect.severity !== 'critical' && <Action label="Defer" onPress={deferring.open} />}
          <Action label="Export PDF" {...pdf} />
        </Row>
      </DefectRecord>
      <DecisionSheet
        withPhotos
        defect={defect}
        sheet={noting}
        title="Add a note"
        field={NOTE}
        submitLabel="Save note"
      />
      <RegradeSheet defect={defect} sheet={regrading} />
      <DeferSheet defect={defect} sheet={deferring} />
      <ResolveSheet defect={defect} sheet={resolving} />
    </Page>
  );
}
