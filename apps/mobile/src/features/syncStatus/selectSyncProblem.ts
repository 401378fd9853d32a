import { formatCount } from '@/domain/text';
import { selectRejectedEntries, selectWaitingEntries } from '@/store/recordSelectors';
import type { RootState } from '@/store/types';

/** Returns one line on what holds sync up, or null while it works. */
export function selectSyncProblem(state: RootState): string | null {
  const { isOnline, hasSyncFailed } = state.runtime;
  const rejectedCount = selectRejectedEntries(state).length;
  const waitingCount = selectWaitingEntries(state).length;
  const savedText =
    waitingCount > 0 ? ` · ${formatCount(waitingCount, 'change')} saved on this phone` : '';

  if (rejectedCount > 0) return `${formatCount(rejectedCount, 'change')} couldn’t sync`;
  if (!isOnline) return `Offline${savedText}`;
  return hasSyncFailed ? `Waiting to sync${savedText}` : null;
}
