import { Switch } from 'react-native';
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
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          aria-label={title}
          hitSlop={12}
          value={value}
          onValueChange={onChange}
          thumbColor={palette.white}
          trackColor={{ false: palette.secondary, true: palette.primary }}
        />
      }
    />
  );
}
