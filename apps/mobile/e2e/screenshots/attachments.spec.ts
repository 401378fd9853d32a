import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  choosePhotos,
  drawPhoto,
  getPhotoTiles,
  signInWithTrial,
  startKneeFlare,
} from '../support/premium';

test('gallery', async ({ phone }) => {
  await phone.signIn('premium');
  await phone.openTab('Flares');
  await captureScreen(phone, 'flares-with-attachments');

  await phone.setOffline(true);
  await phone.pressButton(/3 photos/);
  await phone.getByRole('button', 'Delete flare').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'gallery-offline');
  await phone.setOffline(false);
  await phone
    .getByRole('img', /^Photo from/)
    .nth(2)
    .waitFor();
  await captureScreen(phone, 'gallery');

  await getPhotoTiles(phone).first().click();
  await captureScreen(phone, 'photo-viewer');
  await phone.pressButton('Back');
  await phone.pressButton('Compare photos');
  await captureScreen(phone, 'photo-comparison');
  await phone.pressButton('Back');

  await phone.pressButton('Voice memo');
  await phone.getByRole('button', 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'microphone-denied');
});

test('recording and uploading', async ({ phone }) => {
  await phone.page.context().grantPermissions(['microphone']);
  await signInWithTrial(phone);
  await phone.setOffline(true);
  await startKneeFlare(phone);
  const photo = await drawPhoto(phone);
  await choosePhotos(phone, [photo, photo]);

  await phone.pressButton('Voice memo');
  await captureScreen(phone, 'recorder');
  await phone.pressButton('Start recording');
  await captureScreen(phone, 'recorder-recording');
  await phone.pressButton('Stop and keep');
  await phone.getByText('3 of 10 added').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'flare-editor-attachments');

  await phone.pressButton('Save flare');
  await phone.pressButton(/^Right knee/);
  await phone.getByText('Flare saved').waitFor({ state: 'hidden' });
  await phone.getByText('3 of 10 added').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'uploads-pending');

  await phone.page.route('**/media', (route) =>
    route.fulfill({ status: 413, json: { code: 'media_quota_exceeded' } }),
  );
  await phone.setOffline(false);
  await phone.getByText('3 uploads failed.').waitFor();
  await captureScreen(phone, 'uploads-failed');
});
