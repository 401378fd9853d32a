import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { formatDate, formatDateTime, formatTime } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import type { Attachment } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/useFontScale';
import { AttachmentImage, ImagePlaceholder } from './AttachmentImage';
import { UploadBadge } from './UploadStatus';
import { useAttachmentFile } from './useAttachmentFile';
import { formatIdsParam } from './usePhotosParam';

const TWO_COLUMN_FONT_SCALE = 1.2;

interface TileProps {
  photo: Attachment;
  onPress: () => void;
  onRemove?: (photo: Attachment) => void;
}

function PhotoTile({ photo, onPress, onRemove }: TileProps) {
  const today = useAppSelector(selectToday);
  const file = useAttachmentFile(photo);
  const fontScale = useFontScale();
  const dateTime = formatDateTime(photo.takenAt, today);

  return (
    <View
      className={`items-start gap-1 px-1 ${fontScale < TWO_COLUMN_FONT_SCALE ? 'w-1/3' : 'w-1/2'}`}
    >
      <Pressable
        role="button"
        aria-label={`Open photo from ${dateTime}`}
        onPress={onPress}
        className="self-stretch active:opacity-70"
      >
        <View className="mb-1 aspect-square overflow-hidden rounded-field">
          {file.uri === null ? (
            <ImagePlaceholder reason={file.reason} />
          ) : (
            <AttachmentImage uri={file.uri} label={`Photo from ${dateTime}`} contentFit="cover" />
          )}
        </View>
        <Text variant="caption">{formatDate(getLocalDate(photo.takenAt), today)}</Text>
        <Text variant="caption" color="secondary">
          {formatTime(photo.takenAt)}
        </Text>
      </Pressable>
      <UploadBadge attachments={[photo]} />
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove photo from ${dateTime}`}
          onPress={() => onRemove(photo)}
          className="absolute right-1 top-0 size-touch items-end p-1.5 active:opacity-60"
        >
          <View className="rounded-full bg-toast p-1.5">
            <Icon source={X} color="white" size={16} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

export function PhotoGrid({
  photos,
  onRemove,
}: { photos: Attachment[] } & Pick<TileProps, 'onRemove'>) {
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-gap">
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          onPress={() => router.navigate(`/photos?ids=${formatIdsParam(photos)}&index=${index}`)}
          onRemove={onRemove}
        />
      ))}
    </View>
  );
}
