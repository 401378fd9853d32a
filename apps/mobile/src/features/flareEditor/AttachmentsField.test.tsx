import { act, screen } from '@testing-library/react-native';
import { createAttachmentData } from '@/testing/attachmentFactories';
import type { TestServices } from '@/testing/createTestServices';
import { createFlareData } from '@/testing/factories';
import { premiumActions } from '@/testing/premiumActions';
import { pressButton, pressControl, readStoredState, renderApp } from '@/testing/renderApp';

async function openNewFlare() {
  const services = await renderApp('/flare-editor', { actions: premiumActions });
  await pressControl('checkbox', 'Right knee');
  return services;
}

function openSavedFlare(photoCount: number) {
  const attachment = Array.from({ length: photoCount }, () => createAttachmentData());
  return renderApp('/flare-editor?id=flare-0', {
    actions: premiumActions,
    records: { flare: [createFlareData()], attachment },
  });
}

async function readStoredAttachments(services: TestServices) {
  return Object.values((await readStoredState(services)).account.records.byType.attachment);
}

async function recordForThreeSeconds() {
  await pressButton('Voice memo');
  await pressButton('Start recording');
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

test('a new flare is queued before its photo', async () => {
  const services = await openNewFlare();

  await pressButton('Take photo');
  await pressButton('Save flare');

  const { queue } = (await readStoredState(services)).account.records;
  expect(Object.values(queue)).toMatchObject([
    { recordType: 'flare' },
    { recordType: 'attachment' },
  ]);
});

test('a saved photo keeps its file after the editor closes', async () => {
  const { mediaFiles } = await openNewFlare();

  await pressButton('Take photo');
  await pressButton('Save flare');

  await screen.findByRole('button', { name: 'Flare now' });
  expect(mediaFiles.fileNames.size).toBe(1);
});

test('discarding the editor removes the file of an added photo', async () => {
  const { mediaFiles } = await openSavedFlare(0);
  await pressButton('Choose photo');

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(mediaFiles.fileNames.size).toBe(0);
});

test('discarding the editor keeps a removed photo', async () => {
  const services = await openSavedFlare(1);
  await pressButton(/^Remove photo/);

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(await readStoredAttachments(services)).toHaveLength(1);
});

test('saving deletes a removed photo', async () => {
  const services = await openSavedFlare(1);

  await pressButton(/^Remove photo/);
  await pressButton('Save flare');

  expect(await readStoredAttachments(services)).toEqual([]);
});

test('a save that is repeated after a full disk stores the photo once', async () => {
  const services = await openNewFlare();
  await pressButton('Take photo');
  // redux-persist logs the failed write.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const setItem = jest
    .spyOn(services.diskStorage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Save flare');
  setItem.mockRestore();
  logError.mockRestore();

  await pressButton('Save flare');

  expect(await readStoredAttachments(services)).toHaveLength(1);
});

test('saving is refused while a photo is being compressed', async () => {
  const { photos } = await openNewFlare();
  photos.compressPhoto = () => new Promise(() => {});
  await pressButton('Take photo');

  await pressButton('Save flare');

  expect(await screen.findByText(/is still being added/)).toBeOnTheScreen();
});

test('photos beyond the tenth are left out, with the reason', async () => {
  const { photos } = await openSavedFlare(9);
  photos.choosePhotos = async () => [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }];

  await pressButton('Choose photo');

  expect(await screen.findByText(/so we added 1 of the 2/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Open photo/ })).toHaveLength(10);
});

test('a full flare offers no way to add more', async () => {
  await openSavedFlare(10);

  await screen.findByText(/Remove one to add another/);
  expect(screen.queryByRole('button', { name: 'Voice memo' })).toBeNull();
});

test('dismissing the recorder keeps the recording', async () => {
  const services = await openNewFlare();
  await recordForThreeSeconds();

  await pressButton('Dismiss');
  await pressButton('Save flare');

  expect(await readStoredAttachments(services)).toMatchObject([{ kind: 'audio', durationSec: 3 }]);
});

test('a discarded recording is not attached', async () => {
  const services = await openNewFlare();
  await recordForThreeSeconds();

  await pressButton('Discard recording');
  await pressButton('Save flare');

  expect(await readStoredAttachments(services)).toEqual([]);
});
