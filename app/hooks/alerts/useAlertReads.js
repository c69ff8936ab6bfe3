import { RESOURCE } from '../../constants/resources';
import { getAlertRoutes, listAlerts, markAlertsRead, sendTestAlert } from '../../services/api/alerts.service';
import { showFailure } from '../../utils/toast';
import useRemote, { useLiveInterval } from '../common/useRemote';
import useRemoteAction from '../common/useRemoteAction';

/** Marks `{ids}` or `{all: true}` as read. With no signal they stay unread, which is the safe way to be wrong. */
export function useMarkRead() {
  return useRemoteAction(markAlertsRead, { invalidates: [RESOURCE.alerts] });
}

/** The first page of the member's alerts, which also carries `bell_count`. */
export function useLatestAlerts() {
  return useRemote([RESOURCE.alerts, 'latest'], listAlerts);
}

/** Which routes carry the company's alerts. One can start to fail with no word to this device, so it is polled. */
export function useAlertRoutes() {
  return useRemote([RESOURCE.alertSettings, 'routes'], getAlertRoutes, { refetchInterval: useLiveInterval() });
}

export function useTestAlert() {
  return useRemoteAction(sendTestAlert, { invalidates: [RESOURCE.alertSettings], onError: showFailure });
}
