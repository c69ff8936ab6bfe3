import useNow from '../../hooks/common/useNow';
import useFleet from '../../hooks/vehicles/useFleet';
import { ago } from '../../utils/durations';
import { AppText } from '../common';

/** How old this phone's copy of the vehicles, checklists and known faults is. */
export default function LastUpdated() {
  const { data } = useFleet();
  const now = useNow();
  if (!data) return null;
  return (
    <AppText center variant="small" color="muted">
      Vehicles and faults updated {ago(data.loadedAt, now)}
    </AppText>
  );
}
