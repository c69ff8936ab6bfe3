import { numberSchema, spacedPhone } from '@prestart/domain';
import { useMemo, useState } from 'react';

import { useAllMembers, useInvites } from './useSetupReads';
import { RESOURCE } from '../../constants/resources';
import { createInvite, revokeInvite } from '../../services/api/invites.service';
import { changeMember, changeMemberNumber, signOutMember } from '../../services/api/members.service';
import { shareText } from '../../services/device/shareText';
import { actionsFor } from '../../utils/personActions';
import { isLoopback } from '../../utils/serverAddress';
import { showFailure, showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useNow from '../common/useNow';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import useSheetForm from '../common/useSheetForm';

const GROUPS = ['Invited', 'Owners and admins', 'Drivers', 'Deactivated'];
const [INVITED, OFFICE, DRIVERS, DEACTIVATED] = GROUPS;

/** By an action's kind: its request, and the words that confirm it. The other kinds open a sheet. */
const REQUESTS = {
  change: [(api, { id }, change) => changeMember(api, id, change), (name) => `${name} updated`],
  signOut: [(api, { id }) => signOutMember(api, id), (name) => `${name} is signed out`],
  renew: [
    (api, { phone, role, display_name }) => createInvite(api, { phone, role, display_name }),
    () => 'Invite renewed',
  ],
  revoke: [(api, { id }) => revokeInvite(api, id), () => 'Invite revoked'],
};

function groupOf({ active, role }) {
  if (!active) return DEACTIVATED;
  return role === 'driver' ? DRIVERS : OFFICE;
}

const peopleOf = (invites, members, now) =>
  [
    ...invites.map((invite) => ({
      ...invite,
      invited: true,
      expired: Date.parse(invite.expires_at) <= now,
      group: INVITED,
    })),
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
  const invites = useInvites();
  const now = useNow();
  const [open, setOpen] = useState(null);
  const people = useMemo(
    () => peopleOf(invites.data ?? [], members.data ?? [], now),
    [invites.data, members.data, now],
  );
  const chosen = people.find(({ id }) => id === open?.id);

  const request = useRemoteAction(
    async (api, { person, action }) => {
      const [send, done] = REQUESTS[action.kind];
      await send(api, person, action.change);
      showToast({ title: done(person.name) });
      if (person.id === me.id) await session.refresh();
    },
    { invalidates: [RESOURCE.members, RESOURCE.invites, RESOURCE.shifts, RESOURCE.dashboard], onError: showFailure },
  );

  async function apply(person, action) {
    const { kind, label, effect, destructive } = action;
    if (!REQUESTS[kind]) return setOpen({ id: person.id, sheet: kind });
    const question = { title: person.name, message: effect, confirmLabel: label, destructive };
    if (kind === 'renew' || (await confirm(question))) request.mutate({ person, action });
  }

  return {
    query: { ...members, refetch: () => Promise.all([members.refetch(), invites.refetch()]) },
    people,
    me,
    chosen,
    /** Which sheet is open on `chosen`: `menu`, or an action's kind. */
    sheet: chosen && open.sheet,
    choose: ({ id }) => setOpen({ id, sheet: 'menu' }),
    close: () => setOpen(null),
    actionsFor: (person) => actionsFor(me, person),
    apply,
    busyWith: request.isPending ? request.variables.person.id : null,
  };
}

/** The form in which an admin moves a member to a new number. */
export function useMemberNumber(member, onClose) {
  const moving = useRemoteAction((api, phone) => changeMemberNumber(api, member.id, phone), {
    invalidates: [RESOURCE.members, RESOURCE.invites],
  });
  return useSheetForm({
    initialValues: { phone: '' },
    schema: numberSchema,
    onClose,
    async onSubmit(values) {
      const { display_name, phone } = await moving.mutateAsync(values.phone);
      showToast({ title: `${display_name} has a new number`, message: spacedPhone(phone) });
      onClose();
    },
  });
}

/** What to send someone who has been invited. It grants nothing: they still sign in with a code. */
export function useInviteMessage({ phone }) {
  const { company, server, public_url } = useSession();
  const address = public_url ?? server;
  const message = `${company.name} has invited you to Driver Pre-Start. Sign in with ${spacedPhone(phone)} and accept: ${address}/app/`;
  return {
    message,
    unreachable: isLoopback(address),
    share: () => shareText(message).then((copied) => copied && showToast({ title: 'Message copied' }), showFailure),
  };
}
