import { configureStore, isAction, type Middleware } from '@reduxjs/toolkit';
import { type Persistor, persistStore, REHYDRATE, type RehydrateAction } from 'redux-persist';
import { createApiClient } from '@/api/client';
import type { Services } from '@/services/Services';
import { accountLayout } from './accountLayout';
import { createEncryptedStorage } from './encryptedStorage';
import { createRootReducer } from './rootReducer';
import { clockTicked } from './runtimeSlice';
import { handleRejectedSession, restoreSession, SESSION_KEY } from './sessionThunks';
import type { AppStore, ThunkContext } from './types';

export interface OpenedStore {
  store: AppStore;
  /** False if stored data could not be read. The store then has no session and writes nothing. */
  isReadable: boolean;
  /** Removes whatever could not be read, so that the next `openStore` call succeeds. */
  removeUnreadableData: () => Promise<void>;
}

function createReadFailureMiddleware(onFailure: (key: string) => void): Middleware {
  return () => (next) => (action) => {
    if (isAction(action) && action.type === REHYDRATE) {
      const { key, err } = action as RehydrateAction;
      if (err) onFailure(key);
    }
    return next(action);
  };
}

/** Creates the store and loads the persisted state and the session into it. */
export async function openStore(services: Services): Promise<OpenedStore> {
  const storage = createEncryptedStorage(services, { account: accountLayout });
  const unreadableKeys: string[] = [];

  const context: ThunkContext = {
    services,
    api: createApiClient({
      http: services.http,
      getToken: () => store.getState().runtime.token,
      onSessionRejected: (error) => store.dispatch(handleRejectedSession(error)),
    }),
    async confirmWrite(key) {
      // flush() starts the write synchronously, and resolves even when that write fails.
      void persistor.flush();
      await storage.confirmWrite(key);
    },
    removeEntry: storage.removeItem,
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer(storage),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse every record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createReadFailureMiddleware((key) => unreadableKeys.push(key))),
  });
  store.dispatch(clockTicked(services.getCurrentTimeMs()));

  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor: Persistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  // Writes are still disabled, so this discards the rewrite of what was just read.
  await persistor.flush();

  if (unreadableKeys.length === 0) {
    await store.dispatch(restoreSession()).catch(() => unreadableKeys.push(SESSION_KEY));
  }
  const isReadable = unreadableKeys.length === 0;
  if (isReadable) storage.enableWrites();

  async function removeUnreadableData(): Promise<void> {
    for (const key of unreadableKeys) {
      await (key === SESSION_KEY ? services.secureStorage : storage).removeItem(key);
    }
  }

  return { store, isReadable, removeUnreadableData };
}
