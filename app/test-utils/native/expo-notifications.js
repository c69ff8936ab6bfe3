import { AppState, Platform } from 'react-native';

import { phoneState } from '../phoneState';

/** The phone's notification centre. `answer` is what its user says when asked; `pushToken` needs push credentials. */
export const centre = () =>
  phoneState('notifications', () => ({
    permission: 'undetermined',
    answer: 'granted',
    pushToken: null,
    channels: {},
    shown: [],
    rings: 0,
    lastResponse: null,
  }));

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };

let handler = null;
const tapListeners = new Set();

const permission = ({ permission: status }) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});

/** In front, the app's handler decides. A notification replaces one with the same identifier. */
async function present(request) {
  const phone = centre();
  const notification = { date: Date.now(), request };
  const behaviour =
    AppState.currentState === 'active' && handler ? await handler.handleNotification(notification) : null;
  const wanted = !behaviour || behaviour.shouldShowList || behaviour.shouldShowBanner;
  const muted = phone.channels[request.trigger?.channelId]?.importance === AndroidImportance.NONE;
  if (!wanted || muted || phone.permission !== 'granted') return;
  phone.shown = [...phone.shown.filter((other) => other.request.identifier !== request.identifier), notification];
  phone.rings += 1;
}

export const setNotificationHandler = (next) => void (handler = next);
export const getPermissionsAsync = async () => permission(centre());

export async function requestPermissionsAsync() {
  const phone = centre();
  if (phone.permission === 'undetermined') phone.permission = phone.answer;
  return permission(phone);
}

export async function getDevicePushTokenAsync() {
  if (!centre().pushToken) throw new Error('This build has no push credentials.');
  return { type: Platform.OS, data: centre().pushToken };
}

/** As on Android, a channel keeps the importance that it has. */
export async function setNotificationChannelAsync(id, channel) {
  if (Platform.OS !== 'android') return null;
  return (centre().channels[id] ??= { id, ...channel });
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  await present({ identifier, content, trigger });
  return identifier;
}

export const getPresentedNotificationsAsync = async () => [...centre().shown];
export const dismissAllNotificationsAsync = async () => void (centre().shown = []);
export const getLastNotificationResponse = () => centre().lastResponse;
export const clearLastNotificationResponse = () => void (centre().lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

/** `[{title, body, data, channel}]`, oldest first. */
export const tray = () =>
  centre().shown.map(({ request }) => ({ ...request.content, channel: request.trigger?.channelId }));

/** The user taps a notification, whether the app is running or not. */
export function tapNotification(index) {
  const [notification] = centre().shown.splice(index, 1);
  const response = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  centre().lastResponse = response;
  for (const listener of tapListeners) listener(response);
}

/** A push arrives from the operator's relay. */
export const relayPush = ({ title, body, data }) =>
  present({ identifier: `push-${data.alert_id}`, content: { title, body, data }, trigger: { type: 'push' } });
