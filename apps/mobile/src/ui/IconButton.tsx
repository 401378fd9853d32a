import { Pressable } from 'react-native';
import { Icon, type IconSource } from './Icon';
import type { ColorName } from './tokens';

const variants = {
  plain: { classes: '', color: 'foreground' },
  tinted: { classes: 'bg-primary-tint', color: 'primary' },
  primary: { classes: 'bg-primary', color: 'on-primary' },
} satisfies Record<string, { classes: string; color: ColorName }>;

interface Props {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', isDisabled = false }: Props) {
  const { classes, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-touch items-center justify-center rounded-full active:opacity-60 ${classes} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon source={icon} color={color} size={22} />
    </Pressable>
  );
}
