import type { EntryLayout } from './EncryptedEntry';
import { mergePartitions, type Tables, updatePartitions } from './partitions';
import { initialRecordsState, type RecordsState } from './recordsState';

interface Account {
  records: RecordsState;
  coach: object;
}

interface SplitAccount {
  root: { records: Omit<RecordsState, 'byType' | 'tombstones'> };
  parts: [coach: object, ...partitions: Tables[]];
}

function getTables({ records }: Account): Tables {
  return { ...records.byType, tombstones: records.tombstones };
}

/**
 * Keeps what grows with the account out of the root. Part 0 is the coach history, and the others
 * are partitions of the records and tombstones.
 */
export const accountLayout: EntryLayout = {
  splitValue(account: Account, previous?: SplitAccount & { value: Account }) {
    const { coach, records, ...otherSlices } = account;
    const { byType: _byType, tombstones: _tombstones, ...syncState } = records;
    const [, ...partitions] = previous?.parts ?? [];
    const previousTables = previous ? getTables(previous.value) : {};
    return {
      root: { ...otherSlices, records: syncState },
      parts: [coach, ...updatePartitions(partitions, previousTables, getTables(account))],
    };
  },

  joinValue({ root, parts: [coach, ...partitions] }: SplitAccount): Account {
    const { tombstones = {}, ...tablesByType } = mergePartitions(partitions);
    const byType = { ...initialRecordsState.byType, ...tablesByType };
    return { ...root, coach, records: { ...root.records, byType, tombstones } as RecordsState };
  },
};
