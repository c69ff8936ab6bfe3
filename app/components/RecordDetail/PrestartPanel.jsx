import { groupDigits, isDelayed, SHIFT_REFUSALS } from '@prestart/domain';

import useCompanyTime from '../../hooks/common/useCompanyTime';
import { duration } from '../../utils/durations';
import { LabelledValue, Notice, Panel, Row } from '../common';
import Marks from '../RecordLists/Marks';

/** When and how a check was done. `marks` are its pills, where the head of the record isn't already its own. */
export default function PrestartPanel({ prestart, marks }) {
  const { dateTime } = useCompanyTime();
  const { submitted_at, received_at, shift_refused } = prestart;
  return (
    <Panel
      icon="clipboard-outline"
      tone="accent"
      title="Pre-start check"
      subtitle={`${prestart.template_name}, version ${prestart.template_version}`}
    >
      {marks && (
        <Row wrap gap="xs">
          <Marks marks={marks} />
        </Row>
      )}
      <LabelledValue label="Begun" value={dateTime(prestart.started_at)} />
      <LabelledValue label="Submitted" value={dateTime(submitted_at)} />
      {Boolean(received_at) && isDelayed(submitted_at, received_at) && (
        <LabelledValue label="Reached the office" value={dateTime(received_at)} />
      )}
      <LabelledValue label="Time taken" value={duration(prestart.duration_ms)} />
      <LabelledValue label="Odometer" value={groupDigits(prestart.odometer)} />
      <LabelledValue label="Driver’s declaration" value={prestart.declared ? 'Made' : 'Not made'} />
      {!prestart.shift && Boolean(shift_refused) && (
        <Notice
          tone={shift_refused === 'vehicle_unfit' ? 'error' : 'warning'}
          title="No shift started"
          message={SHIFT_REFUSALS[shift_refused]}
        />
      )}
    </Panel>
  );
}
