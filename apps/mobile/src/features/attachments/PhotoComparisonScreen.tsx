import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { formatPhotoInterval } from '@/domain/attachments';
import { formatDate, formatTime } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Card } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { IconHeading } from '@/ui/IconHeading';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ThumbnailPicker } from './ThumbnailPicker';
import { usePhotoCursor } from './usePhotoCursor';
import { usePhotosParam } from './usePhotosParam';
import { ZoomablePhoto } from './ZoomablePhoto';

function ComparisonPane({ photo, onSwipe }: ComponentProps<typeof ZoomablePhoto>) {
  const today = useAppSelector(selectToday);
  return (
    <View className="flex-1 gap-2">
      <View accessible>
        <Text variant="rowStrong" className="text-center">
          {formatDate(getLocalDate(photo.takenAt), today)}
        </Text>
        <Text variant="caption" color="secondary" className="text-center">
          {formatTime(photo.takenAt)}
        </Text>
      </View>
      <View className="aspect-[3/4] overflow-hidden rounded-field bg-primary-tint">
        <ZoomablePhoto photo={photo} onSwipe={onSwipe} />
      </View>
    </View>
  );
}

/** Two photos side by side, at first the oldest and the newest. */
export function PhotoComparisonScreen() {
  const photos = usePhotosParam();
  const left = usePhotoCursor(photos, 0);
  const right = usePhotoCursor(photos, photos.length - 1);

  if (!left.photo || !right.photo) return <NotFoundScreen noun="photo" />;
  return (
    <Screen header={<Header title="Compare photos" />}>
      <View className="flex-row gap-2">
        <ComparisonPane photo={left.photo} onSwipe={left.moveBy} />
        <ComparisonPane photo={right.photo} onSwipe={right.moveBy} />
      </View>
      <Card>
        <IconHeading
          icon={CalendarRange}
          title={formatPhotoInterval(left.photo, right.photo)}
          detail="Changes are easiest to see from the same angle and in the same light."
        />
      </Card>
      {photos.length > 2 && (
        <Card>
          <ThumbnailPicker label="Left photo" photos={photos} cursor={left} />
          <ThumbnailPicker label="Right photo" photos={photos} cursor={right} />
        </Card>
      )}
    </Screen>
  );
}
