import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { Flare } from '@/domain/records';
import { AttachmentCounts } from '@/features/attachments/AttachmentCounts';
import { RejectedBadge } from '@/features/syncStatus/RejectedNotice';
import { selectFlareAttachments } from '@/store/attachmentSelectors';
import { useAppSelector } from '@/store/hooks';
import { SwipeRow } from '@/ui/SwipeRow';
import { FlareHeading } from './FlareHeading';
import { SeverityCard } from './SeverityCard';
import { TriggerBadges } from './TriggerBadges';

const MAX_TRIGGER_COUNT = 3;

interface Props {
  flare: Flare;
  onDelete: (flareId: string) => void;
}

export const FlareListItem = memo(function FlareListItem({ flare, onDelete }: Props) {
  const attachments = useAppSelector((state) => selectFlareAttachments(state, flare.id));
  return (
    <SwipeRow
      itemId={flare.id}
      onEdit={() => router.navigate(`/flare-editor?id=${flare.id}`)}
      onDelete={() => onDelete(flare.id)}
    >
      <Pressable
        role="button"
        onPress={() => router.navigate(`/flare/${flare.id}`)}
        className="active:opacity-70"
      >
        <SeverityCard severity={flare.severity}>
          <FlareHeading flare={flare} />
          {(flare.triggers.length > 0 || attachments.length > 0) && (
            <View className="flex-row flex-wrap items-center gap-2">
              <TriggerBadges triggers={flare.triggers} maxCount={MAX_TRIGGER_COUNT} />
              <AttachmentCounts attachments={attachments} />
            </View>
          )}
          <RejectedBadge reference={{ recordType: 'flare', id: flare.id }} />
        </SeverityCard>
      </Pressable>
    </SwipeRow>
  );
});
