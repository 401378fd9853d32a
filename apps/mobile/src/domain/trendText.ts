import { formatDate } from './dateFormats';
import { countRangeDays } from './dateRanges';
import { type CalendarDate, getLocalDate } from './dates';
import type { GraphOverlays } from './graphOverlays';
import { findExtremes } from './readingExtremes';
import type { Reading } from './records';
import { formatCount } from './text';
import { formatMeasurement, formatValue, type Unit, units } from './units';

/** Returns "Down 3.0 since 9 Jul", or null for fewer than two readings. `readings` is newest first. */
export function describeChange(
  readings: readonly Reading[],
  unit: Unit,
  today: CalendarDate,
): string | null {
  const newest = readings[0];
  const oldest = readings[readings.length - 1];
  if (!newest || !oldest || newest === oldest) return null;
  // The difference of the displayed values, so that it agrees with the list.
  const difference =
    Number(formatValue(newest.value, unit)) - Number(formatValue(oldest.value, unit));
  const since = `since ${formatDate(getLocalDate(oldest.measuredAt), today)}`;
  if (difference === 0) return `No change ${since}`;
  return `${difference < 0 ? 'Down' : 'Up'} ${Math.abs(difference).toFixed(units[unit].decimalCount)} ${since}`;
}

/** Returns a graph's text alternative. `readings` is newest first. */
export function describeTrend(
  readings: readonly Reading[],
  unit: Unit,
  goal: number | null,
): string {
  const [newest] = readings;
  if (!newest) return 'Graph with no readings.';
  const { lowest, highest } = findExtremes(readings);
  return [
    `Graph of ${formatCount(readings.length, 'reading')}.`,
    `Latest ${formatMeasurement(newest.value, unit)}, lowest ${formatValue(lowest, unit)}, highest ${formatValue(highest, unit)}.`,
    ...(goal === null ? [] : [`Goal ${formatValue(goal, unit)}.`]),
  ].join(' ');
}

/** Returns one sentence for each kind of overlay that the graph shows. */
export function describeOverlays({ flareRanges, medicationChanges }: GraphOverlays): string[] {
  return [
    { count: countRangeDays(flareRanges), noun: 'flare day' },
    { count: medicationChanges.length, noun: 'medicine change' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => `${formatCount(count, noun)}.`);
}
