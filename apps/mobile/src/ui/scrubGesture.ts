import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

/** A tap or horizontal drag that reports the finger's x. A vertical drag scrolls the screen instead. */
export function createScrubGesture(onScrub: (x: number) => void): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-14, 14])
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(14)
    .onStart(({ x }) => onScrub(x));
  return Gesture.Race(pan, tap);
}
