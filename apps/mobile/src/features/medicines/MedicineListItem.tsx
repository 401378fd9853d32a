import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pill from 'lucide-react-native/icons/pill';
import { formatMedicationDates, getMedicationStatus } from '@/domain/medications';
import type { Medication } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { RejectedBadge } from '@/features/syncStatus/RejectedNotice';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';

export function MedicineListItem({ medication }: { medication: Medication }) {
  const today = useAppSelector(selectToday);
  const { id, name, dose } = medication;
  const isCurrent = getMedicationStatus(medication, today) === 'current';
  const datesText = formatMedicationDates(medication, today);
  return (
    <>
      <ListRow
        icon={isCurrent ? Pill : undefined}
        title={capitalizeText(name)}
        subtitle={dose ? `${dose}\n${datesText}` : datesText}
        accessory={<RejectedBadge reference={{ recordType: 'medication', id }} />}
        onPress={() => router.navigate(`/medicine-editor?id=${id}`)}
      />
      {isCurrent && (
        <Button
          className="mb-2"
          variant="secondary"
          size="small"
          icon={ArrowUpDown}
          label="Change dose"
          accessibilityLabel={`Change dose of ${name}`}
          onPress={() => router.navigate(`/dose-editor?id=${id}`)}
        />
      )}
    </>
  );
}
