import { deleteCurrentSession, requestAccountDeletion } from '@/api/account';
import { createApiClient } from '@/api/client';
import { clearAccount } from './sessionThunks';
import type { AppThunk } from './types';

/** The secure storage key of a signed-out session's token, until the server has revoked it. */
const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** Clears this phone at once, also offline. `revokeSignedOutSession` then tells the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { token } = getState().runtime;
    try {
      if (token !== null) await services.secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
    } finally {
      // A full disk must not keep the user signed in.
      await dispatch(clearAccount());
    }
  };
}

/** Revokes the last signed-out session, which also removes its push token from the server. */
export function revokeSignedOutSession(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { http, secureStorage } }) => {
    const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
    if (token === null || !getState().runtime.isOnline) return;
    const removeToken = () => secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
    await deleteCurrentSession(
      createApiClient({ http, getToken: () => token, onSessionRejected: removeToken }),
    );
    await removeToken();
  };
}

/** Deletes the account on the server, and only then clears this phone. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    try {
      await requestAccountDeletion(api);
    } catch (error) {
      // A 401 account_deleted, to this request or a concurrent one, has already cleared the owner.
      if (getState().account.owner !== null) throw error;
    }
    await dispatch(clearAccount());
  };
}
