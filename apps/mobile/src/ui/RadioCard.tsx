import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';

/** One outlined option of a radio group. */
export function RadioCard({
  isSelected,
  onPress,
  children,
}: PropsWithChildren<{ isSelected: boolean; onPress: () => void }>) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-touch flex-row items-center gap-gap rounded-card border-2 bg-surface px-card py-2.5 active:opacity-60 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      <Icon
        source={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'secondary'}
        size={22}
      />
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
