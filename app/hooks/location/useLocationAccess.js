import { useEffect, useState } from 'react';

import { crashReporter } from '../../services/crash/crashReporter';
import { keyValueStore } from '../../services/device/keyValueStore';
import { locationAccess } from '../../services/location/locationAccess';
import useConfirm from '../common/useConfirm';

const listeners = new Set();

/** The system says nothing when a permission changes, so this asks again and tells everything that uses the level. */
export const rereadLocationLevel = () =>
  locationAccess.read().then((level) => listeners.forEach((listener) => listener(level)), crashReporter.record);

/**
 * How much location the phone allows.
 * @returns {{level?: import('../../services/location/locationAccess').AccessLevel, isAvailable: boolean}} no level until
 *   it has been read
 */
export function useLocationLevel() {
  const [level, setLevel] = useState();
  useEffect(() => {
    listeners.add(setLevel);
    rereadLocationLevel();
    return () => void listeners.delete(setLevel);
  }, []);
  return { level, isAvailable: level === 'always' || level === 'foreground' };
}

const DISCLOSED = 'location-disclosed';

/** Google Play wants this said, with the words "closed or not in use", before the system's own prompt. */
const DISCLOSURE = {
  title: 'Share your location on shift?',
  message:
    'Pre-Start collects location data to show your company where the vehicle is and to record your route, even when ' +
    'the app is closed or not in use. It does so only from the start of a shift to its end. You can work without it.',
  confirmLabel: 'Share location',
  cancelLabel: 'Not now',
};

/** The location permission, and the ways to ask for it. Neither call rejects or waits for the system's prompt. */
export default function useLocationAccess() {
  const { level, isAvailable } = useLocationLevel();
  const confirm = useConfirm();

  async function ask() {
    if (!(await confirm(DISCLOSURE))) return;
    locationAccess.request().catch(crashReporter.record).then(rereadLocationLevel);
  }

  /** Asks the first time only, so that a driver who said "Not now" is not stopped before every check. */
  async function askOnce() {
    try {
      if ((await locationAccess.read()) !== 'unasked' || (await keyValueStore.getItem(DISCLOSED))) return;
      await ask();
      await keyValueStore.setItem(DISCLOSED, 'yes');
    } catch (error) {
      crashReporter.record(error);
    }
  }

  const { advice, openSettings } = locationAccess;
  return { level, isAvailable, ask, askOnce, advice, openSettings };
}
