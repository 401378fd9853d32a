import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { createTestServices } from '@/testing/createTestServices';
import { createEncryptedStorage } from './encryptedStorage';

function createWritableStorage() {
  const services = createTestServices();
  const storage = createEncryptedStorage(services);
  storage.enableWrites();
  return { services, storage };
}

/** Starts a write of "older" that stays inside the cipher until `finishWrite` is called. */
async function startSlowWrite() {
  const { services, storage } = createWritableStorage();
  const { encrypt } = services.cipher;
  let finishWrite!: () => void;
  jest.spyOn(services.cipher, 'encrypt').mockImplementationOnce(async (plaintext, key) => {
    await new Promise<void>((resolve) => (finishWrite = resolve));
    return encrypt(plaintext, key);
  });
  const slowWrite = storage.setItem('account', { text: 'older' });
  await waitForNextTick();
  return {
    services,
    storage,
    finishWrite: () =>
      waitForNextTick()
        .then(finishWrite)
        .then(() => slowWrite),
  };
}

test('the disk holds no plaintext', async () => {
  const { services, storage } = createWritableStorage();

  await storage.setItem('account', { notes: 'swollen toe' });

  const storedText = services.diskStorage.entries.get('account')!;
  expect(storedText + Buffer.from(storedText, 'base64').toString()).not.toContain('swollen');
});

test('a slow write does not overwrite a later one', async () => {
  const { storage, finishWrite } = await startSlowWrite();

  await Promise.all([storage.setItem('account', { text: 'newer' }), finishWrite()]);

  expect(await storage.getItem('account')).toEqual({ text: 'newer' });
});

test('a slow write does not bring a removed entry back', async () => {
  const { services, storage, finishWrite } = await startSlowWrite();

  await Promise.all([storage.removeItem('account'), finishWrite()]);

  expect(services.diskStorage.entries.size).toBe(0);
});

test('removing an entry removes its encryption key', async () => {
  const { services, storage } = createWritableStorage();
  await storage.setItem('account', { text: 'value' });

  await storage.removeItem('account');

  expect(services.secureStorage.entries.size).toBe(0);
});

test('nothing is written under an encryption key that could not be stored', async () => {
  const { services, storage } = createWritableStorage();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('keychain error'));

  await expect(storage.setItem('account', { text: 'value' })).rejects.toThrow('keychain error');

  expect(services.diskStorage.entries.size).toBe(0);
});

test('confirmWrite retries a failed write', async () => {
  const { services, storage } = createWritableStorage();
  jest.spyOn(services.diskStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(storage.setItem('account', { text: 'value' })).rejects.toThrow('disk full');

  await storage.confirmWrite('account');

  expect(await storage.getItem('account')).toEqual({ text: 'value' });
});
