import { spacedPhone } from '@prestart/domain';

import useCompanyTime from '../../hooks/common/useCompanyTime';
import { Initials, ListRow, Pill, StatusPill } from '../common';

/** A member or a pending invite. */
export default function PersonRow({ person, isMe, onPress }) {
  const { day } = useCompanyTime();
  const phone = person.phone ? spacedPhone(person.phone) : 'Account deleted';
  return (
    <ListRow
      leading={<Initials name={person.name} size={40} tone={person.active ? 'accent' : 'neutral'} />}
      title={isMe ? `${person.name} (you)` : person.name}
      subtitle={phone !== person.name && phone}
      onPress={onPress}
    >
      {(person.invited || person.role !== 'driver') && (
        <>
          <StatusPill kind="role" value={person.role} />
          {person.invited && <Pill icon="time-outline" label={`Until ${day(person.expires_at)}`} />}
        </>
      )}
    </ListRow>
  );
}
