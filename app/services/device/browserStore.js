import { openDB } from 'idb';

/** A named IndexedDB store of values by key, for the web twins. A write resolves once it is on disk. */
export function browserStore(name) {
  let opening;
  const database = () => (opening ??= openDB(`prestart-${name}`, 1, { upgrade: (db) => db.createObjectStore(name) }));
  return {
    getItem: async (key) => (await (await database()).get(name, key)) ?? null,
    async setItem(key, value) {
      const transaction = (await database()).transaction(name, 'readwrite', { durability: 'strict' });
      await Promise.all([transaction.store.put(value, key), transaction.done]);
    },
    removeItem: async (key) => (await database()).delete(name, key),
    keys: async () => (await database()).getAllKeys(name),
  };
}
