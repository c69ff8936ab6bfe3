import { DAY, SECOND } from '@prestart/domain';
import { experimental_createQueryPersister as createPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient } from '@tanstack/react-query';

const PREFIX = 'read';
const UNREAD_FOR = 30 * DAY;

/** One member's reads: a React Query client whose every answer is also kept on the phone. */
export function createReadCache(keyValueStore, account) {
  const prefix = `${PREFIX}.${account}`;
  let open = true;

  const myKeys = async () => (await keyValueStore.keys()).filter((key) => key.startsWith(prefix));
  const storage = {
    getItem: keyValueStore.getItem,
    removeItem: keyValueStore.removeItem,
    // A read that can't be kept is still good on screen, and a full phone is reported by the queue's own writes.
    setItem: async (key, value) => open && keyValueStore.setItem(key, value).catch(() => {}),
    entries: async () => Promise.all((await myKeys()).map(async (key) => [key, await keyValueStore.getItem(key)])),
  };

  // Nothing expires on being read: a phone with no signal or a wrong clock has nothing better to show.
  const persister = createPersister({ storage, prefix, maxAge: Infinity, refetchOnRestore: 'always' });
  const client = new QueryClient({
    defaultOptions: {
      queries: { persister: persister.persisterFn, networkMode: 'always', retry: false, staleTime: 2 * SECOND },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  function close() {
    open = false;
    client.clear();
  }

  return {
    client,
    close,
    /** The last answer to a read, without asking the server. */
    peek: async (key) => client.getQueryData(key) ?? persister.retrieveQuery(hashKey(key)),
    /** Drops what hasn't been loaded for a month. Call it only just after the fleet was refreshed. */
    prune: () => createPersister({ storage, prefix, maxAge: UNREAD_FOR }).persisterGc(),
    async erase() {
      close();
      await Promise.all((await myKeys()).map(keyValueStore.removeItem));
    },
  };
}
