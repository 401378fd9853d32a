import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  choosePhotos,
  drawPhoto,
  getPhotoTiles,
  logFlareWithPhoto,
  setTrialStatus,
  signInWithTrial,
  startKneeFlare,
} from './support/premium';
import { fetchRecords } from './support/server';

function getPhoto(phone: Phone) {
  return phone.getByRole('img', /^Photo from/).first();
}

async function expectDecodedPhoto(phone: Phone, expectedWidth = 600) {
  await getPhoto(phone).scrollIntoViewIfNeeded();
  await expect(getPhoto(phone)).toHaveJSProperty('naturalWidth', expectedWidth);
}

async function openDemoPhotos(phone: Phone) {
  await phone.openTab('Flares');
  await phone.pressButton(/3 photos/);
}

async function openPhotoViewer(phone: Phone) {
  await phone.signIn('premium');
  await openDemoPhotos(phone);
  // A browser drops a click whose target, the tile's placeholder, is replaced during the press.
  await getPhotoTiles(phone)
    .first()
    .getByRole('img', { name: /^Photo from/ })
    .click();
  await phone.getByRole('button', 'Zoom in').waitFor();
}

test('acceptance check 9: offline attachment', async ({ phone, secondPhone }) => {
  const email = await signInWithTrial(phone);
  await phone.setOffline(true);

  await logFlareWithPhoto(phone);
  await expect(phone.getByText('Pending')).toBeVisible();

  await phone.restart();
  await phone.pressButton(/^Right knee/);
  await expect(phone.getByText('Pending')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getByText(/Uploaded$/)).toBeVisible();
  await expect(phone.getByText('Pending')).toBeHidden();

  await secondPhone.signIn('new', email);
  await secondPhone.pressButton(/^Right knee/);
  await expectDecodedPhoto(secondPhone);
});

test('acceptance check 11: trial expiry', async ({ phone }) => {
  const email = await signInWithTrial(phone);
  await logFlareWithPhoto(phone);

  await setTrialStatus(email, 'expired');
  await expect(phone.getByText('Premium')).toBeVisible();
  await expectDecodedPhoto(phone);

  await phone.pressButton('Take photo');
  await expect(
    phone.getByRole('heading', 'Show your doctor what the flare looked like'),
  ).toBeVisible();
});

test('an expired account downloads its photos and keeps them for offline viewing', async ({
  phone,
}) => {
  await phone.signIn('expired');
  await openDemoPhotos(phone);
  await expect(phone.getByRole('img', /^Photo from/)).toHaveCount(3);

  await phone.setOffline(true);
  await phone.restart();
  await openDemoPhotos(phone);

  await expectDecodedPhoto(phone, 900);
});

test('a large photo is reduced to 2048 px', async ({ phone }) => {
  await signInWithTrial(phone);

  await logFlareWithPhoto(phone, { width: 3000, height: 1500 });

  await expectDecodedPhoto(phone, 2048);
});

test('a damaged file is reported, and the other chosen photo is added', async ({ phone }) => {
  await signInWithTrial(phone);
  await startKneeFlare(phone);

  await choosePhotos(phone, [Buffer.from('not an image'), await drawPhoto(phone)]);

  await expect(phone.getByText(/^1 photo couldn’t be added/)).toBeVisible();
  await expect(getPhotoTiles(phone)).toHaveCount(1);
});

test('a second device shows a placeholder until the upload ends', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.signIn('new', await signInWithTrial(phone));
  const heldUpload = new Promise<() => Promise<void>>(
    (resolve) => void phone.page.route('**/media', (route) => resolve(() => route.continue())),
  );
  await logFlareWithPhoto(phone);

  await secondPhone.pressButton(/^Right knee/);
  await expect(secondPhone.getByText('Not uploaded yet')).toBeVisible();

  const continueUpload = await heldUpload;
  await continueUpload();
  await expectDecodedPhoto(secondPhone);
});

test('a voice memo plays on a second device', async ({ phone, secondPhone }) => {
  await phone.page.context().grantPermissions(['microphone']);
  const email = await signInWithTrial(phone);
  await startKneeFlare(phone);
  await phone.pressButton('Voice memo');
  await phone.pressButton('Start recording');
  await expect(phone.getByText(/^0:0[3-9] of 5:00$/)).toBeVisible();
  await phone.pressButton('Stop and keep');
  await phone.getByRole('button', 'Play voice memo').waitFor();
  await phone.pressButton('Save flare');
  await expect
    .poll(() => fetchRecords(email, 'attachment'))
    .toMatchObject([{ kind: 'audio', mediaId: expect.any(String) }]);

  await secondPhone.signIn('new', email);
  await secondPhone.pressButton(/^Right knee/);
  await secondPhone.pressButton('Play voice memo');

  await expect(secondPhone.getByRole('slider', 'Playback position')).toHaveAttribute(
    'aria-valuenow',
    /[1-9]/,
  );
});

test('a swipe in the viewer shows the next photo', async ({ phone }) => {
  await openPhotoViewer(phone);

  await phone.swipeLeft(getPhoto(phone));

  await expect(phone.getByText('2 of 3')).toBeVisible();
});

test('a double tap in the viewer enlarges the photo', async ({ phone }) => {
  await openPhotoViewer(phone);

  await phone.page.mouse.dblclick(200, 400, { delay: 30 });

  await expect.poll(async () => (await getPhoto(phone).boundingBox())?.width).toBe(390 * 2.5);
});

test('a pinch in the viewer enlarges the photo', async ({ phone }) => {
  await openPhotoViewer(phone);

  await phone.performTouchGesture((step) => [
    { x: 170 - step * 15, y: 400, id: 0 },
    { x: 220 + step * 15, y: 400, id: 1 },
  ]);

  await expect.poll(async () => (await getPhoto(phone).boundingBox())?.width).toBeGreaterThan(600);
});
