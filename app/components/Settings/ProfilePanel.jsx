import { nameSchema, spacedPhone } from '@prestart/domain';
import { useState } from 'react';

import OwnNumberSheet from './OwnNumberSheet';
import useProfileChange from '../../hooks/account/useProfileChange';
import useSession from '../../hooks/common/useSession';
import useSheetForm from '../../hooks/common/useSheetForm';
import { Button, FormFailure, Initials, ListRow, Panel, Sheet, StatusPill } from '../common';
import OwnNameField from '../Company/OwnNameField';

function NameSheet({ name, onClose }) {
  const change = useProfileChange();
  const { form, sheet } = useSheetForm({
    initialValues: { display_name: name },
    schema: nameSchema,
    onClose,
    onSubmit: (values) => change.mutateAsync(values).then(onClose),
  });
  return (
    <Sheet title="Change your name" {...sheet}>
      <OwnNameField form={form} onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <Button label="Save name" busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}

export default function ProfilePanel() {
  const { member, phone } = useSession();
  const [editing, setEditing] = useState(null);
  return (
    <>
      <Panel rows>
        <ListRow
          accessibilityHint="Changes your name"
          leading={<Initials name={member.display_name} size={52} />}
          title={member.display_name}
          subtitle={spacedPhone(phone)}
          onPress={() => setEditing('name')}
        >
          <StatusPill kind="role" value={member.role} />
        </ListRow>
        <ListRow icon="call-outline" title="Change your number" onPress={() => setEditing('number')} />
      </Panel>
      {editing === 'name' && <NameSheet name={member.display_name} onClose={() => setEditing(null)} />}
      {editing === 'number' && <OwnNumberSheet onClose={() => setEditing(null)} />}
    </>
  );
}
