import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import type { FlareFormOutput, FlareFormValues } from '@/domain/flareForm';
import type { Attachment } from '@/domain/records';
import { AttachmentsCard } from '@/features/attachments/AttachmentsCard';
import { useAttachmentCapture } from '@/features/attachments/useAttachmentCapture';
import { draftsReleased } from '@/store/attachmentDraftsSlice';
import { selectAttachmentsByIds, selectFlareAttachments } from '@/store/attachmentSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface Props {
  flareId: string;
  form: UseFormReturn<FlareFormValues, unknown, FlareFormOutput>;
}

/** Additions and removals are form values: they take effect when the flare is saved. */
export function AttachmentsField({ flareId, form: { control, getValues, setValue } }: Props) {
  const dispatch = useAppDispatch();
  const { draftIds, removedIds } = useWatch({ control, name: 'attachmentEdits' });
  const attachments = useAppSelector((state) => {
    const savedIds = selectFlareAttachments(state, flareId).map(({ id }) => id);
    return selectAttachmentsByIds(
      state,
      [...savedIds, ...draftIds].filter((id) => !removedIds.includes(id)),
    );
  }, shallowEqual);

  function updateEdits(changes: Partial<FlareFormValues['attachmentEdits']>): void {
    setValue(
      'attachmentEdits',
      { ...getValues('attachmentEdits'), ...changes },
      { shouldDirty: true },
    );
  }

  function removeAttachment({ id }: Attachment): void {
    if (!draftIds.includes(id)) return updateEdits({ removedIds: [...removedIds, id] });
    updateEdits({ draftIds: draftIds.filter((draftId) => draftId !== id) });
    dispatch(draftsReleased([id]));
  }

  const capture = useAttachmentCapture({
    flareId,
    attachmentCount: attachments.length,
    onDraftCreated: (id) =>
      updateEdits({ draftIds: [...getValues('attachmentEdits.draftIds'), id] }),
  });

  useEffect(
    () => setValue('isAddingAttachment', capture.isBusy, { shouldDirty: true }),
    [capture.isBusy, setValue],
  );

  // Leaving the editor releases the drafts that were not saved, which removes their files.
  useEffect(
    () => () => void dispatch(draftsReleased(getValues('attachmentEdits.draftIds'))),
    [dispatch, getValues],
  );

  return (
    <AttachmentsCard
      isInEditor
      attachments={attachments}
      capture={capture}
      onRemove={removeAttachment}
    />
  );
}
