import { newNumberSchema, numberSchema, spacedPhone } from '@prestart/domain';
import { useState } from 'react';

import { RESOURCE } from '../../constants/resources';
import { profileLoaded, selectAccount, selectMe } from '../../redux/sessionSlice';
import { changeMe, changeOwnNumber, requestNumberCode } from '../../services/api/account.service';
import { showToast } from '../../utils/toast';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSheetForm from '../common/useSheetForm';

/** Changes the signed-in member's name or alert preferences. It keeps the answer itself, as a second read could fail. */
export default function useProfileChange() {
  const { store } = useRuntime();
  return useRemoteAction(
    async (api, changes) => {
      const account = selectAccount(store.getState());
      const member = await changeMe(api, changes);
      store.dispatch(profileLoaded({ account, me: { ...selectMe(store.getState()), member } }));
    },
    { invalidates: [RESOURCE.members, RESOURCE.alertSettings] },
  );
}

/** Moves the member to a new number: the form asks for the number, then for the code that was `sentTo` it. */
export function useOwnNumber(onClose) {
  const { api, refresh } = useRuntime();
  const [sentTo, setSentTo] = useState(null);

  const { form, sheet } = useSheetForm({
    initialValues: { phone: '', code: '' },
    schema: sentTo ? newNumberSchema : numberSchema,
    onClose,
    async onSubmit({ phone, code }) {
      if (!sentTo) return setSentTo((await requestNumberCode(api, phone)).phone);
      await changeOwnNumber(api, sentTo, code);
      await refresh();
      showToast({ title: 'Your number is now', message: spacedPhone(sentTo) });
      onClose();
    },
  });

  function startAgain() {
    setSentTo(null);
    form.setFormikState((state) => ({
      ...state,
      values: { ...state.values, code: '' },
      errors: {},
      status: undefined,
    }));
  }

  return { form, sheet, sentTo, startAgain };
}
