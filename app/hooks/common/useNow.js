import { useEffect, useState } from 'react';

import useRuntime from './useRuntime';

/** The corrected time in epoch milliseconds, moving on every `everyMs`. */
export default function useNow(everyMs = 15_000) {
  const { clock } = useRuntime();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
