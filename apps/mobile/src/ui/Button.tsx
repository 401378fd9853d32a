import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { type ColorName, durationsMs } from './tokens';

const variants = {
  primary: { classes: 'bg-primary', color: 'on-primary' },
  secondary: { classes: 'border border-border bg-surface', color: 'primary' },
  plain: { classes: '', color: 'primary' },
  onHero: { classes: 'bg-white', color: 'brand' },
  alert: { classes: 'bg-alert', color: 'white' },
  destructive: { classes: 'border border-border bg-surface', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorName }>;

const sizeClasses = { large: 'min-h-14 px-6', medium: 'min-h-12 px-3', small: 'min-h-10 px-4' };

const PRESSED_SCALE = 0.97;

interface Props {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizeClasses;
  icon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Layout classes for the touch target. */
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: Props) {
  const { classes, color } = variants[variant];
  const palette = usePalette();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (target: number) =>
    scale.set(withTiming(target, { duration: durationsMs.press }));

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      className={`min-h-touch max-w-full justify-center ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      <Animated.View style={scaleStyle}>
        <View
          className={`flex-row items-center justify-center gap-2 rounded-sheet py-2 ${sizeClasses[size]} ${classes}`}
        >
          {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
          {icon && !isBusy && (
            <Icon source={icon} color={color} size={size === 'large' ? 22 : 18} />
          )}
          <Text
            variant={size === 'large' ? 'heading' : 'bodyStrong'}
            color={color}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      </Animated.View>
    </Pressable>
  );
}
