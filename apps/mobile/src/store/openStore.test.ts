import type { TestServices } from '@/testing/createTestServices';
import { flushStore, TEST_SESSION } from '@/testing/openSignedInStore';
import { listFlareNotes, openStoreWithFlare, reopenStore, saveFlare } from '@/testing/storeSupport';
import { appearanceChanged } from './deviceSlice';
import { openStore } from './openStore';
import { ownerChanged } from './ownerSlice';
import { selectUnsyncedCount, SESSION_KEY } from './sessionThunks';

const readFaults: Record<string, (services: TestServices) => unknown> = {
  'a failed disk read': ({ diskStorage }) =>
    jest.spyOn(diskStorage, 'getItem').mockRejectedValue(new Error('I/O error')),
  'a failed keychain read': ({ secureStorage }) =>
    jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('The keychain is locked.')),
  'a truncated entry': ({ diskStorage: { entries } }) =>
    entries.set('account', entries.get('account')!.slice(0, -8)),
  'a truncated partition': ({ diskStorage: { entries } }) =>
    entries.set('account.1', entries.get('account.1')!.slice(0, -8)),
  'a missing partition': ({ diskStorage }) => diskStorage.entries.delete('account.1'),
  'a missing root row': ({ diskStorage }) => diskStorage.entries.delete('account'),
  'a missing encryption key': ({ secureStorage }) =>
    secureStorage.entries.delete('encryption-key.account'),
};

describe.each(Object.entries(readFaults))('after %s', (_name, injectFault) => {
  test('the store reports that it is unreadable', async () => {
    const { services } = await openStoreWithFlare();
    injectFault(services);

    expect((await openStore(services)).isReadable).toBe(false);
  });

  test('no state change overwrites the stored data or its keys', async () => {
    const { services } = await openStoreWithFlare();
    injectFault(services);
    const listEntries = () => [...services.diskStorage.entries, ...services.secureStorage.entries];
    const expectedEntries = listEntries();

    const store = await reopenStore(services);
    store.dispatch(ownerChanged(TEST_SESSION));
    store.dispatch(appearanceChanged('dark'));
    await flushStore(store);

    expect(listEntries()).toEqual(expectedEntries);
  });
});

test('a retry after a failed read finds every record', async () => {
  const { services } = await openStoreWithFlare();
  jest.spyOn(services.diskStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await openStore(services);

  expect(listFlareNotes(await reopenStore(services))).toEqual(['synced']);
});

describe('with a slow disk', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a read that takes ten minutes still loads every record', async () => {
    const readDelayMs = 600_000;
    const { services } = await openStoreWithFlare();
    const { getItem } = services.diskStorage;
    services.diskStorage.getItem = (key) =>
      new Promise((resolve) => setTimeout(() => resolve(getItem(key)), readDelayMs));

    const pendingStore = reopenStore(services);
    // The account's parts are read after its root.
    await jest.advanceTimersByTimeAsync(2 * readDelayMs);

    expect(listFlareNotes(await pendingStore)).toEqual(['synced']);
  });
});

test('a relaunch restores the session', async () => {
  const { services } = await openStoreWithFlare();

  expect((await reopenStore(services)).getState().runtime.token).toBe(TEST_SESSION.token);
});

test('a session that outlived a reinstall is discarded', async () => {
  const { services } = await openStoreWithFlare();
  services.diskStorage.entries.clear();

  const store = await reopenStore(services);

  expect(store.getState().runtime.token).toBeNull();
  expect(services.secureStorage.entries.has(SESSION_KEY)).toBe(false);
});

test.each([
  ['diskStorage', 'content'],
  ['diskStorage', 'device'],
  ['secureStorage', SESSION_KEY],
] as const)('a reset of the corrupt %s entry "%s" keeps the queue', async (storageName, key) => {
  const { services, store } = await openStoreWithFlare();
  await saveFlare(store, 'flare-1', 'queued');
  services[storageName].entries.set(key, 'corrupt');

  await (await openStore(services)).removeUnreadableData();

  const reopened = await openStore(services);
  expect(reopened.isReadable).toBe(true);
  expect(selectUnsyncedCount(reopened.store.getState())).toBe(1);
});
