import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string | null;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, detail, isChecked, onChange }: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      className="min-h-touch flex-row items-center gap-gap py-3.5 active:opacity-60"
    >
      <View
        className={`size-7 items-center justify-center rounded-[8px] border-2 ${isChecked ? 'border-primary bg-primary' : 'border-secondary bg-transparent'}`}
      >
        {isChecked && <Icon source={Check} color="on-primary" size={18} />}
      </View>
      <View className="flex-1">
        <Text variant="row">{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
