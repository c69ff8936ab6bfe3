import { newId } from '../device/ids';
import { keyValueStore } from '../device/keyValueStore';

/**
 * How alerts reach a person outside the app's own screens.
 * @typedef {object} PushGateway
 * @property {() => Promise<{token: string, platform: string}>} register this device's token, for `Member.push_token`
 * @property {() => Promise<void>} unregister undoes what the last person chose here, so the next chooses for themselves
 * @property {(handler: () => void) => () => void} onTokenChange the platform has replaced that token
 * @property {(handler: (alert: Notice) => void) => () => void} onReceive a push that arrives while the app is in front
 * @property {(handler: (alert: Notice) => void) => () => void} onOpen a tap, including the one that launched the app
 * @property {(alert: Notice) => Promise<boolean>} show resolves with whether it is now in the tray
 * @property {() => Promise<void>} clear empties the tray
 * @property {() => Promise<'granted'|'askable'|'refused'|'unsupported'>} permission
 * @property {() => Promise<void>} askPermission
 * @property {() => boolean} isAttended whether what shows here can be expected to reach somebody
 *
 * @typedef {{id: string, member_id: string, kind: string, title: string, body: string, happened?: string,
 *   defect_id?: string, shift_id?: string}} Notice
 */

const INSTALL_KEY = 'install';

/** Stands in for a push token where there is none: an id that lasts as long as this install. */
export async function installToken() {
  const token = (await keyValueStore.getItem(INSTALL_KEY)) ?? newId();
  await keyValueStore.setItem(INSTALL_KEY, token);
  return { token, platform: 'install' };
}

const noSubscription = () => () => {};

/**
 * The gateway of a device with no tray. It logs each alert to `log`, and the app's own lists show them.
 * @returns {PushGateway & {log: Notice[]}}
 */
export function createLocalGateway() {
  const log = [];
  return {
    log,
    register: installToken,
    unregister: async () => {},
    onTokenChange: noSubscription,
    onReceive: noSubscription,
    onOpen: noSubscription,
    async show(alert) {
      if (!log.some(({ id }) => id === alert.id)) log.push(alert);
      return false;
    },
    clear: async () => void log.splice(0),
    permission: async () => 'unsupported',
    askPermission: async () => {},
    isAttended: () => true,
  };
}
