import { Pressable, Switch } from 'react-native';
import { ListRow } from './ListRow';
import { usePalette } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const palette = usePalette();
  return (
    // The whole row is the touch target. Screen readers and keyboards use the Switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      className="active:opacity-60"
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        accessory={
          <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={title}
            value={value}
            onValueChange={onChange}
            thumbColor={palette.white}
            trackColor={{ false: palette.secondary, true: palette.primary }}
          />
        }
      />
    </Pressable>
  );
}
