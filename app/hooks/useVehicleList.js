import { searchKey, templateFor } from '@prestart/domain';
import { useMemo, useState } from 'react';

import { useAllTemplates, useAllVehicles } from './useSetupReads';

/** The admin's vehicles by registration, active ones first, narrowed by a search. */
export default function useVehicleList() {
  const query = useAllVehicles();
  const templates = useAllTemplates().data;
  const [search, setSearch] = useState('');

  const sorted = useMemo(
    () =>
      (query.data ?? [])
        .map((vehicle) => ({
          ...vehicle,
          words: searchKey([vehicle.registration, vehicle.name, vehicle.type].join('')),
        }))
        .sort((a, b) => a.archived - b.archived || (a.words < b.words ? -1 : 1)),
    [query.data],
  );
  const vehicles = useMemo(() => {
    const key = searchKey(search);
    return sorted.filter((vehicle) => vehicle.words.includes(key));
  }, [sorted, search]);

  return {
    query,
    vehicles,
    total: sorted.length,
    setSearch,
    lacksChecklist: (vehicle) => Boolean(templates) && !templateFor(templates, vehicle.type),
  };
}
