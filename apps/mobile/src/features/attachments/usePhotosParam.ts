import { useLocalSearchParams } from 'expo-router';
import { shallowEqual } from 'react-redux';
import type { Attachment } from '@/domain/records';
import { selectAttachmentsByIds } from '@/store/attachmentSelectors';
import { useAppSelector } from '@/store/hooks';

export function formatIdsParam(photos: Attachment[]): string {
  return photos.map(({ id }) => id).join(',');
}

/** Returns the photos that the route's `ids` names, oldest first, without any deleted since. */
export function usePhotosParam(): Attachment[] {
  const { ids } = useLocalSearchParams();
  return useAppSelector(
    (state) =>
      selectAttachmentsByIds(state, String(ids).split(',')).filter(({ kind }) => kind === 'photo'),
    shallowEqual,
  );
}
