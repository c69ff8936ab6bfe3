import { useQuery } from '@tanstack/react-query';

import { pushGateway } from '../services/notifications/pushGateway';

/**
 * Whether this device may show notifications (a PushGateway permission; undefined until known), and a way to ask.
 * As a read it is checked again at every refresh, such as on return from the phone's settings.
 */
export default function useNotificationAccess() {
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: pushGateway.permission,
    staleTime: 0,
    persister: undefined,
  });
  return { permission: data, ask: () => pushGateway.askPermission().then(() => refetch()) };
}
