import { useEffect, useState } from 'react';
import type { Attachment } from '@/domain/records';
import { loadAttachmentFile } from '@/store/attachmentThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/runtimeSlice';

export const missingFileMessages = {
  loading: 'Loading…',
  notUploaded: 'Not uploaded yet',
  offline: 'Needs a connection',
  failed: 'Couldn’t load',
};

export type MissingFileReason = keyof typeof missingFileMessages;

type AttachmentFile = { uri: string } | { uri: null; reason: MissingFileReason };

/** Loads the attachment's file. A failed download is retried on reconnection and on a refresh. */
export function useAttachmentFile({ id, kind, mediaId }: Attachment): AttachmentFile {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const refreshCount = useAppSelector((state) => state.runtime.refreshCount);
  const attemptKey = [mediaId, isOnline, refreshCount].join();
  const [result, setResult] = useState<{ id: string; attemptKey: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void dispatch(loadAttachmentFile({ id, kind, mediaId }))
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ id, attemptKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, kind, mediaId, attemptKey]);

  if (result?.id === id && result.uri !== null) return { uri: result.uri };
  if (result?.id !== id || result.attemptKey !== attemptKey)
    return { uri: null, reason: 'loading' };
  if (mediaId === null) return { uri: null, reason: 'notUploaded' };
  return { uri: null, reason: isOnline ? 'failed' : 'offline' };
}
