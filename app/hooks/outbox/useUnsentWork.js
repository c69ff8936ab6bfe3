import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectMyItems } from '../../redux/selectors';
import { selectAccount } from '../../redux/sessionSlice';
import { FEW_POINTS } from '../../services/outbox/queueOrder';
import { isUnsentCritical } from '../../utils/isUnsent';
import useConnection from '../common/useConnection';

/**
 * What this member still has to send: `items` are redux/outboxSlice.js's, then one of kind `points`, with a `count`,
 * for each shift with a backlog of them. One with a `problem` needs attention.
 */
export default function useUnsentWork() {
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

function selectOthersWork({ outbox, live, session }) {
  const entries = [...outbox, ...live.tracks].filter(({ account }) => account !== session.current);
  const canGo = ({ account, problem }) =>
    session.accounts[account]?.state === 'leaving' && problem?.retryable !== false;
  return { count: entries.length, needsSignIn: !entries.every(canGo) };
}

/** How much that was done under an earlier sign-in is still to be sent, and whether it waits for that member. */
export function useOthersWork() {
  return useSelector(selectOthersWork, shallowEqual);
}

function selectRegistrations({ localRecords }) {
  const faults = Object.values(localRecords.defects).filter(isUnsentCritical);
  return [...new Set(faults.map((fault) => fault.registration))];
}

/** The registrations of the vehicles that anyone on this phone found unfit, of which the office has not heard. */
export function useUnsentCriticals() {
  return useSelector(selectRegistrations, shallowEqual);
}
