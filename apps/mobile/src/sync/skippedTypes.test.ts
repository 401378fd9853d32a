import type { SyncChange } from '@/domain/records';
import { selectRecord } from '@/store/recordSelectors';
import { pagePulled } from '@/store/recordsSlice';
import * as recordsState from '@/store/recordsState';
import { createChange, createFlareData, createReadingData } from '@/testing/factories';
import { flushStore } from '@/testing/openSignedInStore';
import {
  createPullPage,
  listFlareNotes,
  mockSyncEndpoints,
  openStoreWithFlare,
  reopenStore,
} from '@/testing/storeSupport';
import { syncRecords } from './syncRecords';

const readingChange = createChange('reading', 'reading-1', createReadingData());
const unknownChange = { ...readingChange, recordType: 'meal' } as unknown as SyncChange;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['record', unknownChange],
  ['deletion', { ...unknownChange, deleted: true, data: null }],
])('a %s of an unknown type does not stop a pull', async (_name, change) => {
  const { server, store } = await openStoreWithFlare();
  const flareChange = createChange('flare', 'flare-0', createFlareData({ notes: 'pulled' }));
  server.onGet('/sync').reply(200, createPullPage([change, flareChange]));

  await store.dispatch(syncRecords());

  expect(listFlareNotes(store)).toEqual(['pulled']);
});

test('a skipped type that is still unknown keeps the cursor', async () => {
  const { server, store } = await openStoreWithFlare();
  store.dispatch(pagePulled(createPullPage([unknownChange], 'cursor-9')));
  mockSyncEndpoints(server);

  await store.dispatch(syncRecords());

  expect(server.history.get.map(({ params }) => params.since)).toEqual(['cursor-9']);
});

describe('after an update that adds a skipped type', () => {
  async function openUpdatedApp() {
    const { services, server, store } = await openStoreWithFlare();
    const isKnown = jest
      .spyOn(recordsState, 'isKnownRecordType')
      .mockImplementation((recordType) => recordType !== 'reading');
    store.dispatch(pagePulled(createPullPage([readingChange])));
    await flushStore(store);
    isKnown.mockRestore();
    mockSyncEndpoints(server);
    server
      .onGet('/sync')
      .reply(({ params }) => [200, createPullPage(params.since ? [] : [readingChange])]);
    return { server, store: await reopenStore(services) };
  }

  test('its records are pulled', async () => {
    const { store } = await openUpdatedApp();

    await store.dispatch(syncRecords());

    expect(selectRecord(store.getState(), 'reading', 'reading-1')).toBeDefined();
  });

  test('only the first sync pulls from the start', async () => {
    const { server, store } = await openUpdatedApp();

    await store.dispatch(syncRecords());
    await store.dispatch(syncRecords());

    expect(server.history.get.map(({ params }) => params.since)).toEqual([null, 'cursor-2']);
  });
});
