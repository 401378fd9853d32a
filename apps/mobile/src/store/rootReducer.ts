import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { accountCleared } from './accountCleared';
import { attachmentDraftsSlice } from './attachmentDraftsSlice';
import { coachSlice } from './coachSlice';
import { contentSlice } from './contentSlice';
import { dailyMessageSlice } from './dailyMessageSlice';
import { deviceSlice } from './deviceSlice';
import type { EncryptedStorage } from './encryptedStorage';
import { entitlementSlice } from './entitlementSlice';
import { createMigration, persistFormats, type PersistKey } from './migrations';
import { ownerSlice } from './ownerSlice';
import { recordsSlice } from './recordsSlice';
import { runtimeSlice } from './runtimeSlice';
import { uploadsSlice } from './uploadsSlice';

// These slices share one persist key, so that they reach the disk in one transaction.
const accountSlicesReducer = combineReducers({
  owner: ownerSlice.reducer,
  entitlement: entitlementSlice.reducer,
  records: recordsSlice.reducer,
  uploads: uploadsSlice.reducer,
  coach: coachSlice.reducer,
  dailyMessage: dailyMessageSlice.reducer,
});

const accountReducer: Reducer<ReturnType<typeof accountSlicesReducer>> = (state, action) =>
  accountSlicesReducer(accountCleared.match(action) ? undefined : state, action);

function createPersistConfig(key: PersistKey, storage: EncryptedStorage) {
  return {
    key,
    keyPrefix: '',
    storage,
    version: persistFormats[key].version,
    migrate: createMigration(key),
    // With a timeout, a slow read counts as an empty one.
    timeout: 0,
    // The storage engine serializes once; redux-persist would nest JSON inside JSON.
    serialize: false,
    deserialize: false,
  };
}

export function createRootReducer(storage: EncryptedStorage) {
  return combineReducers({
    account: persistReducer(createPersistConfig('account', storage), accountReducer),
    device: persistReducer(createPersistConfig('device', storage), deviceSlice.reducer),
    content: persistReducer(createPersistConfig('content', storage), contentSlice.reducer),
    runtime: runtimeSlice.reducer,
    attachmentDrafts: attachmentDraftsSlice.reducer,
  });
}
