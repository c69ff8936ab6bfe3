import { STARTER_CHECKLISTS, typeKey } from '@prestart/domain';
import { useMemo } from 'react';

import { useAllTemplates, useAllVehicles } from './useSetupReads';

const MOST_OFFERED = 12;

/** Types to offer: the company's own and then the starters', each once, so that vehicles and checklists agree. */
export default function useVehicleTypes() {
  const vehicles = useAllVehicles().data;
  const templates = useAllTemplates().data;
  return useMemo(() => {
    const used = (vehicles ?? []).filter((vehicle) => !vehicle.archived).map((vehicle) => vehicle.type);
    const covered = [...(templates ?? []), ...STARTER_CHECKLISTS].map((template) => template.vehicle_type);
    const byKey = new Map([...used, ...covered].filter(Boolean).map((type) => [typeKey(type), type]));
    return [...byKey.values()].slice(0, MOST_OFFERED);
  }, [vehicles, templates]);
}
