import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from './theme';

const HEIGHT = 8;

/** `progress` ranges from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
    >
      <Bar
        animated={false}
        progress={progress}
        width={null}
        height={HEIGHT}
        borderRadius={HEIGHT / 2}
        borderWidth={0}
        color={palette.primary}
        unfilledColor={palette.border}
      />
    </View>
  );
}
