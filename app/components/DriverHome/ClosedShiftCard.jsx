import useCompanyTime from '../../hooks/common/useCompanyTime';
import { Panel } from '../common';
import LateReading from '../Shift/LateReading';

/** The driver's last shift, when it was closed for them and still has no end reading. */
export default function ClosedShiftCard({ shift }) {
  const { dateTime } = useCompanyTime();
  const how =
    shift.status === 'auto_closed' ? 'Closed after 16 hours' : `Ended by ${shift.ended_by_name ?? 'the office'}`;
  return (
    <Panel
      icon="flag-outline"
      tone="warning"
      title={`Your shift on ${shift.registration} has no end reading`}
      subtitle={`${how} · ${dateTime(shift.end_at)}`}
    >
      <LateReading shift={shift} />
    </Panel>
  );
}
