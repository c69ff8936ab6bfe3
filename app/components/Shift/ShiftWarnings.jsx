import { trailersOn } from '@prestart/domain';

import useFleet from '../../hooks/vehicles/useFleet';
import { Notice } from '../common';
import CallAdminButton from '../FaultReport/CallAdminButton';
import UnfitNotice from '../FaultReport/UnfitNotice';

/** What a driver on shift must not miss: the vehicle or a trailer is unfit, or their shift is flagged. */
export default function ShiftWarnings({ shift }) {
  const fleet = useFleet().data?.vehicles ?? [];
  const units = [shift, ...trailersOn(shift)];
  const unfit = fleet.filter(
    ({ id, condition }) => condition === 'unfit' && units.some((unit) => unit.vehicle_id === id),
  );
  const wereUnfit = units.filter(
    ({ vehicle_id }) => shift.unfit_vehicle_ids.includes(vehicle_id) && !unfit.some(({ id }) => id === vehicle_id),
  );
  const adviceFor = ({ id, registration }) =>
    id === shift.vehicle_id
      ? `Stop ${registration} as soon as it is safe, and don't drive on.`
      : `Stop as soon as it is safe, and don't tow ${registration} any further.`;
  return (
    <>
      {unfit.map((vehicle) => (
        <UnfitNotice key={vehicle.id} vehicle={vehicle} advice={adviceFor(vehicle)} />
      ))}
      {wereUnfit.map(({ vehicle_id, registration }) => (
        <Notice
          key={vehicle_id}
          tone="warning"
          title={`${registration} was unfit when you set off`}
          message="Word of the fault had not reached you. The office has been told."
        />
      ))}
      {shift.flags.includes('archived_vehicle') && (
        <Notice
          tone="warning"
          icon="archive"
          title="You set off with an archived vehicle"
          message="Your phone had no signal to hear of it. Your hours still count, and the office has been told."
        />
      )}
      {shift.flags.includes('conflict') && (
        <Notice
          tone="warning"
          icon="git-compare"
          title="Your shift clashes with another"
          message="Another shift was running for you, this vehicle or a trailer. Your hours still count, and the office has been told."
        >
          {unfit.length === 0 && <CallAdminButton about="the clash" />}
        </Notice>
      )}
    </>
  );
}
