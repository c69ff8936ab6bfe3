import { listInvites } from '../services/api/invites.service';
import { listMembers } from '../services/api/members.service';
import { listTemplates } from '../services/api/templates.service';
import { listVehicles } from '../services/api/vehicles.service';
import useRemote from './useRemote';

// An admin's whole lists, with archived vehicles and drafts, which the driver's copy of the fleet leaves out.

const whole = (list) => async (api) => (await list(api)).items;

export const useAllVehicles = () => useRemote(['vehicles', 'setup'], whole(listVehicles));
export const useAllTemplates = () => useRemote(['templates', 'setup'], whole(listTemplates));
export const useAllMembers = () => useRemote(['members', 'setup'], whole(listMembers));
export const usePendingInvites = () => useRemote(['invites', 'setup'], whole(listInvites));
