import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { unavailableBilling } from './billing';
import { aesGcmCipher } from './cipher';
import { nativeDeviceEvents } from './deviceEvents';
import { deviceDocuments } from './documents';
import { createExpoPush } from './expoPush';
import { keychainStorage, sqliteStorage } from './keyValueStorage';
import { createSocketLiveUpdates } from './liveUpdates';
import { nativeMediaFiles } from './mediaFiles';
import { expoMediaPermissions } from './mediaPermissions';
import { expoPhotos } from './photos';
import type { Services } from './Services';

const REQUEST_TIMEOUT_MS = 30_000;

export function createDeviceServices(apiUrl: string): Services {
  return {
    http: createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS }),
    liveUpdates: createSocketLiveUpdates(apiUrl),
    diskStorage: sqliteStorage,
    secureStorage: keychainStorage,
    cipher: aesGcmCipher,
    deviceEvents: nativeDeviceEvents,
    documents: deviceDocuments,
    push: createExpoPush(),
    billing: unavailableBilling,
    photos: expoPhotos,
    mediaFiles: nativeMediaFiles,
    mediaPermissions: expoMediaPermissions,
    generateId: randomUUID,
    getCurrentTimeMs: () => Date.now(),
  };
}
