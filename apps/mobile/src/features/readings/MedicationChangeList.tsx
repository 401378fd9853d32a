import { View } from 'react-native';
import { formatDateWithYear } from '@/domain/dateFormats';
import type { MedicationChange } from '@/domain/medicationChanges';
import { Text } from '@/ui/Text';

export function MedicationChangeList({ changes }: { changes: readonly MedicationChange[] }) {
  if (changes.length === 0) return null;
  return (
    <View className="gap-2 border-t border-border pt-gap">
      {changes.map(({ date, description }, index) => (
        <View key={index} accessible>
          <Text
            variant="caption"
            color="info"
          >{`Medicine change · ${formatDateWithYear(date)}`}</Text>
          <Text variant="caption">{description}</Text>
        </View>
      ))}
    </View>
  );
}
