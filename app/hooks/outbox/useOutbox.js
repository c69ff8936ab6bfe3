import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectMyItems } from '../../redux/selectors';
import { selectAccount } from '../../redux/sessionSlice';
import { FEW_POINTS } from '../../services/outbox/queueOrder';
import useConnection from '../common/useConnection';

/**
 * What this member still has to send: `items` are redux/outboxSlice.js's, then one of kind `points`, with a `count`,
 * for each shift with a backlog of them. One with a `problem` needs attention.
 */
export default function useOutbox() {
  const account = useSelector(selectAccount);
  const queued = useSelector(selectMyItems);
  const tracks = useSelector((state) => state.live.tracks);
  const { offline } = useConnection();

  return useMemo(() => {
    const isBacklog = (track) => offline || track.count > FEW_POINTS || track.problem;
    const backlogs = tracks.filter((track) => track.account === account && isBacklog(track));
    const items = [...queued, ...backlogs];
    return { items, pendingCount: items.length, attentionCount: items.filter((item) => item.problem).length };
  }, [account, offline, queued, tracks]);
}
