import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconSource, IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Text after the title, such as a setting's current value. */
  value?: string;
  icon?: IconSource;
  /** A badge or control after the title. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-touch flex-row items-center gap-gap py-3';

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  accessory,
  isDestructive = false,
  onPress,
}: Props) {
  const content = (
    <>
      {icon && <IconTile source={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-gap gap-y-1">
        <View className="shrink">
          <Text variant="rowStrong" color={isDestructive ? 'danger' : 'foreground'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="secondary">{value}</Text>}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
      <Icon source={ChevronRight} color="secondary" />
    </Pressable>
  );
}
