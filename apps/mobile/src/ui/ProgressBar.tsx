import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from './theme';

const HEIGHT = 8;

const variants = {
  onCard: { track: 'border', fill: 'primary' },
  onHero: { track: 'white-faint', fill: 'brand-mint' },
} as const;

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  variant?: keyof typeof variants;
}

export function ProgressBar({ label, progress, variant = 'onCard' }: Props) {
  const { track, fill } = variants[variant];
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
        color={palette[fill]}
        unfilledColor={palette[track]}
      />
    </View>
  );
}
