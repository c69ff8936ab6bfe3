import { newNumberSchema, numberSchema, spacedPhone } from '@prestart/domain';
import { useState } from 'react';

import { changeOwnNumber, requestNumberCode } from '../../services/api/account.service';
import { showToast } from '../../utils/toast';
import useRuntime from '../common/useRuntime';
import useSheetForm from '../common/useSheetForm';

/** Moves the member to a new number: the form asks for the number, then for the code that was `sentTo` it. */
export default function useOwnNumber(onClose) {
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
      showToast({ title: `Your number is now ${spacedPhone(sentTo)}` });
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
