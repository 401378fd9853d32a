import { createTestServices } from '@/testing/createTestServices';
// Phones hold this format for good. Never edit the file: add a migration, and a fixture beside it.
import version1 from '@/testing/storedFormats/version1.json';
import { reopenStore } from '@/testing/storeSupport';
import { persistFormats } from './migrations';
import { openStore } from './openStore';

async function installFixture({ secureStorage, diskStorage }: typeof version1) {
  const services = createTestServices();
  for (const [key, value] of Object.entries(secureStorage))
    await services.secureStorage.setItem(key, value);
  for (const [key, value] of Object.entries(diskStorage)) {
    const encryptionKey = services.secureStorage.entries.get(`encryption-key.${key}`)!;
    await services.diskStorage.setItem(
      key,
      await services.cipher.encrypt(JSON.stringify(value), encryptionKey),
    );
  }
  return services;
}

function listFieldPaths(value: unknown, parentPath = ''): string[] {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const path = `${parentPath}/${key}`;
    return [path, ...listFieldPaths(child, path)];
  });
}

afterEach(() => jest.restoreAllMocks());

describe('stored format version 1', () => {
  test.each(['account', 'device', 'content'] as const)('opens with all of "%s"', async (key) => {
    const { _persist, ...expectedState } = version1.diskStorage[key];

    const store = await reopenStore(await installFixture(version1));

    expect(store.getState()[key]).toMatchObject(expectedState);
  });

  test('opens signed in', async () => {
    const store = await reopenStore(await installFixture(version1));

    expect(store.getState().runtime.token).toBe('token-1');
  });

  test('opens with every field of the current format', async () => {
    const freshStore = await reopenStore(createTestServices());

    const store = await reopenStore(await installFixture(version1));

    const openedPaths = listFieldPaths(store.getState());
    expect(
      listFieldPaths(freshStore.getState()).filter((path) => !openedPaths.includes(path)),
    ).toEqual([]);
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
  jest.replaceProperty(persistFormats, 'account', { version: 0, migrations: {} });

  const { isReadable } = await openStore(await installFixture(version1));

  expect(isReadable).toBe(false);
});
