import { listAlerts } from '../services/api/alerts.service';
import useMarkRead from './useMarkRead';
import useRemotePages from './useRemotePages';

export default function useAlerts() {
  const query = useRemotePages(['alerts', 'all'], listAlerts);
  return { query, unread: query.data?.pages[0].unread_count ?? 0, markRead: useMarkRead() };
}
