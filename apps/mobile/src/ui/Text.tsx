import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from './theme';
import type { ColorName } from './tokens';

const variantClasses = {
  label: 'font-semibold text-label uppercase tracking-[0.5px]',
  badge: 'font-semibold text-label',
  caption: 'font-medium text-caption',
  body: 'font-sans text-body',
  bodyStrong: 'font-semibold text-body',
  row: 'font-medium text-row',
  rowStrong: 'font-semibold text-row',
  heading: 'font-bold text-heading',
  lesson: 'font-sans text-lesson',
  title: 'font-bold text-title',
  headline: 'font-extrabold text-headline tracking-[-0.5px]',
  value: 'font-mono text-title',
  valueLarge: 'font-mono text-display',
};

type TextVariant = keyof typeof variantClasses;

export const MAX_FONT_SCALE = 2;

/** Type that is already large grows less, as in both platforms' own text styles. */
export const MAX_TITLE_SCALE = 1.5;
const titleVariants: TextVariant[] = ['title', 'headline', 'value', 'valueLarge'];

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={titleVariants.includes(variant) ? MAX_TITLE_SCALE : MAX_FONT_SCALE}
      // Without flexShrink, native text in a row overflows instead of wrapping.
      className={`shrink ${variantClasses[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      {...props}
    />
  );
}
