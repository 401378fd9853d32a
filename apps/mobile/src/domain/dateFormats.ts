import dayjs from 'dayjs';
import type { DateRange } from './dateRanges';
import { type CalendarDate, getLocalDate } from './dates';

/** Returns "4 Jan", with the year added when it differs from that of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return dayjs(date).format(date.startsWith(today.slice(0, 4)) ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Mon 4 Jan 2027". */
export function formatFullDate(date: CalendarDate): string {
  return dayjs(date).format('ddd D MMM YYYY');
}

export function formatTime(instant: string | Date): string {
  return dayjs(instant).format('h:mm A');
}

export function formatDateTime(instant: string, today: CalendarDate): string {
  return `${formatDate(getLocalDate(instant), today)}, ${formatTime(instant)}`;
}

/** Returns "23–26 Oct" or "30 Sep – 2 Oct". */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const start = dayjs(startDate);
  const endText = formatDate(endDate, startDate);
  if (startDate === endDate) return endText;
  return start.isSame(endDate, 'month')
    ? `${start.date()}–${endText}`
    : `${start.format('D MMM')} – ${endText}`;
}

/** Returns "4 Jan 2027". */
export function formatDateWithYear(date: CalendarDate): string {
  return dayjs(date).format('D MMM YYYY');
}

/** Returns "30 Sep – 2 Oct 2026" or "30 Sep 2026 – 4 Jan 2027". */
export function formatRangeWithYear({ startDate, endDate }: DateRange): string {
  const endText = formatDateWithYear(endDate);
  return startDate === endDate ? endText : `${formatDate(startDate, endDate)} – ${endText}`;
}
