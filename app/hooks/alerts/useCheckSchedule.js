import { useMemo, useRef, useState } from 'react';

import { RESOURCE } from '../../constants/resources';
import { changeCheckSchedule, getCheckSchedule } from '../../services/api/alerts.service';
import { showFailure } from '../../utils/toast';
import useRemote from '../common/useRemote';
import useRemoteAction from '../common/useRemoteAction';
import { useAllVehicles } from '../setup/useSetupReads';

const NO_CHANGES = { timing: {}, due: {} };

export const useSavedSchedule = () => useRemote([RESOURCE.alertSettings, 'schedule'], getCheckSchedule);

/** When checks are due, and for which vehicles. Each change shows at once, is saved in turn, and is undone if it fails. */
export default function useCheckSchedule() {
  const saved = useSavedSchedule();
  const fleet = useAllVehicles();
  const [unsaved, setUnsaved] = useState(NO_CHANGES);
  const underWay = useRef(0);
  const save = useRemoteAction(changeCheckSchedule, {
    invalidates: [RESOURCE.alertSettings, RESOURCE.vehicles],
    scope: { id: 'check schedule' },
  });

  async function change(body, { timing, due }) {
    setUnsaved((before) => ({ timing: { ...before.timing, ...timing }, due: { ...before.due, ...due } }));
    underWay.current += 1;
    await save.mutateAsync(body).catch(showFailure);
    underWay.current -= 1;
    if (underWay.current === 0) setUnsaved(NO_CHANGES);
  }

  const schedule = saved.data && { ...saved.data, ...unsaved.timing };
  const vehicles = useMemo(
    () =>
      (fleet.data ?? [])
        .filter((vehicle) => !vehicle.archived)
        .map((vehicle) => ({ ...vehicle, check_due: unsaved.due[vehicle.id] ?? vehicle.check_due })),
    [fleet.data, unsaved.due],
  );
  const setTiming = (timing) => change(timing, { timing });

  return {
    saved,
    fleet,
    schedule,
    vehicles,
    setTime: (time) => setTiming({ time }),
    toggleDay(day) {
      const others = schedule.weekdays.filter((each) => each !== day);
      setTiming({ weekdays: schedule.weekdays.includes(day) ? others : [...others, day] });
    },
    setDue(chosen, isDue) {
      const ids = chosen.map(({ id }) => id);
      change({ [isDue ? 'due' : 'not_due']: ids }, { due: Object.fromEntries(ids.map((id) => [id, isDue])) });
    },
  };
}
