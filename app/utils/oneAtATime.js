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
