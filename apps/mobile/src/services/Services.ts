import type { AxiosInstance } from 'axios';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { DeviceEvents } from './deviceEvents';
import type { Documents } from './documents';
import type { KeyValueStorage, TransactionalStorage } from './keyValueStorage';
import type { LiveUpdates } from './liveUpdates';
import type { MediaFiles } from './mediaFiles';
import type { MediaPermissions } from './mediaPermissions';
import type { Photos } from './photos';
import type { Push } from './push';

/** Everything outside the JavaScript runtime. Each entry point builds one and passes it in. */
export interface Services {
  http: AxiosInstance;
  liveUpdates: LiveUpdates;
  diskStorage: TransactionalStorage;
  secureStorage: KeyValueStorage;
  cipher: Cipher;
  deviceEvents: DeviceEvents;
  documents: Documents;
  push: Push;
  billing: Billing;
  photos: Photos;
  mediaFiles: MediaFiles;
  mediaPermissions: MediaPermissions;
  generateId: () => string;
  getCurrentTimeMs: () => number;
}
