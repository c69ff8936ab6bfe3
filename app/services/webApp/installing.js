import { browserState } from './browserState';

/** The event by which Chrome and Edge let a page offer to install itself. It can be used once. */
export const installOffer = browserState(null);

export function listenForInstallOffer() {
  addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installOffer.set(event);
  });
  addEventListener('appinstalled', () => installOffer.set(null));
}

/** Only an iPhone or iPad has `standalone` and a touch screen. They install only by hand, from the Share menu. */
export const installsByHand = () => navigator.standalone === false && navigator.maxTouchPoints > 0;
