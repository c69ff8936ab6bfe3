import { faultSchema } from '@prestart/domain';
import { useState } from 'react';

import { selectDrafts } from '../../redux/draftsSlice';
import { isBlankForm } from '../../services/checklist/faultForms';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';

/**
 * The fault sheet's fields. They are drawn from Formik, so typing never waits for the store, and every change is
 * written to the stored form as well, so a kill loses nothing.
 */
export default function useFaultForm(formKey, onSaved) {
  const { faults, store } = useRuntime();
  const confirm = useConfirm();
  const stored = () => selectDrafts(store.getState()).forms[formKey];
  const [initialValues] = useState(() => ({ severity: stored()?.severity, description: stored()?.description }));

  const form = useForm({
    initialValues,
    schema: faultSchema,
    async onSubmit() {
      onSaved(await faults.save(formKey));
    },
  });

  return {
    form,
    noteDescription: (description) => faults.edit(formKey, { description }),

    chooseSeverity(severity) {
      form.setFieldValue('severity', severity);
      faults.edit(formKey, { severity });
    },

    async discard() {
      const agreed =
        !stored() ||
        isBlankForm(stored()) ||
        (await confirm({
          title: 'Discard this fault?',
          message: 'The office will not hear of it.',
          confirmLabel: 'Discard fault',
          cancelLabel: 'Keep it',
          destructive: true,
        }));
      if (agreed) faults.discard(formKey);
    },
  };
}
