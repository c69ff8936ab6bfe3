import { weekdayOf } from '@prestart/domain';
import { useMemo } from 'react';

import { unansweredFaults, worstFirst } from '../../utils/readiness';
import { useSavedSchedule } from '../alerts/useCheckSchedule';
import useCompanyTime, { useToday } from '../common/useCompanyTime';
import { useAllVehicles } from '../setup/useSetupReads';

/** The fleet as the server last gave it: `ranked` worst first, each with `due_today`, and its `unanswered` faults. */
export default function useFleetReadiness() {
  const query = useAllVehicles();
  const { data } = query;
  const { date } = useCompanyTime();
  const today = useToday();
  const weekdays = useSavedSchedule().data?.weekdays ?? [];
  const isCheckDay = weekdays.length === 0 || weekdays.includes(weekdayOf(today));
  const views = useMemo(() => {
    // The server's `checked_today` is only as new as the last read, which may be from before midnight.
    const isToday = (time) => Boolean(time) && date(time) >= today;
    const all = (data ?? []).map((vehicle) => ({
      ...vehicle,
      checked_today: isToday(vehicle.last_checked_at),
      due_today: isCheckDay && vehicle.check_due !== false,
    }));
    return { ranked: worstFirst(all), unanswered: unansweredFaults(all) };
  }, [data, date, today, isCheckDay]);
  return { query, ...views };
}
