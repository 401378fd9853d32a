import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RecordData } from '@/domain/records';
import { createAttachmentData } from '@/testing/attachmentFactories';
import { createTestServices } from '@/testing/createTestServices';
import { createFlareData } from '@/testing/factories';
import { premiumActions } from '@/testing/premiumActions';
import { pressButton, renderApp } from '@/testing/renderApp';

const memo = createAttachmentData({ kind: 'audio', durationSec: 65 });
const photos = [1, 2, 4].map((day) =>
  createAttachmentData({ takenAt: new Date(2026, 2, day, 9).toISOString() }),
);

function openFlare(attachment: RecordData<'attachment'>[] = [], actions = premiumActions) {
  const services = createTestServices();
  services.server.onGet('/media/media-1').reply(200, new ArrayBuffer(1));
  return renderApp('/flare/flare-0', {
    services,
    actions,
    records: { flare: [createFlareData()], attachment },
  });
}

async function denyAccess(buttonName: string) {
  const services = await openFlare();
  services.mediaPermissions.requestAccess = async () => false;
  services.mediaPermissions.openSettings = jest.fn();
  await pressButton(buttonName);
  return services;
}

test('a photo added to a saved flare is pending at once', async () => {
  await openFlare();

  await pressButton('Take photo');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('closing the Paywall without a purchase does not open the camera', async () => {
  const services = await openFlare([], []);
  const takePhoto = jest.spyOn(services.photos, 'takePhoto');

  await pressButton('Take photo');
  await pressButton('Close');

  expect(takePhoto).not.toHaveBeenCalled();
});

test.each(['Take photo', 'Voice memo'])(
  'a denied permission for "%s" leads to system settings',
  async (buttonName) => {
    const { mediaPermissions } = await denyAccess(buttonName);

    await pressButton('Open settings');

    expect(mediaPermissions.openSettings).toHaveBeenCalled();
  },
);

test('the explanation disappears once access is granted in system settings', async () => {
  const { events } = await denyAccess('Take photo');
  await screen.findByText(/can’t use the camera/);

  await act(async () => events.emit('foreground'));

  expect(screen.queryByText(/can’t use the camera/)).toBeNull();
});

test('a photo library that cannot be opened is explained', async () => {
  const services = await openFlare();
  services.photos.choosePhotos = () => Promise.reject(new Error('Access denied'));

  await pressButton('Choose photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t open your photos/);
});

async function openFlareWithFailedUpload() {
  const { events, mediaFiles, server } = await openFlare([createAttachmentData({ mediaId: null })]);
  server
    .onPost('/media')
    .replyOnce(413, { code: 'media_quota_exceeded' })
    .onPost('/media')
    .reply(200, { mediaId: 'media-1' });
  mediaFiles.fileNames.add('attachment-0.jpg');
  await act(async () => events.emit('foreground'));
}

test('Home reports a failed upload', async () => {
  await openFlareWithFailedUpload();

  await pressButton('Back');

  expect(await screen.findByText('1 change couldn’t sync')).toBeOnTheScreen();
});

test('a failed upload is retried from its notice', async () => {
  await openFlareWithFailedUpload();

  await pressButton('Retry upload');

  expect(await screen.findByText(/Uploaded$/)).toBeOnTheScreen();
});

test('a failed download is retried from the viewer', async () => {
  const { server } = await openFlare([createAttachmentData({ mediaId: 'media-2' })]);
  await pressButton(/^Open photo/);
  server.onGet('/media/media-2').reply(200, new ArrayBuffer(1));

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('deleting the newest photo in the viewer shows the previous one', async () => {
  await openFlare(photos);
  await pressButton(/^Open photo from 4 Mar/);

  await pressButton('Delete photo');
  await pressButton('Yes, delete');

  expect(await screen.findByRole('heading', { name: '2 Mar 2026, 9:00 AM' })).toBeOnTheScreen();
});

test('the comparison opens on the oldest and the newest photo', async () => {
  await openFlare(photos);

  await pressButton('Compare photos');

  expect(await screen.findByText('3 days apart')).toBeOnTheScreen();
});

test('only one memo plays at a time', async () => {
  await openFlare([memo, memo]);
  const [firstButton] = await screen.findAllByRole('button', { name: 'Play voice memo' });
  await act(async () => fireEvent.press(firstButton!));

  await pressButton('Play voice memo');

  expect(screen.getAllByRole('button', { name: 'Pause voice memo' })).toHaveLength(1);
});

test('a screen reader seeks in steps of five seconds', async () => {
  await openFlare([memo]);
  const slider = await screen.findByRole('adjustable', { name: 'Playback position' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: '0:05 of 1:05' });
});
