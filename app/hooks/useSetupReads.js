import { useQuery } from '@tanstack/react-query';

import { listInvites } from '../services/api/invites.service';
import { listMembers } from '../services/api/members.service';
import { listTemplates } from '../services/api/templates.service';
import { vehiclesQuery } from '../services/offline/fleetQueries';
import useRemote from './useRemote';
import useRuntime from './useRuntime';

// An admin's whole lists, with archived vehicles and drafts, which the driver's copy of the fleet leaves out.

const itemsOf = ({ items }) => items;
const whole = (list) => (api) => list(api).then(itemsOf);

export const useAllVehicles = () => useQuery({ ...vehiclesQuery(useRuntime()), select: itemsOf });
export const useAllTemplates = () => useRemote(['templates', 'setup'], whole(listTemplates));
export const useAllMembers = () => useRemote(['members', 'setup'], whole(listMembers));
export const usePendingInvites = () => useRemote(['invites', 'setup'], whole(listInvites));
