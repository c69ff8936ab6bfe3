/**
 * Keeps the app's short time limits, such as the wait for a shift's answer or the life of a toast, from running out
 * because the machine is busy. They count turns of the event loop, and stand still while the server owes an answer.
 * It also runs in the page, so it uses nothing outside itself.
 * @param {() => boolean|Promise<boolean>} isServerWorking
 */
export function stretchTimeouts(isServerWorking) {
  const [SHORTEST_MS, LONGEST_MS, TICK_MS] = [2000, 6000, 200];
  const { setTimeout } = globalThis;

  globalThis.setTimeout = (action, ms, ...args) => {
    if (!(ms >= SHORTEST_MS && ms <= LONGEST_MS)) return setTimeout(action, ms, ...args);
    let left = ms;
    // clearTimeout cancels an interval too.
    const timer = setInterval(async () => {
      if (left <= 0) {
        clearInterval(timer);
        action(...args);
      } else if (!(await isServerWorking())) left -= TICK_MS;
    }, TICK_MS);
    return timer;
  };
}
