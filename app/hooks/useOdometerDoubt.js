import { odometerWarning, readOdometer } from '@prestart/domain';
import { useEffect, useState } from 'react';

const PAUSE_MS = 900;

/** The warning for a typed reading, or null. One with fewer digits than `last` is left alone until typing pauses. */
export default function useOdometerDoubt(typed, last) {
  const [pausedOn, setPausedOn] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const reading = readOdometer(typed);
  const unfinished = String(reading).length < String(last).length && pausedOn !== typed;
  return reading >= 0 && !unfinished ? odometerWarning(reading, last) : null;
}
