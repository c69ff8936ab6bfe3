import useNotificationAccess from '../../hooks/alerts/useNotificationAccess';
import { Button, Notice } from '../common';

const ONLY_ON_SCREEN = 'Alerts show here only while this app is on screen.';

/** Says when this device can't notify, and how to fix that. With `onlyIfAskable`, only when one tap would. */
export default function NotificationNotice({ onlyIfAskable }) {
  const { permission, ask, settings } = useNotificationAccess();
  const fix = {
    askable: { button: { label: 'Turn on notifications', onPress: ask } },
    ...(!onlyIfAskable && settings),
  }[permission];
  if (!fix) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message={[ONLY_ON_SCREEN, fix.advice].filter(Boolean).join(' ')}
    >
      {fix.button && <Button small kind="outline" {...fix.button} />}
    </Notice>
  );
}
