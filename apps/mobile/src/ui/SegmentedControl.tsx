import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import type { Option } from './options';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-field bg-primary-tint px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="grow px-0.5 py-1 active:opacity-60"
          >
            <View
              className={`min-h-10 items-center justify-center rounded-tile px-2 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
            >
              <Text variant="bodyStrong" color={isSelected ? 'on-primary' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
