import { MINUTE } from '@prestart/domain';

import { createLocalGateway, installToken } from './localGateway';
import { subscribe, turnOffWebPush, webPushKey } from './webPush';
import { workerRegistration, workers } from '../webApp/releases';
import { alertInAddress, MESSAGE, notificationOf } from '../webApp/workerMessages';

const UNATTENDED_AFTER = 5 * MINUTE;
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' };

// A page that loads out of sight, as it does to update itself, was not opened by anybody.
let usedAt = document.hidden ? -Infinity : Date.now();
for (const type of ['pointerdown', 'pointermove', 'keydown', 'wheel']) {
  addEventListener(type, () => (usedAt = Date.now()), { capture: true, passive: true });
}

/** Taps on notifications, which the service worker passes on. One waits here until a member's screens are up. */
function listenForTaps() {
  let waiting = alertInAddress(location);
  if (waiting) history.replaceState(null, '', location.pathname);
  let handler = null;

  function openWaiting() {
    if (!waiting || !handler) return;
    handler(waiting);
    waiting = null;
  }
  workers.onmessage = ({ data }) => {
    if (data.type === MESSAGE.openAlert) waiting = data.alert;
    openWaiting();
  };

  return function onOpen(next) {
    handler = next;
    openWaiting();
    return () => (handler = null);
  };
}

/** Chrome on Android shows a notification only through a service worker, so every browser does. */
function workerNotifications() {
  return {
    permission: async () => PERMISSIONS[Notification.permission],
    askPermission: async () => void (await Notification.requestPermission()),
    onOpen: listenForTaps(),

    async register() {
      const key = await webPushKey();
      return key ? subscribe(key) : installToken();
    },

    unregister: turnOffWebPush,

    async clear() {
      for (const shown of (await (await workerRegistration())?.getNotifications()) ?? []) shown.close();
    },

    async show(alert) {
      const worker = await workerRegistration();
      if (Notification.permission !== 'granted' || !worker?.active) return false;
      const [pushed] = await worker.getNotifications({ tag: alert.id });
      if (!pushed) await worker.showNotification(...notificationOf(alert));
      return true;
    },
  };
}

/**
 * Browser notifications. They exist only on HTTPS and localhost, and on an iPhone only from the Home Screen.
 * @type {import('./localGateway').PushGateway}
 */
export const pushGateway = {
  ...createLocalGateway(),
  ...(workers && 'Notification' in window && workerNotifications()),
  /** A page left open in an empty office must not stop the text to its admin's phone. */
  isAttended: () => Date.now() - usedAt < UNATTENDED_AFTER,
};
