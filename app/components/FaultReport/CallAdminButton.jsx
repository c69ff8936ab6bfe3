import { spacedPhone } from '@prestart/domain';
import { useState } from 'react';

import useDialer from '../../hooks/common/useDialer';
import useSession from '../../hooks/common/useSession';
import { Button, ChoiceSheet } from '../common';

/** Rings the company's admin, or asks which one. A call often gets through where data doesn't. */
export default function CallAdminButton({ about, ...props }) {
  const call = useDialer();
  const { contacts } = useSession();
  const [choosing, setChoosing] = useState(false);
  if (contacts.length === 0) return null;

  const only = contacts.length === 1 ? contacts[0] : null;
  const label = only?.display_name ? `Call ${only.display_name}` : 'Call an admin';
  return (
    <>
      <Button
        kind="outline"
        icon="call"
        label={label}
        aria-label={about ? `${label} about ${about}` : label}
        onPress={() => (only ? call(only.phone) : setChoosing(true))}
        {...props}
      />
      <ChoiceSheet
        open={choosing}
        title="Call an admin"
        options={contacts.map(({ display_name, phone }) => ({
          value: phone,
          label: display_name || spacedPhone(phone),
          subtitle: display_name ? spacedPhone(phone) : undefined,
          icon: 'call',
        }))}
        onChoose={call}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
