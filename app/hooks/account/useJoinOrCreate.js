import { companySchema, nameSchema } from '@prestart/domain';
import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { RESOURCE } from '../../constants/resources';
import { selectActiveShift } from '../../redux/selectors';
import { listTimeZones } from '../../services/api/companies.service';
import { showFailure } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRemote from '../common/useRemote';
import { useClientId } from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

// The server can do without a name, but alerts and records read badly with a phone number in its place.
const founderSchema = companySchema.concat(nameSchema);

/** The zones to choose from. `ownZone` is among them even before the list has loaded. */
export function useTimeZones(ownZone) {
  const { data } = useRemote([RESOURCE.timezones], listTimeZones);
  return useMemo(() => [...new Set([...(data?.items ?? []), ownZone])].sort(), [data, ownZone]);
}

/** Accepting an invite or creating a company, for a newcomer or for a member who wants another. */
export default function useJoinOrCreate() {
  const { session } = useRuntime();
  const { invites, member } = useSession();
  const client_id = useClientId();
  const [phoneZone] = useState(() => getCalendars()[0]?.timeZone ?? 'UTC');
  const [wantsOwn, setWantsOwn] = useState(false);
  const [chosenId, chooseInvite] = useState(null);
  const invite = invites.find(({ id }) => id === chosenId) ?? invites[0];
  const ownName = member?.display_name ?? '';

  const check = useMutation({ mutationFn: () => session.refresh(), onError: showFailure });
  useEffect(() => {
    session.refresh().catch(() => {});
  }, [session]);

  const createForm = useForm({
    initialValues: { name: '', display_name: ownName, timezone: phoneZone },
    schema: founderSchema,
    onSubmit: (values) => session.createCompany({ ...values, client_id }),
  });

  const joinForm = useForm({
    initialValues: { display_name: invite?.display_name || ownName },
    enableReinitialize: true,
    schema: nameSchema,
    // A closed invite leaves the screen, and its form with it.
    onSubmit: (values) =>
      session
        .acceptInvite(invite.id, values)
        .catch((failure) => (failure.code === 'invite_closed' ? showFailure(failure) : Promise.reject(failure))),
  });

  return {
    invites,
    invite,
    chooseInvite,
    joining: Boolean(invite) && !wantsOwn,
    setWantsOwn,
    joinForm,
    createForm,
    timeZones: useTimeZones(phoneZone),
    checkAgain: check.mutate,
    checking: check.isPending,
    checked: check.isSuccess,
  };
}

/** The other companies that this phone number belongs to, and the way into one. */
export function useOtherCompanies() {
  const { session } = useRuntime();
  const { member, memberships } = useSession();
  const shift = useSelector(selectActiveShift);
  const confirm = useConfirm();
  const entry = useMutation({ mutationFn: session.enterCompany, onError: showFailure });

  const mayLeave = () =>
    !shift ||
    confirm({
      title: 'Switch during your shift?',
      message: 'Your shift keeps running, but its location is not recorded until you switch back.',
      confirmLabel: 'Switch company',
    });

  return {
    others: memberships.filter(({ member_id }) => member_id !== member?.id),
    entering: entry.isPending,
    async enter(memberId) {
      if (await mayLeave()) entry.mutate(memberId);
    },
  };
}
