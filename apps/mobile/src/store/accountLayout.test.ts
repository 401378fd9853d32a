import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { createChange, createReadingData } from '@/testing/factories';
import { flushStore, openSignedInStore } from '@/testing/openSignedInStore';
import { createPullPage, failWritesOfRow, reopenStore } from '@/testing/storeSupport';
import { openStore } from './openStore';
import { MAX_PARTITION_ROW_COUNT } from './partitions';
import { pagePulled } from './recordsSlice';
import { deleteRecord, saveRecord } from './recordThunks';
import { clearAccount } from './sessionThunks';
import type { AppStore } from './types';

/** With the profile, the readings fill the rows account.1 and account.2 and begin account.3. */
async function openLargeAccount() {
  const services = createTestServices();
  const reading = Array.from({ length: 2 * MAX_PARTITION_ROW_COUNT }, () => createReadingData());
  await openSignedInStore(services, { records: { reading } });
  return { services, store: await reopenStore(services) };
}

function saveReading(store: AppStore, id: string) {
  const data = createReadingData({ value: 7 });
  return store.dispatch(saveRecord({ recordType: 'reading', id, data }));
}

function pullPage(store: AppStore, ...parameters: Parameters<typeof createPullPage>) {
  store.dispatch(pagePulled(createPullPage(...parameters)));
  return flushStore(store);
}

async function readStoredAccount(services: TestServices) {
  return (await reopenStore(services)).getState().account;
}

function listAccountRowKeys({ diskStorage }: TestServices) {
  return [...diskStorage.entries.keys()].filter((key) => key.startsWith('account'));
}

// redux-persist logs each failed write.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe.each<[string, (store: AppStore) => Promise<unknown>, string[]]>([
  ['a new record', (store) => saveReading(store, 'new'), ['account', 'account.3']],
  ['an edit', (store) => saveReading(store, 'reading-0'), ['account', 'account.1']],
  [
    'a deletion',
    (store) => store.dispatch(deleteRecord({ recordType: 'reading', id: 'reading-0' })),
    ['account', 'account.1', 'account.3'],
  ],
  ['a new cursor', (store) => pullPage(store), ['account']],
  [
    'a pull that overflows the last partition',
    (store) =>
      pullPage(
        store,
        Array.from({ length: MAX_PARTITION_ROW_COUNT }, (_, index) =>
          createChange('reading', `pulled-${index}`, createReadingData()),
        ),
      ),
    ['account', 'account.3', 'account.4'],
  ],
])('%s', (_name, changeAccount, expectedRowKeys) => {
  test(`writes only ${expectedRowKeys.join(', ')}, in one transaction`, async () => {
    const { services, store } = await openLargeAccount();
    const multiSet = jest.spyOn(services.diskStorage, 'multiSet');

    await changeAccount(store);

    expect(multiSet.mock.calls.map(([rows]) => rows.map(([key]) => key))).toEqual([
      expectedRowKeys,
    ]);
  });

  test('is read back', async () => {
    const { services, store } = await openLargeAccount();

    await changeAccount(store);

    expect(await readStoredAccount(services)).toEqual(store.getState().account);
  });

  test('leaves the earlier account whole if its last row fails', async () => {
    const { services, store } = await openLargeAccount();
    const expectedAccount = store.getState().account;
    failWritesOfRow(services, expectedRowKeys.at(-1)!);

    await expect(changeAccount(store)).rejects.toThrow('disk full');

    expect(await readStoredAccount(services)).toEqual(expectedAccount);
  });

  test('reaches the disk with the next save after a failure', async () => {
    const { services, store } = await openLargeAccount();
    const freeDiskSpace = failWritesOfRow(services, 'account');
    await expect(changeAccount(store)).rejects.toThrow('disk full');
    freeDiskSpace();

    await saveReading(store, `reading-${MAX_PARTITION_ROW_COUNT}`);

    expect(await readStoredAccount(services)).toEqual(store.getState().account);
  });
});

test('sign-out removes every partition', async () => {
  const { services, store } = await openLargeAccount();

  await store.dispatch(clearAccount());
  await flushStore(store);

  // The emptied account is a root and an empty coach history, under a new key.
  expect(listAccountRowKeys(services)).toEqual(['account', 'account.0']);
});

test('the write after a failed removal empties every partition', async () => {
  const { services, store } = await openLargeAccount();
  jest.spyOn(services.diskStorage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
  await expect(store.dispatch(clearAccount())).rejects.toThrow('I/O error');

  await flushStore(store);

  expect((await readStoredAccount(services)).records.byType.reading).toEqual({});
});

test.each(['account', 'account.2'])('a reset removes every row if "%s" is corrupt', async (key) => {
  const { services } = await openLargeAccount();
  services.diskStorage.entries.set(key, 'corrupt');

  await (await openStore(services)).removeUnreadableData();

  expect(listAccountRowKeys(services)).toEqual([]);
});
