import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { getSeverityLevel, MAX_SEVERITY } from '@/domain/flares';
import { capitalizeText } from '@/domain/text';
import { Card, SectionLabel } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { SeveritySlider } from './SeveritySlider';
import type { FlareFieldProps } from './types';

export function SeverityField({ control }: FlareFieldProps) {
  const { field } = useController({ control, name: 'severity' });
  const severity = field.value;

  function changeSeverity(requestedSeverity: number): void {
    const nextSeverity = Math.min(MAX_SEVERITY, Math.max(0, requestedSeverity));
    if (nextSeverity === severity) return;
    playSelectionHaptic();
    field.onChange(nextSeverity);
  }

  return (
    <Card>
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-gap">
        <SectionLabel>How bad is it?</SectionLabel>
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="value">{severity}</Text>
          <Text variant="rowStrong">{capitalizeText(getSeverityLevel(severity))}</Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="tinted"
          icon={Minus}
          label="Lower severity"
          isDisabled={severity === 0}
          onPress={() => changeSeverity(severity - 1)}
        />
        <SeveritySlider value={severity} onChange={changeSeverity} />
        <IconButton
          variant="tinted"
          icon={Plus}
          label="Raise severity"
          isDisabled={severity === MAX_SEVERITY}
          onPress={() => changeSeverity(severity + 1)}
        />
      </View>
    </Card>
  );
}
