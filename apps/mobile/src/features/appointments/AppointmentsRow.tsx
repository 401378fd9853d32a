import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { formatDateTime } from '@/domain/dateFormats';
import { PremiumBadge } from '@/features/premium/PremiumBadge';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { selectUpcomingAppointments } from '@/store/visitSelectors';
import { ListRow } from '@/ui/ListRow';

export function AppointmentsRow() {
  const [next] = useAppSelector(selectUpcomingAppointments);
  const today = useAppSelector(selectToday);
  return (
    <ListRow
      icon={CalendarDays}
      title="Appointments"
      subtitle={
        next
          ? `${formatDateTime(next.date, today)} · ${next.doctorLabel}`
          : 'Get ready for your doctor'
      }
      accessory={<PremiumBadge isIconOnly />}
      onPress={() => router.navigate('/appointments')}
    />
  );
}
