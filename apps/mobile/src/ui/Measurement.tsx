import { MAX_TITLE_SCALE, Text } from './Text';
import { fontSizes } from './tokens';
import { useFontScale } from './useFontScale';

interface Props {
  value: string;
  /** The unit, or other small text on the value's baseline. */
  suffix: string;
  isLarge?: boolean;
}

export function Measurement({ value, suffix, isLarge = false }: Props) {
  const [, valueLineHeight] = fontSizes[isLarge ? 'display' : 'title'];
  const fontScale = useFontScale();
  // Android takes a line's height from its last span, so the suffix repeats the value's. The
  // platform multiplies it by fontScale, and the value's by at most MAX_TITLE_SCALE.
  const lineHeight = valueLineHeight * Math.min(1, MAX_TITLE_SCALE / fontScale);
  return (
    <Text variant={isLarge ? 'valueLarge' : 'value'}>
      {value}
      <Text variant="caption" color="secondary" style={{ lineHeight }}>{` ${suffix}`}</Text>
    </Text>
  );
}
