import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { TEST_SESSION } from '@/testing/openSignedInStore';
import { listFlareNotes, openStoreWithFlare, reopenStore } from '@/testing/storeSupport';
import { deleteAccount, revokeSignedOutSession, signOut } from './accountThunks';
import { carePlanItemTicked } from './deviceSlice';
import { connectionChanged } from './runtimeSlice';
import { clearAccount } from './sessionThunks';

function readSecrets({ secureStorage }: TestServices) {
  return [...secureStorage.entries.values()].join();
}

describe('signOut', () => {
  test('leaves the account state of a fresh installation, also offline', async () => {
    const { services, store } = await openStoreWithFlare();
    store.dispatch(connectionChanged(false));

    await store.dispatch(signOut());

    const freshStore = await reopenStore(createTestServices());
    expect((await reopenStore(services)).getState().account).toEqual(freshStore.getState().account);
  });

  test('removes the key that encrypted the records', async () => {
    const { services, store } = await openStoreWithFlare();
    const encryptionKey = services.secureStorage.entries.get('encryption-key.account');

    await store.dispatch(signOut());

    expect(readSecrets(services)).not.toContain(encryptionKey);
  });

  test('removes the media files', async () => {
    const { services, store } = await openStoreWithFlare();
    await services.mediaFiles.writeFile('photo.jpg', new ArrayBuffer(1));

    await store.dispatch(signOut());

    expect(await services.mediaFiles.listFileNames()).toEqual([]);
  });

  test('clears the care plan ticks', async () => {
    const { store } = await openStoreWithFlare();
    store.dispatch(carePlanItemTicked({ itemId: 'fever', tickedAt: '2027-01-15T12:00:00Z' }));

    await store.dispatch(signOut());

    expect(store.getState().device.carePlanTicks).toEqual({});
  });

  test('clears the records although the token cannot be kept for revocation', async () => {
    const { services, store } = await openStoreWithFlare();
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await expect(store.dispatch(signOut())).rejects.toThrow('disk full');

    expect(listFlareNotes(await reopenStore(services))).toEqual([]);
  });
});

describe('revokeSignedOutSession', () => {
  test('sends the token after a relaunch when the first attempt failed', async () => {
    const { services, server, store } = await openStoreWithFlare();
    await store.dispatch(signOut());
    await expect(store.dispatch(revokeSignedOutSession())).rejects.toMatchObject({
      code: 'unreachable',
    });
    server.resetHistory();
    server.onDelete('/auth/sessions/current').reply(204);

    await (await reopenStore(services)).dispatch(revokeSignedOutSession());

    expect(server.history.delete).toMatchObject([
      { headers: { Authorization: `Bearer ${TEST_SESSION.token}` } },
    ]);
  });

  test.each([
    [204, undefined],
    [401, { code: 'unauthorized' }],
  ])('removes the token from the phone after status %i', async (status, body) => {
    const { services, server, store } = await openStoreWithFlare();
    server.onDelete('/auth/sessions/current').reply(status, body);
    await store.dispatch(signOut());

    await Promise.allSettled([store.dispatch(revokeSignedOutSession())]);

    expect(readSecrets(services)).not.toContain(TEST_SESSION.token);
  });
});

describe('deleteAccount', () => {
  test('clears the phone once the server has deleted the account', async () => {
    const { services, server, store } = await openStoreWithFlare();
    server.onDelete('/account').reply(204);

    await store.dispatch(deleteAccount());

    expect(listFlareNotes(await reopenStore(services))).toEqual([]);
  });

  test('keeps the records when the server is unreachable', async () => {
    const { server, store } = await openStoreWithFlare();
    server.onDelete('/account').networkError();

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'unreachable' });

    expect(listFlareNotes(store)).toEqual(['synced']);
  });

  test('fails when the session has expired, since nothing was deleted', async () => {
    const { server, store } = await openStoreWithFlare();
    server.onDelete('/account').reply(401, { code: 'unauthorized' });

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('succeeds when repeated after a lost response', async () => {
    const { server, store } = await openStoreWithFlare();
    server.onDelete('/account').reply(401, { code: 'account_deleted' });

    await expect(store.dispatch(deleteAccount())).resolves.toBeUndefined();
  });

  test('succeeds when a live update clears the phone before the response arrives', async () => {
    const { server, store } = await openStoreWithFlare();
    server.onDelete('/account').reply(() => store.dispatch(clearAccount()).then(() => [204]));

    await expect(store.dispatch(deleteAccount())).resolves.toBeUndefined();
  });
});
