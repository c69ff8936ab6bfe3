/** Named timeouts that all end when the app does. A wrong clock can bring one forward, but never stall it. */
export function createTimers({ setTimeout, clearTimeout, deviceNow = Date.now }) {
  const pending = new Map();
  let stopped = false;

  function cancel(name) {
    clearTimeout(pending.get(name)?.handle);
    pending.delete(name);
  }

  function fire(name) {
    const timer = pending.get(name);
    cancel(name);
    timer?.action();
  }

  return {
    cancel,
    isStopped: () => stopped,
    isPending: (name) => pending.has(name),
    after(name, ms, action) {
      if (stopped) return;
      cancel(name);
      pending.set(name, { action, due: deviceNow() + ms, handle: setTimeout(() => fire(name), ms) });
    },
    /** Phones hold timers back while the app is behind, so whatever wakes it calls this. */
    fireOverdue() {
      for (const [name, { due }] of [...pending]) if (due <= deviceNow()) fire(name);
    },
    stop() {
      stopped = true;
      [...pending.keys()].forEach(cancel);
    },
  };
}
