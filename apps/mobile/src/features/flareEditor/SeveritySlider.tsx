import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getSeverityLevel, MAX_SEVERITY } from '@/domain/flares';
import { getSeverityColor } from '@/features/flares/severityColor';
import { createScrubGesture } from '@/ui/scrubGesture';
import { usePalette } from '@/ui/theme';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

const THUMB_SIZE = 32;

interface Props {
  value: number;
  /** Receives integers, also beyond the range when the finger leaves the track. */
  onChange: (value: number) => void;
}

export function SeveritySlider({ value, onChange }: Props) {
  const palette = usePalette();
  const [width, measureWidth] = useLayoutWidth();
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const thumbLeft = (value / MAX_SEVERITY) * travelWidth;
  const gesture = createScrubGesture((x) =>
    onChange(Math.round(((x - THUMB_SIZE / 2) / travelWidth) * MAX_SEVERITY)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, role="slider" is not adjustable.
        accessibilityRole="adjustable"
        aria-label="Severity"
        aria-valuemin={0}
        aria-valuemax={MAX_SEVERITY}
        aria-valuenow={value}
        aria-valuetext={`${value} of ${MAX_SEVERITY}, ${getSeverityLevel(value)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(nativeEvent.actionName === 'increment' ? value + 1 : value - 1)
        }
        onLayout={measureWidth}
        className="h-touch flex-1 justify-center"
      >
        <View className="h-2.5 overflow-hidden rounded-full">
          <LinearGradient
            colors={[palette.mild, palette.moderate, palette.severe]}
            locations={[0.1, 0.45, 0.7]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ flex: 1 }}
          />
          <View
            className="absolute inset-y-0 right-0 bg-border"
            style={{ left: thumbLeft + THUMB_SIZE / 2 }}
          />
        </View>
        <View
          className="absolute rounded-full border-4 bg-white"
          style={{
            left: thumbLeft,
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderColor: palette[getSeverityColor(value)],
          }}
        />
      </View>
    </GestureDetector>
  );
}
