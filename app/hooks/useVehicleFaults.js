import { listDefects } from '../services/api/defects.service';
import useReadiness from './useReadiness';
import useRemotePages from './useRemotePages';

export default function useVehicleFaults(id) {
  const filters = { vehicle_id: id, status: 'unresolved' };
  return {
    vehicle: useReadiness().all.find((vehicle) => vehicle.id === id),
    query: useRemotePages(['defects', filters], (api, cursor) => listDefects(api, { ...filters, cursor })),
  };
}
