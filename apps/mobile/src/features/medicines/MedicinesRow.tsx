import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import { formatMedication } from '@/domain/medications';
import type { Medication } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentMedications } from '@/store/visitSelectors';
import { ListRow } from '@/ui/ListRow';

function describeMedications([first, ...others]: Medication[]): string {
  if (!first) return 'What you take, and dose changes';
  if (others.length === 0) return formatMedication(first);
  return `${capitalizeText(first.name)} and ${others.length} more`;
}

export function MedicinesRow() {
  const medications = useAppSelector(selectCurrentMedications);
  return (
    <ListRow
      icon={Pill}
      title="Medicines"
      subtitle={describeMedications(medications)}
      onPress={() => router.navigate('/medicines')}
    />
  );
}
