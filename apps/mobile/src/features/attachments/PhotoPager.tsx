import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import type { Attachment } from '@/domain/records';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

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

/** `noun` names the photo for screen readers. */
export function PhotoPager({ cursor, noun }: { cursor: PhotoCursor; noun: string }) {
  const { index, photoCount, moveBy } = cursor;
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        variant="tinted"
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        isDisabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      <Text
        variant="caption"
        color="secondary"
        className="text-center"
      >{`${index + 1} of ${photoCount}`}</Text>
      <IconButton
        variant="tinted"
        icon={ChevronRight}
        label={`Next ${noun}`}
        isDisabled={index === photoCount - 1}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}
