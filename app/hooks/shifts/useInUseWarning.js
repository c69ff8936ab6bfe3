import { ago } from '../../utils/durations';
import useConfirm from '../common/useConfirm';
import useRuntime from '../common/useRuntime';
import useFleet from '../vehicles/useFleet';

/**
 * With no answer from the server, the phone refuses a vehicle that was in use when last loaded. `attempt(evenIfInUse)`
 * is tried first without that, and if it is refused so, the driver may say that the vehicle is free.
 */
export default function useInUseWarning() {
  const { store, clock } = useRuntime();
  const confirm = useConfirm();
  const loadedAt = useFleet().data?.loadedAt;

  return async function tryWithWarning({ id, registration }, attempt) {
    await attempt(false);
    const { shift_refused, refused_here } = store.getState().localRecords.prestarts[id] ?? {};
    if (shift_refused !== 'vehicle_in_use' || !refused_here) return;
    const agreed = await confirm({
      title: `Is ${registration} free?`,
      message: `Another driver had it when this phone last heard, ${ago(loadedAt, clock.now())}. If they still do, both shifts will be flagged to the office.`,
      confirmLabel: 'It is free, take it',
      cancelLabel: 'Not yet',
    });
    if (agreed) await attempt(true);
  };
}
