import { createStore, del, delMany, get, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage, TransactionalStorage } from '@/services/keyValueStorage';

/** IndexedDB, because a large account exceeds the quota of localStorage. */
export function createBrowserStorage(databaseName: string): KeyValueStorage & TransactionalStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    multiSet: (keyValuePairs) => setMany(keyValuePairs, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
