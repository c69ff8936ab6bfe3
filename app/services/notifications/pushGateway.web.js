import { MINUTE } from '@prestart/domain';

import { createLocalGateway } from './localGateway';

const DESK_EMPTY_AFTER = 5 * MINUTE;
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' };

let usedAt = Date.now();
for (const type of ['pointerdown', 'pointermove', 'keydown', 'wheel']) {
  addEventListener(type, () => (usedAt = Date.now()), { capture: true, passive: true });
}

function browserNotifications() {
  const shown = new Set();
  const openers = new Set();

  function present(alert) {
    const notification = new Notification(alert.title, {
      body: [alert.body, alert.happened].filter(Boolean).join('\n'),
      tag: alert.id,
      requireInteraction: alert.severity === 'critical',
    });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      focus();
      notification.close();
      for (const open of openers) open(alert);
    };
  }

  return {
    permission: async () => PERMISSIONS[Notification.permission],
    askPermission: async () => void (await Notification.requestPermission()),
    clear: async () => shown.forEach((notification) => notification.close()),

    onOpen(handler) {
      openers.add(handler);
      return () => openers.delete(handler);
    },

    async show(alert) {
      if (Notification.permission !== 'granted') return false;
      present(alert);
      return true;
    },
  };
}

/**
 * Browser notifications, which exist only on HTTPS and localhost. Nothing is pushed to a closed tab.
 * @type {import('./localGateway').PushGateway}
 */
export const pushGateway = {
  ...createLocalGateway(),
  ...(isSecureContext && 'Notification' in window && browserNotifications()),
  /** A page left open in an empty office must not stop the text to its admin's phone. */
  isAttended: () => Date.now() - usedAt < DESK_EMPTY_AFTER,
};
