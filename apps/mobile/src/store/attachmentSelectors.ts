import { createSelector } from '@reduxjs/toolkit';
import { sortAttachments } from '@/domain/attachments';
import { type Attachment, getRecordKey } from '@/domain/records';
import { selectRecord, selectRecordsById } from './recordSelectors';
import type { RootState } from './types';
import type { Upload } from './uploadsSlice';

const NO_ATTACHMENTS: Attachment[] = [];

const selectAttachmentsByFlareId = createSelector(
  [(state: RootState) => selectRecordsById(state, 'attachment')],
  (attachments) => {
    const attachmentsByFlareId = new Map<string, Attachment[]>();
    for (const attachment of sortAttachments(Object.values(attachments))) {
      const earlierAttachments = attachmentsByFlareId.get(attachment.flareId) ?? [];
      attachmentsByFlareId.set(attachment.flareId, [...earlierAttachments, attachment]);
    }
    return attachmentsByFlareId;
  },
);

/** Oldest first. */
export function selectFlareAttachments(state: RootState, flareId: string): Attachment[] {
  return selectAttachmentsByFlareId(state).get(flareId) ?? NO_ATTACHMENTS;
}

/** Returns the saved attachments and drafts among `ids`, oldest first, in a new array. */
export function selectAttachmentsByIds(state: RootState, ids: string[]): Attachment[] {
  return sortAttachments(
    [...new Set(ids)].flatMap(
      (id) =>
        selectRecord(state, 'attachment', id) ??
        state.attachmentDrafts.filter((draft) => draft.id === id),
    ),
  );
}

/** Returns the attachment's unfinished upload, if this phone has one. */
export function selectUpload(state: RootState, attachmentId: string): Upload | undefined {
  const attachment = selectRecord(state, 'attachment', attachmentId);
  return attachment?.mediaId === null ? state.account.uploads[attachmentId] : undefined;
}

/** Returns the ids of attachments whose record has reached the server and whose file has not. */
export function selectUploadableIds(state: RootState): string[] {
  const { uploads, records } = state.account;
  return Object.keys(uploads).filter(
    (id) =>
      selectUpload(state, id) && !records.queue[getRecordKey({ recordType: 'attachment', id })],
  );
}
