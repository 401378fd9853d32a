import { findPartitionPoint } from './binarySearch';
import { addDays, addMonths, type CalendarDate, getLocalMidnight } from './dates';
import type { Reading } from './records';

export const readingRanges = ['30days', '6months', 'all'] as const;

export type ReadingRange = (typeof readingRanges)[number];

/** A half-open interval of epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** Returns the span that the graph of `range` covers. `readings` is newest first. */
export function getRangeSpan(
  readings: readonly Reading[],
  range: ReadingRange,
  today: CalendarDate,
): TimeSpan {
  const startMs = getLocalMidnight(
    range === '6months' ? addMonths(today, -6) : addDays(today, -30),
  ).getTime();
  const endMs = getLocalMidnight(today, 1).getTime();
  const newest = readings[0];
  const oldest = readings[readings.length - 1];
  if (!newest || !oldest) return { startMs, endMs };
  return {
    startMs: range === 'all' ? Math.min(startMs, Date.parse(oldest.measuredAt)) : startMs,
    // A phone with a fast clock can store a reading dated after `today`.
    endMs: Math.max(endMs, Date.parse(newest.measuredAt) + 1),
  };
}

/** The app and the server both write `toISOString`'s format, in which text order is time order. */
export function compareNewestFirst(left: Reading, right: Reading): number {
  if (left.measuredAt < right.measuredAt) return 1;
  return left.measuredAt === right.measuredAt ? 0 : -1;
}

/** Returns the number of readings measured at or after `timeMs`. `readings` is newest first. */
export function countReadingsSince(readings: readonly Reading[], timeMs: number): number {
  const instant = new Date(Math.ceil(timeMs)).toISOString();
  return findPartitionPoint(readings, (reading) => reading.measuredAt < instant);
}

/** `readings` is newest first. */
export function filterReadingsBySpan(
  readings: readonly Reading[],
  { startMs, endMs }: TimeSpan,
): Reading[] {
  return readings.slice(countReadingsSince(readings, endMs), countReadingsSince(readings, startMs));
}

/** Returns the shortest range that holds two readings, or the only one. `readings` is newest first. */
export function chooseInitialRange(
  readings: readonly Reading[],
  today: CalendarDate,
): ReadingRange {
  const latestReadings = readings.slice(0, 2);
  const holdsLatestReadings = (range: ReadingRange) =>
    filterReadingsBySpan(latestReadings, getRangeSpan(latestReadings, range, today)).length ===
    latestReadings.length;
  return readingRanges.find(holdsLatestReadings) ?? 'all';
}
