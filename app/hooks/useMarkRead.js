import { markAlertsRead } from '../services/api/alerts.service';
import useRemoteAction from './useRemoteAction';

/** Marks `{ids}` or `{all: true}` as read. With no signal they stay unread, which is the safe way to be wrong. */
export default function useMarkRead() {
  return useRemoteAction(markAlertsRead, { invalidates: ['alerts'] });
}
