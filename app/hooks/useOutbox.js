import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectMyItems } from '../redux/selectors';
import { selectAccount } from '../redux/sessionSlice';

/**
 * What this member still has to send: `items` are redux/outboxSlice.js's, then one of kind `points`, with a `count`,
 * for each shift with a backlog of them. One with a `problem` needs attention.
 */
export default function useOutbox() {
  const account = useSelector(selectAccount);
  const queued = useSelector(selectMyItems);
  const tracks = useSelector((state) => state.live.tracks);

  return useMemo(() => {
    // A single point on its way is the normal state of a shift, not a backlog.
    const backlogs = tracks.filter((track) => track.account === account && (track.count > 1 || track.problem));
    const items = [...queued, ...backlogs];
    return { items, pendingCount: items.length, attentionCount: items.filter((item) => item.problem).length };
  }, [account, queued, tracks]);
}
