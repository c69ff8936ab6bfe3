import { randomUUID } from 'node:crypto';
import { AppState, Platform } from 'react-native';

import { phoneState } from '../phoneState';

/**
 * The phone's notification centre. `answer` is what its user says when asked, and `pushToken` what the push service
 * gives, or null while that can't be reached. `banners` counts those that dropped over the screen.
 */
export const centre = () =>
  phoneState('notifications', () => ({
    permission: 'undetermined',
    answer: 'granted',
    pushToken: null,
    channels: {},
    shown: [],
    services: [],
    rings: 0,
    banners: 0,
    lastResponse: null,
  }));

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };

let handler = null;
const tapListeners = new Set();
const tokenListeners = new Set();

const permission = ({ permission: status }) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});

/** Android's tray is keyed by tag, which the library hides in the identifier of a notification that it didn't post. */
const foreignIdentifier = (tag) => `expo-notifications://foreign_notifications?tag=${tag}&id=0`;
const replaces = (request, other) =>
  [request.identifier, foreignIdentifier(request.identifier)].includes(other.identifier);

/** In front, the app's handler decides, but on Android a banner depends on the channel alone. */
async function present(request, channel = request.trigger?.channelId) {
  const phone = centre();
  const notification = { date: Date.now(), request, channel };
  const behaviour =
    AppState.currentState === 'active' && handler ? await handler.handleNotification(notification) : null;
  const wanted = !behaviour || behaviour.shouldShowList || behaviour.shouldShowBanner;
  const importance = phone.channels[channel]?.importance ?? AndroidImportance.HIGH;
  const muted = importance === AndroidImportance.NONE;
  if (!wanted || muted || phone.permission !== 'granted') return;
  phone.shown = [...phone.shown.filter((other) => !replaces(request, other.request)), notification];
  phone.rings += 1;
  const hasBanner =
    Platform.OS === 'android' ? importance > AndroidImportance.DEFAULT : behaviour?.shouldShowBanner !== false;
  if (hasBanner) phone.banners += 1;
}

export const setNotificationHandler = (next) => void (handler = next);
export const getPermissionsAsync = async () => permission(centre());

export async function requestPermissionsAsync() {
  const phone = centre();
  if (phone.permission === 'undetermined') phone.permission = phone.answer;
  return permission(phone);
}

/** The push service gives the phone a token, which may be a new one. */
export function issuePushToken(data) {
  centre().pushToken = data;
  for (const listener of tokenListeners) listener({ type: Platform.OS, data });
}

/** As on both platforms, the token goes to the listeners too. */
export async function getDevicePushTokenAsync() {
  const data = centre().pushToken;
  if (!data) throw new Error('Fetching the token failed: SERVICE_NOT_AVAILABLE');
  issuePushToken(data);
  return { type: Platform.OS, data };
}

export function addPushTokenListener(listener) {
  tokenListeners.add(listener);
  return { remove: () => tokenListeners.delete(listener) };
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

export const getPresentedNotificationsAsync = async () => [
  ...centre().shown,
  ...centre().services.map((content) => ({ request: { identifier: foreignIdentifier('service'), content } })),
];

export async function dismissNotificationAsync(identifier) {
  centre().shown = centre().shown.filter(({ request }) => request.identifier !== identifier);
}

export const dismissAllNotificationsAsync = async () => void (centre().shown = []);
export const getLastNotificationResponse = () => centre().lastResponse;
export const clearLastNotificationResponse = () => void (centre().lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

/** `[{title, body, data, channel}]`, oldest first. */
export const tray = () => centre().shown.map(({ request, channel }) => ({ ...request.content, channel }));

/** The user taps a notification, whether the app is running or not. */
export function tapNotification(index) {
  const [notification] = centre().shown.splice(index, 1);
  const response = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  centre().lastResponse = response;
  for (const listener of tapListeners) listener(response);
}

const PUSHED = { type: 'push' };

/** From Apple. The library takes the app's data from `body`, and from nowhere else. */
export function receiveApns({ headers, payload: { aps, body = null } }) {
  const content = { ...aps.alert, data: body, sound: aps.sound, interruptionLevel: aps['interruption-level'] };
  return present({ identifier: headers['apns-collapse-id'] ?? randomUUID(), content, trigger: PUSHED });
}

/** From Firebase, which shows a message with a `notification` part by itself unless the app is in front. */
export async function receiveFcm({ message: { notification, data = {}, android } }) {
  if (Object.values(data).some((value) => typeof value !== 'string')) throw new Error('Invalid value at message.data');
  const inFront = AppState.currentState === 'active';
  if (notification && !inFront) {
    const { tag = randomUUID(), channel_id } = android?.notification ?? {};
    return present(
      { identifier: foreignIdentifier(tag), content: { ...notification, data: {} }, trigger: null },
      channel_id,
    );
  }
  const content = {
    title: notification?.title ?? data.title,
    body: notification?.body ?? data.message,
    data: data.body?.startsWith('{') ? JSON.parse(data.body) : data,
  };
  if (!inFront && !content.title && !content.body) return undefined;
  return present({ identifier: data.tag ?? randomUUID(), content, trigger: PUSHED }, data.channelId);
}
