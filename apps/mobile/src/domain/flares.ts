import { formatDate, formatDateRange } from './dateFormats';
import { type CalendarDate, countDaysBetween } from './dates';
import type { Flare } from './records';
import { formatCount } from './text';

export const MAX_SEVERITY = 10;

export type SeverityLevel = 'none' | 'mild' | 'moderate' | 'severe';

export type FlareDates = Pick<Flare, 'startDate' | 'endDate'>;

export function getSeverityLevel(severity: number): SeverityLevel {
  if (severity === 0) return 'none';
  if (severity <= 3) return 'mild';
  return severity <= 6 ? 'moderate' : 'severe';
}

export function isFlareActive({ endDate }: FlareDates, today: CalendarDate): boolean {
  return endDate === null || endDate >= today;
}

/** Returns the last day that the flare has lasted so far. */
export function getLastFlareDate(
  { startDate, endDate }: FlareDates,
  today: CalendarDate,
): CalendarDate {
  if (endDate !== null && endDate < today) return endDate;
  // A flare logged in a time zone further east can start after `today`.
  return startDate > today ? startDate : today;
}

/** Returns the flare's length so far, counting its first and last day. */
export function calculateDurationDays(flare: FlareDates, today: CalendarDate): number {
  return countDaysBetween(flare.startDate, getLastFlareDate(flare, today)) + 1;
}

export function formatFlareDates(flare: FlareDates, today: CalendarDate): string {
  const { startDate, endDate } = flare;
  if (endDate !== null && endDate < today) {
    return `${formatDateRange(startDate, endDate)} · ${formatCount(calculateDurationDays(flare, today), 'day')}`;
  }
  return `Since ${formatDate(startDate, today)} · ${formatActiveFlareEnd(flare, today)}`;
}

export function formatActiveFlareEnd({ endDate }: FlareDates, today: CalendarDate): string {
  if (endDate === null) return 'Still going';
  return endDate === today ? 'Ends today' : `Ends ${formatDate(endDate, today)}`;
}
