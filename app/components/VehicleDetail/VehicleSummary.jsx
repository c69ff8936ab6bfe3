import { combinationName } from '@prestart/domain';

import { statusLook } from '../../constants/statuses';
import { useWhen } from '../../hooks/common/useCompanyTime';
import { conditionLook } from '../../utils/readiness';
import { Divider, LabelledValue } from '../common';
import RecordHead from '../RecordDetail/RecordHead';

export default function VehicleSummary({ vehicle, lastCheck }) {
  const when = useWhen();
  const { registration, name, type, last_checked_at, in_use_by, towed, towed_by, towing } = vehicle;
  const marks = [conditionLook(vehicle), ...(vehicle.archived ? [statusLook('condition', 'archived')] : [])];
  return (
    <RecordHead
      record={{ registration, vehicle_name: name }}
      icon={towed ? 'truck-trailer' : 'truck'}
      caption={type !== name && type}
      marks={marks}
    >
      <Divider />
      <LabelledValue label="Last check" value={last_checked_at ? when(last_checked_at) : 'None yet'} />
      {lastCheck && <LabelledValue label="Checked by" value={lastCheck.driver_name} />}
      <LabelledValue label="On shift with" value={in_use_by ?? 'Nobody'} />
      {towed_by && <LabelledValue label="Behind" value={towed_by.registration} />}
      {towing.length > 0 && <LabelledValue label="Towing" value={combinationName(towing)} />}
    </RecordHead>
  );
}
