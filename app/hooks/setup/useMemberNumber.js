import { numberSchema, spacedPhone } from '@prestart/domain';

import { RESOURCE } from '../../constants/resources';
import { changeMemberNumber } from '../../services/api/members.service';
import { showToast } from '../../utils/toast';
import useRemoteAction from '../common/useRemoteAction';
import useSheetForm from '../common/useSheetForm';

/** The form in which an admin moves a member to a new number. */
export default function useMemberNumber(member, onClose) {
  const moving = useRemoteAction((api, phone) => changeMemberNumber(api, member.id, phone), {
    invalidates: [RESOURCE.members, RESOURCE.invites],
  });
  return useSheetForm({
    initialValues: { phone: '' },
    schema: numberSchema,
    onClose,
    async onSubmit(values) {
      const { display_name, phone } = await moving.mutateAsync(values.phone);
      showToast({ title: `${display_name} now has ${spacedPhone(phone)}` });
      onClose();
    },
  });
}
