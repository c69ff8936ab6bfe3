import { network, phoneState } from '../phoneState';

const listeners = () => phoneState('networkListeners', () => new Set());
const stateNow = () => ({ isConnected: network().online, isInternetReachable: null });

/** Turns airplane mode off or on. */
export function setOnline(online) {
  network().online = online;
  [...listeners()].forEach((listener) => listener(stateNow()));
}

export default {
  configure: () => listeners().clear(),
  /** As the real one does, it tells a new listener the present state. */
  addEventListener(listener) {
    const all = listeners().add(listener);
    Promise.resolve(stateNow()).then((state) => all.has(listener) && listener(state));
    return () => all.delete(listener);
  },
};
