import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { formatAppointmentTime, formatCountdown, isUpcoming } from '@/domain/appointments';
import type { Appointment } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { HeroCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function AppointmentHeroCard({
  appointment,
  children,
}: PropsWithChildren<{ appointment: Appointment }>) {
  const today = useAppSelector(selectToday);
  return (
    <HeroCard>
      <View accessible className="gap-1">
        <Text variant="label" color="white-soft">
          {isUpcoming(appointment, today) ? formatCountdown(appointment, today) : 'Past visit'}
        </Text>
        <Text variant="title" color="white">
          {appointment.doctorLabel}
        </Text>
        <Text color="white-soft">{formatAppointmentTime(appointment)}</Text>
      </View>
      {children}
    </HeroCard>
  );
}
