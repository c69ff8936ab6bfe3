import { useQuery } from '@tanstack/react-query';

import { RESOURCE } from '../../constants/resources';
import { NOTIFICATION_SETTINGS } from '../../services/notifications/notificationSettings';
import { pushGateway } from '../../services/notifications/pushGateway';

/**
 * Whether this device may show notifications (a PushGateway permission; undefined until known), and a way to ask.
 * As a read it is checked again at every refresh, such as on return from the phone's settings.
 */
export default function useNotificationAccess() {
  const { data, refetch } = useQuery({
    queryKey: [RESOURCE.notificationPermission],
    queryFn: pushGateway.permission,
    staleTime: 0,
    persister: undefined,
  });
  return {
    permission: data,
    settings: NOTIFICATION_SETTINGS,
    ask: () => pushGateway.askPermission().then(() => refetch()),
  };
}
