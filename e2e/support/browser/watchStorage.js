/**
 * Runs in every frame before the app. Follows IndexedDB's writes, and keeps each from landing for `writeMs`. While
 * there is a `window.stalledKeys`, writes of values hang and are listed in it.
 */
export function watchStorage(writeMs) {
  const QUIET_TURNS = 10;
  const unfinished = new Set();
  let quietTurns = 0;

  function follow(store) {
    const { transaction } = store;
    if (unfinished.has(transaction)) return;
    unfinished.add(transaction);
    quietTurns = 0;
    for (const end of ['complete', 'abort']) transaction.addEventListener(end, () => unfinished.delete(transaction));

    // A transaction commits only when it has no request left.
    const until = performance.now() + writeMs;
    (function keepOpen() {
      const isStalled = window.stalledKeys && store.name === 'values';
      if (isStalled || performance.now() < until) store.count().onsuccess = keepOpen;
    })();
  }

  for (const name of ['add', 'put', 'delete']) {
    const write = IDBObjectStore.prototype[name];
    IDBObjectStore.prototype[name] = function (...args) {
      window.stalledKeys?.push(args[1]);
      follow(this);
      return write.apply(this, args);
    };
  }

  // The app begins a write a few timer turns after a change. Counting turns holds on a machine of any speed.
  window.untilWritten = async () => {
    for (quietTurns = 0; quietTurns < QUIET_TURNS; quietTurns = unfinished.size > 0 ? 0 : quietTurns + 1) {
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
  };
}
