import {
  getRecordData,
  getRecordKey,
  type RecordReference,
  type RecordType,
  type StoredRecord,
  type SyncChange,
} from '@/domain/records';

/** Identifies one revision of a record. */
export interface Revision extends RecordReference {
  updatedAt: string;
}

export interface QueueEntry extends Revision {
  /** A rejected entry is not sent again until its record is edited or the user retries. */
  isRejected: boolean;
}

export interface RecordsState {
  byType: { [Type in RecordType]: Record<string, StoredRecord<Type>> };
  /** Deleted records, by record key. */
  tombstones: Record<string, Revision>;
  /** Revisions that the server has not accepted yet, by record key. */
  queue: Record<string, QueueEntry>;
  cursor: string | null;
  hasCompletedPull: boolean;
  /** Record types that a pull skipped, because only a newer app knows them. */
  skippedTypes: string[];
}

export const initialRecordsState: RecordsState = {
  // A flare precedes its attachments here, and so in a push of every record.
  byType: {
    user: {},
    flare: {},
    attachment: {},
    reading: {},
    appointment: {},
    tophiStatus: {},
    lessonProgress: {},
    medication: {},
  },
  tombstones: {},
  queue: {},
  cursor: null,
  hasCompletedPull: false,
  skippedTypes: [],
};

export function isKnownRecordType(recordType: string): boolean {
  return recordType in initialRecordsState.byType;
}

/** Returns the change that describes `revision`, which is the current one of its record. */
export function buildChange(
  state: RecordsState,
  { recordType, id, updatedAt }: Revision,
): SyncChange {
  const record = state.byType[recordType][id];
  if (!record) return { recordType, id, updatedAt, deleted: true, data: null };
  // TypeScript cannot relate `recordType` to the type of `data`.
  return { recordType, id, updatedAt, deleted: false, data: getRecordData(record) } as SyncChange;
}

/** Writes `change` into the draft `state`. A deleted record never returns. */
export function applyChange(
  state: RecordsState,
  { recordType, id, updatedAt, data }: SyncChange,
): void {
  const key = getRecordKey({ recordType, id });
  const records: Record<string, StoredRecord<RecordType>> = state.byType[recordType];
  if (data === null) {
    delete records[id];
    state.tombstones[key] = { recordType, id, updatedAt };
  } else if (!state.tombstones[key]) {
    // Assigning equal values keeps the record's identity, so pulling back a save renders nothing.
    records[id] = Object.assign(records[id] ?? {}, data, { id, updatedAt });
  }
}

export function enqueueRevision(
  state: RecordsState,
  { recordType, id, updatedAt }: Revision,
): void {
  state.queue[getRecordKey({ recordType, id })] = { recordType, id, updatedAt, isRejected: false };
}
