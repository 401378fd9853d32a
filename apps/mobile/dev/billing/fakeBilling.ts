import { randomUUID } from 'expo-crypto';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { createBrowserStorage } from '../browser/browserStorage';
import { createFakeBilling } from './createFakeBilling';
import { requestPurchaseOutcome } from './FakeStoreSheet';

/** In the app's own database, a read here could lock out a save. */
const DATABASE_NAME = 'fake-store';

export const fakeBilling = createFakeBilling({
  source: Platform.OS === 'android' ? 'playstore' : 'appstore',
  storage:
    Platform.OS === 'web' ? createBrowserStorage(DATABASE_NAME) : new SQLiteStorage(DATABASE_NAME),
  generateId: randomUUID,
  requestOutcome: requestPurchaseOutcome,
});
