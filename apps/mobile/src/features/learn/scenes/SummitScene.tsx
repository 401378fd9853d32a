import { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A trail that leads to a flag on a hilltop. */
export function SummitScene() {
  const palette = usePalette();
  return (
    <>
      <Circle cx={76} cy={68} r={22} fill={palette['warning-tint']} stroke={palette.warning} />
      <Path d="M26 136c20-22 38-56 64-56s44 34 66 56z" fill={palette['brand-mint']} />
      <Path d="M96 136c40-20 64-74 102-74s58 52 96 74z" />
      <Path
        d="M164 128c26-2 62-4 60-16s-42-6-42-18c0-8 14-10 16-22"
        fill="none"
        strokeDasharray="1 8"
        strokeWidth={4}
      />
      <Path d="M198 62V20h34l-8 11 8 11h-34" fill={palette['brand-mint']} />
      <Path d="M258 72a8 8 0 0 1 1-16 12 12 0 0 1 23-2 9 9 0 0 1 2 18z" />
    </>
  );
}
