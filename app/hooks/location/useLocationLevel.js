import { useEffect, useState } from 'react';

import { crashReporter } from '../../services/crash/crashReporter';
import { locationAccess } from '../../services/location/locationAccess';

const listeners = new Set();

/** The system says nothing when a permission changes, so this asks again and tells everything that uses the level. */
export const rereadLocationLevel = () =>
  locationAccess.read().then((level) => listeners.forEach((listener) => listener(level)), crashReporter.record);

/**
 * How much location the phone allows.
 * @returns {{level?: import('../../services/location/locationAccess').AccessLevel, isAvailable: boolean}} no level until
 *   it has been read
 */
export default function useLocationLevel() {
  const [level, setLevel] = useState();
  useEffect(() => {
    listeners.add(setLevel);
    rereadLocationLevel();
    return () => void listeners.delete(setLevel);
  }, []);
  return { level, isAvailable: level === 'always' || level === 'foreground' };
}
