import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { capitalizeText } from '@/domain/text';
import { DeleteRecordButton } from '@/features/editor/DeleteRecordButton';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { RejectedNotice } from '@/features/syncStatus/RejectedNotice';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/recordSelectors';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { closeScreen, Header } from '@/ui/Header';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { NumberedList } from '@/ui/NumberedList';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AppointmentHeroCard } from './AppointmentHeroCard';

export function AppointmentDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const appointment = useAppSelector((state) => selectRecord(state, 'appointment', id));
  const reference = { recordType: 'appointment', id } as const;

  if (!appointment) return <NotFoundScreen noun="appointment" />;
  const { questions, medications, notes } = appointment;
  const openEditor = () => router.navigate(`/appointment-editor?id=${id}`);

  return (
    <Screen
      header={
        <Header
          title="Appointment"
          action={<IconButton variant="tinted" icon={Pencil} label="Edit" onPress={openEditor} />}
        />
      }
      footer={
        <Button
          icon={FileText}
          label="Prepare summary"
          onPress={() => router.navigate(`/summary?appointmentId=${id}`)}
        />
      }
    >
      <RejectedNotice reference={reference} />
      <AppointmentHeroCard appointment={appointment} />
      <Card title="My questions">
        <NumberedList items={questions} />
        {questions.length === 0 && (
          <Button
            variant="secondary"
            size="small"
            icon={Plus}
            label="Add questions"
            onPress={openEditor}
          />
        )}
      </Card>
      {medications.length > 0 && (
        <Card title="Medicines">
          {medications.map(({ name }, index) => (
            <View key={index} className="flex-row items-center gap-gap">
              <Icon source={Pill} size={22} />
              <Text variant="row">{capitalizeText(name)}</Text>
            </View>
          ))}
        </Card>
      )}
      {notes !== null && (
        <Card title="Notes">
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <DeleteRecordButton reference={reference} noun="appointment" onDeleted={closeScreen} />
    </Screen>
  );
}
