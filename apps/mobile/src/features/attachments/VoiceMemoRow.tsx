import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { formatDuration } from '@/domain/attachments';
import { formatDateTime } from '@/domain/dateFormats';
import type { Attachment } from '@/domain/records';
import { useAction } from '@/features/shell/useAction';
import { useVoicePlayer } from '@/services/useVoicePlayer';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshRequested, selectToday } from '@/store/runtimeSlice';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';
import { SeekBar } from './SeekBar';
import { UploadBadge } from './UploadStatus';
import { missingFileMessages, useAttachmentFile } from './useAttachmentFile';

interface Props {
  memo: Attachment;
  /** Only the active memo may play. */
  isActive: boolean;
  onActivate: () => void;
  onRemove: () => void;
}

function PlayerControls({
  uri,
  memo,
  isActive,
  onActivate,
}: Omit<Props, 'onRemove'> & { uri: string }) {
  const showToast = useShowToast();
  const player = useVoicePlayer(uri, isActive);
  const durationSec = memo.durationSec ?? 0;
  const positionSec = Math.min(player.positionSec, durationSec);
  const playback = useAction(
    () => {
      onActivate();
      return player.togglePlayback();
    },
    () => showToast('error', 'This memo can’t play right now. Is another app using the sound?'),
  );

  return (
    <>
      <IconButton
        variant="primary"
        icon={player.isPlaying ? Pause : Play}
        label={player.isPlaying ? 'Pause voice memo' : 'Play voice memo'}
        onPress={playback.run}
      />
      <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={player.seekTo} />
      <Text variant="caption" color="secondary" style={{ fontVariant: ['tabular-nums'] }}>
        {formatDuration(positionSec > 0 ? positionSec : durationSec)}
      </Text>
    </>
  );
}

export function VoiceMemoRow({ onRemove, ...playerProps }: Props) {
  const { memo } = playerProps;
  const dispatch = useAppDispatch();
  const dateTime = formatDateTime(memo.takenAt, useAppSelector(selectToday));
  const file = useAttachmentFile(memo);

  return (
    <View className="rounded-field border border-border bg-surface-nested pb-3 pl-3">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2">
          <Text variant="caption">{`Voice memo · ${dateTime}`}</Text>
          <UploadBadge attachments={[memo]} />
        </View>
        <IconButton icon={Trash} label={`Remove voice memo from ${dateTime}`} onPress={onRemove} />
      </View>
      <View className="flex-row items-center gap-gap pr-3">
        {file.uri === null ? (
          <>
            <IconButton
              variant="tinted"
              icon={file.reason === 'failed' ? RotateCw : Play}
              label="Load voice memo"
              isDisabled={file.reason !== 'failed'}
              onPress={() => dispatch(refreshRequested())}
            />
            <Text color="secondary">{missingFileMessages[file.reason]}</Text>
          </>
        ) : (
          <PlayerControls uri={file.uri} {...playerProps} />
        )}
      </View>
    </View>
  );
}
