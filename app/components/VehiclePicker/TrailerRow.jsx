import { statusLook } from '../../constants/statuses';
import { whoHas } from '../../utils/combination';
import { conditionLook } from '../../utils/readiness';
import RecordRow from '../RecordLists/RecordRow';

/** A trailer to choose, or one that is chosen: its condition, who has it, and any `hindrance` to taking it. */
export default function TrailerRow({ vehicle, hindrance, note, onPress, trailing }) {
  const condition = conditionLook(vehicle);
  return (
    <RecordRow
      noun="Trailer"
      icon="truck-trailer"
      tone={hindrance ? 'error' : undefined}
      title={vehicle.registration}
      details={[note, hindrance ?? (vehicle.name || vehicle.type), ...whoHas(vehicle)]}
      marks={[condition, ...(vehicle.in_use ? [statusLook('condition', 'in_use')] : [])]}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
