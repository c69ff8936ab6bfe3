import * as Notifications from 'expo-notifications';

const ID = 'reopen-for-tracking';
const CHANNEL = 'tracking';

/** Asks a driver to open the app, which is the only place from which Android starts the tracking service. */
export const reopenReminder = {
  async show() {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Tracking problems',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: {
        title: 'Open Pre-Start when you are parked',
        body: 'Until you do, most of this shift’s route is not recorded.',
      },
      trigger: { channelId: CHANNEL },
    });
  },

  dismiss: () => Notifications.dismissNotificationAsync(ID),
};
