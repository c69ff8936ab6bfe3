import { thisPhone } from './device/thisPhone';
import { startRuntime } from './runtime';

let shared = null;

function start() {
  const device = thisPhone();
  const starting = startRuntime(device);
  starting.catch(device.report);
  return { starting, holders: 0 };
}

/**
 * The screens and the background upload may overlap, and two runtimes would overwrite each other's store. So they
 * share one, which stops when its last holder lets go.
 * @returns {{starting: Promise<object>, release: () => void}}
 */
export function holdRuntime() {
  const held = (shared ??= start());
  held.holders += 1;
  let released = false;
  return {
    starting: held.starting,
    release() {
      if (released) return;
      released = true;
      held.holders -= 1;
      if (held.holders > 0) return;
      shared = null;
      held.starting.then((runtime) => runtime.stop()).catch(() => {});
    },
  };
}
