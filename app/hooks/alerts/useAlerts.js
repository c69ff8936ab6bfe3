import { RESOURCE } from '../../constants/resources';
import { listAlerts, getAlertRoutes, sendTestAlert, markAlertsRead } from '../../services/api/alerts.service';
import { showFailure } from '../../utils/toast';
import useRemote from '../common/useRemote';
import useRemoteAction from '../common/useRemoteAction';
import useRemotePages from '../common/useRemotePages';

export default function useAlerts() {
  const query = useRemotePages([RESOURCE.alerts, 'all'], listAlerts);
  return { query, unread: query.data?.pages[0].unread_count ?? 0, markRead: useMarkRead() };
}

/** Marks `{ids}` or `{all: true}` as read. With no signal they stay unread, which is the safe way to be wrong. */
export function useMarkRead() {
  return useRemoteAction(markAlertsRead, { invalidates: [RESOURCE.alerts] });
}

/** The first page of the member's alerts, which also carries `unread_count`. */
export function useLatestAlerts() {
  return useRemote([RESOURCE.alerts, 'latest'], listAlerts);
}

/** Which routes carry this admin's alerts, and a way to try them. */
export function useAlertRoutes() {
  return {
    query: useRemote([RESOURCE.alerts, 'routes'], getAlertRoutes),
    test: useRemoteAction(sendTestAlert, { onError: showFailure }),
  };
}
