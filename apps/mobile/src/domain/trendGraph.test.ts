import { createReadingData, createRecord } from '@/testing/factories';
import { convertRangeToSpan } from './dateRanges';
import type { Reading } from './records';
import { layOutTrendGraph, type TrendGraphInput } from './trendGraph';

const span = convertRangeToSpan({ startDate: '2026-01-16', endDate: '2027-01-15' });
const area = { left: 0, right: 200, top: 0, bottom: 100 };

/** `spanFraction` is 0 at the start of the span and 1 at its end. */
function createReading(spanFraction: number, value = 6) {
  const timeMs = span.startMs + spanFraction * (span.endMs - span.startMs);
  return createRecord(createReadingData({ value, measuredAt: new Date(timeMs).toISOString() }));
}

function layOutGraph(overrides: Partial<TrendGraphInput> = {}) {
  return layOutTrendGraph({
    readings: [createReading(0.5)],
    span,
    unit: 'mgdl',
    goal: null,
    area,
    ...overrides,
  });
}

test('points are spaced by time, not by their order', () => {
  const { points } = layOutGraph({
    readings: [1, 0.25, 0].map((fraction) => createReading(fraction)),
  });

  expect(points.map(({ x }) => x)).toEqual([0, 50, 200]);
});

test('the value axis includes a goal that is far below every reading', () => {
  expect(layOutGraph({ goal: 2 }).goalY).toBeLessThan(area.bottom);
});

test('downsampling keeps a single peak among 3,000 readings', () => {
  const readings = Array.from({ length: 3000 }, (_, index) =>
    createReading(1 - index / 3000, index === 1234 ? 12 : 6),
  );

  const { points } = layOutGraph({ readings });

  expect(points.length).toBeLessThan(area.right);
  expect(points.map(({ reading }) => reading.value)).toContain(12);
});

describe('downsampling 3,000 scattered readings', () => {
  const readings = Array.from({ length: 3000 }, (_, index) =>
    createReading(1 - (index + 0.5) / 3000, 6 + Math.sin(index ** 2)),
  );
  const { points, getX } = layOutGraph({ readings });

  function getBucketExtremes(bucketReadings: Reading[]) {
    const extremes: [number, number][] = [];
    for (const { measuredAt, value } of bucketReadings) {
      const index = Math.floor(getX(Date.parse(measuredAt)) / 3);
      const [lowest, highest] = extremes[index] ?? [value, value];
      extremes[index] = [Math.min(lowest, value), Math.max(highest, value)];
    }
    return extremes;
  }

  test('keeps the lowest and highest value of every three points of width', () => {
    expect(getBucketExtremes(points.map(({ reading }) => reading))).toEqual(
      getBucketExtremes(readings),
    );
  });

  test('keeps the first and the last reading', () => {
    expect([points[0].reading, points.at(-1)!.reading]).toEqual([readings.at(-1), readings[0]]);
  });

  test('keeps the order of time', () => {
    const positions = points.map(({ x }) => x);

    expect(positions).toEqual([...positions].sort((left, right) => left - right));
  });
});

test('readings of one instant are laid out on a span of no length', () => {
  const readings = [createReading(0, 5), createReading(0, 7)];

  const { points } = layOutGraph({ readings, span: { ...span, endMs: span.startMs } });

  expect(points.map(({ reading }) => reading.value)).toEqual([7, 5]);
});

test('a narrow graph drops the time labels that would touch', () => {
  expect(layOutGraph().timeTicks.map(({ label }) => label)).toEqual(['Apr ’26', 'Oct ’26']);
});
