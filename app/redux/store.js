import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import drafts from './draftsSlice';
import { guardedStorage } from './guardedStorage';
import live, { storageChanged } from './liveSlice';
import localRecords from './localRecordsSlice';
import { MIGRATIONS, STORE_VERSION } from './migrations';
import outbox from './outboxSlice';
import { createScreenHold } from './screenHold';
import session from './sessionSlice';

/** This release would misread such a store, and then overwrite it. */
export class NewerStoreError extends Error {}

async function migrate(state, version) {
  if (state?._persist?.version > version) throw new NewerStoreError('The store is from a newer release.');
  return createMigrate(MIGRATIONS)(state, version);
}

const PERSISTED = {
  key: 'work',
  version: STORE_VERSION,
  migrate,
  blacklist: ['live'],
  timeout: 0,
};

/**
 * Reads the phone's store, and rejects without touching it if it can't be read or is from a newer release.
 * @returns {Promise<{store: object, screenStore: object, save: () => Promise<boolean>, close: () => void}>} `save`
 *   resolves once the present state is on disk, with false if the phone would not take it
 */
export async function openStore(backend, onWriteError) {
  const storage = guardedStorage(backend, (error) => {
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
    reducer: persistReducer(
      { ...PERSISTED, storage },
      combineReducers({ session, drafts, outbox, localRecords, live }),
    ),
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
