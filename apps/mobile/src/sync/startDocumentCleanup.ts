import { MS_PER_MINUTE } from '@/domain/dates';
import type { Unsubscribe } from '@/services/deviceEvents';
import type { AppStore, AppThunk } from '@/store/types';
import { startJob } from './jobs';

/** Long enough for the receiving app to read a shared file. */
const RETENTION_MS = 60 * MS_PER_MINUTE;

const removeExpiredFiles: AppThunk<Promise<void>> = (_dispatch, getState, { services }) =>
  services.documents.removeTemporaryFiles(
    getState().account.owner ? services.getCurrentTimeMs() - RETENTION_MS : Infinity,
  );

/** Shared files are unencrypted. Removes old ones on launch and foreground, and all on sign-out. */
export function startDocumentCleanup(store: AppStore): Unsubscribe {
  return startJob(store, removeExpiredFiles, (state) => [state.account.owner?.userId]).stop;
}
