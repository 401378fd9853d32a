import { Path } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** Three drops, each smaller than the last, under a falling arrow. */
export function DropsScene() {
  const palette = usePalette();
  return (
    <>
      <Path d="M82 26c14 26 38 46 38 72a38 38 0 0 1-76 0c0-26 24-46 38-72z" />
      <Path
        d="M53 90c20-10 38 10 58 0 5 22-9 37-29 37s-34-15-29-37z"
        fill={palette['brand-mint']}
        stroke="none"
      />
      <Path d="M172 56c10 19 28 33 28 52a28 28 0 0 1-56 0c0-19 18-33 28-52z" />
      <Path
        d="M152 110c14-7 26 7 40 0-1 11-9 18-20 18s-19-7-20-18z"
        fill={palette['brand-mint']}
        stroke="none"
      />
      <Path d="M246 82c7 13 20 22 20 34a20 20 0 0 1-40 0c0-12 13-21 20-34z" />
      <Path d="m238 116 6 6 11-12" fill="none" />
      <Path d="M128 26c52-2 104 12 144 46m-3-16 3 16-16-1" fill="none" stroke={palette.accent} />
    </>
  );
}
