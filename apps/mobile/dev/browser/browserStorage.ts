import { createStore, del, get, set } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** IndexedDB, because a large account exceeds the quota of localStorage. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
