import {
  addDays,
  combineDateAndTime,
  countDaysBetween,
  getLocalDate,
  getLocalMidnight,
} from './dates';

// Clocks change on these dates in Los Angeles and Auckland, the zones in which domain tests run.
const clockChanges = [
  ['2026-03-08', '2026-03-09'],
  ['2026-11-01', '2026-11-02'],
  ['2026-04-05', '2026-04-06'],
  ['2026-09-27', '2026-09-28'],
];

test('domain tests run at UTC−8 or UTC+13', () => {
  expect([-8, 13]).toContain(-new Date(2027, 0, 1).getTimezoneOffset() / 60);
});

test.each(['00:00', '23:59'])('local time %s belongs to its local date', (time) => {
  expect(getLocalDate(combineDateAndTime('2027-01-09', time).toISOString())).toBe('2027-01-09');
});

test('a calendar date starts at local midnight', () => {
  expect(getLocalMidnight('2027-01-09')).toEqual(new Date(2027, 0, 9));
});

test.each(clockChanges)('the day of a clock change, %s, counts as one day', (date, nextDate) => {
  expect(countDaysBetween(date, nextDate)).toBe(1);
});

test.each(clockChanges)('adding a day to %s gives %s', (date, nextDate) => {
  expect(addDays(date, 1)).toBe(nextDate);
});
