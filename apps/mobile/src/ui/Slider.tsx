import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createScrubGesture } from './scrubGesture';
import { useLayoutWidth } from './useLayoutWidth';

interface Props {
  label: string;
  /** From 0 to `maxValue`. */
  value: number;
  maxValue: number;
  valueText: string;
  /** The change that one screen reader action makes. */
  step: number;
  thumbSize: number;
  onChange: (value: number) => void;
  /** Draws the track and the thumb. */
  children: (thumbLeft: number) => ReactNode;
}

export function Slider({
  label,
  value,
  maxValue,
  valueText,
  step,
  thumbSize,
  onChange,
  children,
}: Props) {
  const [width, measureWidth] = useLayoutWidth();
  const travelWidth = Math.max(1, width - thumbSize);
  const changeValue = (nextValue: number) => onChange(Math.min(Math.max(nextValue, 0), maxValue));
  const gesture = createScrubGesture((x) =>
    changeValue(((x - thumbSize / 2) / travelWidth) * maxValue),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, role="slider" is not adjustable.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={Math.floor(value)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        onLayout={measureWidth}
        className="h-touch flex-1 justify-center"
      >
        {children((value / Math.max(1, maxValue)) * travelWidth)}
      </View>
    </GestureDetector>
  );
}
