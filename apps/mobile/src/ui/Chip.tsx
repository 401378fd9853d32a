import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  icon?: IconSource;
  /** Layout classes for the touch target. */
  className?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  isSelected = false,
  icon,
  className = '',
}: Props) {
  const color = isSelected ? 'primary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`max-w-full py-1 active:opacity-60 ${className}`}
    >
      <View
        className={`min-h-10 min-w-touch flex-row items-center justify-center gap-1.5 rounded-card border-[1.5px] px-3 py-1.5 ${isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
      >
        {icon && <Icon source={icon} color={color} size={16} />}
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: PropsWithChildren<{ label: string; role?: 'group' | 'radiogroup' }>) {
  return (
    <View role={role} aria-label={label} className="-my-1 flex-row flex-wrap gap-x-1.5">
      {children}
    </View>
  );
}
