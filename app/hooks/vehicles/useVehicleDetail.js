import { worstFirst } from '@prestart/domain';

import { RESOURCE } from '../../constants/resources';
import { listDefects } from '../../services/api/defects.service';
import { listPrestarts } from '../../services/api/prestarts.service';
import useRemote, { useRemotePages } from '../common/useRemote';
import { useAllVehicles } from '../setup/useSetupReads';

const useVehicle = (id) => useAllVehicles().data?.find((vehicle) => vehicle.id === id);

/** The other unresolved faults on a fault's vehicle, the worst first. */
export function useOtherFaults({ id, vehicle_id }) {
  return (useVehicle(vehicle_id)?.faults ?? []).filter((fault) => fault.id !== id).sort(worstFirst);
}

/** A vehicle with its unresolved `faults` as a read of pages, and its latest `checks` and `repairs` as reads of one. */
export default function useVehicleDetail(vehicle_id) {
  const unresolved = { vehicle_id, status: 'unresolved', order: 'worst' };
  const resolved = { vehicle_id, status: 'resolved' };
  return {
    vehicle: useVehicle(vehicle_id),
    faults: useRemotePages([RESOURCE.defects, unresolved], (api, cursor) =>
      listDefects(api, { ...unresolved, cursor }),
    ),
    checks: useRemote([RESOURCE.prestarts, 'latest', vehicle_id], (api) => listPrestarts(api, { vehicle_id })),
    repairs: useRemote([RESOURCE.defects, 'latest', vehicle_id], (api) => listDefects(api, resolved)),
  };
}
