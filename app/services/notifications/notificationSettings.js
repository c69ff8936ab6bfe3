import { Linking } from 'react-native';

/** What a person can do about a permission that the app can no longer ask for. */
export const NOTIFICATION_SETTINGS = {
  refused: {
    advice: 'Allow notifications for Pre-Start in the phone’s settings.',
    button: { label: 'Open phone settings', onPress: () => Linking.openSettings() },
  },
};
