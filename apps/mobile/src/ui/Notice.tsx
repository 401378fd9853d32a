import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  tone: Tone;
  message: string;
  /** A bold first sentence. */
  title?: string;
  icon?: IconSource;
}

/** A tinted message, with optional actions as children. Warnings and dangers are announced. */
export function Notice({ tone, message, title, icon, children }: PropsWithChildren<Props>) {
  const { background, color } = tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? [title, message].join(' ').trim() : undefined);

  return (
    <View className={`gap-2 rounded-field p-3 ${background}`}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        className="flex-row items-center gap-gap"
      >
        <Icon source={icon ?? (isAlert ? TriangleAlert : Info)} color={color} size={22} />
        <Text color={color}>
          {title !== undefined && <Text variant="bodyStrong" color={color}>{`${title} `}</Text>}
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
