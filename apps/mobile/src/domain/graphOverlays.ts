import { convertRangeToSpan, type DateRange, isDateInRange } from './dateRanges';
import { type CalendarDate, getLocalDate, getLocalMidnight } from './dates';
import { listFlareRanges } from './flarePatterns';
import type { FlareDates } from './flares';
import type { MedicationChange } from './medicationChanges';
import type { TimeSpan } from './readingRanges';
import type { TrendGraphLayout } from './trendGraph';

/** A short flare stays visible on an axis of several years. */
const MIN_BAND_WIDTH = 2;
/** Bands are widened by at most this in total, so that many flares do not read as a constant one. */
const MAX_TOTAL_WIDENING = 60;
export const MARKER_SIZE = 10;

/** The events drawn with the uric acid line, each oldest first. */
export interface GraphOverlays {
  flareRanges: DateRange[];
  medicationChanges: MedicationChange[];
}

export interface ChangeMarker {
  x: number;
  /** The index in `medicationChanges` of the first of `changes`. */
  firstIndex: number;
  changes: MedicationChange[];
}

export const NO_OVERLAYS: GraphOverlays = { flareRanges: [], medicationChanges: [] };

export function getGraphOverlays(
  flares: readonly FlareDates[],
  medicationChanges: readonly MedicationChange[],
  span: TimeSpan,
  today: CalendarDate,
): GraphOverlays {
  const range = { startDate: getLocalDate(span.startMs), endDate: getLocalDate(span.endMs - 1) };
  return {
    flareRanges: listFlareRanges(flares, range, today),
    medicationChanges: medicationChanges.filter(({ date }) => isDateInRange(date, range)),
  };
}

export function layOutFlareBands(
  flareRanges: readonly DateRange[],
  getX: TrendGraphLayout['getX'],
): { x: number; width: number }[] {
  const minWidth = Math.min(MIN_BAND_WIDTH, MAX_TOTAL_WIDENING / flareRanges.length);
  return flareRanges.map(convertRangeToSpan).map(({ startMs, endMs }) => {
    const left = getX(startMs);
    const right = getX(endMs);
    const width = Math.max(minWidth, right - left);
    return { x: (left + right - width) / 2, width };
  });
}

/** Changes that are closer than `minSpacing` share one marker. */
export function layOutChangeMarkers(
  medicationChanges: readonly MedicationChange[],
  getX: TrendGraphLayout['getX'],
  minSpacing: number,
): ChangeMarker[] {
  const markers: ChangeMarker[] = [];
  medicationChanges.forEach((change, index) => {
    const x = getX(getLocalMidnight(change.date).getTime());
    const previous = markers[markers.length - 1];
    if (previous && x - previous.x < minSpacing) previous.changes.push(change);
    else markers.push({ x, firstIndex: index, changes: [change] });
  });
  return markers;
}

/** Returns the SVG path of a triangle whose apex is at `x`, `y`. */
export function getMarkerPath(x: number, y: number): string {
  return `M${x} ${y}l${MARKER_SIZE / 2} ${MARKER_SIZE}h-${MARKER_SIZE}z`;
}
