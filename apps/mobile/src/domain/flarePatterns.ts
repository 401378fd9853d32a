import {
  countRangeDays,
  type DateRange,
  intersectRanges,
  mergeRanges,
  splitRange,
} from './dateRanges';
import type { CalendarDate } from './dates';
import { calculateDurationDays, type FlareDates, getLastFlareDate, isFlareActive } from './flares';
import type { Flare } from './records';
import { formatCount } from './text';

export interface FlareTotals {
  /** Flares with at least one day in the range. */
  flareCount: number;
  /** Days in the range with at least one flare. */
  dayCount: number;
}

export interface Frequency<Value> {
  value: Value;
  count: number;
}

function clipFlare(flare: FlareDates, range: DateRange, today: CalendarDate): DateRange | null {
  const endDate = getLastFlareDate(flare, today);
  return intersectRanges({ startDate: flare.startDate, endDate }, range);
}

export function filterFlaresByRange<Item extends FlareDates>(
  flares: readonly Item[],
  range: DateRange,
  today: CalendarDate,
): Item[] {
  return flares.filter((flare) => clipFlare(flare, range, today) !== null);
}

/** Returns the flare days within `range` as disjoint ranges, oldest first. */
export function listFlareRanges(
  flares: readonly FlareDates[],
  range: DateRange,
  today: CalendarDate,
): DateRange[] {
  return mergeRanges(flares.flatMap((flare) => clipFlare(flare, range, today) ?? []));
}

export function calculateFlareTotals(
  flares: readonly FlareDates[],
  range: DateRange,
  today: CalendarDate,
): FlareTotals {
  const flaresInRange = filterFlaresByRange(flares, range, today);
  return {
    flareCount: flaresInRange.length,
    dayCount: countRangeDays(listFlareRanges(flaresInRange, range, today)),
  };
}

/** Returns "4 flares · 26 days". */
export function formatFlareTotals({ flareCount, dayCount }: FlareTotals): string {
  if (flareCount === 0) return 'No flares logged';
  return `${formatCount(flareCount, 'flare')} · ${formatCount(dayCount, 'day')}`;
}

/** Returns the totals of each calendar month or year of `range`, oldest first. */
export function groupFlareTotals(
  flares: readonly FlareDates[],
  range: DateRange,
  calendarUnit: 'month' | 'year',
  today: CalendarDate,
): (FlareTotals & DateRange)[] {
  const flaresInRange = filterFlaresByRange(flares, range, today);
  return splitRange(range, calendarUnit).map((part) => ({
    ...part,
    ...calculateFlareTotals(flaresInRange, part, today),
  }));
}

function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns medians. A flare that is still active has no final length, so it adds only its severity. */
export function calculateTypicalFlare(
  flares: readonly (FlareDates & Pick<Flare, 'severity'>)[],
  today: CalendarDate,
): { durationDays: number | null; severity: number | null } {
  const endedFlares = flares.filter((flare) => !isFlareActive(flare, today));
  return {
    durationDays: calculateMedian(endedFlares.map((flare) => calculateDurationDays(flare, today))),
    severity: calculateMedian(flares.map((flare) => flare.severity)),
  };
}

/** Returns how many of `lists` hold each value, most frequent first. */
export function countFrequencies<Value>(lists: readonly (readonly Value[])[]): Frequency<Value>[] {
  const counts = new Map<Value, number>();
  for (const value of lists.flatMap((list) => [...new Set(list)])) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((left, right) => right.count - left.count);
}
