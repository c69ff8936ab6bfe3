import { useMemo } from 'react';

import { unansweredFaults, worstFirst } from '../../utils/readiness';
import useCompanyTime, { useToday } from '../common/useCompanyTime';
import { useAllVehicles } from '../setup/useSetupReads';

/** The fleet as the server last gave it: `ranked` worst first, and its `unanswered` faults. */
export default function useReadiness() {
  const query = useAllVehicles();
  const { data } = query;
  const { date } = useCompanyTime();
  const today = useToday();
  const views = useMemo(() => {
    // The server's `checked_today` is only as new as the last read, which may be from before midnight.
    const isToday = (time) => Boolean(time) && date(time) >= today;
    const all = (data ?? []).map((vehicle) => ({ ...vehicle, checked_today: isToday(vehicle.last_checked_at) }));
    return { ranked: worstFirst(all), unanswered: unansweredFaults(all) };
  }, [data, date, today]);
  return { query, ...views };
}
