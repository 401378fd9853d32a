import { syncRecords } from '@/sync/syncRecords';
import { createChange, createFlareData } from '@/testing/factories';
import { TEST_SESSION } from '@/testing/openSignedInStore';
import {
  createPullPage,
  listFlareNotes,
  listPushedBatches,
  mockSyncEndpoints,
  openStoreWithFlare,
  OTHER_SESSION,
  reopenStore,
  saveFlare,
} from '@/testing/storeSupport';
import { clearAccount, selectUnsyncedCount, startSession } from './sessionThunks';

/** Queues a flare, then has the server answer the next sync with 401 and `code`. */
async function rejectSessionWithQueue(code: string) {
  const { services, server, store } = await openStoreWithFlare();
  await saveFlare(store, 'flare-1', 'queued');
  server.onGet('/sync').replyOnce(401, { code });
  await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ code });
  mockSyncEndpoints(server);
  return { services, server, store };
}

describe('after a 401 with a queue', () => {
  test('a relaunch has no session', async () => {
    const { services } = await rejectSessionWithQueue('unauthorized');

    expect((await reopenStore(services)).getState().runtime.token).toBeNull();
  });

  test('a relaunch has the records and the queue', async () => {
    const { services } = await rejectSessionWithQueue('unauthorized');

    const store = await reopenStore(services);

    expect(listFlareNotes(store)).toEqual(['synced', 'queued']);
    expect(selectUnsyncedCount(store.getState())).toBe(1);
  });

  test('the same user pushes the queue', async () => {
    const { server, store } = await rejectSessionWithQueue('unauthorized');

    await store.dispatch(startSession({ ...TEST_SESSION, token: 'renewed-token' }));
    await store.dispatch(syncRecords());

    expect(listPushedBatches(server)).toMatchObject([[{ id: 'flare-1' }]]);
  });

  test('another user has none of the records', async () => {
    const { services, store } = await rejectSessionWithQueue('unauthorized');

    await store.dispatch(startSession(OTHER_SESSION));

    expect(listFlareNotes(await reopenStore(services))).toEqual([]);
  });

  test('another user pushes none of the queue', async () => {
    const { server, store } = await rejectSessionWithQueue('unauthorized');

    await store.dispatch(startSession(OTHER_SESSION));
    await store.dispatch(syncRecords());

    expect(listPushedBatches(server)).toEqual([]);
  });

  test('another user pulls without the previous cursor', async () => {
    const { server, store } = await rejectSessionWithQueue('unauthorized');

    await store.dispatch(startSession(OTHER_SESSION));
    await store.dispatch(syncRecords());

    expect(server.history.get.at(-1)?.params).toEqual({ since: null });
  });
});

test('a phone that returns after account deletion clears itself', async () => {
  const { services } = await rejectSessionWithQueue('account_deleted');

  const store = await reopenStore(services);

  expect(store.getState().account.owner).toBeNull();
  expect(listFlareNotes(store)).toEqual([]);
});

test('a pull that is answered after a change of user is discarded', async () => {
  const { server, store } = await openStoreWithFlare();
  server.onGet('/sync').reply(async () => {
    await store.dispatch(startSession(OTHER_SESSION));
    return [200, createPullPage([createChange('flare', 'flare-1', createFlareData())])];
  });

  await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ code: 'session_changed' });

  expect(listFlareNotes(store)).toEqual([]);
});

test('a save that arrives after sign-out does not reach the next user', async () => {
  const { store } = await openStoreWithFlare();
  await store.dispatch(clearAccount());

  await Promise.allSettled([saveFlare(store, 'flare-1', 'late')]);
  await store.dispatch(startSession(OTHER_SESSION));

  expect(listFlareNotes(store)).toEqual([]);
});

test('another user gets no session while the previous records cannot be removed', async () => {
  const { services, store } = await rejectSessionWithQueue('unauthorized');
  jest.spyOn(services.diskStorage, 'removeItem').mockRejectedValue(new Error('I/O error'));

  await expect(store.dispatch(startSession(OTHER_SESSION))).rejects.toThrow('I/O error');

  expect(store.getState().runtime.token).toBeNull();
});
