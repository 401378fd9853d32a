import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { missingFileMessages, type MissingFileReason } from './useAttachmentFile';

const placeholderIcons = {
  loading: ImageIcon,
  notUploaded: CloudUpload,
  offline: CloudOff,
  failed: ImageOff,
};

export function ImagePlaceholder({
  reason,
  children,
}: PropsWithChildren<{ reason: MissingFileReason }>) {
  return (
    <View className="flex-1 items-center justify-center gap-1.5 bg-primary-tint p-2">
      <Icon source={placeholderIcons[reason]} color="secondary" />
      <Text variant="badge" color="secondary" className="text-center">
        {missingFileMessages[reason]}
      </Text>
      {children}
    </View>
  );
}

interface Props {
  uri: string;
  label: string;
  contentFit: 'cover' | 'contain';
}

export function AttachmentImage({ uri, label, contentFit }: Props) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit={contentFit}
      // The default disk cache would keep a copy after sign-out.
      cachePolicy="memory"
      // A whole photo can be zoomed, so it keeps its resolution.
      allowDownscaling={contentFit === 'cover'}
      style={{ flex: 1 }}
    />
  );
}
