import { SECOND } from '@prestart/domain';
import * as Location from 'expo-location';
import { getPresentedNotificationsAsync } from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { reopenReminder } from './reopenReminder';

export const TRACKING_TASK = 'shift-tracking';

/** Android wants both its intervals met, which a parked vehicle never does. So fixes come often and are thinned later. */
const FREQUENT_FIXES = { accuracy: Location.Accuracy.High, timeInterval: 3 * SECOND, distanceInterval: 0 };

const IN_BACKGROUND = {
  ...FREQUENT_FIXES,
  // On Android each batch is a job, and jobs have a quota.
  deferredUpdatesInterval: 30 * SECOND,
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const ANDROID_SERVICE = {
  notificationTitle: 'On shift',
  notificationBody: 'Your location is shared with your company until you end the shift.',
  killServiceOnDestroy: false,
};

/** Where fixes come from: a task that outlives the app, or a watch that runs while it is open. */
export const fixSource = {
  /**
   * Starting again revives a task that has gone quiet. Android starts the service only from the front, so a phone
   * pocketed just as the shift began makes do with the system's occasional fixes until the app is next opened.
   */
  async startTask() {
    if (Platform.OS === 'android' && AppState.currentState !== 'background') {
      await Location.startLocationUpdatesAsync(TRACKING_TASK, { ...IN_BACKGROUND, foregroundService: ANDROID_SERVICE });
      await reopenReminder.dismiss();
    } else if (Platform.OS === 'ios' || !(await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK))) {
      await Location.startLocationUpdatesAsync(TRACKING_TASK, IN_BACKGROUND);
    }
  },

  async stopTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK);
      await reopenReminder.dismiss();
    }
  },

  /** After a restart or an update Android resumes the task without its service, and gives it a few fixes an hour. */
  async lacksService() {
    if (Platform.OS !== 'android' || AppState.currentState !== 'background') return false;
    const tray = await getPresentedNotificationsAsync();
    return !tray.some(({ request }) => request.content.title === ANDROID_SERVICE.notificationTitle);
  },

  /** @returns {Promise<{remove: () => void}>} */
  watch: (onFix) => Location.watchPositionAsync({ ...FREQUENT_FIXES, mayShowUserSettingsDialog: false }, onFix),
};
