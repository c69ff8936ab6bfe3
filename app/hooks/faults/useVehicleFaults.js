import { RESOURCE } from '../../constants/resources';
import { listDefects } from '../../services/api/defects.service';
import useRemotePages from '../common/useRemotePages';
import { useAllVehicles } from '../setup/useSetupReads';

export default function useVehicleFaults(id) {
  const filters = { vehicle_id: id, status: 'unresolved' };
  return {
    vehicle: useAllVehicles().data?.find((vehicle) => vehicle.id === id),
    query: useRemotePages([RESOURCE.defects, filters], (api, cursor) => listDefects(api, { ...filters, cursor })),
  };
}
