import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { MAX_PHOTO_SIDE_PX } from '@/domain/attachments';

const JPEG_QUALITY = 0.8;

export interface PickedPhoto {
  /** A temporary copy, which may hold location data. */
  uri: string;
  exifDateTime?: string;
}

/** Both pickers resolve to an empty list when the user cancels. */
export interface Photos {
  takePhoto: () => Promise<PickedPhoto[]>;
  /** Opens the system's picker, which needs no permission. */
  choosePhotos: (maxCount: number) => Promise<PickedPhoto[]>;
  /** Returns the URI of a temporary JPEG within MAX_PHOTO_SIDE_PX and without metadata. */
  compressPhoto: (uri: string) => Promise<string>;
}

function listPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exifDateTime: exif?.DateTimeOriginal }));
}

export const expoPhotos: Photos = {
  takePhoto: async () => listPickedPhotos(await launchCameraAsync({ mediaTypes: ['images'] })),

  async choosePhotos(maxCount) {
    return listPickedPhotos(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        exif: true,
      }),
    );
  },

  async compressPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      // The picker may report a size of 0, so the size comes from the decoded, upright image.
      image = await context.renderAsync();
      const longerSide = image.width >= image.height ? 'width' : 'height';
      if (image[longerSide] > MAX_PHOTO_SIDE_PX) {
        const original = image;
        image = await context.resize({ [longerSide]: MAX_PHOTO_SIDE_PX }).renderAsync();
        original.release();
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A decoded photo holds tens of megabytes until it is released.
      image?.release();
      context.release();
    }
  },
};
