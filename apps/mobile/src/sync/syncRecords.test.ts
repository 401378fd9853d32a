import { selectQueueEntries } from '@/store/recordSelectors';
import { deleteRecord } from '@/store/recordThunks';
import { createChange, createFlareData } from '@/testing/factories';
import {
  createPullPage,
  listFlareNotes,
  listPushedBatches,
  mockSyncEndpoints,
  openStoreWithFlare,
  saveFlare,
} from '@/testing/storeSupport';
import { syncRecords } from './syncRecords';

function createFlareChange(id: string, notes: string) {
  return createChange('flare', id, createFlareData({ notes }));
}

describe('pull', () => {
  test('requests each page with the cursor of the previous one', async () => {
    const { server, store } = await openStoreWithFlare();
    server
      .onGet('/sync', { params: { since: 'cursor-1' } })
      .reply(200, createPullPage([], 'cursor-2', true));
    server
      .onGet('/sync', { params: { since: 'cursor-2' } })
      .reply(200, createPullPage([createFlareChange('flare-1', 'pulled')], 'cursor-3'));

    await store.dispatch(syncRecords());

    expect(listFlareNotes(store)).toEqual(['synced', 'pulled']);
  });

  test('does not overwrite a queued edit', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'queued');
    mockSyncEndpoints(server);
    server.onGet('/sync').reply(200, createPullPage([createFlareChange('flare-0', 'pulled')]));

    await store.dispatch(syncRecords());

    expect(listFlareNotes(store)).toEqual(['queued']);
  });

  test('applies a deletion over a queued edit', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'queued');
    server.onGet('/sync').reply(200, createPullPage([createChange('flare', 'flare-0', null)]));

    await store.dispatch(syncRecords());

    expect(listFlareNotes(store)).toEqual([]);
  });

  test('does not bring back a record whose deletion has synced', async () => {
    const { server, store } = await openStoreWithFlare();
    mockSyncEndpoints(server);
    await store.dispatch(deleteRecord({ recordType: 'flare', id: 'flare-0' }));
    await store.dispatch(syncRecords());
    server.onGet('/sync').reply(200, createPullPage([createFlareChange('flare-0', 'stale')]));

    await store.dispatch(syncRecords());

    expect(listFlareNotes(store)).toEqual([]);
  });
});

describe('push', () => {
  test('repeats the same revision after a lost response', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'queued');
    mockSyncEndpoints(server);
    server.onPost('/sync').timeout();
    await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ code: 'unreachable' });
    mockSyncEndpoints(server);

    await store.dispatch(syncRecords());

    const [firstBatch, ...laterBatches] = listPushedBatches(server);
    expect(laterBatches).toEqual([firstBatch]);
  });

  test('also sends an edit made while the request was in flight', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'first');
    mockSyncEndpoints(server, async () => {
      if (listFlareNotes(store).includes('first')) await saveFlare(store, 'flare-0', 'second');
      return { status: 'applied' };
    });

    await store.dispatch(syncRecords());

    expect(listPushedBatches(server).at(-1)).toMatchObject([{ data: { notes: 'second' } }]);
  });

  test('applies the stored change that superseded an edit', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'queued');
    const storedChange = createFlareChange('flare-0', 'stored');
    mockSyncEndpoints(server, () => ({ status: 'superseded', storedChange }));

    await store.dispatch(syncRecords());

    expect(listFlareNotes(store)).toEqual(['stored']);
  });

  test('keeps a rejected record marked, and dequeues the others', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'invalid');
    await saveFlare(store, 'flare-1', 'valid');
    mockSyncEndpoints(server, ({ id }) => ({ status: id === 'flare-0' ? 'rejected' : 'applied' }));

    await store.dispatch(syncRecords());

    expect(selectQueueEntries(store.getState())).toMatchObject([
      { id: 'flare-0', isRejected: true },
    ]);
  });

  test('sends a rejected record again once it is edited', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'invalid');
    mockSyncEndpoints(server, () => ({ status: 'rejected' }));
    await store.dispatch(syncRecords());
    mockSyncEndpoints(server);

    await saveFlare(store, 'flare-0', 'corrected');
    await store.dispatch(syncRecords());

    expect(listPushedBatches(server).at(-1)).toMatchObject([{ data: { notes: 'corrected' } }]);
    expect(selectQueueEntries(store.getState())).toEqual([]);
  });

  test('keeps the queue when the response lacks a result', async () => {
    const { server, store } = await openStoreWithFlare();
    await saveFlare(store, 'flare-0', 'queued');
    mockSyncEndpoints(server);
    server.onPost('/sync').reply(200, { results: [] });

    await expect(store.dispatch(syncRecords())).rejects.toMatchObject({
      code: 'incomplete_results',
    });

    expect(selectQueueEntries(store.getState())).toHaveLength(1);
  });
});

test('an expired cursor causes a push of every record and deletion', async () => {
  const { server, store } = await openStoreWithFlare();
  server
    .onGet('/sync')
    .replyOnce(200, createPullPage([createChange('flare', 'flare-1', null)], 'cursor-2', true));
  server.onGet('/sync', { params: { since: 'cursor-2' } }).reply(409, { code: 'cursor_expired' });
  server.onGet('/sync', { params: { since: null } }).reply(200, createPullPage());
  server.onPost('/sync').reply(200, { results: Array(3).fill({ status: 'applied' }) });

  await store.dispatch(syncRecords());

  expect(listPushedBatches(server).flat()).toMatchObject([
    { recordType: 'user' },
    { id: 'flare-0', deleted: false },
    { id: 'flare-1', deleted: true },
  ]);
});

test('nothing is pushed before a pull has succeeded', async () => {
  const { server, store } = await openStoreWithFlare();
  await saveFlare(store, 'flare-0', 'queued');
  mockSyncEndpoints(server);
  server.onGet('/sync').timeout();

  await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ code: 'unreachable' });

  expect(listPushedBatches(server)).toEqual([]);
});
