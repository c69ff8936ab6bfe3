import { RESOURCE } from '../../constants/resources';
import { profileLoaded, selectAccount, selectMe } from '../../redux/sessionSlice';
import { changeMe } from '../../services/api/account.service';
import useRemoteAction from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';

/** Changes the signed-in member's name or alert preferences. It keeps the answer itself, as a second read could fail. */
export default function useOwnChange() {
  const { store } = useRuntime();
  return useRemoteAction(
    async (api, changes) => {
      const account = selectAccount(store.getState());
      const member = await changeMe(api, changes);
      store.dispatch(profileLoaded({ account, me: { ...selectMe(store.getState()), member } }));
    },
    { invalidates: [RESOURCE.members, RESOURCE.alertSettings] },
  );
}
