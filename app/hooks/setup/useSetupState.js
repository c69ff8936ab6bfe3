import { templateFor } from '@prestart/domain';
import { useMemo } from 'react';

import { useAllMembers, useAllTemplates, useAllVehicles, useInvites } from './useSetupReads';

/** What the company has set up so far, or null until that is known. `unchecked` are vehicles with no checklist. */
export default function useSetupState() {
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
