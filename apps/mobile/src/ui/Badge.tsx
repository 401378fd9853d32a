import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}) {
  const { background, color } = tones[tone];
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1 rounded-card px-2.5 py-1 ${background}`}
    >
      {icon && <Icon source={icon} color={color} size={14} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}
