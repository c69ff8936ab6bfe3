import { templateFor } from '@prestart/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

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

/** What the company has set up so far, or null until that is known. `unchecked` are vehicles with no checklist. */
export function useSetupState() {
  const vehicles = useAllVehicles().data;
  const templates = useAllTemplates().data;
  const members = useAllMembers().data;
  const invites = useInvites().data;

  return useMemo(() => {
    if (!vehicles || !templates || !members || !invites) return null;
    const active = vehicles.filter((vehicle) => !vehicle.archived);
    return {
      vehicles: active,
      unchecked: active.filter((vehicle) => !templateFor(templates, vehicle.type)),
      published: templates.filter((template) => template.published),
      members: members.filter((member) => member.active),
      invites,
    };
  }, [vehicles, templates, members, invites]);
}
