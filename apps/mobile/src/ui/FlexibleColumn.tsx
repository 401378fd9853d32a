import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_WIDTH = 120;

/** Text that fills the rest of a wrapping row, and takes a line of its own at large text sizes. */
export function FlexibleColumn({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    // Yoga ignores the flexBasis of a row's only flexible child if it can both grow and shrink.
    <View
      className="min-w-[7.5rem] max-w-full grow gap-1"
      style={{ flexBasis: MIN_WIDTH * fontScale }}
    >
      {children}
    </View>
  );
}
