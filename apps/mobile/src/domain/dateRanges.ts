import dayjs from 'dayjs';
import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  getLocalDate,
  getLocalMidnight,
} from './dates';
import type { TimeSpan } from './readingRanges';

/** Consecutive calendar dates, including both ends. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function getMonthsEndingOn(endDate: CalendarDate, monthCount: number): DateRange {
  return { startDate: addDays(addMonths(endDate, -monthCount), 1), endDate };
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function countRangeDays(ranges: readonly DateRange[]): number {
  return ranges.reduce(
    (sum, { startDate, endDate }) => sum + countDaysBetween(startDate, endDate) + 1,
    0,
  );
}

/** Returns the dates that both ranges hold, or null if there are none. */
export function intersectRanges(left: DateRange, right: DateRange): DateRange | null {
  const startDate = left.startDate > right.startDate ? left.startDate : right.startDate;
  const endDate = left.endDate < right.endDate ? left.endDate : right.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** Returns the same dates as disjoint ranges, oldest first. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const range of [...ranges].sort(compareStartDates)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (!previous || range.startDate > previous.endDate) mergedRanges.push({ ...range });
    else if (range.endDate > previous.endDate) previous.endDate = range.endDate;
  }
  return mergedRanges;
}

/** Splits `range` at the start of each calendar month or year. */
export function splitRange(range: DateRange, calendarUnit: 'month' | 'year'): DateRange[] {
  const parts: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const unitEndDate = getLocalDate(dayjs(startDate).endOf(calendarUnit));
    parts.push({ startDate, endDate: unitEndDate < range.endDate ? unitEndDate : range.endDate });
    startDate = addDays(unitEndDate, 1);
  }
  return parts;
}

export function compareStartDates(
  left: { startDate: CalendarDate },
  right: { startDate: CalendarDate },
): number {
  if (left.startDate < right.startDate) return -1;
  return left.startDate === right.startDate ? 0 : 1;
}

export function convertRangeToSpan({ startDate, endDate }: DateRange): TimeSpan {
  return {
    startMs: getLocalMidnight(startDate).getTime(),
    endMs: getLocalMidnight(endDate, 1).getTime(),
  };
}
