import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/ui/theme';

const MODAL_ROUTE_PATTERN = /(editor|care-plan|paywall)$/;

/**
 * Returns the `screenOptions` of a stack. A modal screen is a card that rises from the bottom,
 * because iOS would place any screen opened from a native modal behind it.
 */
export function useScreenOptions() {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  return ({ route }: { route: { name: string } }) => {
    const isModal = MODAL_ROUTE_PATTERN.test(route.name);
    const animation = isModal ? 'slide_from_bottom' : 'default';
    return {
      headerShown: false,
      contentStyle: { backgroundColor: palette.background },
      gestureEnabled: !isModal,
      // From iOS 26 it is on by default, and competes with seeking a memo or swiping a photo.
      fullScreenGestureEnabled: false,
      animation: isMotionReduced ? 'none' : animation,
    } as const;
  };
}
