import { templateFor, typeKey } from '@prestart/domain';

import { useAllTemplates, useAllVehicles } from './useSetupReads';
import useConfirm from '../common/useConfirm';

/** Gives `mayPublish(checklist)`, which asks first if drivers would get it in place of another. */
export default function useReplaceQuestion() {
  const confirm = useConfirm();
  const templates = useAllTemplates().data ?? [];
  const vehicles = useAllVehicles().data ?? [];

  return async ({ id, name, vehicle_type }) => {
    const isOfType = (type) => typeKey(type) === typeKey(vehicle_type);
    const inUse = templateFor(templates, vehicle_type);
    if (!inUse || inUse.id === id) return true;
    const sameType = isOfType(inUse.vehicle_type);
    if (!sameType && !vehicles.some(({ archived, type }) => !archived && isOfType(type))) return true;

    const which = vehicle_type ? `vehicles of the type ${vehicle_type}` : 'vehicles whose type has no checklist';
    const undo = sameType ? `publish ${inUse.name} again` : `retire ${name}`;
    return confirm({
      title: `Replace ${inUse.name}?`,
      message: `A vehicle has one checklist. Drivers would get ${name} instead, for ${which}. To undo this, ${undo}.`,
      confirmLabel: 'Replace',
    });
  };
}
