// The web app's service worker, which scripts/lib/serviceWorker.js bundles. It keeps the app's own files and never the
// API's answers, which the app stores itself.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { addressOpening, MESSAGE, notificationOf } from './workerMessages';

precacheAndRoute(self.RELEASE_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
clientsClaim();

// Where a browser can, calls to the API skip this worker. Each would wake it, and so put off a new release's takeover.
const ROUTES = [
  { condition: { urlPattern: { pathname: '/app/*' } }, source: 'fetch-event' },
  { condition: { urlPattern: { pathname: '/*' } }, source: 'network' },
];
self.addEventListener('install', (event) => event.addRoutes?.(ROUTES));

/** A push sends no receipt: nobody may be there to see it, and a receipt would stop the text. */
self.addEventListener('push', (event) => {
  event.waitUntil(self.registration.showNotification(...notificationOf(event.data.json())));
});

async function openAlert(alert) {
  // The window that was last in use comes first, but any of them may be the one that runs the app.
  const windows = await self.clients.matchAll({ type: 'window' });
  for (const each of windows) each.postMessage({ type: MESSAGE.openAlert, alert });
  await (windows[0]?.focus() ?? self.clients.openWindow(addressOpening(self.registration.scope, alert)));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data));
});

self.addEventListener('message', ({ data }) => {
  if (data.type === MESSAGE.takeOver) self.skipWaiting();
});
