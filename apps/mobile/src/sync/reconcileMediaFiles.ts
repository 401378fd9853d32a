import { getAttachmentFileName } from '@/domain/attachments';
import { selectRecordsById } from '@/store/recordSelectors';
import type { AppThunk } from '@/store/types';
import { uploadsReconciled } from '@/store/uploadsSlice';

/**
 * Queues every local file that the server lacks, which includes those that a database restore
 * lost. Removes the files of deleted attachments and discarded drafts.
 */
export function reconcileMediaFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { mediaFiles } }) => {
    const fileNames = new Set(await mediaFiles.listFileNames());
    const state = getState();
    // After a storage reset, the first pull may still bring a file's record.
    if (!state.account.records.hasCompletedPull) return;

    const attachments = Object.values(selectRecordsById(state, 'attachment'));
    const attachmentsToUpload = attachments.filter(
      (attachment) =>
        attachment.mediaId === null && fileNames.has(getAttachmentFileName(attachment)),
    );
    dispatch(uploadsReconciled(attachmentsToUpload.map(({ id }) => id)));

    const usedFileNames = new Set(
      [...attachments, ...state.attachmentDrafts].map(getAttachmentFileName),
    );
    for (const fileName of fileNames) {
      if (!usedFileNames.has(fileName)) await mediaFiles.removeFile(fileName);
    }
  };
}
