import { router, useIsFocused } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { MAX_ATTACHMENT_COUNT } from '@/domain/attachments';
import type { Attachment } from '@/domain/records';
import { PremiumBadge } from '@/features/premium/PremiumBadge';
import { Button } from '@/ui/Button';
import { Card, SectionLabel } from '@/ui/Card';
import { FieldMessage } from '@/ui/FieldMessage';
import { usePalette } from '@/ui/theme';
import { AccessNotice } from './AccessNotice';
import { PhotoGrid } from './PhotoGrid';
import { SourceButtons } from './SourceButtons';
import { FailedUploadsNotice } from './UploadStatus';
import type { AttachmentCapture } from './useAttachmentCapture';
import { formatIdsParam } from './usePhotosParam';
import { VoiceMemoRow } from './VoiceMemoRow';
import { VoiceRecorderSheet } from './VoiceRecorderSheet';

function describeUsage(attachments: Attachment[]): string {
  const count = attachments.length;
  if (count === 0) return 'A photo each day shows your doctor how the swelling changed.';
  if (count >= MAX_ATTACHMENT_COUNT)
    return `A flare holds ${MAX_ATTACHMENT_COUNT} photos and memos. Remove one to add another.`;
  const areAllUploaded = attachments.every(({ mediaId }) => mediaId !== null);
  return `${count} of ${MAX_ATTACHMENT_COUNT} added${areAllUploaded ? ' · Uploaded' : ''}`;
}

interface Props {
  attachments: Attachment[];
  capture: AttachmentCapture;
  /** In an editor, photos have a remove button. Elsewhere the viewer deletes them. */
  isInEditor: boolean;
  onRemove: (attachment: Attachment) => void;
}

export function AttachmentsCard({ attachments, capture, isInEditor, onRemove }: Props) {
  const palette = usePalette();
  const [activeMemoId, setActiveMemoId] = useState<string | null>(null);
  const canPlay = useIsFocused() && !capture.isRecorderOpen;
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const memos = attachments.filter(({ kind }) => kind === 'audio');

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SectionLabel>Photos and voice memos</SectionLabel>
        {capture.isBusy && (
          <ActivityIndicator accessibilityLabel="Adding" color={palette.primary} />
        )}
        <PremiumBadge />
      </View>
      <FailedUploadsNotice attachments={attachments} />
      {photos.length > 0 && (
        <PhotoGrid photos={photos} onRemove={isInEditor ? onRemove : undefined} />
      )}
      {photos.length > 1 && !isInEditor && (
        <Button
          variant="secondary"
          size="medium"
          icon={Columns2}
          label="Compare photos"
          onPress={() => router.navigate(`/photo-comparison?ids=${formatIdsParam(photos)}`)}
        />
      )}
      {memos.map((memo) => (
        <VoiceMemoRow
          key={memo.id}
          memo={memo}
          isActive={canPlay && memo.id === activeMemoId}
          onActivate={() => setActiveMemoId(memo.id)}
          onRemove={() => onRemove(memo)}
        />
      ))}
      {capture.blockedSource && (
        <AccessNotice
          source={capture.blockedSource}
          isInEditor={isInEditor}
          onAccessGranted={capture.clearBlockedSource}
        />
      )}
      {attachments.length < MAX_ATTACHMENT_COUNT && <SourceButtons capture={capture} />}
      <FieldMessage hint={describeUsage(attachments)} />
      {capture.isRecorderOpen && (
        <VoiceRecorderSheet onRecorded={capture.importRecording} onClose={capture.closeRecorder} />
      )}
    </Card>
  );
}
