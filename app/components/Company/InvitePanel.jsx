import { Button, FilterRow, FormFailure, Panel } from '../common';
import OwnNameField from './OwnNameField';

/** One pending invite to accept, with chips to choose among several. */
export default function InvitePanel({ form, invites, invite, onChoose }) {
  const companies = invites.map(({ id, company_name }) => ({ value: id, label: company_name }));
  return (
    <>
      {invites.length > 1 && (
        <FilterRow wrap label="Invites" options={companies} value={invite.id} onChange={onChoose} />
      )}
      <Panel
        icon="mail-open-outline"
        tone="accent"
        title={invite.company_name}
        subtitle={`Invited you as ${invite.role === 'admin' ? 'an admin' : 'a driver'}`}
      >
        <OwnNameField form={form} onSubmitEditing={form.submit} />
        <FormFailure form={form} />
        <Button label="Accept invite" busy={form.isSubmitting} onPress={form.submit} />
      </Panel>
    </>
  );
}
