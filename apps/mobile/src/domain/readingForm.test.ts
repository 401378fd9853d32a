import { createReadingData, createRecord } from '@/testing/factories';
import { createReadingFormSchema, getReadingFormDefaults } from './readingForm';

function parseNewReading(values: object) {
  return createReadingFormSchema(undefined).safeParse({
    ...getReadingFormDefaults(undefined, 'uric', 'mgdl'),
    ...values,
  });
}

test('an untouched value keeps its stored precision', () => {
  const reading = createRecord(createReadingData({ value: 6.0525 }));

  const { value } = createReadingFormSchema(reading).parse(
    getReadingFormDefaults(reading, 'uric', 'mgdl'),
  );

  expect(value).toBe(6.0525);
});

test.each([
  [0.52, 'mgdl', '0.52'],
  [0.365 / 0.05948, 'mmol', '0.365'],
  [360 / 59.48, 'umol', '360.0'],
  [360 / 59.48, 'mgdl', '6.1'],
] as const)('the editor opens canonical %d in %s as %s', (value, unit, expected) => {
  const reading = createRecord(createReadingData({ value }));

  expect(getReadingFormDefaults(reading, 'uric', unit).valueText).toBe(expected);
});

test('a value can be corrected to what it rounds to', () => {
  const reading = createRecord(createReadingData({ value: 6.04 }));

  const { value } = createReadingFormSchema(reading).parse({
    ...getReadingFormDefaults(reading, 'uric', 'mgdl'),
    valueText: '6.0',
  });

  expect(value).toBe(6);
});

test('a value that suits another unit is refused until the unit is confirmed', () => {
  expect(parseNewReading({ valueText: '0.52' }).error?.issues).toMatchObject([
    { message: '0.52 mg/dL is unusually low. Check the unit.' },
  ]);
});

test('a low value is accepted once its unit is confirmed', () => {
  expect(parseNewReading({ valueText: '0.5', confirmedValueText: '0.5' }).data?.value).toBe(0.5);
});

test('a time in the future is refused', () => {
  const measuredAt = new Date(Date.now() + 120_000).toISOString();

  expect(parseNewReading({ valueText: '6', measuredAt }).error?.issues).toMatchObject([
    { path: ['measuredAt'] },
  ]);
});

test('a blank note is stored as null', () => {
  expect(parseNewReading({ valueText: '6', note: '  ' }).data?.note).toBeNull();
});
