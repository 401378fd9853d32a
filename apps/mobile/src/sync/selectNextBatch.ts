import type { SyncChange } from '@/domain/records';
import { selectPendingEntries } from '@/store/recordSelectors';
import { buildChange } from '@/store/recordsState';
import type { RootState } from '@/store/types';

const MAX_CHANGE_COUNT = 500;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a body under the 4 MB limit. */
const MAX_JSON_LENGTH = 1_000_000;

/** Returns the oldest pending changes that fit in one push. */
export function selectNextBatch(state: RootState): SyncChange[] {
  const batch: SyncChange[] = [];
  let jsonLength = 0;
  for (const entry of selectPendingEntries(state).slice(0, MAX_CHANGE_COUNT)) {
    const change = buildChange(state.account.records, entry);
    jsonLength += JSON.stringify(change).length;
    if (jsonLength > MAX_JSON_LENGTH && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}
