import { scaleLinear, type ScaleTime, scaleTime } from 'd3-scale';
import dayjs from 'dayjs';
import { downsampleReadings, findExtremes } from './readingExtremes';
import type { TimeSpan } from './readingRanges';
import type { Reading } from './records';
import { convertFromCanonical, type Unit } from './units';

const VALUE_TICK_COUNT = 4;
const TIME_TICK_SPACING = 55;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 18;
/** The value axis extends past the data by at least this share of the highest value. */
const VALUE_PADDING_RATIO = 0.03;
/** Points within one bucket of this width are reduced to their lowest and highest. */
const BUCKET_WIDTH = 3;
const MAX_SPARSE_READING_COUNT = 30;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface GraphPoint {
  x: number;
  y: number;
  reading: Reading;
}

export interface TrendGraphInput {
  /** The readings within `span`, newest first; at least one. */
  readings: readonly Reading[];
  span: TimeSpan;
  unit: Unit;
  /** In canonical units. */
  goal: number | null;
  area: PlotArea;
}

export interface TrendGraphLayout {
  /** Oldest first, downsampled to what the width can show. */
  points: GraphPoint[];
  /** The `points` attribute of an SVG polyline. */
  polyline: string;
  /** A dot on each point would hide the line. */
  isDense: boolean;
  goalY: number | null;
  valueTicks: { y: number; label: string }[];
  timeTicks: { x: number; label: string }[];
  getX: (timeMs: number) => number;
}

function chooseTimeTickFormat(ticks: Date[]): string {
  if (ticks.some((tick) => tick.getDate() !== 1)) return 'D MMM';
  if (ticks.every((tick) => tick.getMonth() === 0)) return 'YYYY';
  return dayjs(ticks[1]).diff(ticks[0], 'month') > 2 ? 'MMM ’YY' : 'MMM';
}

function layOutTimeTicks(
  timeScale: ScaleTime<number, number>,
  width: number,
): TrendGraphLayout['timeTicks'] {
  const endMs = Number(timeScale.domain()[1]);
  // d3 can also return the span's excluded end and, on a span of a few days, ticks between midnights.
  const dates = timeScale
    .ticks(Math.max(2, Math.round(width / TIME_TICK_SPACING)))
    .filter((date) => date.getHours() === 0 && date.getTime() < endMs);
  const format = chooseTimeTickFormat(dates);
  const ticks: TrendGraphLayout['timeTicks'] = [];
  // d3 treats the count as a hint, so a label that would touch the previous one is dropped.
  let minX = -Infinity;
  for (const date of dates) {
    const tick = { x: timeScale(date), label: dayjs(date).format(format) };
    if (tick.x < minX) continue;
    ticks.push(tick);
    minX = tick.x + format.length * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  }
  return ticks;
}

/** Lays out readings on a true time axis and a value axis fitted to the data and the goal. */
export function layOutTrendGraph({
  readings,
  span,
  unit,
  goal,
  area,
}: TrendGraphInput): TrendGraphLayout {
  const bucketMs = ((span.endMs - span.startMs) * BUCKET_WIDTH) / (area.right - area.left);
  const plottedReadings = downsampleReadings(readings, span.startMs, Math.max(1, bucketMs));
  const extremes = findExtremes(plottedReadings);
  const lowest = Math.min(extremes.lowest, goal ?? Infinity);
  const highest = Math.max(extremes.highest, goal ?? 0);
  const padding = highest * VALUE_PADDING_RATIO;
  const valueDomain = [lowest - padding, highest + padding].map((value) =>
    convertFromCanonical(value, unit),
  );
  const valueScale = scaleLinear(valueDomain, [area.bottom, area.top]).nice(VALUE_TICK_COUNT);
  const timeScale = scaleTime([span.startMs, span.endMs], [area.left, area.right]).clamp(true);
  const formatValueTick = valueScale.tickFormat(VALUE_TICK_COUNT, 'f');
  const getY = (canonicalValue: number) => valueScale(convertFromCanonical(canonicalValue, unit));

  const points = plottedReadings.reverse().map((reading) => ({
    x: timeScale(Date.parse(reading.measuredAt)),
    y: getY(reading.value),
    reading,
  }));

  return {
    points,
    polyline: points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    isDense: readings.length > MAX_SPARSE_READING_COUNT,
    goalY: goal === null ? null : getY(goal),
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map((tick) => ({ y: valueScale(tick), label: formatValueTick(tick) })),
    timeTicks: layOutTimeTicks(timeScale, area.right - area.left),
    getX: timeScale,
  };
}

export function findNearestPoint<Point extends { x: number }>(
  points: readonly Point[],
  x: number,
): Point {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
