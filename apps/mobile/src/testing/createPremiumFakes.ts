import { type Billing, unavailableBilling } from '@/services/billing';
import type { MediaFiles } from '@/services/mediaFiles';
import type { MediaPermissions } from '@/services/mediaPermissions';
import type { Photos } from '@/services/photos';

function createMemoryMediaFiles(): MediaFiles & { fileNames: Set<string> } {
  const fileNames = new Set<string>();
  return {
    fileNames,
    importFile: async (_temporaryUri, fileName) => void fileNames.add(fileName),
    writeFile: async (fileName) => void fileNames.add(fileName),
    getUri: async (fileName) => (fileNames.has(fileName) ? `file:///media/${fileName}` : null),
    getFormPart: async (fileName) => new Blob([fileName]),
    listFileNames: async () => [...fileNames],
    removeFile: async (fileName) => void fileNames.delete(fileName),
    removeAllFiles: async () => fileNames.clear(),
    removeTemporaryFile: async () => {},
  };
}

/** Returns a store without products, and a phone that grants access and picks one photo. */
export function createPremiumFakes() {
  const billing: Billing = { ...unavailableBilling };
  const photos: Photos = {
    takePhoto: async () => [{ uri: 'file:///cache/camera.jpg' }],
    choosePhotos: async () => [{ uri: 'file:///cache/library.jpg' }],
    compressPhoto: async (uri) => `${uri}.compressed`,
  };
  const mediaPermissions: MediaPermissions = {
    requestAccess: async () => true,
    hasAccess: async () => true,
    openSettings: async () => {},
  };
  return { billing, photos, mediaPermissions, mediaFiles: createMemoryMediaFiles() };
}
