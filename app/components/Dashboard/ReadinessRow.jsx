import { useNavigation } from '@react-navigation/native';

import { whoHas } from '../../utils/combination';
import { counted } from '../../utils/counted';
import { conditionLook } from '../../utils/readiness';
import RecordRow from '../RecordLists/RecordRow';

const CHECKED = { label: 'Checked today', icon: 'checkmark' };
const NOT_CHECKED = { label: 'Not checked today', icon: 'time-outline' };

/** A vehicle's condition and whether it was checked today. It opens the vehicle's page. */
export default function ReadinessRow({ vehicle }) {
  const navigation = useNavigation();
  const condition = conditionLook(vehicle);
  const today = vehicle.checked_today ? CHECKED : NOT_CHECKED;
  return (
    <RecordRow
      noun="Vehicle"
      icon={vehicle.towed ? 'truck-trailer' : 'truck'}
      tone={condition.tone}
      title={vehicle.registration}
      details={[vehicle.name, vehicle.faults.length > 0 && counted(vehicle.faults.length, 'fault'), ...whoHas(vehicle)]}
      marks={[condition, ...(vehicle.last_checked_at || vehicle.faults.length > 0 ? [today] : [])]}
      onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.id })}
    />
  );
}
