import { RESOURCE } from '../../constants/resources';
import { listTemplates } from '../api/templates.service';
import { listVehicles } from '../api/vehicles.service';

// The two reads that a driver needs for a day with no signal. They are kept fresh whether or not a screen shows them.

export const VEHICLES_KEY = [RESOURCE.vehicles, 'fleet'];
export const TEMPLATES_KEY = [RESOURCE.templates, 'fleet'];

export const vehiclesQuery = ({ api, store, clock }) => ({
  queryKey: VEHICLES_KEY,
  gcTime: Infinity,
  async queryFn() {
    const { seq } = store.getState().localRecords;
    const { items } = await listVehicles(api);
    return { items, seq, loaded_at: clock.nowIso() };
  },
});

export const templatesQuery = ({ api }) => ({
  queryKey: TEMPLATES_KEY,
  gcTime: Infinity,
  queryFn: async () => (await listTemplates(api)).items.filter((template) => template.published),
});
