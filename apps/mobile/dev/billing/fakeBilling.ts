import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { sqliteStorage } from '@/services/keyValueStorage';
import { createBrowserStorage } from '../browser/browserStorage';
import { createFakeBilling } from './createFakeBilling';
import { requestPurchaseOutcome } from './FakeStoreSheet';

export const fakeBilling = createFakeBilling({
  source: Platform.OS === 'android' ? 'playstore' : 'appstore',
  storage: Platform.OS === 'web' ? createBrowserStorage('fake-store') : sqliteStorage,
  generateId: randomUUID,
  requestOutcome: requestPurchaseOutcome,
});
