import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { attachmentKinds } from '@/domain/attachments';
import type { Attachment } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { UploadBadge } from './UploadStatus';

const kindIcons = { photo: ImageIcon, audio: Mic };

function KindCount({ attachments, kind }: { attachments: Attachment[]; kind: Attachment['kind'] }) {
  const count = attachments.filter((attachment) => attachment.kind === kind).length;
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={formatCount(count, attachmentKinds[kind].noun)}
      className="flex-row items-center gap-1"
    >
      <Icon source={kindIcons[kind]} color="secondary" size={16} />
      <Text variant="caption" color="secondary">
        {count}
      </Text>
    </View>
  );
}

export function AttachmentCounts({ attachments }: { attachments: Attachment[] }) {
  if (attachments.length === 0) return null;
  return (
    <View className="ml-auto shrink flex-row flex-wrap items-center gap-x-gap">
      <UploadBadge attachments={attachments} />
      <KindCount attachments={attachments} kind="photo" />
      <KindCount attachments={attachments} kind="audio" />
    </View>
  );
}
