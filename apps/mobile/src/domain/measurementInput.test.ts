import {
  formatRange,
  parseDecimal,
  parseMeasurement,
  suggestUricUnit,
  valueRanges,
} from './measurementInput';

test.each([
  ['6.1', 6.1],
  [' 6,1 ', 6.1],
  ['6.', 6],
  [',52', 0.52],
  ['0,360', 0.36],
  ['360\u00a0', 360],
])('"%s" parses as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each(['-5', '6.1.2', '1e2', '6 1', '6.1 mg', '1,000.5', '.'])(
  '"%s" is refused as not a plain number',
  (text) => {
    expect(parseDecimal(text).error).toMatch(/Enter just the number/);
  },
);

test('a comma that could separate thousands is refused with both interpretations', () => {
  expect(parseDecimal('1,100').error).toMatch('could mean 1100 or 1.100');
});

test.each([
  ['uric', 'mgdl'],
  ['uric', 'umol'],
  ['uric', 'mmol'],
  ['uricGoal', 'mgdl'],
  ['uricGoal', 'umol'],
  ['uricGoal', 'mmol'],
  ['weight', 'kg'],
  ['weight', 'lb'],
] as const)('both printed bounds of %s in %s are accepted', (rangeName, unit) => {
  const boundTexts = formatRange(valueRanges[rangeName], unit).match(/[\d.]+/g) ?? [];

  const errors = boundTexts.map(
    (text) => parseMeasurement(text, unit, valueRanges[rangeName]).error,
  );

  expect(errors).toStrictEqual([undefined, undefined]);
});

test('a range error states the range in the typed unit', () => {
  expect(parseMeasurement('700', 'lb', valueRanges.weight).error).toBe(
    'Enter a value in the range 44.1–661.3 lb.',
  );
});

test.each([
  ['0.52', 'mgdl', 'mmol'],
  ['360', 'mgdl', 'umol'],
  ['6.1', 'umol', 'mgdl'],
  ['6.1', 'mgdl', undefined],
  ['50', 'mgdl', undefined],
] as const)('%s typed under %s suggests %s', (text, unit, expected) => {
  expect(suggestUricUnit(text, unit)).toBe(expected);
});
