import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushStore } from '@/testing/openSignedInStore';
// Phones hold these formats for good. Never edit a file: add a migration, and a fixture beside it.
import version1 from '@/testing/storedFormats/version1.json';
import version2 from '@/testing/storedFormats/version2.json';
import { failWritesOfRow, reopenStore, saveFlare } from '@/testing/storeSupport';
import { persistFormats } from './migrations';
import { openStore } from './openStore';
import { ownerChanged } from './ownerSlice';

function getEncryptionKey({ secureStorage }: TestServices, rowKey: string) {
  return secureStorage.entries.get(`encryption-key.${rowKey.split('.')[0]}`)!;
}

async function installFixture({ secureStorage, diskStorage }: typeof version1 | typeof version2) {
  const services = createTestServices();
  for (const [key, value] of Object.entries(secureStorage))
    await services.secureStorage.setItem(key, value);
  for (const [key, value] of Object.entries(diskStorage)) {
    await services.diskStorage.setItem(
      key,
      await services.cipher.encrypt(JSON.stringify(value), getEncryptionKey(services, key)),
    );
  }
  return services;
}

async function decryptRows(services: TestServices) {
  const rows: Record<string, unknown> = {};
  for (const [key, ciphertext] of services.diskStorage.entries)
    rows[key] = JSON.parse(
      await services.cipher.decrypt(ciphertext, getEncryptionKey(services, key)),
    );
  return rows;
}

function listFieldPaths(value: unknown, parentPath = ''): string[] {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const path = `${parentPath}/${key}`;
    return [path, ...listFieldPaths(child, path)];
  });
}

afterEach(() => jest.restoreAllMocks());

// Both fixtures hold the same state.
describe.each([
  [1, version1],
  [2, version2],
])('stored format version %i', (_version, fixture) => {
  test.each(['account', 'device', 'content'] as const)('opens with all of "%s"', async (key) => {
    const { _persist, ...expectedState } = version1.diskStorage[key];

    const store = await reopenStore(await installFixture(fixture));

    expect(store.getState()[key]).toMatchObject(expectedState);
  });

  test('opens signed in', async () => {
    const store = await reopenStore(await installFixture(fixture));

    expect(store.getState().runtime.token).toBe('token-1');
  });

  test('opens with every field of the current format', async () => {
    const freshStore = await reopenStore(createTestServices());

    const store = await reopenStore(await installFixture(fixture));

    const openedPaths = listFieldPaths(store.getState());
    expect(
      listFieldPaths(freshStore.getState()).filter((path) => !openedPaths.includes(path)),
    ).toEqual([]);
  });
});

describe('the first write to stored format version 1', () => {
  test('converts it to version 2', async () => {
    const services = await installFixture(version1);
    const store = await reopenStore(services);

    store.dispatch(ownerChanged({ ...version1.diskStorage.account.owner }));
    await flushStore(store);

    expect(await decryptRows(services)).toEqual(version2.diskStorage);
  });

  describe.each(['account', 'account.0', 'account.1'])('when it fails at row "%s"', (rowKey) => {
    async function interruptConversion() {
      // redux-persist logs each failed write.
      jest.spyOn(console, 'error').mockImplementation();
      const services = await installFixture(version1);
      const store = await reopenStore(services);
      const freeDiskSpace = failWritesOfRow(services, rowKey);
      await expect(saveFlare(store, 'flare-1', 'new')).rejects.toThrow('disk full');
      freeDiskSpace();
      return { services, store };
    }

    test('leaves version 1 whole', async () => {
      const { services } = await interruptConversion();

      expect(await decryptRows(services)).toEqual(version1.diskStorage);
    });

    test('is completed by the next save', async () => {
      const { services, store } = await interruptConversion();

      await saveFlare(store, 'flare-2', 'newer');

      expect((await reopenStore(services)).getState().account).toEqual(store.getState().account);
    });
  });
});

test('an older format passes through its migration', async () => {
  const migrations = { 2: (state: any) => ({ ...state, appearance: 'light' }) };
  jest.replaceProperty(persistFormats, 'device', { version: 2, migrations });

  const store = await reopenStore(await installFixture(version1));

  expect(store.getState().device.appearance).toBe('light');
});

test('a format newer than the app is unreadable, and so is never overwritten', async () => {
  // redux-persist logs a failed migration.
  jest.spyOn(console, 'error').mockImplementation();
  jest.replaceProperty(persistFormats, 'account', { version: 1, migrations: {} });

  const { isReadable } = await openStore(await installFixture(version2));

  expect(isReadable).toBe(false);
});
