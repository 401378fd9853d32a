import {
  getNextUpdatedAt,
  getRecordKey,
  type RecordData,
  type RecordReference,
  type RecordType,
  type SyncChange,
} from '@/domain/records';
import { selectFlareAttachments } from './attachmentSelectors';
import { changesSaved } from './recordsSlice';
import type { AppThunk } from './types';

/** A record's new data, or null to delete it. */
export type RecordWrite = {
  [Type in RecordType]: { recordType: Type; id: string; data: RecordData<Type> | null };
}[RecordType];

export class RecordDeletedError extends Error {}

/** Applies `writes` together and queues them. Resolves once they are on disk. */
export function writeRecords(writes: RecordWrite[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, confirmWrite }) => {
    const { owner, records } = getState().account;
    // The next user to sign in would inherit a record saved after sign-out.
    if (!owner) throw new Error('writeRecords requires a signed-in user; account.owner is null.');
    const { byType, tombstones } = records;
    const changes = writes.map((write): SyncChange => {
      const key = getRecordKey(write);
      if (write.data !== null && tombstones[key])
        throw new RecordDeletedError(`Record ${key} is deleted and cannot be saved.`);
      const updatedAt = getNextUpdatedAt(
        byType[write.recordType][write.id]?.updatedAt,
        services.getCurrentTimeMs(),
      );
      return { ...write, updatedAt, deleted: write.data === null };
    });
    dispatch(changesSaved(changes));
    await confirmWrite('account');
  };
}

export function saveRecord(write: RecordWrite): AppThunk<Promise<void>> {
  return writeRecords([write]);
}

/** Deletes a record. A flare's attachments are deleted with it. */
export function deleteRecord({ recordType, id }: RecordReference): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const attachments = recordType === 'flare' ? selectFlareAttachments(getState(), id) : [];
    const attachmentDeletions = attachments.map((attachment): RecordWrite => ({
      recordType: 'attachment',
      id: attachment.id,
      data: null,
    }));
    return dispatch(writeRecords([{ recordType, id, data: null }, ...attachmentDeletions]));
  };
}
