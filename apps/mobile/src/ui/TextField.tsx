import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { MAX_FONT_SCALE, Text } from './Text';
import { usePalette } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Sets the text in the typeface of measured values. */
  isNumeric?: boolean;
  /** A multiline field starts one line high, and grows with its text. */
  isCompact?: boolean;
  /** A unit or button at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isOptional = false,
  isNumeric = false,
  isCompact = false,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-2">
      <Text variant="label" color="secondary">
        {isOptional ? `${label} · optional` : label}
      </Text>
      <View
        className={`flex-row items-center rounded-field border-[1.5px] bg-surface-nested ${error ? 'border-danger' : validBorderClass}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.secondary}
          // On iOS this also adds a Done button above number pads, which have no Return key.
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-field bg-surface-nested px-3.5 py-3 text-foreground outline-none ${isNumeric ? 'font-mono text-title' : 'font-sans text-row'} ${inputProps.multiline && !isCompact ? 'min-h-24' : 'min-h-touch'}`}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}
