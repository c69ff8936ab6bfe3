import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { carefulStorage } from './carefulStorage';
import drafts from './draftsSlice';
import journal from './journalSlice';
import live, { storageChanged } from './liveSlice';
import outbox from './outboxSlice';
import { createScreenHold } from './screenHold';
import session from './sessionSlice';

// A change to a stored shape needs a higher version and a `migrate` step. __tests__/fixtures holds a store from each
// version, and every one of them must open.
const PERSISTED = { key: 'work', version: 1, blacklist: ['live'], timeout: 0 };

/**
 * Reads the phone's store, and rejects without touching it if it can't be read.
 * @returns {Promise<{store: object, screenStore: object, save: () => Promise<boolean>, close: () => void}>} `save`
 *   resolves once the present state is on disk, with false if the phone would not take it
 */
export async function openStore(backend, onWriteError) {
  const storage = carefulStorage(backend, (error) => {
    if (Boolean(error) === store.getState().live.storageFailed) return;
    store.dispatch(storageChanged({ failed: Boolean(error) }));
    if (error) onWriteError(error);
  });

  let readError = null;
  const noticeReadError = () => (next) => (action) => {
    if (action.type === REHYDRATE) readError = action.err;
    return next(action);
  };
  const hold = createScreenHold(save);
  const store = configureStore({
    reducer: persistReducer({ ...PERSISTED, storage }, combineReducers({ session, drafts, outbox, journal, live })),
    middleware: () => [noticeReadError, hold.middleware],
    devTools: false,
  });

  const persistor = await new Promise((resolve) => {
    const opening = persistStore(store, null, () => resolve(opening));
  });
  if (readError) throw readError;
  storage.allowWrites(true);

  async function save() {
    persistor.flush();
    await storage.settle();
    return !store.getState().live.storageFailed;
  }

  return { store, screenStore: hold.viewOf(store), save, close: () => storage.allowWrites(false) };
}
