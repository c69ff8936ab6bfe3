/** Notes each timer set from now on. The function returned cancels them all, as the end of a process does. */
export function watchTimers() {
  const real = { setTimeout, setInterval };
  const started = new Set();
  for (const [name, start] of Object.entries(real)) {
    global[name] = (...args) => {
      const timer = start(...args);
      started.add(timer);
      return timer;
    };
  }
  return () => {
    Object.assign(global, real);
    started.forEach((timer) => clearTimeout(timer));
  };
}
