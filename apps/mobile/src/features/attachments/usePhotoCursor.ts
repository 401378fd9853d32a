import { useState } from 'react';
import type { Attachment } from '@/domain/records';

export interface PhotoCursor {
  photo: Attachment | undefined;
  index: number;
  photoCount: number;
  moveBy: (step: number) => void;
}

/** Tracks one of `photos`. The index stays in range when a photo is deleted. */
export function usePhotoCursor(photos: Attachment[], initialIndex: number): PhotoCursor {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  return {
    photo: photos[index],
    index,
    photoCount: photos.length,
    moveBy: (step) => setRequestedIndex(index + step),
  };
}
