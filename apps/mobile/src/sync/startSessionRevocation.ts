import type { Unsubscribe } from '@/services/deviceEvents';
import { revokeSignedOutSession } from '@/store/accountThunks';
import type { AppStore } from '@/store/types';
import { startJob } from './jobs';

/** Completes a sign-out on the server, as soon as the server can be reached. */
export function startSessionRevocation(store: AppStore): Unsubscribe {
  const job = startJob(store, revokeSignedOutSession(), ({ runtime }) => [
    runtime.token,
    runtime.isOnline,
  ]);
  return job.stop;
}
