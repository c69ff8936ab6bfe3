import { useNavigation } from '@react-navigation/native';

import { inUseLines } from '../../utils/combination';
import { counted } from '../../utils/counted';
import { conditionLook } from '../../utils/readiness';
import RecordRow from '../RecordLists/RecordRow';

const CHECKED = { label: 'Checked today', icon: 'checkmark' };
const NOT_CHECKED = { label: 'Not checked today', icon: 'time-outline' };
const NOT_DUE = { label: 'Not due today', icon: 'remove' };

/** A vehicle's condition and whether it was checked today. It opens the vehicle's page. */
export default function ReadinessRow({ vehicle }) {
  const navigation = useNavigation();
  const condition = conditionLook(vehicle);
  const unchecked = vehicle.due_today ? NOT_CHECKED : NOT_DUE;
  const today = vehicle.checked_today ? CHECKED : unchecked;
  return (
    <RecordRow
      noun="Vehicle"
      icon={vehicle.towed ? 'truck-trailer' : 'truck'}
      tone={condition.tone}
      title={vehicle.registration}
      details={[
        vehicle.name,
        vehicle.faults.length > 0 && counted(vehicle.faults.length + (vehicle.unlisted_faults ?? 0), 'fault'),
        ...inUseLines(vehicle),
      ]}
      marks={[
        condition,
        ...(vehicle.last_checked_at || vehicle.faults.length > 0 || !vehicle.due_today ? [today] : []),
      ]}
      onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.id })}
    />
  );
}
