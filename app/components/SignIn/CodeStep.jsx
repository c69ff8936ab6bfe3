import { spacedPhone } from '@prestart/domain';

import { Button, FormFailure, Panel, Stack, TextBox } from '../common';

export default function CodeStep({
  codeForm: form,
  sentTo,
  resendIn,
  expiry,
  typeCode,
  resend,
  resending,
  changeNumber,
}) {
  return (
    <>
      <Panel
        icon="chatbubble-ellipses-outline"
        tone="accent"
        title="Enter your code"
        subtitle={`Sent to ${spacedPhone(sentTo)}`}
      >
        <TextBox
          large
          autoFocus
          label="Code"
          hint="6 digits. It works for 5 minutes."
          error={form.errorOf('code') ?? expiry}
          value={form.values.code}
          onChangeText={typeCode}
          onSubmitEditing={form.submit}
          selectTextOnFocus
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <FormFailure form={form} />
        <Button label="Sign in" busy={form.isSubmitting} onPress={form.submit} />
      </Panel>
      <Stack gap="xs">
        <Button
          small
          kind="plain"
          label={resendIn > 0 ? `Resend code in ${resendIn} s` : 'Resend code'}
          disabled={resendIn > 0}
          busy={resending}
          onPress={resend}
        />
        <Button small kind="plain" label="Change number" onPress={changeNumber} />
      </Stack>
    </>
  );
}
