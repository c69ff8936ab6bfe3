import { useNavigation } from '@react-navigation/native';

import { AppText, Button, Notice } from '../common';

/** Only an admin can open the other drivers' shifts that a notice names. */
export default function NoticeBlock({ block: { tone, icon, title, message, links = [] }, isAdmin }) {
  const navigation = useNavigation();
  return (
    <Notice tone={tone} icon={icon} title={title} message={message}>
      {links.map(({ label, shiftId }) =>
        isAdmin ? (
          <Button
            small
            key={shiftId}
            kind="tinted"
            tone={tone}
            label={label}
            onPress={() => navigation.push('RecordDetail', { shiftId })}
          />
        ) : (
          <AppText key={shiftId} variant="small">
            {label}
          </AppText>
        ),
      )}
    </Notice>
  );
}
