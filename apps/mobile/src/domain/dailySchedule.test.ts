import { clearSchedule, createSchedule, EMPTY_SCHEDULE } from './dailySchedule';
import { getLocalTime } from './dates';

const MORNING_MS = Date.parse('2027-01-15T08:00');
const NOON_MS = Date.parse('2027-01-15T12:00');

test('a schedule covers 28 dates from today while the time is still ahead', () => {
  const dates = createSchedule('09:00', EMPTY_SCHEDULE, MORNING_MS).deliveries.map(
    ({ date }) => date,
  );

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([28, '2027-01-15', '2027-02-11']);
});

test.each(['09:00', '12:00'])('at noon, a schedule for %s starts tomorrow', (time) => {
  expect(createSchedule(time, EMPTY_SCHEDULE, NOON_MS).deliveries[0]?.date).toBe('2027-01-16');
});

test('a later time does not repeat a date that was delivered', () => {
  const schedule = createSchedule('09:00', EMPTY_SCHEDULE, MORNING_MS);

  expect(createSchedule('18:00', schedule, NOON_MS).deliveries[0]?.date).toBe('2027-01-16');
});

test('a later time moves a delivery that is still pending', () => {
  const schedule = createSchedule('13:00', EMPTY_SCHEDULE, MORNING_MS);

  expect(createSchedule('18:00', schedule, NOON_MS).deliveries[0]?.date).toBe('2027-01-15');
});

test('switching off and on does not repeat a date that was delivered', () => {
  const schedule = clearSchedule(createSchedule('09:00', EMPTY_SCHEDULE, MORNING_MS), NOON_MS);

  expect(createSchedule('18:00', schedule, NOON_MS).deliveries[0]?.date).toBe('2027-01-16');
});

test('crossing the date line does not repeat a date that was delivered', () => {
  const schedule = { deliveries: [], lastDeliveredDate: '2027-01-16' };

  expect(createSchedule('18:00', schedule, NOON_MS).deliveries[0]?.date).toBe('2027-01-17');
});

test('a clock that was once far ahead does not postpone the schedule', () => {
  const schedule = { deliveries: [], lastDeliveredDate: '2030-01-01' };

  expect(createSchedule('18:00', schedule, NOON_MS).deliveries[0]?.date).toBe('2027-01-15');
});

test('deliveries keep their local time across a daylight saving change', () => {
  const { deliveries } = createSchedule('09:00', EMPTY_SCHEDULE, Date.parse('2027-03-12T08:00'));

  expect(new Set(deliveries.map(({ timeMs }) => getLocalTime(timeMs)))).toEqual(new Set(['09:00']));
});
