import * as Location from 'expo-location';

const LEVELS = { granted: 'foreground', denied: 'denied', undetermined: 'unasked' };

/** A page gets location only while it is open, and can't open the browser's settings. */
export const locationAccess = {
  advice: {
    denied: 'Allow location for this site in the browser’s settings.',
    foreground: 'Keep this page open. The phone app can also track while the phone is locked.',
  },
  read: async () => LEVELS[(await Location.getForegroundPermissionsAsync()).status],
  request: () => Location.requestForegroundPermissionsAsync(),
};
