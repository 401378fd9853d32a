import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_FAILURE_COUNT = 5;

/** Refusals that an automatic retry cannot change. */
const PERMANENT_ERROR_CODES = [
  'attachment_deleted',
  'file_empty',
  'file_too_large',
  'file_type_unsupported',
  'media_quota_exceeded',
  'premium_required',
];

interface UploadFailure {
  errorCode: string;
  failedAtMs: number;
}

/** A file that this phone holds and the server lacks. */
export interface Upload {
  status: 'pending' | 'failed';
  failureCount: number;
  lastFailure: UploadFailure | null;
}

const NEW_UPLOAD: Upload = { status: 'pending', failureCount: 0, lastFailure: null };

/** The upload queue, by attachment id. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, Upload>,
  reducers: {
    /** Queues new uploads, or restarts failed ones. */
    uploadsQueued(state, { payload: attachmentIds }: PayloadAction<string[]>) {
      for (const id of attachmentIds) state[id] = NEW_UPLOAD;
    },

    /** Makes the queue hold exactly `attachmentIds`, and keeps their failures. */
    uploadsReconciled(state, { payload: attachmentIds }: PayloadAction<string[]>) {
      for (const id of Object.keys(state)) if (!attachmentIds.includes(id)) delete state[id];
      for (const id of attachmentIds) state[id] ??= NEW_UPLOAD;
    },

    uploadFailed(state, { payload }: PayloadAction<UploadFailure & { attachmentId: string }>) {
      const { attachmentId, ...failure } = payload;
      const upload = state[attachmentId];
      if (!upload) return;
      upload.failureCount += 1;
      upload.lastFailure = failure;
      const isPermanent = PERMANENT_ERROR_CODES.includes(failure.errorCode);
      if (isPermanent || upload.failureCount >= MAX_FAILURE_COUNT) upload.status = 'failed';
    },
  },
});

export const { uploadFailed, uploadsQueued, uploadsReconciled } = uploadsSlice.actions;
