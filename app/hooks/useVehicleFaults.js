import { listDefects } from '../services/api/defects.service';
import useRemotePages from './useRemotePages';
import { useAllVehicles } from './useSetupReads';

export default function useVehicleFaults(id) {
  const filters = { vehicle_id: id, status: 'unresolved' };
  return {
    vehicle: useAllVehicles().data?.find((vehicle) => vehicle.id === id),
    query: useRemotePages(['defects', filters], (api, cursor) => listDefects(api, { ...filters, cursor })),
  };
}
