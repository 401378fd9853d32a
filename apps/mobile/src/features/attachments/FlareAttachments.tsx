import { useState } from 'react';
import { attachmentKinds } from '@/domain/attachments';
import type { Attachment } from '@/domain/records';
import { DeleteRecordSheet } from '@/features/editor/DeleteRecordSheet';
import { selectFlareAttachments } from '@/store/attachmentSelectors';
import { saveDrafts } from '@/store/attachmentThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AttachmentsCard } from './AttachmentsCard';
import { useAttachmentCapture } from './useAttachmentCapture';

/** The attachments of a saved flare. Each addition and deletion is saved at once. */
export function FlareAttachments({ flareId }: { flareId: string }) {
  const dispatch = useAppDispatch();
  const attachments = useAppSelector((state) => selectFlareAttachments(state, flareId));
  const [attachmentToDelete, setAttachmentToDelete] = useState<Attachment | null>(null);
  const capture = useAttachmentCapture({
    flareId,
    attachmentCount: attachments.length,
    onDraftCreated: (draftId) => dispatch(saveDrafts([draftId])),
  });

  return (
    <>
      <AttachmentsCard
        attachments={attachments}
        capture={capture}
        isInEditor={false}
        onRemove={setAttachmentToDelete}
      />
      {attachmentToDelete && (
        <DeleteRecordSheet
          reference={{ recordType: 'attachment', id: attachmentToDelete.id }}
          noun={attachmentKinds[attachmentToDelete.kind].noun}
          onClose={() => setAttachmentToDelete(null)}
        />
      )}
    </>
  );
}
