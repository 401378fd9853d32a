import { libraryDownloaded } from '@/store/contentSlice';
import { selectLesson } from '@/store/courseSelectors';
import { clockTicked, connectionChanged } from '@/store/runtimeSlice';
import type { AppStore } from '@/store/types';
import { createLesson, createLibrary } from '@/testing/contentFactories';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { openSignedInStore } from '@/testing/openSignedInStore';
import { premiumActions } from '@/testing/premiumActions';
import { startContentDownload } from './startContentDownload';

const freeLibrary = createLibrary({
  version: 'free-version',
  lessons: [createLesson({ id: 'drinks', free: false, body: null })],
});

let server: TestServices['server'];
let store: AppStore;
let stopJob: () => void;

async function activatePremium() {
  premiumActions.forEach((action) => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  ({ server } = services);
  server.onGet('/content').reply(204);
  store = await openSignedInStore(services);
  store.dispatch(libraryDownloaded(freeLibrary));
  stopJob = startContentDownload(store);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopJob());

test('the request names the cached version', () => {
  expect(server.history.get).toMatchObject([{ params: { version: 'free-version' } }]);
});

test('a 204 keeps the cached library', () => {
  expect(store.getState().content.library).toEqual(freeLibrary);
});

test('gaining premium downloads the locked bodies', async () => {
  server.onGet('/content').reply(200, createLibrary());

  await activatePremium();

  expect(selectLesson(store.getState(), 'drinks')?.body).toBe('Choose water.');
});

test('a body that the server withholds from a member counts as a failed download', async () => {
  await activatePremium();

  expect(store.getState().runtime.hasContentDownloadFailed).toBe(true);
});

test('a cached premium body locks again when premium expires offline', async () => {
  server.onGet('/content').reply(200, createLibrary());
  await activatePremium();
  store.dispatch(connectionChanged(false));

  store.dispatch(clockTicked(Date.parse('2100-01-01')));

  expect(selectLesson(store.getState(), 'drinks')).toMatchObject({ isLocked: true, body: null });
});
