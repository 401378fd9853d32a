import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { getSeverityLevel, MAX_SEVERITY } from '@/domain/flares';
import { getSeverityColor } from '@/features/flares/severityColor';
import { Slider } from '@/ui/Slider';
import { usePalette } from '@/ui/theme';

const THUMB_SIZE = 32;

interface Props {
  value: number;
  onChange: (value: number) => void;
}

export function SeveritySlider({ value, onChange }: Props) {
  const palette = usePalette();
  return (
    <Slider
      label="Severity"
      value={value}
      maxValue={MAX_SEVERITY}
      valueText={`${value} of ${MAX_SEVERITY}, ${getSeverityLevel(value)}`}
      step={1}
      onChange={(nextValue) => onChange(Math.round(nextValue))}
      thumbSize={THUMB_SIZE}
    >
      {(thumbLeft) => (
        <>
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
        </>
      )}
    </Slider>
  );
}
