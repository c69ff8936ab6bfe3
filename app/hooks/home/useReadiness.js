import { useMemo } from 'react';

import { unansweredFaults, worstFirst } from '../../utils/readiness';
import { useAllVehicles } from '../setup/useSetupReads';

/** The fleet as the server last gave it: `ranked` worst first, and its `unanswered` faults. */
export default function useReadiness() {
  const query = useAllVehicles();
  const { data } = query;
  const views = useMemo(() => {
    const all = data ?? [];
    return { ranked: worstFirst(all), unanswered: unansweredFaults(all) };
  }, [data]);
  return { query, ...views };
}
