import useFleet from '../../hooks/useFleet';
import useNow from '../../hooks/useNow';
import { ago } from '../../utils/durations';
import { AppText } from '../common';

/** How old this phone's copy of the vehicles, checklists and known faults is. */
export default function KnowledgeAge() {
  const { data } = useFleet();
  const now = useNow();
  if (!data) return null;
  return (
    <AppText center variant="small" color="muted">
      Vehicles and faults updated {ago(data.loadedAt, now)}
    </AppText>
  );
}
