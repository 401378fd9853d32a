import { MS_PER_MINUTE } from '@/domain/dates';
import { clearAccount } from '@/store/sessionThunks';
import { createTestServices } from '@/testing/createTestServices';
import { openSignedInStore } from '@/testing/openSignedInStore';
import { startDocumentCleanup } from './startDocumentCleanup';

const NOW_MS = Date.parse('2027-01-15T12:00:00Z');

async function startCleanup() {
  const services = { ...createTestServices(), getCurrentTimeMs: () => NOW_MS };
  const removeFiles = jest.spyOn(services.documents, 'removeTemporaryFiles');
  const store = await openSignedInStore(services);
  startDocumentCleanup(store);
  return { store, removeFiles };
}

test('a launch removes the files that are more than an hour old', async () => {
  const { removeFiles } = await startCleanup();

  expect(removeFiles).toHaveBeenLastCalledWith(NOW_MS - 60 * MS_PER_MINUTE);
});

test('sign-out removes every file', async () => {
  const { store, removeFiles } = await startCleanup();

  await store.dispatch(clearAccount());

  expect(removeFiles).toHaveBeenLastCalledWith(Infinity);
});
