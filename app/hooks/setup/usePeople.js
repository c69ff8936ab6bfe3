import { spacedPhone } from '@prestart/domain';
import { useMemo, useState } from 'react';

import { useAllMembers, usePendingInvites } from './useSetupReads';
import { RESOURCE } from '../../constants/resources';
import { revokeInvite } from '../../services/api/invites.service';
import { changeMember } from '../../services/api/members.service';
import { memberChanges } from '../../utils/memberChanges';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

const GROUPS = ['Invited', 'Owners and admins', 'Drivers', 'Deactivated'];
const [INVITED, OFFICE, DRIVERS, DEACTIVATED] = GROUPS;

const REVOKE = {
  label: 'Revoke invite',
  icon: 'close-circle-outline',
  effect: 'They can no longer join with it.',
  destructive: true,
};

function groupOf({ active, role }) {
  if (!active) return DEACTIVATED;
  return role === 'driver' ? DRIVERS : OFFICE;
}

const peopleOf = (invites, members) =>
  [
    ...invites.map((invite) => ({ ...invite, invited: true, group: INVITED })),
    ...members.map((member) => ({ ...member, group: groupOf(member) })),
  ]
    .map((person) => ({ ...person, name: person.display_name || spacedPhone(person.phone ?? '') }))
    .sort((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || a.name.localeCompare(b.name));

/** Members and pending invites as one list, with what the signed-in admin may do to each. */
export default function usePeople() {
  const { session } = useRuntime();
  const { member: me } = useSession();
  const confirm = useConfirm();
  const members = useAllMembers();
  const invites = usePendingInvites();
  const [chosen, choose] = useState(null);
  const people = useMemo(() => peopleOf(invites.data ?? [], members.data ?? []), [invites.data, members.data]);

  const action = useRemoteAction(
    async (api, { person, change }) => {
      if (person.invited) await revokeInvite(api, person.id);
      else await changeMember(api, person.id, change);
      showToast({ title: person.invited ? 'Invite revoked' : `${person.name} updated` });
      if (person.id === me.id) await session.refresh();
    },
    { invalidates: [RESOURCE.members, RESOURCE.invites, RESOURCE.shifts, RESOURCE.dashboard], onError: showFailure },
  );

  async function apply(person, { label, effect, change, destructive }) {
    const question = { title: person.name, message: effect, confirmLabel: label, destructive };
    if (await confirm(question)) action.mutate({ person, change });
  }

  return {
    query: { ...members, refetch: () => Promise.all([members.refetch(), invites.refetch()]) },
    people,
    me,
    chosen,
    choose,
    changesFor: (person) => (person.invited ? [REVOKE] : memberChanges(me, person)),
    apply,
  };
}
