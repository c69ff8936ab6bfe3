import { useQuery } from '@tanstack/react-query';

import { RESOURCE } from '../../constants/resources';
import { changeMe, getWebPushKey } from '../../services/api/account.service';
import { installToken } from '../../services/notifications/localGateway';
import { canWebPush, turnOffWebPush, turnOnWebPush, webPushKey } from '../../services/notifications/webPush';
import { showFailure } from '../../utils/toast';
import useRemote from '../common/useRemote';
import useRemoteAction from '../common/useRemoteAction';

/** The switch for Web Push in this browser. It `isOffered` when both the server and the browser have it. */
export default function useWebPush() {
  const { data: serverKey } = useRemote([RESOURCE.notificationPermission, 'serverKey'], getWebPushKey);
  const { data: ownKey } = useQuery({
    queryKey: [RESOURCE.notificationPermission, 'ownKey'],
    queryFn: webPushKey,
    staleTime: 0,
    persister: undefined,
  });

  const change = useRemoteAction(
    async (api, { on, permission }) => {
      const tellServer = ({ token, platform }) => changeMe(api, { push_token: token, push_platform: platform });
      if (on) return (await permission) === 'granted' && turnOnWebPush(serverKey, tellServer);
      await turnOffWebPush();
      // With no signal, the server finds out at its next push or this app's next start.
      return tellServer(await installToken()).catch(() => {});
    },
    { invalidates: [RESOURCE.notificationPermission, RESOURCE.alerts], onError: showFailure },
  );

  return {
    isOffered: Boolean(serverKey) && canWebPush(),
    value: change.isPending ? change.variables.on : ownKey === serverKey,
    // Safari asks only during the tap itself.
    onChange: (on) => change.isPending || change.mutate({ on, permission: on && Notification.requestPermission() }),
  };
}
