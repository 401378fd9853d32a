import dayjs, { type ConfigType } from 'dayjs';

/** A date without a time or zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** The server rejects earlier dates. */
export const MIN_DATE: CalendarDate = '1900-01-02';

/** Returns the calendar date of `instant` in the phone's time zone. */
export function getLocalDate(instant: ConfigType): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/**
 * Returns local midnight of the date `dayOffset` days after `date`. `new Date(date)` would return
 * midnight UTC, and dayjs is too slow for a graph that converts every flare's dates.
 */
export function getLocalMidnight(date: CalendarDate, dayOffset = 0): Date {
  const day = Number(date.slice(8)) + dayOffset;
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, day);
}

/** Returns the time of `instant` in the phone's time zone, as `HH:mm`. */
export function getLocalTime(instant: ConfigType): string {
  return dayjs(instant).format('HH:mm');
}

export function combineDateAndTime(date: CalendarDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate();
}

/** Returns an instant whose local time is `time`. On today's date a clock change could skip it. */
export function getInstantOfTime(time: string): Date {
  return combineDateAndTime('2020-01-15', time);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getLocalDate(dayjs(date).add(monthCount, 'month'));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // Date.parse reads both dates as UTC, in which every day has 24 hours.
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
