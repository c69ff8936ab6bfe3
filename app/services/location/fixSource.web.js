import { SECOND } from '@prestart/domain';
import * as Location from 'expo-location';

const EVERY_MS = 3 * SECOND;
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: 20 * SECOND };

/** A browser's own watch is silent while parked, so the page asks over and over. It has no background task. */
export const fixSource = {
  stopTask: async () => {},

  async watch(onFix) {
    let timer;
    let removed = false;
    async function ask() {
      const fix = await Location.getCurrentPositionAsync(FRESH_FIX).catch(() => null);
      if (removed) return;
      // A browser that has not moved repeats its last fix, old time and all.
      if (fix) onFix({ ...fix, timestamp: Date.now() });
      timer = setTimeout(ask, EVERY_MS);
    }
    ask();
    return {
      remove() {
        removed = true;
        clearTimeout(timer);
      },
    };
  },
};
