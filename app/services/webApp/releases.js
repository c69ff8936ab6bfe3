import { HOUR, SECOND } from '@prestart/domain';

import { browserState } from './browserState';
import { MESSAGE } from './workerMessages';

/** Missing over plain HTTP. The development server builds no worker. */
export const workers = __DEV__ ? undefined : navigator.serviceWorker;

export const workerRegistration = async () => workers?.getRegistration('/app/');

/** Whether the browser holds all of the app, so that it opens with no network. */
export const isKept = browserState(false);

/** The worker of a newer release, once that has been downloaded whole. */
export const newRelease = browserState(null);

function follow(registration) {
  const look = () => {
    isKept.set(Boolean(registration.active));
    if (registration.active && registration.waiting) newRelease.set(registration.waiting);
  };
  registration.onupdatefound = () => {
    if (registration.installing) registration.installing.onstatechange = look;
  };
  registration.onupdatefound();
  look();
}

async function download() {
  const registration = await workers.register('/app/sw.js');
  follow(registration);
  if (!registration.installing) await registration.update();
}

/** Has the browser keep the app, and look for new releases. A download that fails is tried again at the next look. */
export function keepAppInBrowser() {
  if (!workers) return;
  const look = () => void (document.hidden || download().catch(() => {}));
  addEventListener('online', look);
  document.addEventListener('visibilitychange', look);
  setInterval(look, HOUR);
  // A weak signal can break the first download and come back with no `online` event.
  setInterval(() => isKept.get() || look(), 30 * SECOND);
  // The first screen gets the connection to itself.
  setTimeout(() => download().catch(() => {}), SECOND);
}

/**
 * Chromium stops the old worker once for a takeover. If a request restarts it just then, the takeover waits for
 * minutes, or for a navigation. This makes one, to a file that the worker keeps.
 */
function navigateInHiddenFrame() {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: '/app/icons/badge.png' });
  frame.onload = () => frame.remove();
  document.body.append(frame);
}

/** Resolves once the next load of the page would be the new release. */
export function activate(worker) {
  const retrying = setInterval(() => worker.state === 'installed' && navigateInHiddenFrame(), 2 * SECOND);
  return new Promise((resolve) => {
    const look = () => ['activated', 'redundant'].includes(worker.state) && resolve();
    worker.addEventListener('statechange', look);
    if (worker.state === 'installed') worker.postMessage({ type: MESSAGE.takeOver });
    look();
  }).finally(() => clearInterval(retrying));
}
