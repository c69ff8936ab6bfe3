import { useSelector } from 'react-redux';

import useRuntime from './useRuntime';

/** `offline`: our server isn't answering. `storageFailed`: the latest changes are only in memory. */
export default function useConnection() {
  const { session } = useRuntime();
  const offline = useSelector((state) => Boolean(state.live.unreachable[session.server()]));
  const storageFailed = useSelector((state) => state.live.storageFailed);
  return { offline, storageFailed };
}
