import { isTickCurrent, splitAdvice } from './carePlan';
import { combineDateAndTime, MS_PER_DAY } from './dates';

// An ordinary day, then the eves of the clock changes in Los Angeles and Auckland.
describe.each(['2027-01-09', '2026-03-07', '2026-10-31', '2026-04-04', '2026-09-26'])(
  'a tick made at 23:00 on %s',
  (date) => {
    const tickTime = combineDateAndTime(date, '23:00');

    test('holds until 24 hours have elapsed', () => {
      expect(isTickCurrent(tickTime.toISOString(), tickTime.getTime() + MS_PER_DAY - 1)).toBe(true);
    });

    test('resets when 24 hours have elapsed', () => {
      expect(isTickCurrent(tickTime.toISOString(), tickTime.getTime() + MS_PER_DAY)).toBe(false);
    });
  },
);

test('a tick made while the clock was a year ahead is not current', () => {
  expect(isTickCurrent('2028-01-09T12:00:00Z', Date.parse('2027-01-09T12:00:00Z'))).toBe(false);
});

test.each([
  ['Get help now. It can be serious.', 'Get help now.', 'It can be serious.'],
  ['Get help now.', 'Get help now.', ''],
  ['Get help now', 'Get help now', ''],
])('the action of "%s" is its first sentence', (advice, action, explanation) => {
  expect(splitAdvice(advice)).toEqual({ action, explanation });
});
