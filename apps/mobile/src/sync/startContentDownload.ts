import { fetchContent } from '@/api/content';
import type { Unsubscribe } from '@/services/deviceEvents';
import { libraryDownloaded } from '@/store/contentSlice';
import { selectCourse } from '@/store/courseSelectors';
import { selectEntitlement, selectHasPremium } from '@/store/entitlementSlice';
import { contentDownloadFinished } from '@/store/runtimeSlice';
import type { AppStore, AppThunk } from '@/store/types';
import { startServerJob } from './jobs';

function downloadContent(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    try {
      const library = await fetchContent(api, getState().content.library?.version);
      if (library) dispatch(libraryDownloaded(library));
      // In the offline grace period, the server can withhold a body that the app has unlocked.
      const lessons = selectCourse(getState())?.lessons ?? [];
      const hasFailed = lessons.some((lesson) => !lesson.isLocked && lesson.body === null);
      dispatch(contentDownloadFinished({ hasFailed }));
    } catch (error) {
      dispatch(contentDownloadFinished({ hasFailed: true }));
      throw error;
    }
  };
}

/** Keeps the cached library current. Which lesson bodies the server sends depends on premium. */
export function startContentDownload(store: AppStore): Unsubscribe {
  return startServerJob(store, downloadContent(), (state) => [
    selectHasPremium(state),
    // A renewal during the offline grace period changes access on the server alone.
    selectEntitlement(state).expiresAt,
  ]).stop;
}
