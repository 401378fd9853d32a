import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDateTime } from '@/domain/dateFormats';
import { DeleteRecordSheet } from '@/features/editor/DeleteRecordSheet';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';
import { closeScreen, Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { ScreenFrame } from '@/ui/Screen';
import { spacing } from '@/ui/tokens';
import { PhotoPager } from './PhotoPager';
import { usePhotoCursor } from './usePhotoCursor';
import { usePhotosParam } from './usePhotosParam';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen() {
  const { index } = useLocalSearchParams();
  const cursor = usePhotoCursor(usePhotosParam(), Number(index) || 0);
  const { photo } = cursor;
  const today = useAppSelector(selectToday);
  const savedPhoto = useAppSelector(
    (state) => photo && selectRecord(state, 'attachment', photo.id),
  );
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const insets = useSafeAreaInsets();

  if (!photo) return <NotFoundScreen noun="photo" />;
  return (
    <ScreenFrame
      header={
        <Header
          title={formatDateTime(photo.takenAt, today)}
          action={
            savedPhoto && (
              <IconButton
                icon={Trash}
                label="Delete photo"
                onPress={() => setIdToDelete(photo.id)}
              />
            )
          }
        />
      }
    >
      <ZoomablePhoto photo={photo} onSwipe={cursor.moveBy} />
      <View
        className="border-t border-border bg-surface px-screen pt-gap"
        style={{ paddingBottom: insets.bottom + spacing.gap }}
      >
        <PhotoPager {...cursor} />
      </View>
      {idToDelete !== null && (
        <DeleteRecordSheet
          reference={{ recordType: 'attachment', id: idToDelete }}
          noun="photo"
          onClose={() => setIdToDelete(null)}
          onDeleted={cursor.photoCount === 1 ? closeScreen : undefined}
        />
      )}
    </ScreenFrame>
  );
}
