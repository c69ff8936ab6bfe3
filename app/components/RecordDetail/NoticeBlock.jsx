import { useNavigation } from '@react-navigation/native';

import { Button, Notice } from '../common';

export default function NoticeBlock({ block: { tone, icon, title, message, links = [] } }) {
  const navigation = useNavigation();
  return (
    <Notice tone={tone} icon={icon} title={title} message={message}>
      {links.map(({ label, shiftId }) => (
        <Button
          small
          key={shiftId}
          kind="outline"
          label={label}
          onPress={() => navigation.navigate('RecordDetail', { shiftId })}
        />
      ))}
    </Notice>
  );
}
