import ImageIcon from 'lucide-react-native/icons/image';
import { Pressable, View } from 'react-native';
import { formatDateTime } from '@/domain/dateFormats';
import type { Attachment } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { SectionLabel } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { AttachmentImage } from './AttachmentImage';
import { useAttachmentFile } from './useAttachmentFile';
import type { PhotoCursor } from './usePhotoCursor';

interface ThumbnailProps {
  photo: Attachment;
  isSelected: boolean;
  onPress: () => void;
}

function Thumbnail({ photo, isSelected, onPress }: ThumbnailProps) {
  const { uri } = useAttachmentFile(photo);
  const label = formatDateTime(photo.takenAt, useAppSelector(selectToday));
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`rounded-field border-2 p-0.5 active:opacity-60 ${isSelected ? 'border-primary' : 'border-transparent'}`}
    >
      <View className="size-touch overflow-hidden rounded-tile bg-primary-tint">
        {uri === null ? (
          <View className="m-auto">
            <Icon source={ImageIcon} color="secondary" />
          </View>
        ) : (
          <AttachmentImage uri={uri} label={label} contentFit="cover" />
        )}
      </View>
    </Pressable>
  );
}

interface Props {
  label: string;
  photos: Attachment[];
  cursor: PhotoCursor;
}

export function ThumbnailPicker({ label, photos, cursor }: Props) {
  return (
    <View className="gap-2">
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {photos.map((photo, index) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            isSelected={index === cursor.index}
            onPress={() => cursor.moveBy(index - cursor.index)}
          />
        ))}
      </View>
    </View>
  );
}
