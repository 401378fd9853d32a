import { convertRangeToSpan } from './dateRanges';
import { addDays, MS_PER_DAY } from './dates';
import { getGraphOverlays, layOutChangeMarkers, layOutFlareBands } from './graphOverlays';

const TODAY = '2027-01-15';
const span = convertRangeToSpan({ startDate: '2027-01-01', endDate: TODAY });
const createScale = (dayWidth: number) => (timeMs: number) =>
  (dayWidth * (timeMs - span.startMs)) / MS_PER_DAY;
const createChanges = (...dates: string[]) => dates.map((date) => ({ date, description: '' }));

test('only the medicine changes within the span are overlays', () => {
  const changes = createChanges('2026-12-31', '2027-01-01', TODAY, '2027-01-16');

  expect(getGraphOverlays([], changes, span, TODAY).medicationChanges).toEqual(
    createChanges('2027-01-01', TODAY),
  );
});

test('a band covers the whole of a flare’s first and last day', () => {
  const bands = layOutFlareBands(
    [{ startDate: '2027-01-03', endDate: '2027-01-05' }],
    createScale(10),
  );

  expect(bands).toEqual([{ x: 20, width: 30 }]);
});

test('a one-day flare stays visible on a long axis', () => {
  const bands = layOutFlareBands([{ startDate: TODAY, endDate: TODAY }], createScale(0.1));

  expect(bands).toMatchObject([{ width: 2 }]);
});

test('changes that would overlap share a marker', () => {
  const changes = createChanges('2027-01-01', '2027-01-02', '2027-01-10');

  expect(layOutChangeMarkers(changes, createScale(10), 15)).toEqual([
    { x: 0, firstIndex: 0, changes: changes.slice(0, 2) },
    { x: 90, firstIndex: 2, changes: changes.slice(2) },
  ]);
});

test('many short flares do not merge into one band', () => {
  const ranges = Array.from({ length: 200 }, (_, index) => {
    const date = addDays('2027-01-01', index * 18);
    return { startDate: date, endDate: date };
  });

  const [first, second] = layOutFlareBands(ranges, createScale(0.08));

  expect(first.x + first.width).toBeLessThan(second.x);
});
