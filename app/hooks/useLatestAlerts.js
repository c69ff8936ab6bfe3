import { listAlerts } from '../services/api/alerts.service';
import useRemote from './useRemote';

/** The first page of the member's alerts, which also carries `unread_count`. */
export default function useLatestAlerts() {
  return useRemote(['alerts', 'latest'], listAlerts);
}
