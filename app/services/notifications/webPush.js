import { keyValueStore } from '../device/keyValueStore';
import { workerRegistration } from '../webApp/releases';

/** Holds the server's public key while Web Push is turned on in this browser. */
const CHOICE_KEY = 'webPush';

export const canWebPush = () => 'PushManager' in window && 'Notification' in window;

/** The key that Web Push was turned on with here, or null if it is off or can't show anything. */
export const webPushKey = async () =>
  canWebPush() && Notification.permission === 'granted' ? keyValueStore.getItem(CHOICE_KEY) : null;

/** This browser as a device. It keeps the subscription that it has, and gets a new one if that has lapsed. */
export async function subscribe(applicationServerKey) {
  const { pushManager } = await workerRegistration();
  const { endpoint, keys } = (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })).toJSON();
  return { token: JSON.stringify({ endpoint, keys }), platform: 'webpush' };
}

/** It needs no network: the browser shows nothing more, and its push service then tells the server so. */
export async function turnOffWebPush() {
  await keyValueStore.removeItem(CHOICE_KEY);
  const subscription = await (await workerRegistration())?.pushManager?.getSubscription();
  await subscription?.unsubscribe();
}

/** Starts afresh, which mends a subscription that the push service has dropped, or one made with another key. */
export async function turnOnWebPush(serverKey, tellServer) {
  await turnOffWebPush();
  const device = await subscribe(serverKey).catch((cause) => {
    throw new Error('This browser could not reach its push service. Try again, or use another browser.', { cause });
  });
  await tellServer(device);
  await keyValueStore.setItem(CHOICE_KEY, serverKey);
}
