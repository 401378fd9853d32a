import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './IconButton';
import { durationsMs } from './tokens';

const STEP_SCALE = 2.5;
const MAX_SCALE = 5;
const PAN_ACTIVATION_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 60;

/** Limits `offset`, so that content of `length` at `scale` still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

interface Props {
  /** A horizontal swipe while not zoomed in: 1 for a swipe to the left, -1 to the right. */
  onSwipe?: (step: number) => void;
}

/** Zooms its children by a pinch, a double tap, or a button for hands that cannot pinch. */
export function ZoomView({ onSwipe, children }: PropsWithChildren<Props>) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  /** Zooms out, or in around the point (`x`, `y`). */
  function toggleZoom(x = width / 2, y = height / 2): void {
    const nextScale = isZoomed ? 1 : STEP_SCALE;
    const timing = { duration: durationsMs.fade };
    scale.set(withTiming(nextScale, timing));
    offsetX.set(withTiming((width / 2 - x) * (nextScale - 1), timing));
    offsetY.set(withTiming((height / 2 - y) * (nextScale - 1), timing));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE);
      const ratio = nextScale / scale.get();
      offsetX.set(
        clampOffset(offsetX.get() * ratio + (width / 2 - focalX) * (ratio - 1), width, nextScale),
      );
      offsetY.set(
        clampOffset(offsetY.get() * ratio + (height / 2 - focalY) * (ratio - 1), height, nextScale),
      );
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe =
        isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  // Until the content is zoomed in, a vertical drag scrolls the screen.
  if (!isZoomed) pan.activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .runOnJS(true)
    .onStart(({ x, y }) => toggleZoom(x, y));

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} className="flex-1">
          <Animated.View pointerEvents="none" style={[{ flex: 1 }, zoomStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-2 right-2">
        <IconButton
          variant="tinted"
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}
