import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { expoPhotos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('a %d × %d photo is resized by its longer side', async (width, height, expected) => {
  const { context } = mockDecodedImage(width, height);

  await expoPhotos.compressPhoto('file:///picked.heic');

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('a small photo is not enlarged', async () => {
  const { context } = mockDecodedImage(800, 600);

  await expoPhotos.compressPhoto('file:///picked.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

test('a small photo is encoded again, which drops its location data', async () => {
  const { image } = mockDecodedImage(800, 600);

  expect(await expoPhotos.compressPhoto('file:///picked.jpg')).toBe('file:///encoded.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('the decoded image is released when encoding fails', async () => {
  const { image } = mockDecodedImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(expoPhotos.compressPhoto('file:///picked.jpg')).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
});

test('a cancelled camera gives no photos', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotos.takePhoto()).toEqual([]);
});

test('a chosen photo keeps its capture time and no other metadata', async () => {
  const exif = { DateTimeOriginal: '2027:01:13 08:00:00', GPSLatitude: 51.5 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg', width: 0, height: 0, exif }],
  });

  expect(await expoPhotos.choosePhotos(3)).toEqual([
    { uri: 'file:///a.jpg', exifDateTime: '2027:01:13 08:00:00' },
  ]);
});
