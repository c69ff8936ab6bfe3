/**
 * Wraps a job so that runs never overlap. Calls made during a run share one more run after it, so each caller's
 * promise covers a run that began after the call.
 */
export function oneAtATime(job) {
  let running = null;
  let queued = null;
  return function run() {
    if (!running) {
      running = job().finally(() => {
        running = null;
      });
      return running;
    }
    const again = () => {
      queued = null;
      return run();
    };
    return (queued ??= running.then(again, again));
  };
}

/**
 * How long to wait before trying again: doubling from `first` up to `longest`, less a random part of up to `jitter`,
 * so that callers who failed together don't all return together.
 * @param {number} earlierFailures those before the one that has just happened
 */
export const backoffMs = (earlierFailures, { first, longest = Infinity, jitter = 0.25 }) =>
  Math.min(first * 2 ** earlierFailures, longest) * (1 - Math.random() * jitter);
