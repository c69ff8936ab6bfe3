import { changeMe } from '../services/api/auth.service';
import useRemoteAction from './useRemoteAction';
import useRuntime from './useRuntime';

/** Changes the signed-in member's name or alert toggles. */
export default function useOwnChange() {
  const { session } = useRuntime();
  return useRemoteAction(
    async (api, changes) => {
      await changeMe(api, changes);
      await session.refresh();
    },
    { invalidates: ['members', 'alerts'] },
  );
}
