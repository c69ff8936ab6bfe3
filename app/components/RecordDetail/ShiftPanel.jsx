import { awaitsReading, groupDigits, isUnderWay } from '@prestart/domain';

import NoteSheet from './NoteSheet';
import useCompanyTime from '../../hooks/common/useCompanyTime';
import useNow from '../../hooks/common/useNow';
import useSession from '../../hooks/common/useSession';
import useRoutePoints from '../../hooks/location/useRoutePoints';
import useAdminEndShift from '../../hooks/shifts/useAdminEndShift';
import { elapsed } from '../../utils/durations';
import { Button, LabelledValue, Loaded, Notice, Panel, Row } from '../common';
import RouteMap from '../Map/RouteMap';
import Marks from '../RecordLists/Marks';
import LateReading from '../Shift/LateReading';

const REASON = { name: 'reason', label: 'Reason', hint: 'The driver sees this, and it stays on the record.' };
const NO_PERMISSION = 'The driver’s phone did not share its location.';

function AdminEnd({ shift }) {
  const sheet = useAdminEndShift(shift);
  return (
    <>
      {isUnderWay(shift) && (
        <Button
          small
          kind="tinted"
          tone="error"
          icon="stop-circle-outline"
          label="End this shift"
          onPress={sheet.open}
        />
      )}
      <NoteSheet
        sheet={sheet}
        title={`End ${shift.driver_name}’s shift?`}
        subtitle="For a shift that its driver forgot. Tracking stops, and it can’t be undone."
        field={REASON}
        submitLabel="End shift now"
      />
    </>
  );
}

function Route({ shift }) {
  return (
    <Loaded bare query={useRoutePoints(shift)}>
      {({ items }) => (
        <RouteMap
          points={items}
          live={isUnderWay(shift)}
          emptyText={shift.location_available ? undefined : NO_PERMISSION}
        />
      )}
    </Loaded>
  );
}

/** A shift's times, readings and route. `marks` are its pills, where the head of the record isn't already its own. */
export default function ShiftPanel({ shift, marks }) {
  const { isAdmin, member } = useSession();
  const { dateTime } = useCompanyTime();
  const now = useNow();
  const { start_at, end_at, start_odometer, end_odometer } = shift;
  return (
    <Panel icon="speedometer-outline" tone="accent" title="Shift and route">
      {marks && (
        <Row wrap gap="xs">
          <Marks marks={marks} />
        </Row>
      )}
      <LabelledValue label="Started" value={dateTime(start_at)} />
      {Boolean(end_at) && <LabelledValue label="Finished" value={dateTime(end_at)} />}
      <LabelledValue label={end_at ? 'Duration' : 'Running for'} value={elapsed(start_at, end_at ?? now)} />
      <LabelledValue label="Start odometer" value={groupDigits(start_odometer)} />
      {Boolean(end_at) && (
        <LabelledValue label="End odometer" value={end_odometer == null ? 'Not given' : groupDigits(end_odometer)} />
      )}
      {end_odometer != null && <LabelledValue label="Distance" value={groupDigits(end_odometer - start_odometer)} />}
      {Boolean(shift.ended_by_name) && (
        <Notice
          tone="neutral"
          icon="stop-circle"
          title={`Ended by ${shift.ended_by_name}`}
          message={shift.end_reason}
        />
      )}
      {shift.status === 'auto_closed' && (
        <Notice tone="warning" icon="timer" message="Nobody ended this shift, so it was closed after 16 hours." />
      )}
      {shift.driver_id === member.id && awaitsReading(shift, now) && <LateReading shift={shift} />}
      <Route shift={shift} />
      {isAdmin && Boolean(shift.received_at) && <AdminEnd shift={shift} />}
    </Panel>
  );
}
