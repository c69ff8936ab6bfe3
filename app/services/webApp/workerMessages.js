// What the page and its service worker agree on. After an upgrade they may be a release apart.

export const MESSAGE = { takeOver: 'takeOver', openAlert: 'openAlert' };

/** The arguments of `showNotification`. The tag makes one notification of an alert that is both pushed and streamed. */
export const notificationOf = ({ id, member_id, kind, defect_id, shift_id, title, body, happened, severity }) => [
  title,
  {
    body: [body, happened].filter(Boolean).join('\n'),
    tag: id,
    icon: '/app/icons/icon-192.png',
    badge: '/app/icons/badge.png',
    requireInteraction: severity === 'critical',
    data: { id, member_id, kind, defect_id, shift_id },
  },
];

/** An address that starts the app as a tap on this alert. */
export function addressOpening(appUrl, alert) {
  const fields = Object.entries(alert).filter(([, value]) => value);
  return `${appUrl}#${new URLSearchParams(fields)}`;
}

export function alertInAddress({ hash }) {
  const alert = Object.fromEntries(new URLSearchParams(hash.slice(1)));
  return alert.id ? alert : null;
}
