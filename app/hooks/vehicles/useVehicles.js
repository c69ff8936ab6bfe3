import { searchKey, templateFor } from '@prestart/domain';
import { useMemo, useState } from 'react';

import { matchingVehicles } from '../../utils/search';
import { useAllTemplates, useAllVehicles } from '../setup/useSetupReads';

/** The admin's vehicles by registration, active ones first, narrowed by a search. */
export default function useVehicles() {
  const query = useAllVehicles();
  const templates = useAllTemplates().data;
  const [search, setSearch] = useState('');

  const sorted = useMemo(
    () =>
      (query.data ?? [])
        .map((vehicle) => ({ ...vehicle, order: searchKey(vehicle.registration) }))
        .sort((a, b) => a.archived - b.archived || (a.order < b.order ? -1 : 1)),
    [query.data],
  );
  const vehicles = useMemo(() => matchingVehicles(sorted, search), [sorted, search]);

  return {
    query,
    vehicles,
    total: sorted.length,
    setSearch,
    lacksChecklist: (vehicle) => Boolean(templates) && !templateFor(templates, vehicle.type),
  };
}
