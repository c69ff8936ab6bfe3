import { awaitsReading, isUnderWay } from '@prestart/domain';

import NoteSheet from './NoteSheet';
import useNow from '../../hooks/common/useNow';
import useSession from '../../hooks/common/useSession';
import { useRoutePoints, useAdminEndShift } from '../../hooks/records/useRecordDetail';
import { Button, Loaded } from '../common';
import RouteMap from '../Map/RouteMap';
import AdminCorrection from '../Shift/AdminCorrection';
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

/** What a shift has on the screen and not on paper: its route, and what can still be done to it. */
export default function ShiftExtras({ shift }) {
  const { isAdmin, member } = useSession();
  const now = useNow();
  return (
    <>
      {shift.driver_id === member.id && awaitsReading(shift, now) && <LateReading shift={shift} />}
      <Route shift={shift} />
      {isAdmin && Boolean(shift.received_at) && <AdminCorrection shift={shift} />}
      {isAdmin && Boolean(shift.received_at) && <AdminEnd shift={shift} />}
    </>
  );
}
