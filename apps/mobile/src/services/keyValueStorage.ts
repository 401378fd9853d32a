import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** `multiSet` and `multiRemove` each apply to all of their keys or to none. */
export interface TransactionalStorage {
  getItem: (key: string) => Promise<string | null>;
  getAllKeys: () => Promise<string[]>;
  multiSet: (keyValuePairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** Each transaction has its own connection, and fails as locked if another call overlaps it. */
export const sqliteStorage: TransactionalStorage = Storage;

// A device-only item never moves to another phone, so a backup cannot be decrypted there.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychainStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, keychainOptions),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
  removeItem: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
};
