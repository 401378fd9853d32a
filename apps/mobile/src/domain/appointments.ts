import { formatFullDate, formatTime } from './dateFormats';
import { type CalendarDate, countDaysBetween, getLocalDate } from './dates';
import type { Appointment } from './records';

type AppointmentDate = Pick<Appointment, 'date'>;

/** An appointment stays upcoming for its whole day, because visits run late. */
export function isUpcoming({ date }: AppointmentDate, today: CalendarDate): boolean {
  return getLocalDate(date) >= today;
}

/** Returns "Today", "Tomorrow" or "In 12 days" for an upcoming appointment. */
export function formatCountdown({ date }: AppointmentDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, getLocalDate(date));
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** Returns "Wed 20 Jan 2027, 10:00 AM". */
export function formatAppointmentTime({ date }: AppointmentDate): string {
  return `${formatFullDate(getLocalDate(date))}, ${formatTime(date)}`;
}

/** Returns the date of the last visit before both `appointment` and today. `appointments` is newest first. */
export function findPreviousVisitDate(
  appointments: readonly AppointmentDate[],
  appointment: AppointmentDate | undefined,
  today: CalendarDate,
): CalendarDate | undefined {
  const appointmentDate = appointment ? getLocalDate(appointment.date) : today;
  return appointments
    .map(({ date }) => getLocalDate(date))
    .find((date) => date < today && date < appointmentDate);
}
