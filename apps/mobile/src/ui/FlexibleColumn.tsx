import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_WIDTH = 120;

/** Text that fills the rest of a wrapping row, and takes a line of its own at large text sizes. */
export function FlexibleColumn({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="min-w-[7.5rem] shrink grow gap-1" style={{ flexBasis: MIN_WIDTH * fontScale }}>
      {children}
    </View>
  );
}
