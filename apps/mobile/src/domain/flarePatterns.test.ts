import {
  calculateFlareTotals,
  calculateTypicalFlare,
  countFrequencies,
  groupFlareTotals,
} from './flarePatterns';

const TODAY = '2027-01-15';
const RANGE = { startDate: '2026-11-01', endDate: TODAY };

function createFlare(startDate: string, endDate: string | null, severity = 5) {
  return { startDate, endDate, severity };
}

test('overlapping flares count a day once', () => {
  const flares = [createFlare('2026-12-01', '2026-12-05'), createFlare('2026-12-04', '2026-12-07')];

  expect(calculateFlareTotals(flares, RANGE, TODAY)).toEqual({ flareCount: 2, dayCount: 7 });
});

test('a flare that crosses the start of the range counts only its days within it', () => {
  const flares = [createFlare('2026-10-28', '2026-11-02')];

  expect(calculateFlareTotals(flares, RANGE, TODAY)).toEqual({ flareCount: 1, dayCount: 2 });
});

test('a flare that ended the day before the range is not counted', () => {
  const flares = [createFlare('2026-10-28', '2026-10-31')];

  expect(calculateFlareTotals(flares, RANGE, TODAY)).toEqual({ flareCount: 0, dayCount: 0 });
});

test.each([null, '2027-01-20'])('an active flare with endDate %s counts up to today', (endDate) => {
  expect(calculateFlareTotals([createFlare('2027-01-13', endDate)], RANGE, TODAY).dayCount).toBe(3);
});

test('a flare that crosses a month boundary gives each month its own days', () => {
  const months = groupFlareTotals([createFlare('2026-12-30', '2027-01-03')], RANGE, 'month', TODAY);

  expect(months.map(({ dayCount }) => dayCount)).toEqual([0, 2, 3]);
});

test('one long flare does not distort the typical length', () => {
  const flares = [
    createFlare('2026-01-01', '2026-01-03'),
    createFlare('2026-03-01', '2026-06-30'),
    createFlare('2026-08-01', '2026-08-05'),
  ];

  expect(calculateTypicalFlare(flares, TODAY).durationDays).toBe(5);
});

test('an active flare adds to the typical severity but not the typical length', () => {
  const flares = [createFlare(TODAY, null, 9), createFlare('2026-08-01', '2026-08-05', 4)];

  expect(calculateTypicalFlare(flares, TODAY)).toEqual({ durationDays: 5, severity: 6.5 });
});

test('frequencies count a value once per list, most frequent first', () => {
  expect(countFrequencies([['seafood', 'seafood'], ['alcohol'], ['alcohol']])).toEqual([
    { value: 'alcohol', count: 2 },
    { value: 'seafood', count: 1 },
  ]);
});
