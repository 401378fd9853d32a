import { calculateDurationDays, formatFlareDates, getSeverityLevel, isFlareActive } from './flares';

const today = '2027-01-09';

test.each([
  [0, 'none'],
  [1, 'mild'],
  [3, 'mild'],
  [4, 'moderate'],
  [6, 'moderate'],
  [7, 'severe'],
  [10, 'severe'],
])('severity %i is %s', (severity, expected) => {
  expect(getSeverityLevel(severity)).toBe(expected);
});

test.each([
  [null, true],
  ['2027-01-10', true],
  [today, true],
  ['2027-01-08', false],
])('a flare with endDate %s is active: %s', (endDate, expected) => {
  expect(isFlareActive({ startDate: '2027-01-01', endDate }, today)).toBe(expected);
});

test('a flare that starts tomorrow, in another time zone, is on day 1', () => {
  expect(calculateDurationDays({ startDate: '2027-01-10', endDate: null }, today)).toBe(1);
});

test.each([
  ['2026-10-23', '2026-10-26', '23–26 Oct · 4 days'],
  ['2026-10-23', '2026-10-23', '23 Oct · 1 day'],
  ['2026-09-30', '2026-10-02', '30 Sep – 2 Oct · 3 days'],
  ['2026-12-31', '2027-01-02', '31 Dec – 2 Jan 2027 · 3 days'],
  ['2027-01-07', today, 'Since 7 Jan · Ends today'],
  ['2027-01-07', null, 'Since 7 Jan · Still going'],
])('a flare from %s to %s reads "%s"', (startDate, endDate, expected) => {
  expect(formatFlareDates({ startDate, endDate }, today)).toBe(expected);
});
