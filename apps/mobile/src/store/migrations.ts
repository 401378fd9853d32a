import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  type PersistMigrate,
} from 'redux-persist';

export type PersistKey = 'account' | 'device' | 'content';

/** Version 2 also divides the entry into parts, which its first write does in one transaction. */
function addSkippedTypes(state: PersistedState): PersistedState {
  const account = state as PersistedState & { records: object };
  const migratedAccount = { ...account, records: { ...account.records, skippedTypes: [] } };
  return migratedAccount;
}

/**
 * The stored format of each persist key. To change one, increment its `version` and add a function
 * under that number to `migrations`. A new slice needs neither: it starts from its initial state.
 * A migration must not mutate its argument, because changed parts are found by identity.
 */
export const persistFormats: Record<
  PersistKey,
  { version: number; migrations: MigrationManifest }
> = {
  account: { version: 2, migrations: { 2: addSkippedTypes } },
  device: { version: 1, migrations: {} },
  content: { version: 1, migrations: {} },
};

export function createMigration(key: PersistKey): PersistMigrate {
  const migrate = createMigrate(persistFormats[key].migrations);
  return async (state, version) => {
    // redux-persist would load a newer format unchanged, and then save it as the older one.
    if (state && state._persist.version > version) {
      throw new Error(
        `Entry "${key}" has version ${state._persist.version}; the newest supported version is ${version}.`,
      );
    }
    return migrate(state, version);
  };
}
