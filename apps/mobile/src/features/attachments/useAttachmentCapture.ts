import { useState } from 'react';
import { MAX_ATTACHMENT_COUNT } from '@/domain/attachments';
import { formatCount } from '@/domain/text';
import { useAction } from '@/features/shell/useAction';
import type { PickedPhoto } from '@/services/photos';
import { useServices } from '@/services/ServicesContext';
import type { Recording } from '@/services/useVoiceRecorder';
import { createMemoDraft, createPhotoDraft } from '@/store/attachmentThunks';
import { useAppDispatch } from '@/store/hooks';
import { useShowToast } from '@/ui/Toast';
import type { AttachmentSource } from './AccessNotice';

interface Options {
  flareId: string;
  attachmentCount: number;
  onDraftCreated: (draftId: string) => Promise<void> | void;
}

export interface AttachmentCapture {
  openSource: (source: AttachmentSource) => Promise<void>;
  /** True from the opening of a picker until its files are in durable storage. */
  isBusy: boolean;
  /** The source that the system refused last. */
  blockedSource: AttachmentSource | null;
  clearBlockedSource: () => void;
  isRecorderOpen: boolean;
  closeRecorder: () => void;
  importRecording: (recording: Recording) => Promise<void>;
}

/** Turns the camera, the photo library and the microphone into drafts of one flare. */
export function useAttachmentCapture({
  flareId,
  attachmentCount,
  onDraftCreated,
}: Options): AttachmentCapture {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { mediaFiles, mediaPermissions, photos } = useServices();
  const [blockedSource, setBlockedSource] = useState<AttachmentSource | null>(null);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const remainingCount = MAX_ATTACHMENT_COUNT - attachmentCount;

  async function importPhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    let failureCount = 0;
    // Android's fallback picker ignores the selection limit.
    for (const photo of pickedPhotos.slice(0, remainingCount)) {
      const draftId = await dispatch(createPhotoDraft(flareId, photo)).catch(() => null);
      if (draftId === null) failureCount += 1;
      else await onDraftCreated(draftId);
    }
    await Promise.all(pickedPhotos.map(({ uri }) => mediaFiles.removeTemporaryFile(uri)));

    if (failureCount > 0)
      showToast(
        'error',
        `${formatCount(failureCount, 'photo')} couldn’t be added. The file may be damaged, or this phone may be full.`,
      );
    else if (pickedPhotos.length > remainingCount)
      showToast(
        'error',
        `A flare holds ${MAX_ATTACHMENT_COUNT} photos and memos, so we added ${remainingCount} of the ${pickedPhotos.length}.`,
      );
  }

  const capture = useAction(async (source: AttachmentSource) => {
    setBlockedSource(null);
    if (source !== 'library' && !(await mediaPermissions.requestAccess(source)))
      return setBlockedSource(source);
    if (source === 'microphone') return setIsRecorderOpen(true);
    const selection =
      source === 'camera' ? photos.takePhoto() : photos.choosePhotos(remainingCount);
    await selection.then(importPhotos, () => setBlockedSource(source));
  });

  const recordingImport = useAction(async (recording: Recording) =>
    onDraftCreated(await dispatch(createMemoDraft(flareId, recording))),
  );

  return {
    openSource: capture.run,
    isBusy: capture.isRunning || recordingImport.isRunning,
    blockedSource,
    clearBlockedSource: () => setBlockedSource(null),
    isRecorderOpen,
    closeRecorder: () => setIsRecorderOpen(false),
    importRecording: recordingImport.run,
  };
}
