import { inviteSchema, spacedPhone } from '@prestart/domain';

import { RESOURCE } from '../../constants/resources';
import { createInvite, revokeInvite } from '../../services/api/invites.service';
import { showToast } from '../../utils/toast';
import useForm from '../common/useForm';
import useLeaveGuard from '../common/useLeaveGuard';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';

async function invite(api, client_id, values) {
  const stored = await createInvite(api, { ...values, client_id });
  if (stored.phone === values.phone && stored.role === values.role) return stored;
  // A retry got back the first try's invite, whose number or role has since been corrected.
  await revokeInvite(api, stored.id);
  return createInvite(api, values);
}

export default function useInviteForm() {
  const clientId = useClientId();
  const inviting = useRemoteAction((api, values) => invite(api, clientId, values), { invalidates: [RESOURCE.invites] });
  const form = useForm({
    initialValues: { phone: '', display_name: '', role: 'driver' },
    schema: inviteSchema,
    async onSubmit(values) {
      const { display_name, phone } = await inviting.mutateAsync(values);
      showToast({ title: `${display_name || spacedPhone(phone)} invited`, message: 'Ask them to sign in and accept.' });
      leave();
    },
  });
  const leave = useLeaveGuard(Boolean(form.values.phone || form.values.display_name));
  return form;
}
