import { spacedPhone } from '@prestart/domain';

import { useOwnNumber } from '../../hooks/account/useProfileChange';
import { Button, FormFailure, Notice, Sheet, TextField } from '../common';
import MobileField from '../People/MobileField';

export default function OwnNumberSheet({ onClose }) {
  const { form, sheet, sentTo, startAgain } = useOwnNumber(onClose);
  const subtitle = sentTo ? `A code was sent to ${spacedPhone(sentTo)}.` : 'You keep your role and your records.';
  return (
    <Sheet title="Change your number" subtitle={subtitle} {...sheet}>
      {sentTo ? (
        <TextField
          form={form}
          name="code"
          label="Code"
          hint="6 digits. It works for 5 minutes."
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={form.submit}
        />
      ) : (
        <MobileField form={form} label="New number" onSubmitEditing={form.submit} />
      )}
      {sentTo && form.errorOf('phone') && <Notice tone="error" title={form.errorOf('phone')} />}
      <FormFailure form={form} />
      <Button label={sentTo ? 'Change number' : 'Send code'} busy={form.isSubmitting} onPress={form.submit} />
      {sentTo && <Button small kind="plain" label="Start again" onPress={startAgain} />}
    </Sheet>
  );
}
