import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { View } from 'react-native';
import { formatPhotoInterval } from '@/domain/attachments';
import { formatDate, formatTime } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import type { Attachment } from '@/domain/records';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Card } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { IconHeading } from '@/ui/IconHeading';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { type PhotoCursor, PhotoPager, usePhotoCursor } from './PhotoPager';
import { usePhotosParam } from './usePhotosParam';
import { ZoomablePhoto } from './ZoomablePhoto';

function ComparisonPane({
  photo,
  cursor,
  noun,
}: {
  photo: Attachment;
  cursor: PhotoCursor;
  noun: string;
}) {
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
        <ZoomablePhoto photo={photo} onSwipe={cursor.moveBy} />
      </View>
      <PhotoPager cursor={cursor} noun={noun} />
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
      <View className="-mx-2 flex-row gap-2 py-1">
        <ComparisonPane photo={left.photo} cursor={left} noun="left photo" />
        <ComparisonPane photo={right.photo} cursor={right} noun="right photo" />
      </View>
      <Card>
        <IconHeading
          icon={CalendarRange}
          title={formatPhotoInterval(left.photo, right.photo)}
          detail="Changes are easiest to see from the same angle and in the same light."
        />
      </Card>
    </Screen>
  );
}
