import { faultSchema } from '@prestart/domain';
import { useState } from 'react';

import { selectDrafts } from '../../redux/draftsSlice';
import { isEdited } from '../../utils/faultForm';
import useDraft from '../checklist/useDraft';
import useConfirm from '../common/useConfirm';
import useForm from '../common/useForm';
import useRuntime from '../common/useRuntime';
import { useVehicle } from '../vehicles/useFleet';

/**
 * The fault sheet's fields. They are drawn from Formik, so typing never waits for the store, and every change is
 * written to the stored form as well, so a kill loses nothing.
 */
export default function useFaultForm(formKey, onSaved) {
  const { faults, store } = useRuntime();
  const confirm = useConfirm();
  const stored = () => selectDrafts(store.getState()).forms[formKey];
  const [opened] = useState(stored);
  const vehicle = useVehicle(useDraft(({ forms }) => forms[formKey]?.vehicle?.id));

  const form = useForm({
    initialValues: { severity: opened?.severity, description: opened?.description },
    schema: faultSchema,
    async onSubmit() {
      if (!stored().vehicle) throw new Error('Say which vehicle the fault is on, at the top of this sheet.');
      onSaved(await faults.save(formKey));
    },
  });

  const agrees = (act) =>
    confirm({
      title: `${act} this fault?`,
      message: 'The office will not hear of it.',
      confirmLabel: `${act} fault`,
      cancelLabel: 'Keep it',
      destructive: true,
    });

  return {
    form,
    vehicle,
    lowest: opened?.min_severity,
    isSaved: Boolean(opened?.client_id),
    noteDescription: (description) => faults.edit(formKey, { description }),

    chooseSeverity(severity) {
      form.setFieldValue('severity', severity);
      faults.edit(formKey, { severity });
    },

    async discard() {
      if (!stored() || !isEdited(stored()) || (await agrees('Discard'))) faults.discard(formKey);
    },

    async remove() {
      if (await agrees('Remove')) faults.remove(opened);
    },
  };
}
