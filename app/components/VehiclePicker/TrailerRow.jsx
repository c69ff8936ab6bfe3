import { statusLook } from '../../constants/statuses';
import { inUseLines } from '../../utils/combination';
import { conditionLook } from '../../utils/readiness';
import RecordRow from '../RecordLists/RecordRow';

/** A trailer to choose, or one that is chosen: its condition, who has it, and any `blockReason` to taking it. */
export default function TrailerRow({ vehicle, blockReason, note, onPress, trailing }) {
  const condition = conditionLook(vehicle);
  return (
    <RecordRow
      noun="Trailer"
      icon="truck-trailer"
      tone={blockReason ? 'error' : undefined}
      title={vehicle.registration}
      details={[note, blockReason ?? (vehicle.name || vehicle.type), ...inUseLines(vehicle)]}
      marks={[condition, ...(vehicle.in_use ? [statusLook('condition', 'in_use')] : [])]}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
