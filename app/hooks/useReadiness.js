import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { vehiclesQuery } from '../services/offline/fleetQueries';
import { unansweredFaults, worstFirst } from '../utils/readiness';
import useRuntime from './useRuntime';

/** The fleet as the server last gave it: `all` with the archived, `ranked` worst first, and `unanswered` faults. */
export default function useReadiness() {
  const query = useQuery(vehiclesQuery(useRuntime()));
  const items = query.data?.items;
  const views = useMemo(() => {
    const all = items ?? [];
    return { all, ranked: worstFirst(all), unanswered: unansweredFaults(all) };
  }, [items]);
  return { query, ...views };
}
