import { LIMITS, requiredLine } from '@prestart/domain';
import { object } from 'yup';

import useForm from '../../hooks/useForm';
import useRuntime from '../../hooks/useRuntime';
import { showToast } from '../../utils/toast';
import { Button, FormFailure, Notice, Sheet, TextField } from '../common';

const schema = object({ name: requiredLine('Company name', LIMITS.name) });

/** The owner types the company's name, which the server checks, before everything in it is erased. */
export default function DeleteCompanySheet({ company, onClose }) {
  const { session } = useRuntime();
  const form = useForm({
    initialValues: { name: '' },
    schema,
    async onSubmit({ name }) {
      await session.deleteCompany(name);
      showToast({ title: `${company.name} deleted` });
    },
  });
  return (
    <Sheet title={`Delete ${company.name}?`} onClose={onClose}>
      <Notice
        tone="error"
        title="This cannot be undone"
        message="Every vehicle, checklist, pre-start, fault, photo and shift is erased, and everyone loses access. Export any records that you must keep first."
      />
      <TextField
        form={form}
        name="name"
        label="Company name"
        hint={`Type ${company.name} to confirm.`}
        autoCorrect={false}
      />
      <FormFailure form={form} />
      <Button kind="tinted" tone="error" label="Delete everything" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
