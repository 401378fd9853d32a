import type { Services } from '@/services/Services';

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

const getSecretName = (key: string) => `encryption-key.${key}`;

export function createEncryptedStorage({
  diskStorage,
  secureStorage,
  cipher,
}: Pick<Services, 'diskStorage' | 'secureStorage' | 'cipher'>): EncryptedStorage {
  const encryptionKeys = new Map<string, string>();
  const unwrittenValues = new Map<string, object>();
  const latestWrites = new Map<string, Promise<void>>();
  let areWritesEnabled = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Encryption is asynchronous, so without ordering an older value could be written last. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function getOrCreateEncryptionKey(key: string): Promise<string> {
    const existingKey = encryptionKeys.get(key);
    if (existingKey) return existingKey;
    const newKey = await cipher.generateKey();
    await secureStorage.setItem(getSecretName(key), newKey);
    encryptionKeys.set(key, newKey);
    return newKey;
  }

  function writeLatestValue(key: string): Promise<void> {
    return enqueueOperation(async () => {
      const value = unwrittenValues.get(key);
      if (value === undefined) return;
      await diskStorage.setItem(
        key,
        await cipher.encrypt(JSON.stringify(value), await getOrCreateEncryptionKey(key)),
      );
      if (unwrittenValues.get(key) === value) unwrittenValues.delete(key);
    });
  }

  return {
    async confirmWrite(key) {
      await latestWrites.get(key)?.catch(() => writeLatestValue(key));
    },

    async getItem(key) {
      const [ciphertext, encryptionKey] = await Promise.all([
        diskStorage.getItem(key),
        secureStorage.getItem(getSecretName(key)),
      ]);
      if (ciphertext === null) return null;
      if (encryptionKey === null) throw new Error(`No encryption key exists for entry "${key}".`);
      encryptionKeys.set(key, encryptionKey);
      return JSON.parse(await cipher.decrypt(ciphertext, encryptionKey));
    },

    async setItem(key, value) {
      if (!areWritesEnabled) return;
      // redux-persist goes on mutating `value`. Values that wait for the disk replace each other.
      unwrittenValues.set(key, { ...value });
      latestWrites.set(key, writeLatestValue(key));
      await latestWrites.get(key);
    },

    removeItem(key) {
      unwrittenValues.delete(key);
      return enqueueOperation(async () => {
        await diskStorage.removeItem(key);
        encryptionKeys.delete(key);
        await secureStorage.removeItem(getSecretName(key));
      });
    },

    enableWrites() {
      areWritesEnabled = true;
    },
  };
}
