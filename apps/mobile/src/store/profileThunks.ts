import type { ProfileFormOutput } from '@/domain/profileForm';
import { selectProfile } from './recordSelectors';
import { saveRecord } from './recordThunks';
import type { AppThunk } from './types';

export function saveProfile(values: ProfileFormOutput): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const { owner } = state.account;
    if (!owner) throw new Error('saveProfile requires a signed-in user; account.owner is null.');
    const profile = selectProfile(state);
    const now = new Date(services.getCurrentTimeMs()).toISOString();
    const data = {
      ...values,
      disclaimerAcceptedAt:
        profile?.disclaimerAcceptedAt ?? state.device.disclaimerAcceptedAt ?? now,
      createdAt: profile?.createdAt ?? now,
    };
    return dispatch(saveRecord({ recordType: 'user', id: owner.userId, data }));
  };
}
