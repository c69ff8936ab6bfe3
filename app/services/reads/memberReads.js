import { createReadCache } from './readCache';
import { selectAccount } from '../../redux/sessionSlice';

/** The read cache of whoever is signed in. When that changes, the last member's is erased. */
export function createMemberReads({ store, keyValueStore, report, onMemberChange }) {
  let account = selectAccount(store.getState());
  let cache = createReadCache(keyValueStore, account);

  const unsubscribe = store.subscribe(() => {
    if (selectAccount(store.getState()) === account) return;
    cache.erase().catch(report);
    account = selectAccount(store.getState());
    cache = createReadCache(keyValueStore, account);
    onMemberChange();
  });

  return {
    reads: () => cache,
    closeReads() {
      unsubscribe();
      cache.close();
    },
  };
}
