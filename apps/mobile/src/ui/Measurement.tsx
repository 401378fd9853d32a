import { Text } from './Text';

interface Props {
  value: string;
  /** The unit, or other small text on the value's baseline. */
  suffix: string;
  isLarge?: boolean;
}

export function Measurement({ value, suffix, isLarge = false }: Props) {
  return (
    <Text variant={isLarge ? 'valueLarge' : 'value'}>
      {value}
      {/* Android takes a line's height from its last span, so the suffix repeats the value's. */}
      <Text
        variant="caption"
        color="secondary"
        className={isLarge ? 'leading-[2.375rem]' : 'leading-7'}
      >{` ${suffix}`}</Text>
    </Text>
  );
}
