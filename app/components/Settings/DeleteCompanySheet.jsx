import { useCompanyDeletion } from '../../hooks/account/useAccount';
import { Button, FormFailure, Notice, Sheet, TextField } from '../common';

/** The owner types the company's name, which the server checks, before everything in it is erased. */
export default function DeleteCompanySheet({ company, onClose }) {
  const form = useCompanyDeletion(company);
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
