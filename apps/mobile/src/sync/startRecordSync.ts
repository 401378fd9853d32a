import { listChangedIds } from '@/store/listChangedIds';
import type { AppStore } from '@/store/types';
import { startServerJob } from './jobs';
import type { RetryingTask } from './retryingTask';
import { syncRecords } from './syncRecords';

/** Syncs when a revision becomes pending. A dequeue or a rejection leaves nothing new to send. */
export function startRecordSync(store: AppStore): RetryingTask {
  let { queue } = store.getState().account.records;
  const job = startServerJob(store, syncRecords());

  const unsubscribe = store.subscribe(() => {
    const previousQueue = queue;
    ({ queue } = store.getState().account.records);
    if (listChangedIds(previousQueue, queue).some((key) => queue[key]?.isRejected === false))
      job.requestRun();
  });

  return {
    requestRun: job.requestRun,
    stop() {
      unsubscribe();
      job.stop();
    },
  };
}
