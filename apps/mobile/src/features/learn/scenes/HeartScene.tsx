import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A heart and its pulse, between a dumbbell and a seedling. */
export function HeartScene() {
  const palette = usePalette();
  return (
    <>
      <Path d="M160 136c-34-22-58-44-58-72 0-36 42-46 58-16 16-30 58-20 58 16 0 28-24 50-58 72z" />
      <Path d="M118 82h20l9-18 17 40 10-22h28" fill="none" stroke={palette.danger} />
      <G transform="rotate(-30 60 104)">
        <Rect x={26} y={99} width={68} height={10} rx={5} />
        <Rect x={33} y={85} width={14} height={38} rx={5} fill={palette['brand-mint']} />
        <Rect x={73} y={85} width={14} height={38} rx={5} fill={palette['brand-mint']} />
      </G>
      <Path
        d="M258 114c-18 2-28-8-28-24 18-2 28 8 28 24zm0-14c-2-22 10-34 30-34 2 22-10 34-30 34z"
        fill={palette['brand-mint']}
      />
      <Path d="M258 100v36m-18 0h36" />
    </>
  );
}
