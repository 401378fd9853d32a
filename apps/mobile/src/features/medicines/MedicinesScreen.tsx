import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { getMedicationStatus, type MedicationStatus } from '@/domain/medications';
import { SyncStatusLine } from '@/features/syncStatus/SyncStatusLine';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { selectMedications } from '@/store/visitSelectors';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { SectionListScreen } from '@/ui/SectionListScreen';
import { Text } from '@/ui/Text';
import { MedicineListItem } from './MedicineListItem';

function openMedicineEditor(): void {
  router.navigate('/medicine-editor');
}

export function MedicinesScreen() {
  const medications = useAppSelector(selectMedications);
  const today = useAppSelector(selectToday);
  const filterByStatus = (status: MedicationStatus) =>
    medications.filter((medication) => getMedicationStatus(medication, today) === status);

  if (medications.length === 0) {
    return (
      <Screen header={<Header title="Medicines" />}>
        <EmptyState
          icon={Pill}
          title="No medicines yet"
          message="Add what you take, and each start or dose change will show on your uric acid graph."
        >
          <Button icon={Plus} label="Add medicine" onPress={openMedicineEditor} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <SectionListScreen
      header={
        <Header
          title="Medicines"
          action={
            <IconButton
              variant="tinted"
              icon={Plus}
              label="Add medicine"
              onPress={openMedicineEditor}
            />
          }
        />
      }
      sections={[
        { title: 'Taking now', items: filterByStatus('current') },
        { title: 'Starting later', items: filterByStatus('planned').reverse() },
        { title: 'Taken before', items: filterByStatus('past') },
      ]}
      renderItem={(medication) => <MedicineListItem medication={medication} />}
      ListFooterComponent={
        <View className="gap-gap px-1 pt-card">
          <Text variant="caption" color="secondary">
            This list is your own record. Evenstep doesn’t suggest doses or check how medicines mix,
            so ask your doctor or pharmacist.
          </Text>
          <SyncStatusLine />
        </View>
      }
    />
  );
}
