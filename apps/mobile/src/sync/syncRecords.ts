import { getErrorCode } from '@/api/ApiError';
import { pullChanges, pushChanges } from '@/api/sync';
import { cursorExpired, pagePulled, pushCompleted } from '@/store/recordsSlice';
import { isKnownRecordType } from '@/store/recordsState';
import { syncFailed, syncSucceeded } from '@/store/runtimeSlice';
import type { AppThunk } from '@/store/types';
import { selectNextBatch } from './selectNextBatch';

function pullAllPages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    // After an app update, skipped records lie behind the cursor. Dropping the cursor also drops
    // the epoch that reveals a restore, so this phone pushes everything as it would after one.
    if (getState().account.records.skippedTypes.some(isKnownRecordType)) dispatch(cursorExpired());

    let hasMore = true;
    while (hasMore) {
      const { cursor } = getState().account.records;
      try {
        const page = await pullChanges(api, cursor);
        dispatch(pagePulled(page));
        hasMore = page.hasMore;
      } catch (error) {
        if (cursor === null || getErrorCode(error) !== 'cursor_expired') throw error;
        dispatch(cursorExpired());
      }
    }
  };
}

function pushAllBatches(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    let batch = selectNextBatch(getState());
    while (batch.length > 0) {
      dispatch(pushCompleted({ revisions: batch, results: await pushChanges(api, batch) }));
      batch = selectNextBatch(getState());
    }
  };
}

/**
 * Pulls, then pushes. In this order the phone holds a cursor before the server accepts any of its
 * changes, so it always learns of a database restore that loses them.
 */
export function syncRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(pullAllPages());
      await dispatch(pushAllBatches());
      dispatch(syncSucceeded(services.getCurrentTimeMs()));
    } catch (error) {
      dispatch(syncFailed());
      throw error;
    }
  };
}
