import { createReadingData, createRecord } from '@/testing/factories';
import { MS_PER_DAY } from './dates';
import { calculateGoalShare, filterLastYearReadings } from './remission';
import { convertToCanonical } from './units';

const nowMs = Date.parse('2027-01-15T12:00:00Z');

function createReading(value: number, ageMs = 0) {
  return createRecord(
    createReadingData({ value, measuredAt: new Date(nowMs - ageMs).toISOString() }),
  );
}

test('a reading equal to the goal counts as at goal', () => {
  const readings = [5.5, 6, 7.2].map((value) => createReading(value));

  expect(calculateGoalShare(readings, 6, 'mgdl')).toEqual({
    atGoalCount: 2,
    readingCount: 3,
    percent: 67,
  });
});

test('a reading equal to the goal as another unit displays it counts as at goal', () => {
  const reading = createReading(convertToCanonical(0.36, 'mmol'));

  expect(calculateGoalShare([reading], 6, 'mmol').atGoalCount).toBe(1);
});

test('the period covers exactly 365 days', () => {
  const readings = [createReading(5, 365 * MS_PER_DAY), createReading(9, 365 * MS_PER_DAY + 1)];

  expect(filterLastYearReadings(readings, nowMs)).toMatchObject([{ value: 5 }]);
});

test.each([
  [0, 0],
  [1, 1],
  [299, 99],
  [300, 100],
])('%i of 300 readings at goal is %i percent', (atGoalCount, expected) => {
  const readings = Array.from({ length: 300 }, (_, index) =>
    createReading(index < atGoalCount ? 5 : 7),
  );

  expect(calculateGoalShare(readings, 6, 'mgdl').percent).toBe(expected);
});
