import { useNavigation } from '@react-navigation/native';

import { useLatestAlerts } from '../../hooks/alerts/useAlertReads';
import { badgeText } from '../../utils/counted';
import { IconButton } from '../common';

/** Opens the Alerts list, and counts the unread faults and exceptions. */
export default function AlertBell() {
  const navigation = useNavigation();
  const unread = useLatestAlerts().data?.bell_count ?? 0;
  return (
    <IconButton
      icon={unread > 0 ? 'notifications' : 'notifications-outline'}
      label={unread > 0 ? `Alerts, ${badgeText(unread)} unread` : 'Alerts'}
      count={unread}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
