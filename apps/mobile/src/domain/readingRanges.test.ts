import { createReadingData, createRecord } from '@/testing/factories';
import { addDays, combineDateAndTime } from './dates';
import { chooseInitialRange, filterReadingsBySpan, getRangeSpan } from './readingRanges';

const today = '2027-01-09';

function createReading(ageDays: number, time = '08:00') {
  return createRecord(
    createReadingData({
      measuredAt: combineDateAndTime(addDays(today, -ageDays), time).toISOString(),
    }),
  );
}

test.each([
  [[1, 30], '30days'],
  [[1, 31], '6months'],
  [[1, 200], 'all'],
  [[3], '30days'],
  [[400], 'all'],
])('readings aged %j days open on %s', (agesDays, expected) => {
  expect(
    chooseInitialRange(
      agesDays.map((ageDays) => createReading(ageDays)),
      today,
    ),
  ).toBe(expected);
});

test('a range holds its first and last local day whole', () => {
  const readings = [
    createReading(0, '23:59'),
    createReading(30, '00:00'),
    createReading(31, '23:59'),
  ];

  expect(filterReadingsBySpan(readings, getRangeSpan(readings, '30days', today))).toEqual(
    readings.slice(0, 2),
  );
});
