import { homeCountry, inviteSchema, spacedPhone, toE164 } from '@prestart/domain';

import { useAllMembers } from './useSetupReads';
import { RESOURCE } from '../../constants/resources';
import { createInvite, revokeInvite } from '../../services/api/invites.service';
import { showToast } from '../../utils/toast';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useLeaveGuard from '../common/useLeaveGuard';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';
import useSession from '../common/useSession';

async function invite(api, client_id, values) {
  const stored = await createInvite(api, { ...values, client_id });
  if (stored.phone === values.phone && stored.role === values.role) return stored;
  // A retry got back the first try's invite, whose number or role has since been corrected.
  await revokeInvite(api, stored.id);
  return createInvite(api, values);
}

const asNewPerson = ({ display_name: name }) => ({
  title: 'Invite a new person?',
  message: `This number was used by ${name}, who is deactivated. An invite makes a new person with no history. To bring ${name} back, reactivate them in People.`,
  confirmLabel: 'Invite a new person',
});

export default function useInviteForm() {
  const clientId = useClientId();
  const confirm = useConfirm();
  const me = useSession();
  const members = useAllMembers().data ?? [];
  const inviting = useRemoteAction((api, values) => invite(api, clientId, values), { invalidates: [RESOURCE.invites] });
  const form = useForm({
    initialValues: { phone: '', display_name: '', role: 'driver' },
    schema: inviteSchema,
    async onSubmit(values) {
      const phone = toE164(values.phone, homeCountry(me.company, me.phone)) ?? values.phone;
      const holders = members.filter((member) => member.phone === phone);
      const wasDeactivated = holders.length > 0 && !holders.some(({ active }) => active);
      if (wasDeactivated && !(await confirm(asNewPerson(holders[0])))) return;
      const { display_name } = await inviting.mutateAsync({ ...values, phone });
      showToast({ title: `${display_name || spacedPhone(phone)} invited`, message: 'Ask them to sign in and accept.' });
      leave();
    },
  });
  const leave = useLeaveGuard(Boolean(form.values.phone || form.values.display_name));
  return form;
}
