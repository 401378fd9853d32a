import { formatDateTime } from '@/domain/dateFormats';
import type { Attachment } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshRequested, selectToday } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { ZoomView } from '@/ui/ZoomView';
import { AttachmentImage, ImagePlaceholder } from './AttachmentImage';
import { useAttachmentFile } from './useAttachmentFile';

export function ZoomablePhoto({
  photo,
  onSwipe,
}: {
  photo: Attachment;
  onSwipe: (step: number) => void;
}) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const file = useAttachmentFile(photo);

  if (file.uri === null) {
    return (
      <ImagePlaceholder reason={file.reason}>
        {file.reason === 'notUploaded' && (
          <Text variant="caption" color="secondary" className="text-center">
            Open Evenstep on the phone where you added it.
          </Text>
        )}
        {file.reason === 'failed' && (
          <Button
            variant="secondary"
            size="small"
            label="Try again"
            onPress={() => dispatch(refreshRequested())}
          />
        )}
      </ImagePlaceholder>
    );
  }
  return (
    <ZoomView key={photo.id} onSwipe={onSwipe}>
      <AttachmentImage
        uri={file.uri}
        label={`Photo from ${formatDateTime(photo.takenAt, today)}`}
        contentFit="contain"
      />
    </ZoomView>
  );
}
