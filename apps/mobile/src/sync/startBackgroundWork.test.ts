import { signOut } from '@/store/accountThunks';
import { selectEntitlement, selectHasPremium } from '@/store/entitlementSlice';
import { rejectionsCleared } from '@/store/recordsSlice';
import { createChange, createFlareData } from '@/testing/factories';
import { premiumActions } from '@/testing/premiumActions';
import {
  createPullPage,
  listFlareNotes,
  listPushedBatches,
  mockSyncEndpoints,
  openStoreWithFlare,
  saveFlare,
} from '@/testing/storeSupport';
import { calculateRetryDelayMs } from './retryingTask';
import { startBackgroundWork } from './startBackgroundWork';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const runPendingJobs = () => jest.advanceTimersByTimeAsync(10);

async function startSyncedStore() {
  const { services, server, store } = await openStoreWithFlare();
  mockSyncEndpoints(server);
  server.onGet('/entitlements').reply(200, selectEntitlement(store.getState()));
  startBackgroundWork(store, services);
  await runPendingJobs();
  server.resetHistory();
  return { events: services.events, server, store };
}

test('a save is pushed', async () => {
  const { server, store } = await startSyncedStore();

  await saveFlare(store, 'flare-1', 'new');
  await runPendingJobs();

  expect(listPushedBatches(server)).toMatchObject([[{ id: 'flare-1' }]]);
});

test.each(['applied', 'rejected'])(
  'a save that is %s costs one pull and one push',
  async (status) => {
    const { server, store } = await startSyncedStore();
    mockSyncEndpoints(server, () => ({ status }));

    await saveFlare(store, 'flare-1', 'new');
    await runPendingJobs();

    expect(server.history.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'get /sync',
      'post /sync',
    ]);
  },
);

test('a rejected save is pushed again when the user retries', async () => {
  const { server, store } = await startSyncedStore();
  mockSyncEndpoints(server, () => ({ status: 'rejected' }));
  await saveFlare(store, 'flare-1', 'new');
  await runPendingJobs();

  store.dispatch(rejectionsCleared());
  await runPendingJobs();

  expect(listPushedBatches(server)).toHaveLength(2);
});

test.each(['entitlementChanged', 'foreground'])(
  'a %s event refreshes the entitlement',
  async (eventName) => {
    const { events, server, store } = await startSyncedStore();
    server.onGet('/entitlements').reply(200, premiumActions[0]!.payload);

    events.emit(eventName);
    await runPendingJobs();

    expect(selectHasPremium(store.getState())).toBe(true);
  },
);

test.each(['recordsChanged', 'foreground'])('a %s event causes a pull', async (eventName) => {
  const { events, server, store } = await startSyncedStore();
  const change = createChange('flare', 'flare-0', createFlareData({ notes: 'pulled' }));
  server.onGet('/sync').reply(200, createPullPage([change]));

  events.emit(eventName);
  await runPendingJobs();

  expect(listFlareNotes(store)).toEqual(['pulled']);
});

test('a save made offline is pushed on reconnection, and not before', async () => {
  const { events, server, store } = await startSyncedStore();
  events.emit('connection', false);
  await saveFlare(store, 'flare-1', 'new');
  await runPendingJobs();
  expect(listPushedBatches(server)).toEqual([]);

  events.emit('connection', true);
  await runPendingJobs();

  expect(listPushedBatches(server)).toMatchObject([[{ id: 'flare-1' }]]);
});

test('a save made during a server outage is pushed after the retry delay', async () => {
  const { server, store } = await startSyncedStore();
  server.onGet('/sync').reply(503, { code: 'database_unavailable' });
  await saveFlare(store, 'flare-1', 'new');
  await runPendingJobs();

  mockSyncEndpoints(server);
  await jest.advanceTimersByTimeAsync(calculateRetryDelayMs(1));

  expect(listPushedBatches(server)).toMatchObject([[{ id: 'flare-1' }]]);
});

test('sign-out closes the socket', async () => {
  const { events, store } = await startSyncedStore();

  await store.dispatch(signOut());

  expect(events.listenerCount('recordsChanged')).toBe(0);
});

test('a session that was signed out offline is revoked on reconnection', async () => {
  const { events, server, store } = await startSyncedStore();
  server.onDelete('/auth/sessions/current').reply(204);
  events.emit('connection', false);
  await store.dispatch(signOut());
  await runPendingJobs();

  events.emit('connection', true);
  await runPendingJobs();

  expect(server.history.delete).toMatchObject([{ url: '/auth/sessions/current' }]);
});
