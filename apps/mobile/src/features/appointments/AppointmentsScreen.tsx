import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { formatAppointmentTime, isUpcoming } from '@/domain/appointments';
import type { Appointment } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { RejectedBadge } from '@/features/syncStatus/RejectedNotice';
import { SyncStatusLine } from '@/features/syncStatus/SyncStatusLine';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { selectAppointments, selectUpcomingAppointments } from '@/store/visitSelectors';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SectionListScreen } from '@/ui/SectionListScreen';
import { Text } from '@/ui/Text';
import { AppointmentHeroCard } from './AppointmentHeroCard';

const openEditor = () => router.navigate('/appointment-editor');
const openSummary = () => router.navigate('/summary');
const openAppointment = ({ id }: Appointment) => router.navigate(`/appointment/${id}`);

function NextAppointmentCard({ appointment }: { appointment: Appointment }) {
  const questionCount = appointment.questions.length;
  return (
    <AppointmentHeroCard appointment={appointment}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-gap gap-y-1">
        <Text variant="caption" color="white-soft">
          {questionCount > 0
            ? `${formatCount(questionCount, 'question')} to ask`
            : 'No questions yet'}
        </Text>
        <RejectedBadge reference={{ recordType: 'appointment', id: appointment.id }} />
        <Button
          variant="onHero"
          size="small"
          label="Open"
          accessibilityLabel="Open next appointment"
          onPress={() => openAppointment(appointment)}
        />
      </View>
    </AppointmentHeroCard>
  );
}

export function AppointmentsScreen() {
  const appointments = useAppSelector(selectAppointments);
  const [next, ...laterAppointments] = useAppSelector(selectUpcomingAppointments);
  const today = useAppSelector(selectToday);

  if (appointments.length === 0) {
    return (
      <Screen header={<Header title="Appointments" />}>
        <EmptyState
          icon={CalendarDays}
          title="No appointments yet"
          message="Add your next visit, gather your questions, and bring a summary for your doctor."
        >
          <Button icon={Plus} label="Add appointment" onPress={openEditor} />
          <Button variant="plain" size="medium" label="Just make a summary" onPress={openSummary} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <SectionListScreen
      header={
        <Header
          title="Appointments"
          action={
            <IconButton variant="tinted" icon={Plus} label="Add appointment" onPress={openEditor} />
          }
        />
      }
      ListHeaderComponent={
        <View className="gap-gap">
          {next && <NextAppointmentCard appointment={next} />}
          <RowGroup>
            <ListRow
              icon={FileText}
              title="Summary for your doctor"
              subtitle="A PDF, ready to email"
              onPress={openSummary}
            />
          </RowGroup>
          <SyncStatusLine />
        </View>
      }
      sections={[
        { title: 'Also coming up', items: laterAppointments },
        {
          title: 'Past',
          items: appointments.filter((appointment) => !isUpcoming(appointment, today)),
        },
      ]}
      renderItem={(appointment) => (
        <ListRow
          icon={isUpcoming(appointment, today) ? CalendarDays : CalendarCheck}
          title={appointment.doctorLabel}
          subtitle={formatAppointmentTime(appointment)}
          accessory={
            <RejectedBadge reference={{ recordType: 'appointment', id: appointment.id }} />
          }
          onPress={() => openAppointment(appointment)}
        />
      )}
    />
  );
}
