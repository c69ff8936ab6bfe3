import { Button, FormFailure, Notice, Panel, TextField } from '../common';

const minutesAndSeconds = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export default function PhoneStep({ form, lockedFor }) {
  const locked = lockedFor > 0;
  return (
    <Panel>
      <TextField
        form={form}
        name="phone"
        label="Phone number"
        icon="call-outline"
        placeholder="+61 412 345 678"
        hint="Start with + and your country code."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={locked ? undefined : form.submit}
      />
      {locked && (
        <Notice
          tone="error"
          icon="lock-closed"
          title="Sign-in is locked"
          message="There were too many wrong codes for this number. The lock lasts 15 minutes."
        />
      )}
      <FormFailure form={form} />
      <Button
        label={locked ? `Try again in ${minutesAndSeconds(lockedFor)}` : 'Send code'}
        disabled={locked}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Panel>
  );
}
