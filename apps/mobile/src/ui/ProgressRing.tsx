import { useEffect } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from './theme';
import { type ColorName, durationsMs, fontFamilies } from './tokens';

const SIZE = 104;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const variants = {
  onHero: { track: 'white-faint', arc: 'brand-mint', text: 'white' },
  onCard: { track: 'border', arc: 'primary', text: 'foreground' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props {
  /** From 0 to 1. */
  progress: number;
  value: string;
  unit: string;
  variant?: keyof typeof variants;
}

export function ProgressRing({ progress, value, unit, variant = 'onHero' }: Props) {
  const palette = usePalette();
  const { track, arc, text } = variants[variant];
  const drawnProgress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawnProgress.get()),
  }));
  useEffect(
    () => drawnProgress.set(withTiming(progress, { duration: durationsMs.ring })),
    [drawnProgress, progress],
  );
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View accessible role="img" aria-label={`${value} ${unit}`}>
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={palette[track]} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={palette[arc]}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {/* The ring has a fixed size, so its text does too. */}
      <View className="absolute inset-0 items-center justify-center">
        <Text
          allowFontScaling={false}
          style={{
            color: palette[text],
            fontFamily: fontFamilies.mono,
            fontSize: 28,
            lineHeight: 34,
          }}
        >
          {value}
        </Text>
        <Text
          allowFontScaling={false}
          style={{ color: palette[text], fontFamily: fontFamilies.medium, fontSize: 14 }}
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}
