/**
 * Runs in every frame before the app. Stands in for what a browser does outside the page: printing and notifications.
 * Installing the service worker copies the whole app, so it happens only `withWorker`.
 */
export function watchPage({ withWorker }) {
  document.addEventListener('securitypolicyviolation', (event) =>
    window.tellDriver(
      'problem',
      `The content security policy blocked ${event.blockedURI} (${event.violatedDirective}).`,
    ),
  );

  window.print = () => {
    window.tellDriver('printed', { name: `${document.title}.pdf`, html: document.documentElement.outerHTML });
    window.dispatchEvent(new Event('afterprint'));
  };

  // Headless Chromium has no tray, and a real subscription would call Google's push service.
  window.Notification = { permission: 'granted', requestPermission: async () => 'granted' };
  const shown = [];
  const registration = {
    active: true,
    async showNotification(title, { body, tag, data }) {
      const notification = { tag, data, close: () => (notification.isClosed = true) };
      window.tellDriver('notified', { title, body, place: shown.push(notification) - 1 });
    },
    getNotifications: async ({ tag } = {}) => shown.filter((each) => !each.isClosed && (!tag || each.tag === tag)),
  };
  const workers = navigator.serviceWorker;
  if (!workers) return;
  workers.getRegistration = async () => registration;
  if (!withWorker) workers.register = () => new Promise(() => {});
  window.tapNotification = (place) =>
    workers.dispatchEvent(new MessageEvent('message', { data: { type: 'openAlert', alert: shown[place].data } }));
}
