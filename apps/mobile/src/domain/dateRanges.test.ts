import { getMonthsEndingOn, intersectRanges, mergeRanges, splitRange } from './dateRanges';

const createRange = (startDate: string, endDate: string) => ({ startDate, endDate });

test('twelve months that end today start the day after the same date last year', () => {
  expect(getMonthsEndingOn('2027-01-15', 12).startDate).toBe('2026-01-16');
});

test('ranges that share one date intersect on that date', () => {
  expect(
    intersectRanges(
      createRange('2026-03-01', '2026-03-05'),
      createRange('2026-03-05', '2026-03-09'),
    ),
  ).toEqual(createRange('2026-03-05', '2026-03-05'));
});

test('adjacent ranges do not intersect', () => {
  expect(
    intersectRanges(
      createRange('2026-03-01', '2026-03-04'),
      createRange('2026-03-05', '2026-03-09'),
    ),
  ).toBeNull();
});

test('a range inside another merges into the outer one', () => {
  const outerRange = createRange('2026-03-01', '2026-03-20');

  expect(mergeRanges([createRange('2026-03-05', '2026-03-06'), outerRange])).toEqual([outerRange]);
});

test('splitting by month keeps partial months and the leap day', () => {
  expect(splitRange(createRange('2028-01-30', '2028-03-02'), 'month')).toEqual([
    createRange('2028-01-30', '2028-01-31'),
    createRange('2028-02-01', '2028-02-29'),
    createRange('2028-03-01', '2028-03-02'),
  ]);
});
