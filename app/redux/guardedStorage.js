import pLimit from 'p-limit';

/**
 * Storage for redux-persist that closes the ways in which it loses data. On its own it overwrites what is stored
 * after a failed read, lets writes overtake each other, and forgets a write that failed.
 * @param {{getItem: Function, setItem: Function}} backend
 * @param {(error: Error|null) => void} onOutcome is told how each write went
 */
export function guardedStorage(backend, onOutcome) {
  let writable = false;
  let unwritten = null;
  const enqueue = pLimit(1);

  async function writeLatest() {
    const write = unwritten;
    if (!write || !writable) return;
    try {
      await backend.setItem(write.key, write.value);
      if (unwritten === write) unwritten = null;
      onOutcome(null);
    } catch (error) {
      onOutcome(error);
    }
  }

  const write = () => enqueue(writeLatest);

  return {
    getItem: (key) => backend.getItem(key),
    setItem(key, value) {
      if (writable) unwritten = { key, value };
      return write();
    },
    /** Waits for the writes so far, trying a failed one again. */
    settle: write,
    /** Writes are refused until the stored value has been read and understood, and again once the app stops. */
    allowWrites(allowed) {
      writable = allowed;
    },
  };
}
