import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  type ComponentType,
  createContext,
  createElement,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import { Button } from './Button';
import { Sheet, useIsInSheet } from './Sheet';
import { usePalette, useThemeName } from './theme';

export interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

function IosDateTimeDialog({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const [value, setValue] = useState(initialValue);
  const palette = usePalette();
  const themeName = useThemeName();
  const isInSheet = useIsInSheet();
  const picker = (
    <>
      <View className="items-center">
        <DateTimePicker
          testID="date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          maximumDate={maximumDate}
          accentColor={palette.primary}
          themeVariant={themeName}
          onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </>
  );

  if (isInSheet) return picker;
  return (
    <Sheet title={title} onClose={onCancel}>
      {picker}
    </Sheet>
  );
}

// The declarative Android component reopens its dialog whenever a callback's identity changes.
function AndroidDateTimeDialog({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      maximumDate,
      onValueChange: (_event, pickedValue) => onConfirm(pickedValue),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** The dialog implementation. An entry point without system pickers provides its own. */
export const DateTimeDialogContext = createContext<ComponentType<DateTimeDialogProps>>(
  Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog,
);

/** The system's date or time picker, open for as long as it is mounted. */
export function DateTimeDialog(props: DateTimeDialogProps) {
  return createElement(use(DateTimeDialogContext), props);
}
