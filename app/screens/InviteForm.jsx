import { AppText, Button, FormFailure, Notice, Page, Panel, Segments, Stack, TextField } from '../components/common';
import MobileField from '../components/People/MobileField';
import { statusOptions } from '../constants/statuses';
import useInviteForm from '../hooks/setup/useInviteForm';
import { ROLE_POWERS } from '../utils/personActions';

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
        <MobileField form={form} />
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
        message="They see the invite when they sign in with this number, within 7 days. No text is sent, but you can share a message from People."
      />
    </Page>
  );
}
