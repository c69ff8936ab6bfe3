import { shallowEqual, useSelector } from 'react-redux';

function selectOthersWork({ outbox, live, session }) {
  const entries = [...outbox, ...live.tracks].filter(({ account }) => account !== session.current);
  const canGo = ({ account, problem }) =>
    session.accounts[account]?.state === 'leaving' && problem?.retryable !== false;
  return { count: entries.length, needsSignIn: !entries.every(canGo) };
}

/** How much that was done under an earlier sign-in is still to be sent, and whether it waits for that member. */
export default function useOthersWork() {
  return useSelector(selectOthersWork, shallowEqual);
}
