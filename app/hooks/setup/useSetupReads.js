import { useQuery } from '@tanstack/react-query';

import { RESOURCE } from '../../constants/resources';
import { listInvites } from '../../services/api/invites.service';
import { listMembers } from '../../services/api/members.service';
import { listTemplates } from '../../services/api/templates.service';
import { vehiclesQuery } from '../../services/reads/fleetQueries';
import useRemote from '../common/useRemote';
import useRuntime from '../common/useRuntime';

// An admin's whole lists, with archived vehicles and drafts, which the driver's copy of the fleet leaves out.

const itemsOf = ({ items }) => items;
const whole = (list) => (api) => list(api).then(itemsOf);

export const useAllVehicles = () => useQuery({ ...vehiclesQuery(useRuntime()), select: itemsOf });
export const useAllTemplates = () => useRemote([RESOURCE.templates, 'setup'], whole(listTemplates));
export const useAllMembers = () => useRemote([RESOURCE.members, 'setup'], whole(listMembers));
/** Those not yet accepted or revoked, with any that expired lately. */
export const useInvites = () => useRemote([RESOURCE.invites, 'setup'], whole(listInvites));
