import { useVehicle } from '../../hooks/vehicles/useFleet';
import { Notice } from '../common';
import CallAdminButton from '../FaultReport/CallAdminButton';
import UnfitNotice from '../FaultReport/UnfitNotice';

/** What a driver on shift must not miss: the vehicle is unfit, or their shift clashed with another. */
export default function ShiftWarnings({ shift }) {
  const vehicle = useVehicle(shift.vehicle_id);
  const isUnfit = vehicle?.condition === 'unfit';
  return (
    <>
      <UnfitNotice vehicle={vehicle} advice={`Stop ${shift.registration} as soon as it is safe, and don't drive on.`} />
      {shift.flags.includes('unfit_vehicle') && !isUnfit && (
        <Notice
          tone="warning"
          title="This vehicle was unfit when you started"
          message="Your phone had no signal to hear of it. The office has been told."
        />
      )}
      {shift.flags.includes('conflict') && (
        <Notice
          tone="warning"
          icon="git-compare"
          title="Your shift clashes with another"
          message="Another shift was running for you or this vehicle. Your hours still count, and the office has been told."
        >
          {!isUnfit && <CallAdminButton about="the clash" />}
        </Notice>
      )}
    </>
  );
}
