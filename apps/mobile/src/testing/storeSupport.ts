import type { SyncChange } from '@/domain/records';
import { openStore } from '@/store/openStore';
import { selectFlares } from '@/store/recordSelectors';
import { saveRecord } from '@/store/recordThunks';
import type { AppStore } from '@/store/types';
import { createTestServices, type TestServices } from './createTestServices';
import { createFlareData } from './factories';
import { openSignedInStore } from './openSignedInStore';

export const OTHER_SESSION = { userId: 'user-2', email: 'sam@example.com', token: 'token-2' };

/** Opens a signed-in store that holds the synced flare `flare-0`, whose notes are "synced". */
export async function openStoreWithFlare() {
  const services = createTestServices();
  const store = await openSignedInStore(services, {
    records: { flare: [createFlareData({ notes: 'synced' })] },
  });
  return { services, server: services.server, store };
}

/** Opens a second store on the same storage, as a relaunch does. */
export async function reopenStore(services: TestServices) {
  return (await openStore(services)).store;
}

/** Fails each transaction that writes the row `rowKey`, until the returned function is called. */
export function failWritesOfRow({ diskStorage }: TestServices, rowKey: string) {
  const { setItem } = diskStorage;
  diskStorage.setItem = (key, ...parameters) =>
    key === rowKey ? Promise.reject(new Error('disk full')) : setItem(key, ...parameters);
  return () => void (diskStorage.setItem = setItem);
}

export function saveFlare(store: AppStore, id: string, notes: string) {
  return store.dispatch(saveRecord({ recordType: 'flare', id, data: createFlareData({ notes }) }));
}

export function listFlareNotes(store: AppStore) {
  return selectFlares(store.getState()).map((flare) => flare.notes);
}

export function createPullPage(changes: SyncChange[] = [], cursor = 'cursor-2', hasMore = false) {
  return { changes, cursor, hasMore };
}

/** Makes every pull empty, and answers each pushed change with the result of `getResult`. */
export function mockSyncEndpoints(
  server: TestServices['server'],
  getResult: (change: SyncChange) => object | Promise<object> = () => ({ status: 'applied' }),
) {
  server.onGet('/sync').reply(200, createPullPage());
  server.onPost('/sync').reply(async ({ data }) => {
    const changes: SyncChange[] = JSON.parse(data).changes;
    return [200, { results: await Promise.all(changes.map((change) => getResult(change))) }];
  });
}

export function listPushedBatches(server: TestServices['server']): SyncChange[][] {
  return server.history.post
    .filter(({ url }) => url === '/sync')
    .map(({ data }) => JSON.parse(data).changes);
}
