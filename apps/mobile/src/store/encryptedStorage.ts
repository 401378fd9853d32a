import { EncryptedEntry, type EntryLayout, type StorageServices } from './EncryptedEntry';

/** The storage engine of redux-persist. Each entry is JSON, encrypted under a key of its own. */
export interface EncryptedStorage {
  getItem: (key: string) => Promise<unknown>;
  setItem: (key: string, value: object) => Promise<void>;
  /** Removes the entry and its encryption key. */
  removeItem: (key: string) => Promise<void>;
  /** Writes are dropped until this call, because redux-persist overwrites what it failed to read. */
  enableWrites: () => void;
  /** Resolves once the latest value of `key` is on disk. Retries a failed write, and can reject. */
  confirmWrite: (key: string) => Promise<void>;
}

/** An entry whose key is not in `layouts` is stored as one row. */
export function createEncryptedStorage(
  services: StorageServices,
  layouts: Record<string, EntryLayout> = {},
): EncryptedStorage {
  const entries: Record<string, EncryptedEntry> = {};
  const unwrittenValues = new Map<string, object>();
  const latestWrites = new Map<string, Promise<void>>();
  let areWritesEnabled = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function getEntry(key: string): EncryptedEntry {
    return (entries[key] ??= new EncryptedEntry(services, key, layouts[key]));
  }

  /** Encryption is asynchronous, so without ordering an older value could be written last. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function writeLatestValue(key: string): Promise<void> {
    return enqueueOperation(async () => {
      const value = unwrittenValues.get(key);
      if (value === undefined) return;
      await getEntry(key).writeValue(value);
      if (unwrittenValues.get(key) === value) unwrittenValues.delete(key);
    });
  }

  return {
    async confirmWrite(key) {
      await latestWrites.get(key)?.catch(() => writeLatestValue(key));
    },

    getItem: (key) => getEntry(key).readValue(),

    async setItem(key, value) {
      if (!areWritesEnabled) return;
      // redux-persist goes on mutating `value`. Values that wait for the disk replace each other.
      unwrittenValues.set(key, { ...value });
      latestWrites.set(key, writeLatestValue(key));
      await latestWrites.get(key);
    },

    removeItem(key) {
      unwrittenValues.delete(key);
      return enqueueOperation(() => getEntry(key).removeValue());
    },

    enableWrites() {
      areWritesEnabled = true;
    },
  };
}
