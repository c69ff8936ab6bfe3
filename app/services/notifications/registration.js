import { backoffMs, MINUTE, oneAtATime, SECOND } from '@prestart/domain';

import { RESOURCE } from '../../constants/resources';
import { changeMe } from '../api/account.service';
import { ofResources } from '../reads/readCache';

const BACKOFF = { first: 5 * SECOND, longest: 5 * MINUTE };

/** Keeps the server's copy of this device's push token current. `ensure` never rejects: a failure is tried again. */
export function createRegistration({ runtime, gateway, timers }) {
  const { api } = runtime;
  let isDue = true;
  let failures = 0;

  async function register() {
    // Registering may ask for the permission, which screens show.
    const { token, platform } = await gateway
      .register()
      .finally(() => timers.isStopped() || runtime.reload(ofResources(RESOURCE.notificationPermission)));
    if (!timers.isStopped()) await changeMe(api, { push_token: token, push_platform: platform });
  }

  const ensure = oneAtATime(async () => {
    if (!isDue) return;
    isDue = false;
    try {
      await register();
      failures = 0;
    } catch {
      isDue = true;
      timers.after('register', backoffMs(failures, BACKOFF), ensure);
      failures += 1;
    }
  });

  const stop = gateway.onTokenChange(() => {
    isDue = true;
    ensure();
  });

  return { ensure, stop };
}
