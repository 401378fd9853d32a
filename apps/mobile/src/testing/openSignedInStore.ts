import type { RecordData, RecordType } from '@/domain/records';
import type { Services } from '@/services/Services';
import { disclaimerAccepted } from '@/store/deviceSlice';
import { openStore } from '@/store/openStore';
import { pagePulled } from '@/store/recordsSlice';
import { startSession } from '@/store/sessionThunks';
import type { AppStore } from '@/store/types';
import { createChange, createProfileData } from './factories';

export const TEST_SESSION = { userId: 'user-1', email: 'pat@example.com', token: 'token-1' };

/** Record data by type. The record at index 0 of `flare` gets the id `flare-0`. */
export type TestRecords = { [Type in RecordType]?: RecordData<Type>[] };

export interface TestAccount {
  profile?: Partial<RecordData<'user'>>;
  records?: TestRecords;
}

export function flushStore(store: AppStore) {
  return store.dispatch((_dispatch, _getState, { confirmWrite }) =>
    Promise.all([confirmWrite('account'), confirmWrite('device'), confirmWrite('content')]),
  );
}

/** Opens the store of a signed-in user whose records have all synced. */
export async function openSignedInStore(
  services: Services,
  { profile, records = {} }: TestAccount = {},
) {
  const { store } = await openStore(services);
  const changes = [
    createChange('user', TEST_SESSION.userId, createProfileData(profile)),
    ...Object.entries(records).flatMap(([recordType, dataList]) =>
      dataList.map((data, index) =>
        createChange(recordType as RecordType, `${recordType}-${index}`, data),
      ),
    ),
  ];
  store.dispatch(disclaimerAccepted(new Date().toISOString()));
  await store.dispatch(startSession(TEST_SESSION));
  store.dispatch(pagePulled({ changes, cursor: 'cursor-1', hasMore: false }));
  await flushStore(store);
  return store;
}
