import { useEffect } from 'react';

import { useMarkRead } from './useAlertReads';
import { pushGateway } from '../../services/notifications/pushGateway';
import { startAlertReceiver } from '../../services/notifications/receiver';
import { alertLook, alertTarget } from '../../utils/alertLook';
import { excerpt } from '../../utils/excerpt';
import { hideToast, showToast } from '../../utils/toast';
import useRuntime from '../common/useRuntime';

/** Receives the signed-in member's alerts for as long as it is mounted. `openScreen(name, params)` navigates. */
export default function useAlertReceiver(openScreen) {
  const runtime = useRuntime();
  const { mutate: markRead } = useMarkRead();

  useEffect(() => {
    function open(alert) {
      const target = alertTarget(alert);
      openScreen(...(target ?? ['Alerts']));
      if (target) markRead({ ids: [alert.id] });
    }

    let isAlertShowing = () => false;
    function showAlert(alert) {
      isAlertShowing = showToast({
        ...alertLook(alert),
        title: alert.title,
        message: [excerpt(alert.body, 140), alert.happened].filter(Boolean).join('\n'),
        onPress: () => open(alert),
      });
      return isAlertShowing;
    }

    const stop = startAlertReceiver({ runtime, gateway: pushGateway, onOpen: open, showToast: showAlert });
    return () => {
      stop();
      // Any other toast may be about this very sign-out, such as "Account deleted".
      if (isAlertShowing()) hideToast();
    };
  }, [runtime, openScreen, markRead]);
}
