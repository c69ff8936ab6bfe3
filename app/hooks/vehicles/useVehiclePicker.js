import { useEffect, useMemo, useState } from 'react';

import useFleet from './useFleet';
import { matchingVehicles } from '../../utils/search';
import useMyRecords from '../records/useMyRecords';

/** The vehicles that match the search, with the one that this driver last checked first. */
export default function useVehiclePicker() {
  const fleet = useFleet();
  const lastId = useMyRecords().entries[0]?.record.vehicle_id;
  const [search, setSearch] = useState('');

  // Another driver may have found a vehicle unfit in the last minute.
  const { refetch } = fleet;
  useEffect(() => void refetch(), [refetch]);

  const all = fleet.data?.vehicles;
  const vehicles = useMemo(
    () => matchingVehicles(all ?? [], search).sort((a, b) => (b.id === lastId) - (a.id === lastId)),
    [all, search, lastId],
  );

  return { fleet, vehicles, lastId, isSearching: search.trim() !== '', setSearch };
}
