import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/**
 * @typedef {'unasked'|'denied'|'off'|'approximate'|'foreground'|'always'} AccessLevel `off` is the phone's own location
 *   switch. `approximate` is a permission whose fixes are too rough to keep.
 */

const ALWAYS = Platform.OS === 'android' ? 'Allow all the time' : 'Always';

export const locationAccess = {
  /** How a driver raises each level. */
  advice: {
    denied: 'Allow location for this app in Settings.',
    off: 'Turn on location in this phone’s settings.',
    approximate: 'Turn on precise location for this app in Settings.',
    foreground: `To keep your route while the phone is locked, set location to “${ALWAYS}” in Settings.`,
  },

  /** @returns {Promise<AccessLevel>} */
  async read() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { status, android, ios } = await Location.getForegroundPermissionsAsync();
    if (status !== 'granted') return status === 'undetermined' ? 'unasked' : 'denied';
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
  },

  /** Shows the system's prompts. Both platforms want the foreground permission first. */
  async request() {
    if ((await Location.requestForegroundPermissionsAsync()).granted)
      await Location.requestBackgroundPermissionsAsync();
  },

  /** Goes to where a level can be raised. A prompt that was refused may never show again, so this is Settings. */
  openSettings: (level) =>
    level === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
