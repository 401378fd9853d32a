import { formatCount } from '@/domain/text';
import type { RootState } from '@/store/types';
import { selectUnsyncedItems } from './selectUnsyncedItems';

/** Returns one line on what holds sync up, or null while it works. */
export function selectSyncProblem(state: RootState): string | null {
  const { isOnline, hasSyncFailed } = state.runtime;
  const items = selectUnsyncedItems(state);
  const blockedCount = items.filter((item) => item.isBlocked).length;
  const savedText =
    items.length > 0 ? ` · ${formatCount(items.length, 'change')} saved on this phone` : '';

  if (blockedCount > 0) return `${formatCount(blockedCount, 'change')} couldn’t sync`;
  if (!isOnline) return `Offline${savedText}`;
  return hasSyncFailed ? `Waiting to sync${savedText}` : null;
}
