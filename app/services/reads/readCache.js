import { DAY, SECOND } from '@prestart/domain';
import { experimental_createQueryPersister as createPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient } from '@tanstack/react-query';

import { parseRead, READS_VERSION } from './readMigrations';

const PREFIX = 'read';
const UNREAD_FOR = 30 * DAY;

/** A test for the reads of these resources. */
export const ofResources =
  (...resources) =>
  (query) =>
    resources.includes(query.queryKey[0]);

/** Those on screen, and those that are kept for a day with no signal. */
const isWanted = (query) => query.isActive() || query.gcTime === Infinity;

/** One member's reads: a React Query client whose every answer is also kept on the phone. */
export function createReadCache(keyValueStore, account) {
  const prefix = `${PREFIX}.${account}`;
  let open = true;

  const myKeys = async () => (await keyValueStore.keys()).filter((key) => key.startsWith(prefix));
  const storage = {
    // The persister deletes whatever it fails to read.
    getItem: (key) => keyValueStore.getItem(key).catch(() => null),
    removeItem: keyValueStore.removeItem,
    // A read that can't be kept is still good on screen, and a full phone is reported by the queue's own writes.
    setItem: async (key, value) => open && keyValueStore.setItem(key, value).catch(() => {}),
    entries: async () => Promise.all((await myKeys()).map(async (key) => [key, await keyValueStore.getItem(key)])),
  };

  const keeping = { storage, prefix, buster: READS_VERSION, deserialize: parseRead };
  // Nothing expires on being read: a phone with no signal or a wrong clock has nothing better to show.
  const persister = createPersister({ ...keeping, maxAge: Infinity, refetchOnRestore: 'always' });
  const client = new QueryClient({
    defaultOptions: {
      queries: { persister: persister.persisterFn, networkMode: 'always', retry: false, staleTime: 2 * SECOND },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  // A load that is under way may have been answered before the change, so it doesn't count. Nor is it cancelled: on a
  // slow connection, a run of alerts would then keep any load from finishing.
  async function reloadOne(query) {
    if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
    query.invalidate();
    if (open && isWanted(query))
      await client.refetchQueries({ predicate: (each) => each === query }, { cancelRefetch: false });
  }

  function close() {
    open = false;
    client.clear();
  }

  return {
    client,
    close,
    /** Marks the reads that pass a test as stale, and loads the wanted ones again. It never rejects. */
    reload: (test) => Promise.all(client.getQueryCache().findAll({ predicate: test }).map(reloadOne)),
    /** The last answer to a read, without asking the server. */
    peek: async (key) => client.getQueryData(key) ?? persister.retrieveQuery(hashKey(key)),
    /** Drops what hasn't been loaded for a month. Call it only just after the fleet was refreshed. */
    prune: () => createPersister({ ...keeping, maxAge: UNREAD_FOR }).persisterGc(),
    async erase() {
      close();
      await Promise.all((await myKeys()).map(keyValueStore.removeItem));
    },
  };
}
