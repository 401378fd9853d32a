import { formatDateWithYear } from '@/domain/dateRanges';
import type { MedicationChange } from '@/domain/medicationChanges';
import { Text } from '@/ui/Text';

export function MedicationChangeList({ changes }: { changes: readonly MedicationChange[] }) {
  return changes.map(({ date, description }, index) => (
    <Text key={index} variant="caption">
      <Text variant="caption" color="info">{`${formatDateWithYear(date)} · `}</Text>
      {description}
    </Text>
  ));
}
