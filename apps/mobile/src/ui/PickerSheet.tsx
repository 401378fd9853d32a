import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import type { Option } from './options';
import { Sheet } from './Sheet';
import { usePalette } from './theme';
import { fontFamilies, fontSizes } from './tokens';
import { useFontScale } from './useFontScale';

/** iOS's wheel ignores the system's text size, and truncates a label that does not fit. */
const MAX_ITEM_SCALE = 1.5;

interface Props<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  initialValue: Value;
  confirmLabel: string;
  onConfirm: (value: Value) => void;
  onClose: () => void;
}

/** The platform's picker in a sheet: a wheel on iOS, a menu on Android. */
export function PickerSheet<Value extends string>({
  title,
  options,
  initialValue,
  confirmLabel,
  onConfirm,
  onClose,
}: Props<Value>) {
  const palette = usePalette();
  const itemScale = useFontScale(MAX_ITEM_SCALE);
  const [value, setValue] = useState(initialValue);
  const textStyle = {
    color: palette.foreground,
    fontFamily: fontFamilies.medium,
    fontSize: fontSizes.heading[0] * itemScale,
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="rounded-field border-[1.5px] border-border bg-surface-nested px-2">
        <Picker
          accessibilityLabel={title}
          selectedValue={value}
          onValueChange={setValue}
          dropdownIconColor={palette.secondary}
          itemStyle={textStyle}
          style={[
            textStyle,
            { minHeight: 56, borderWidth: 0, backgroundColor: palette['surface-nested'] },
          ]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
      <Button
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm(value);
        }}
      />
    </Sheet>
  );
}
