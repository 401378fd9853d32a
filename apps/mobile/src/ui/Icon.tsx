import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from './theme';
import type { ColorName } from './tokens';
import { useIsLargeText } from './useFontScale';

export type IconSource = LucideIcon;

interface Props {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ source: Source, color = 'primary', size = 20 }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Source color={palette[color]} size={size} />
    </View>
  );
}

/** At large text sizes it yields its space to the text beside it. */
export function IconTile({
  source,
  tone = 'primary',
}: {
  source: IconSource;
  tone?: 'primary' | 'danger';
}) {
  if (useIsLargeText()) return null;
  const background = tone === 'danger' ? 'bg-danger-tint' : 'bg-primary-tint';
  return (
    <View className={`size-10 items-center justify-center rounded-tile ${background}`}>
      <Icon source={source} color={tone} />
    </View>
  );
}
