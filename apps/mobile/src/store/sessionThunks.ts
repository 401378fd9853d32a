import type { ApiError } from '@/api/ApiError';
import { accountCleared } from './accountCleared';
import { selectUploadableIds } from './attachmentSelectors';
import { type Owner, ownerChanged } from './ownerSlice';
import { selectQueueEntries } from './recordSelectors';
import { tokenChanged } from './runtimeSlice';
import type { AppThunk, RootState } from './types';

/** The secure storage key of the session. */
export const SESSION_KEY = 'session';

export interface Session extends Owner {
  token: string;
}

/** Returns the number of changes and files that exist only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
  return selectQueueEntries(state).length + selectUploadableIds(state).length;
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const json = await services.secureStorage.getItem(SESSION_KEY);
    if (json === null) return;
    const session: Session = JSON.parse(json);
    // The iOS keychain survives a reinstall, so it can hold a session without that user's data.
    if (session.userId === getState().account.owner?.userId) dispatch(tokenChanged(session.token));
    else await services.secureStorage.removeItem(SESSION_KEY);
  };
}

/** Signs in. Another user's data is cleared first; the same user's data and queue are resumed. */
export function startSession({ userId, email, token }: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, confirmWrite }) => {
    const { owner } = getState().account;
    if (owner && owner.userId !== userId) await dispatch(clearAccount());
    dispatch(ownerChanged({ userId, email }));
    await confirmWrite('account');
    await services.secureStorage.setItem(SESSION_KEY, JSON.stringify({ userId, token }));
    dispatch(tokenChanged(token));
  };
}

/** Ends the session, and keeps the records and the queue for the next sign-in. */
function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(tokenChanged(null));
    await services.secureStorage.removeItem(SESSION_KEY);
  };
}

/** Removes the session, the user's data and its encryption key from this phone. */
export function clearAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, removeEntry }) => {
    // The token goes first, so that no response in flight can repopulate the store.
    dispatch(tokenChanged(null));
    dispatch(accountCleared());
    await Promise.all([
      removeEntry('account'),
      services.mediaFiles.removeAllFiles(),
      dispatch(endSession()),
    ]);
  };
}

export function handleRejectedSession(error: ApiError): AppThunk<Promise<void>> {
  return error.code === 'account_deleted' ? clearAccount() : endSession();
}
