import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PullResponse, PushResult } from '@/api/sync';
import { getRecordKey, type RecordType, type SyncChange } from '@/domain/records';
import {
  applyChange,
  enqueueRevision,
  initialRecordsState,
  isKnownRecordType,
  type Revision,
} from './recordsState';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: initialRecordsState,
  reducers: {
    changesSaved(state, { payload: changes }: PayloadAction<SyncChange[]>) {
      for (const change of changes) {
        applyChange(state, change);
        enqueueRevision(state, change);
      }
    },

    pagePulled(state, { payload: page }: PayloadAction<PullResponse>) {
      for (const change of page.changes) {
        if (!isKnownRecordType(change.recordType)) {
          if (!state.skippedTypes.includes(change.recordType))
            state.skippedTypes.push(change.recordType);
          continue;
        }
        const key = getRecordKey(change);
        // A deletion wins over a queued edit. An attachment is never edited, so a pulled one
        // differs from a queued one only by the mediaId that the server sets.
        const isStoredAttachment = change.recordType === 'attachment' && !state.tombstones[key];
        if (change.deleted || isStoredAttachment) delete state.queue[key];
        if (!state.queue[key]) applyChange(state, change);
      }
      state.cursor = page.cursor;
      if (!page.hasMore) state.hasCompletedPull = true;
    },

    /** `results` answers `revisions`, in the same order. */
    pushCompleted(
      state,
      { payload }: PayloadAction<{ revisions: Revision[]; results: PushResult[] }>,
    ) {
      payload.revisions.forEach((revision, index) => {
        const key = getRecordKey(revision);
        const entry = state.queue[key];
        const result = payload.results[index];
        // A record edited during the push stays queued.
        if (!result || entry?.updatedAt !== revision.updatedAt) return;

        if (result.status === 'rejected') entry.isRejected = true;
        else delete state.queue[key];
        if (result.storedChange) applyChange(state, result.storedChange);
      });
    },

    /** Starts a full exchange, because either side may lack any record or deletion. */
    cursorExpired(state) {
      for (const [recordType, records] of Object.entries(state.byType)) {
        for (const { id, updatedAt } of Object.values(records)) {
          enqueueRevision(state, { recordType: recordType as RecordType, id, updatedAt });
        }
      }
      for (const tombstone of Object.values(state.tombstones)) enqueueRevision(state, tombstone);
      state.cursor = null;
      state.skippedTypes = [];
    },

    attachmentUploaded(
      state,
      { payload }: PayloadAction<{ attachmentId: string; mediaId: string }>,
    ) {
      const attachment = state.byType.attachment[payload.attachmentId];
      if (attachment) attachment.mediaId = payload.mediaId;
    },

    rejectionsCleared(state) {
      for (const entry of Object.values(state.queue)) entry.isRejected = false;
    },
  },
});

export const {
  attachmentUploaded,
  changesSaved,
  cursorExpired,
  pagePulled,
  pushCompleted,
  rejectionsCleared,
} = recordsSlice.actions;
