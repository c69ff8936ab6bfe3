import { AppText, Button, FormFailure, Notice, Page, Panel, Segments, Stack, TextField } from '../components/common';
import { statusOptions } from '../constants/statuses';
import useInviteForm from '../hooks/setup/useInviteForm';
import { ROLE_POWERS } from '../utils/memberChanges';

const ROLES = statusOptions('role', ['driver', 'admin']);

export default function InviteForm() {
  const form = useInviteForm();
  return (
    <Page
      footer={
        <>
          <FormFailure form={form} />
          <Button label="Invite" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Panel>
        <TextField
          form={form}
          name="phone"
          label="Phone number"
          placeholder="+61 412 345 678"
          hint="Start with + and the country code."
          inputMode="tel"
          autoComplete="off"
        />
        <TextField optional form={form} name="display_name" label="Name" autoCapitalize="words" autoComplete="off" />
        <Stack gap="sm">
          <AppText variant="label" color="soft">
            Role
          </AppText>
          <Segments
            label="Role"
            options={ROLES}
            value={form.values.role}
            onChange={(role) => form.setFieldValue('role', role)}
          />
          <AppText variant="small" color="muted">
            {ROLE_POWERS[form.values.role]}
          </AppText>
        </Stack>
      </Panel>
      <Notice
        tone="neutral"
        message="No message is sent. They see the invite when they sign in with this number, within 7 days."
      />
    </Page>
  );
}
