import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_WIDTH = 120;

/** Text that fills the rest of a wrapping row, and takes a line of its own at large text sizes. */
export function FlexibleColumn({ children }: PropsWithChildren) {
  const fontScale = useFontScale();
  return (
    // Yoga ignores the flexBasis of a row's only flexible child if it can both grow and shrink.
    <View className="max-w-full grow gap-1" style={{ flexBasis: MIN_WIDTH * fontScale }}>
      {children}
    </View>
  );
}
