import { SECOND } from '@prestart/domain';

import { reachabilityChanged } from '../../redux/liveSlice';
import { checkHealth } from '../api/account.service';
import { createClient } from '../api/client';

const PROBE_EVERY = 5 * SECOND;

/**
 * Knows which servers can be reached, by asking them. The phone's own idea of being online is wrong on Wi-Fi with
 * no internet, so it is only a reason to ask. A silent server is asked again until it answers, if it is in use.
 */
export function createConnection({ store, clock, timers, defaultServer, onReachable }) {
  const probes = new Map();
  const isReachable = (server) => !store.getState().live.unreachable[server];

  function serversInUse() {
    const { server, accounts } = store.getState().session;
    const servers = [server ?? defaultServer, ...Object.values(accounts).map((account) => account.server)];
    return [...new Set(servers)].filter(Boolean);
  }

  async function ask(server) {
    const reachable = await checkHealth(createClient({ server, onAnswer: clock.measure })).then(
      () => true,
      () => false,
    );
    probes.delete(server);
    if (!serversInUse().includes(server)) return reachable;
    if (!reachable) timers.after(`probe:${server}`, PROBE_EVERY, () => probe(server));
    if (reachable === isReachable(server)) return reachable;
    store.dispatch(reachabilityChanged({ server, reachable }));
    if (reachable) onReachable(server);
    return reachable;
  }

  /** @returns {Promise<boolean>} whether the server answers now */
  function probe(server) {
    timers.cancel(`probe:${server}`);
    if (!probes.has(server)) probes.set(server, ask(server));
    return probes.get(server);
  }

  return { isReachable, probe, probeAll: () => Promise.all(serversInUse().map(probe)) };
}
