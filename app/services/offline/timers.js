/** Named timeouts that all end when the app does. They don't read the clock, so a wrong one can't stall them. */
export function createTimers({ setTimeout, clearTimeout }) {
  const pending = new Map();
  let stopped = false;

  function cancel(name) {
    clearTimeout(pending.get(name));
    pending.delete(name);
  }

  return {
    cancel,
    isPending: (name) => pending.has(name),
    after(name, ms, action) {
      if (stopped) return;
      cancel(name);
      pending.set(
        name,
        setTimeout(() => {
          pending.delete(name);
          action();
        }, ms),
      );
    },
    stop() {
      stopped = true;
      [...pending.keys()].forEach(cancel);
    },
  };
}
