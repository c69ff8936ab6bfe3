import { spacedPhone } from '@prestart/domain';
import { View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import useCompanyTime from '../../hooks/common/useCompanyTime';
import { Button, Initials, ListRow, Pill, Row, StatusPill } from '../common';

/** A member or an invite. */
export default function PersonRow({ person, isMe, busy, onPress, onRenew }) {
  const { day } = useCompanyTime();
  const phone = person.phone ? spacedPhone(person.phone) : 'Account deleted';
  const [moved] = person.number_changes ?? [];
  const lines = [
    phone !== person.name && phone,
    moved && `Number changed by ${moved.by_name} · ${day(moved.changed_at)}`,
  ];
  const row = (
    <ListRow
      leading={<Initials name={person.name} size={40} tone={person.active ? 'accent' : 'neutral'} />}
      title={isMe ? `${person.name} (you)` : person.name}
      subtitle={lines.filter(Boolean).join('\n')}
      chevron={!person.expired}
      onPress={onPress}
    >
      {(person.invited || person.role !== 'driver') && (
        <>
          <StatusPill kind="role" value={person.role} />
          {person.expired && <Pill tone="warning" icon="time-outline" label="Expired" />}
          {person.invited && !person.expired && <Pill icon="time-outline" label={`Until ${day(person.expires_at)}`} />}
        </>
      )}
    </ListRow>
  );
  if (!person.expired) return row;
  return (
    <Row gap="none" style={{ paddingRight: SPACE.lg }}>
      <View style={{ flex: 1 }}>{row}</View>
      <Button small kind="tinted" label="Renew" aria-label={`Renew ${person.name}`} busy={busy} onPress={onRenew} />
    </Row>
  );
}
