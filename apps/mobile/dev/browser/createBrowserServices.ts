import type { Services } from '@/services/Services';
import { browserCipher } from './browserCipher';
import { browserDeviceEvents } from './browserDeviceEvents';
import { browserDocuments } from './browserDocuments';
import { createBrowserMediaFiles } from './browserMediaFiles';
import { browserMediaPermissions } from './browserMediaPermissions';
import { createBrowserStorage } from './browserStorage';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    diskStorage: createBrowserStorage('disk'),
    secureStorage: createBrowserStorage('secure'),
    documents: browserDocuments,
    cipher: browserCipher,
    deviceEvents: browserDeviceEvents,
    mediaFiles: createBrowserMediaFiles(),
    mediaPermissions: browserMediaPermissions,
  };
}
