import type { Unsubscribe } from '@/services/deviceEvents';
import { selectRecordsById } from '@/store/recordSelectors';
import type { AppStore } from '@/store/types';
import { startJob, startServerJob } from './jobs';
import { reconcileMediaFiles } from './reconcileMediaFiles';
import { selectPendingUploadIds, uploadPendingFiles } from './uploadPendingFiles';

export function startMediaSync(store: AppStore): Unsubscribe {
  const jobs = [
    startJob(store, reconcileMediaFiles(), (state) => [
      selectRecordsById(state, 'attachment'),
      state.attachmentDrafts,
      state.account.records.hasCompletedPull,
    ]),
    startServerJob(store, uploadPendingFiles(), (state) => [selectPendingUploadIds(state).join()]),
  ];
  return () => jobs.forEach((job) => job.stop());
}
