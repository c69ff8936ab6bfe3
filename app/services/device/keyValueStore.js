import Storage from 'expo-sqlite/kv-store';

/** Strings by key, in SQLite: Android's AsyncStorage holds only 6 MB and can't read back a row over 2 MB. */
export const keyValueStore = {
  getItem: (key) => Storage.getItemAsync(key),
  setItem: (key, value) => Storage.setItemAsync(key, value),
  removeItem: (key) => Storage.removeItemAsync(key),
  keys: () => Storage.getAllKeysAsync(),
};

/** A phone never empties an app's storage by itself; see the web twin. */
export function askToKeepStorage() {}
