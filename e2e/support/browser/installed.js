/** Waits until the service worker holds the whole app and answers for the page. */
export const untilInstalled = (phone) =>
  phone.page().waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** A phone with the real service worker, whose link passes nothing at all once it is cut. */
export async function installedPhone(world, options) {
  const phone = await world.phone({ ...options, withWorker: true });
  await untilInstalled(phone);
  return phone;
}

/** Leaves the browser only what the worker keeps, with no page open and no worker running. */
export async function shutDown(phone) {
  const devtools = await phone.page().context().newCDPSession(phone.page());
  await devtools.send('Network.clearBrowserCache');
  await devtools.send('ServiceWorker.enable');
  await devtools.send('ServiceWorker.stopAllWorkers');
  await phone.kill();
}
