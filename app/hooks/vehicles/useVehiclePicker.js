import { lastTrailersOf } from '@prestart/domain';
import { useEffect, useMemo, useState } from 'react';

import useFleet from './useFleet';
import { matchingVehicles } from '../../utils/search';
import useMyRecords from '../records/useMyRecords';

/** The vehicle and trailers of the driver's last shift, as the fleet has them now. Null if it towed nothing. */
function lastCombination(entries, fleet) {
  const shift = entries.find(({ kind }) => kind === 'shift')?.record;
  const listed = ({ vehicle_id }) => fleet.find(({ id }) => id === vehicle_id);
  const vehicle = shift && listed(shift);
  if (!vehicle || vehicle.towed) return null;
  const trailers = lastTrailersOf(shift)
    .map(listed)
    .filter((trailer) => trailer?.towed);
  return trailers.length > 0 ? { vehicle, trailers } : null;
}

/** The vehicles that can be driven and match the search, with the one that this driver last checked first. */
export default function useVehiclePicker() {
  const fleet = useFleet();
  const { entries } = useMyRecords();
  const lastId = entries.find(({ record }) => !record.towed)?.record.vehicle_id;
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';

  // Another driver may have found a vehicle unfit in the last minute.
  const { refetch } = fleet;
  useEffect(() => void refetch(), [refetch]);

  const all = fleet.data?.vehicles;
  const found = useMemo(() => matchingVehicles(all ?? [], search), [all, search]);
  const vehicles = useMemo(
    () => found.filter(({ towed }) => !towed).sort((a, b) => (b.id === lastId) - (a.id === lastId)),
    [found, lastId],
  );

  return {
    fleet,
    vehicles,
    lastId,
    combination: isSearching ? null : lastCombination(entries, all ?? []),
    foundOnlyTrailers: vehicles.length === 0 && found.length > 0,
    isSearching,
    setSearch,
  };
}
