import { type DateRange, getMonthsEndingOn } from '../dateRanges';
import type { CalendarDate } from '../dates';

export interface PeriodPreset {
  label: string;
  range: DateRange;
}

function createMonthsPreset(monthCount: number, today: CalendarDate): PeriodPreset {
  return { label: `${monthCount} months`, range: getMonthsEndingOn(today, monthCount) };
}

/** Returns the presets, and the one that a summary opens on. */
export function listPeriodPresets(
  previousVisitDate: CalendarDate | undefined,
  today: CalendarDate,
): { presets: PeriodPreset[]; defaultPreset: PeriodPreset } {
  const presets = [3, 6, 12].map((monthCount) => createMonthsPreset(monthCount, today));
  if (previousVisitDate === undefined)
    return { presets, defaultPreset: createMonthsPreset(12, today) };
  const sinceVisit = {
    label: 'Since last appointment',
    range: { startDate: previousVisitDate, endDate: today },
  };
  return { presets: [sinceVisit, ...presets], defaultPreset: sinceVisit };
}

/** Moves one end of `range`. If it passes the other end, that end moves with it. */
export function moveRangeEnd(
  range: DateRange,
  end: keyof DateRange,
  date: CalendarDate,
): DateRange {
  const movedRange = { ...range, [end]: date };
  return movedRange.startDate <= movedRange.endDate
    ? movedRange
    : { startDate: date, endDate: date };
}
