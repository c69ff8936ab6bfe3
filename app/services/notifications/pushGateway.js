import { alertChannel, isTimeSensitive } from '@prestart/domain';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { installToken } from './localGateway';

const { AndroidImportance } = Notifications;

// Android never lets an app raise a channel's importance, so these are final once shipped.
const CHANNELS = {
  faults: { name: 'Faults', importance: AndroidImportance.MAX, vibrationPattern: [0, 400, 200, 400] },
  shifts: { name: 'Shifts', importance: AndroidImportance.DEFAULT },
  // A channel above DEFAULT drops a banner over the toast, whatever the notification handler answers.
  open: { name: 'Alerts while the app is open', importance: AndroidImportance.DEFAULT },
};

const openChannel = (id) => Notifications.setNotificationChannelAsync(id, CHANNELS[id]);

/** The same `data` as the server's pushes carry. */
const dataOf = ({ id, member_id, kind, defect_id, shift_id }) => ({
  alert_id: id,
  member_id,
  kind,
  defect_id,
  shift_id,
});

function alertOf({ request }) {
  const { title, body, data } = request.content;
  const { alert_id, ...about } = data ?? {};
  return { ...about, id: alert_id, title, body };
}

/** Firebase itself shows a push that has a `notification` part, and only its tag then says which alert it is. */
const isNotificationOf = (alert) => (notification) =>
  alertOf(notification).id === alert.id || notification.request.identifier.includes(`?tag=${alert.id}&`);

const canBePushed = () => Boolean(Constants.expoConfig?.extra?.push?.[Platform.OS]);

async function permission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

/** Android shows its question only once a channel exists. Neither platform asks again after a final answer. */
async function askPermission() {
  await Promise.all(Object.keys(CHANNELS).map(openChannel));
  await Notifications.requestPermissionsAsync();
}

/** @type {import('./localGateway').PushGateway} */
export const pushGateway = {
  permission,
  askPermission,
  isAttended: () => true,
  unregister: async () => {},
  clear: () => Notifications.dismissAllNotificationsAsync(),

  async register() {
    await askPermission();
    if (!canBePushed()) return installToken();
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },

  /** The library also reports each token that it is asked for, so passing on an unchanged one would loop. */
  onTokenChange(handler) {
    let known = null;
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      const isNew = known !== null && data !== known;
      known = data;
      if (isNew) handler();
    });
    return () => subscription.remove();
  },

  /** In front, a push is handed over unshown, since the stream may have brought it too. The toast is the banner. */
  onReceive(handler) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const pushed = notification.request.trigger?.type === 'push';
        if (pushed) handler(alertOf(notification));
        return { shouldShowBanner: false, shouldShowList: !pushed, shouldPlaySound: !pushed, shouldSetBadge: false };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  onOpen(handler) {
    function open(response) {
      Notifications.clearLastNotificationResponse();
      handler(alertOf(response.notification));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) open(launching);
    return () => subscription.remove();
  },

  async show(alert) {
    if ((await permission()) !== 'granted') return false;
    const presented = await Notifications.getPresentedNotificationsAsync();
    if (presented.some(isNotificationOf(alert))) return true;

    const channelId = AppState.currentState === 'active' ? 'open' : alertChannel(alert);
    const channel = await openChannel(channelId);
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.title,
        subtitle: alert.happened,
        body: alert.body,
        sound: true,
        interruptionLevel: isTimeSensitive(alert) ? 'timeSensitive' : 'active',
        data: dataOf(alert),
      },
      trigger: channel && { channelId },
    });
    return channel?.importance !== AndroidImportance.NONE;
  },
};
