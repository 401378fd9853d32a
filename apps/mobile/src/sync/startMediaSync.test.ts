import { draftsReleased } from '@/store/attachmentDraftsSlice';
import { selectUpload } from '@/store/attachmentSelectors';
import { createPhotoDraft, saveDrafts } from '@/store/attachmentThunks';
import { openStore } from '@/store/openStore';
import { selectRecord } from '@/store/recordSelectors';
import { pagePulled } from '@/store/recordsSlice';
import { connectionChanged, refreshRequested } from '@/store/runtimeSlice';
import { clearAccount, selectUnsyncedCount, startSession } from '@/store/sessionThunks';
import type { AppStore } from '@/store/types';
import { uploadsQueued } from '@/store/uploadsSlice';
import { createAttachmentData } from '@/testing/attachmentFactories';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { createChange } from '@/testing/factories';
import { openSignedInStore, TEST_SESSION } from '@/testing/openSignedInStore';
import { startMediaSync } from './startMediaSync';

const ID = 'photo-1';
const FILE_NAME = 'photo-1.jpg';

let services: TestServices;
let store: AppStore;
let stopSync: () => void;

const advanceOneHour = () => jest.advanceTimersByTimeAsync(3_600_000);
const getUpload = () => selectUpload(store.getState(), ID);
const listFileNames = () => [...services.mediaFiles.fileNames];
const mockUpload = () => services.server.onPost('/media');
const countUploads = () => services.server.history.post.length;
const createDraft = () => store.dispatch(createPhotoDraft('flare-0', { uri: 'file:///a.jpg' }));

async function pullAttachment(data: object | null = createAttachmentData({ mediaId: null })) {
  store.dispatch(
    pagePulled({ changes: [createChange('attachment', ID, data)], cursor: 'next', hasMore: false }),
  );
  await advanceOneHour();
}

async function saveAndSyncPhoto() {
  await store.dispatch(saveDrafts([await createDraft()]));
  await pullAttachment();
}

async function restartApp() {
  stopSync();
  store = (await openStore(services)).store;
  stopSync = startMediaSync(store);
  await advanceOneHour();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = { ...createTestServices(), generateId: () => ID };
  services.server.onGet('/health').reply(200);
  mockUpload().reply(200, { mediaId: 'media-1' });
  store = await openSignedInStore(services);
  stopSync = startMediaSync(store);
});

afterEach(() => stopSync());

describe('uploads', () => {
  test('a file waits until its record has reached the server', async () => {
    await store.dispatch(saveDrafts([await createDraft()]));
    await advanceOneHour();

    expect(countUploads()).toBe(0);
  });

  test('a finished upload stores its media id', async () => {
    await saveAndSyncPhoto();

    expect(selectRecord(store.getState(), 'attachment', ID)?.mediaId).toBe('media-1');
  });

  test('the queue survives a restart', async () => {
    store.dispatch(connectionChanged(false));
    await saveAndSyncPhoto();

    await restartApp();

    expect(countUploads()).toBe(1);
  });

  test('an upload fails after five attempts with doubling delays', async () => {
    const startMs = Date.now();
    const attemptSeconds: number[] = [];
    mockUpload().reply(() => {
      attemptSeconds.push(Math.round((Date.now() - startMs) / 1000));
      return [502];
    });

    await saveAndSyncPhoto();

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30]);
    expect(getUpload()?.status).toBe('failed');
  });

  test('a manual retry uploads a failed file', async () => {
    mockUpload().networkError();
    await saveAndSyncPhoto();
    mockUpload().reply(200, { mediaId: 'media-1' });

    store.dispatch(uploadsQueued([ID]));
    await advanceOneHour();

    expect(store.getState().account.uploads).toEqual({});
  });

  test('a permanent refusal fails without a retry', async () => {
    mockUpload().reply(413, { code: 'media_quota_exceeded' });

    await saveAndSyncPhoto();

    expect(getUpload()).toMatchObject({ status: 'failed', failureCount: 1 });
  });

  test('a network that does not reach the server causes no failure', async () => {
    mockUpload().networkError();
    services.server.onGet('/health').networkError();

    await saveAndSyncPhoto();

    expect(getUpload()).toMatchObject({ status: 'pending', failureCount: 0 });
  });

  test('an attempt interrupted by time in the background is not counted', async () => {
    mockUpload().reply(() => {
      if (countUploads() === 1) store.dispatch(refreshRequested());
      return [502];
    });

    await saveAndSyncPhoto();

    expect(countUploads()).toBe(6);
  });

  test('a file whose media id a database restore lost is uploaded again', async () => {
    await saveAndSyncPhoto();

    await pullAttachment();

    expect(countUploads()).toBe(2);
  });

  test('a file that is not uploaded counts as unsynced', async () => {
    store.dispatch(connectionChanged(false));

    await saveAndSyncPhoto();

    expect(selectUnsyncedCount(store.getState())).toBe(1);
  });
});

describe('local files', () => {
  test('an open draft keeps its file', async () => {
    await createDraft();

    store.dispatch(refreshRequested());
    await advanceOneHour();

    expect(listFileNames()).toEqual([FILE_NAME]);
  });

  test.each([
    ['is discarded', () => store.dispatch(draftsReleased([ID]))],
    ['is abandoned by a restart', restartApp],
  ])('a draft that %s loses its file', async (_name, endDraft) => {
    await createDraft();

    await endDraft();
    await advanceOneHour();

    expect(listFileNames()).toEqual([]);
  });

  test.each([
    ['a deletion on another phone', () => pullAttachment(null)],
    ['sign-out', () => store.dispatch(clearAccount())],
    [
      'an account switch',
      () => store.dispatch(startSession({ ...TEST_SESSION, userId: 'user-2' })),
    ],
  ])('%s removes the file', async (_name, causeRemoval) => {
    await saveAndSyncPhoto();

    await causeRemoval();

    expect(listFileNames()).toEqual([]);
  });

  test('the deletion of the account removes the file', async () => {
    mockUpload().reply(401, { code: 'account_deleted' });

    await saveAndSyncPhoto();

    expect(listFileNames()).toEqual([]);
  });

  test('an expired session keeps the file queued', async () => {
    mockUpload().reply(401, { code: 'session_expired' });

    await saveAndSyncPhoto();

    expect(listFileNames()).toEqual([FILE_NAME]);
    expect(getUpload()).toMatchObject({ status: 'pending', failureCount: 0 });
  });

  test('a storage reset keeps a file that the first pull may claim', async () => {
    await saveAndSyncPhoto();
    services.diskStorage.entries.clear();

    await restartApp();

    expect(listFileNames()).toEqual([FILE_NAME]);
  });
});
