/** Changes that are not committed yet. Null marks a removal. */
type Journal = Map<string, string | null>;

/**
 * Returns a stand-in for the disk and the keychain. A transaction calls `setItem` or `removeItem`
 * once per key before it commits, so a test can mock either to fail or stall it at any key.
 */
export function createMemoryStorage() {
  const entries = new Map<string, string>();

  function writeValue(key: string, value: string | null, journal?: Journal) {
    if (journal) journal.set(key, value);
    else if (value === null) entries.delete(key);
    else entries.set(key, value);
  }

  async function runTransaction(runStatements: (journal: Journal) => Promise<void>[]) {
    const journal: Journal = new Map();
    await Promise.all(runStatements(journal));
    journal.forEach((value, key) => writeValue(key, value));
  }

  const storage = {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    setItem: async (key: string, value: string, journal?: Journal) =>
      writeValue(key, value, journal),
    removeItem: async (key: string, journal?: Journal) => writeValue(key, null, journal),
    multiSet: (keyValuePairs: [string, string][]): Promise<void> =>
      runTransaction((journal) =>
        keyValuePairs.map(([key, value]) => storage.setItem(key, value, journal)),
      ),
    multiRemove: (keys: string[]): Promise<void> =>
      runTransaction((journal) => keys.map((key) => storage.removeItem(key, journal))),
  };
  return storage;
}
