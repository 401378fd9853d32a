import { createChange } from '@/testing/factories';
import {
  createPullPage,
  listFlareNotes,
  openStoreWithFlare,
  reopenStore,
  saveFlare,
} from '@/testing/storeSupport';
import { selectQueueEntries, selectRecord, selectRecordsById } from './recordSelectors';
import { pagePulled } from './recordsSlice';
import { deleteRecord, RecordDeletedError } from './recordThunks';

test('a confirmed save is on disk with its queue entry', async () => {
  const { services, store } = await openStoreWithFlare();

  await saveFlare(store, 'flare-0', 'edited');

  const reopenedStore = await reopenStore(services);
  expect(listFlareNotes(reopenedStore)).toEqual(['edited']);
  expect(selectQueueEntries(reopenedStore.getState())).toMatchObject([{ id: 'flare-0' }]);
});

describe('with a full disk', () => {
  // redux-persist logs each failed write.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function openStoreOnFullDisk() {
    const { services, store } = await openStoreWithFlare();
    const setItem = jest
      .spyOn(services.diskStorage, 'setItem')
      .mockRejectedValue(new Error('disk full'));
    return { services, store, freeDiskSpace: () => setItem.mockRestore() };
  }

  test('a save is refused and the earlier records stay readable', async () => {
    const { services, store } = await openStoreOnFullDisk();

    await expect(saveFlare(store, 'flare-1', 'new')).rejects.toThrow('disk full');

    expect(listFlareNotes(await reopenStore(services))).toEqual(['synced']);
  });

  test('a save repeated after space is freed stores one record', async () => {
    const { services, store, freeDiskSpace } = await openStoreOnFullDisk();
    await expect(saveFlare(store, 'flare-1', 'new')).rejects.toThrow('disk full');

    freeDiskSpace();
    await saveFlare(store, 'flare-1', 'new');

    expect(listFlareNotes(await reopenStore(services))).toEqual(['synced', 'new']);
  });
});

test('an edit is later than the revision that it replaces when the clock is slow', async () => {
  const { services, store } = await openStoreWithFlare();
  services.getCurrentTimeMs = () => Date.parse('2020-01-01T00:00:00Z');

  await saveFlare(store, 'flare-0', 'edited');

  expect(selectRecord(store.getState(), 'flare', 'flare-0')?.updatedAt).toBe(
    '2026-01-01T10:00:00.001Z',
  );
});

test('a deleted record cannot be saved again', async () => {
  const { store } = await openStoreWithFlare();
  await store.dispatch(deleteRecord({ recordType: 'flare', id: 'flare-0' }));

  await expect(saveFlare(store, 'flare-0', 'edited')).rejects.toThrow(RecordDeletedError);
});

test('deleting a flare deletes its own attachments only', async () => {
  const { store } = await openStoreWithFlare();
  const changes = ['flare-0', 'flare-1'].map((flareId) =>
    createChange('attachment', `photo-of-${flareId}`, { flareId }),
  );
  store.dispatch(pagePulled(createPullPage(changes)));

  await store.dispatch(deleteRecord({ recordType: 'flare', id: 'flare-0' }));

  expect(Object.keys(selectRecordsById(store.getState(), 'attachment'))).toEqual([
    'photo-of-flare-1',
  ]);
});
