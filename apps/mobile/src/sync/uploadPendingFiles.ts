import { getErrorCode } from '@/api/ApiError';
import { checkServerHealth } from '@/api/health';
import { uploadMedia } from '@/api/media';
import { attachmentKinds, getAttachmentFileName } from '@/domain/attachments';
import type { Attachment } from '@/domain/records';
import { selectUpload, selectUploadableIds } from '@/store/attachmentSelectors';
import { selectRecord } from '@/store/recordSelectors';
import { attachmentUploaded } from '@/store/recordsSlice';
import type { AppThunk, RootState } from '@/store/types';
import { type Upload, uploadFailed } from '@/store/uploadsSlice';
import { calculateRetryDelayMs } from './retryingTask';

export function selectPendingUploadIds(state: RootState): string[] {
  return selectUploadableIds(state).filter((id) => selectUpload(state, id)?.status === 'pending');
}

function isUploadDue({ failureCount, lastFailure }: Upload, nowMs: number): boolean {
  if (lastFailure === null) return true;
  // The absolute value keeps a clock that was set back from postponing the retry.
  return Math.abs(nowMs - lastFailure.failedAtMs) >= calculateRetryDelayMs(failureCount);
}

/** Uploads one file and records the result. Rejects, without counting a failure, if interrupted. */
function uploadFile(attachment: Attachment): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const { id: attachmentId, kind } = attachment;
    const { token, refreshCount } = getState().runtime;
    try {
      const fileName = getAttachmentFileName(attachment);
      const file = await services.mediaFiles.getFormPart(fileName, attachmentKinds[kind].mimeType);
      const mediaId = await uploadMedia(api, attachmentId, file);
      dispatch(attachmentUploaded({ attachmentId, mediaId }));
    } catch (error) {
      const { runtime } = getState();
      // `refreshCount` changes on a return from the background, where the system closes sockets.
      if (!runtime.isOnline || runtime.token !== token || runtime.refreshCount !== refreshCount)
        throw error;
      const errorCode = getErrorCode(error) ?? 'file_unreadable';
      // A network that does not reach the server at all counts as being offline.
      if (errorCode === 'unreachable') await checkServerHealth(api);
      dispatch(uploadFailed({ attachmentId, errorCode, failedAtMs: services.getCurrentTimeMs() }));
    }
  };
}

/** Attempts each due upload in turn. Rejects while any stays pending, so that its job runs again. */
export function uploadPendingFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    for (const id of selectPendingUploadIds(getState())) {
      // Either may have been deleted during an earlier upload.
      const attachment = selectRecord(getState(), 'attachment', id);
      const upload = selectUpload(getState(), id);
      if (attachment && upload && isUploadDue(upload, services.getCurrentTimeMs()))
        await dispatch(uploadFile(attachment));
    }
    const pendingCount = selectPendingUploadIds(getState()).length;
    if (pendingCount > 0) throw new Error(`Uploads await a retry: pendingCount=${pendingCount}`);
  };
}
