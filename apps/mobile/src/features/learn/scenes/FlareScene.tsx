import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

/** A flare as a curve that peaks under the moon and settles under the sun. */
export function FlareScene() {
  const palette = usePalette();
  return (
    <>
      <Path d="M30 132c44 0 50-88 84-88 38 0 46 88 176 88z" />
      <Path
        d="M114 72c3 12 17 18 17 32a17 17 0 0 1-34 0c0-6 3-11 7-14 1 4 2 6 5 7-2-9 0-18 5-25z"
        fill={palette['warning-tint']}
        stroke={palette.warning}
      />
      <Path
        d="M56 26a19 19 0 1 0 18 26 16 16 0 0 1-18-26z"
        fill={palette['info-tint']}
        stroke={palette.info}
      />
      <G fill={palette['warning-tint']} stroke={palette.warning}>
        <Circle cx={248} cy={62} r={17} />
        <Path d="M248 29v7m0 52v7m-33-33h7m52 0h7m-56-23 5 5m36 36 5 5m0-46-5 5m-36 36-5 5" />
      </G>
      <Circle cx={226} cy={127} r={8} fill={palette['brand-mint']} />
    </>
  );
}
