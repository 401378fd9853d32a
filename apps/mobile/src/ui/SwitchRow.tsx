import { Pressable, Switch, View } from 'react-native';
import { ListRow } from './ListRow';
import { usePalette } from './theme';

/** The row is the control. `inert` takes the Switch out of a browser's tab order. */
const decorativeProps = { 'aria-hidden': true, pointerEvents: 'none', inert: true } as const;

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: Props) {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
      className="active:opacity-60"
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        accessory={
          <View {...decorativeProps}>
            <Switch
              value={value}
              thumbColor={palette.white}
              trackColor={{ false: palette.secondary, true: palette.primary }}
            />
          </View>
        }
      />
    </Pressable>
  );
}
