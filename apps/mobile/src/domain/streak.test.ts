import { calculateStreakDays, getNextMilestoneDays } from './streak';

test('there is no streak without a flare', () => {
  expect(calculateStreakDays([], '2027-01-09')).toBeNull();
});

test.each([null, '2027-01-09', '2027-01-12'])(
  'the streak is 0 while a flare has endDate %s',
  (endDate) => {
    expect(calculateStreakDays([{ startDate: '2027-01-02', endDate }], '2027-01-09')).toBe(0);
  },
);

test('the streak runs from the latest end, not from the latest start', () => {
  const flares = [
    { startDate: '2026-12-10', endDate: '2026-12-12' },
    { startDate: '2026-12-01', endDate: '2026-12-31' },
  ];

  expect(calculateStreakDays(flares, '2027-01-09')).toBe(9);
});

test('the streak counts whole days across a clock change', () => {
  expect(
    calculateStreakDays([{ startDate: '2026-03-01', endDate: '2026-03-01' }], '2026-04-10'),
  ).toBe(40);
});

test.each([
  [0, 7],
  [7, 30],
  [74, 90],
  [180, 365],
  [365, 730],
])('the milestone after %i days is %i', (streakDays, expected) => {
  expect(getNextMilestoneDays(streakDays)).toBe(expected);
});
