import type { Unsubscribe } from '@/services/deviceEvents';
import type { LiveUpdates } from '@/services/liveUpdates';
import type { AppStore } from '@/store/types';
import { startServerJob, watchStore } from './jobs';
import { syncRecords } from './syncRecords';

/** Syncs when the queue changes, and when the server announces a change. */
export function startRecordSync(store: AppStore, liveUpdates: LiveUpdates): Unsubscribe {
  const job = startServerJob(store, syncRecords(), (state) => [state.account.records.queue]);

  let closeSocket: Unsubscribe | undefined;
  const unsubscribe = watchStore(
    store,
    (state) => [state.runtime.token, state.runtime.isOnline],
    () => {
      const { token, isOnline } = store.getState().runtime;
      closeSocket?.();
      closeSocket =
        token !== null && isOnline ? liveUpdates.subscribe(token, job.requestRun) : undefined;
    },
  );

  return () => {
    unsubscribe();
    closeSocket?.();
    job.stop();
  };
}
