import { Text, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from './theme';
import { type ColorName, fontFamilies, palettes } from './tokens';

export function LogoMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={palettes.light.white} />
        <Path
          d="M23 33h14v15h14v15h10"
          fill="none"
          stroke={palettes.light.brand}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={72} cy={63} r={4.5} fill={palettes.dark.primary} />
      </Svg>
    </View>
  );
}

export function Wordmark({ size, color }: { size: number; color: ColorName }) {
  const palette = usePalette();
  return (
    <Text
      allowFontScaling={false}
      style={{
        fontFamily: fontFamilies.extrabold,
        fontSize: size,
        letterSpacing: -size / 30,
        color: palette[color],
      }}
    >
      evenstep
    </Text>
  );
}
