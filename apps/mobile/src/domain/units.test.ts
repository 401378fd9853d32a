import { convertToCanonical, formatValue, isAtGoal, unitsByReadingType } from './units';

test.each([
  [360, 'umol', 6.0525],
  [0.36, 'mmol', 6.0525],
  [220.462, 'lb', 100],
] as const)('%d %s is %d in the canonical unit', (value, unit, expected) => {
  expect(convertToCanonical(value, unit)).toBeCloseTo(expected, 3);
});

test.each([
  [6.0525, 'mgdl', '6.1'],
  [6.05, 'mgdl', '6.1'],
  [6, 'umol', '356.9'],
  [6, 'mmol', '0.36'],
  [80, 'lb', '176.4'],
] as const)('canonical %d displays in %s as %s', (value, unit, expected) => {
  expect(formatValue(value, unit)).toBe(expected);
});

test.each(unitsByReadingType.uric)(
  'a reading typed equal to the displayed goal is at goal in %s',
  (unit) => {
    const goals = Array.from({ length: 801 }, (_, index) => 2 + index / 100);

    const missedGoals = goals.filter(
      (goal) => !isAtGoal(convertToCanonical(Number(formatValue(goal, unit)), unit), goal, unit),
    );

    expect(missedGoals).toEqual([]);
  },
);

test('a reading just above the goal is not at goal', () => {
  expect(isAtGoal(6.01, 6, 'mgdl')).toBe(false);
});
