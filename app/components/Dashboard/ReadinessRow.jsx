import { useNavigation } from '@react-navigation/native';

import { statusLook } from '../../constants/statuses';
import { counted } from '../../utils/counted';
import RecordRow from '../RecordLists/RecordRow';

const CHECKED = { label: 'Checked today', icon: 'checkmark' };
const NOT_CHECKED = { label: 'Not checked today', icon: 'time-outline' };

/** A vehicle's condition and whether it was checked today. Unless `still`, it opens the vehicle's unresolved faults. */
export default function ReadinessRow({ vehicle, still }) {
  const navigation = useNavigation();
  const condition = statusLook('condition', vehicle.condition);
  return (
    <RecordRow
      noun="Vehicle"
      icon="truck"
      tone={condition.tone}
      title={vehicle.registration}
      details={[
        vehicle.name,
        vehicle.faults.length > 0 && counted(vehicle.faults.length, 'fault'),
        vehicle.in_use_by && `with ${vehicle.in_use_by}`,
      ]}
      marks={[condition, vehicle.checked_today ? CHECKED : NOT_CHECKED]}
      onPress={still ? undefined : () => navigation.navigate('VehicleFaults', { id: vehicle.id })}
    />
  );
}
